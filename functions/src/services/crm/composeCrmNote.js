import { hash } from 'node:crypto';

import { getCalendarDate } from '@metwell/core/events/calendarDates';
import { resolveLanguage } from '@metwell/core/languages';
import orderBy from 'lodash/orderBy.js';
import truncate from 'lodash/truncate.js';

import { getUserTimeZone } from '../users.js';
import { NOTE_LABELS } from './noteLabels.js';

// Salesforce has the shortest limits: 80 and 32,000 characters.
const MAX_TITLE_LENGTH = 70;
const MAX_BODY_LENGTH = 30_000;

function formatLine(label, value) {
  return value && `${label}: ${value}`;
}

/** Newest first. A contact without a meeting record can still have an event and a date. */
function listMeetings(contact, interactions) {
  const meetings = interactions.filter(({ kind }) => kind === 'meeting');
  return meetings.length > 0
    ? orderBy(meetings, 'at', 'desc')
    : [{ at: contact.metAt, eventId: contact.eventId }];
}

/**
 * Composes the note that carries a contact's context, in the user's language. The body ends with
 * `reference`, by which a later export recognizes the note if its id was never stored.
 *
 * @param {Map<string, string>} context.eventNames Event names by id.
 * @returns {{ title: string, body: string, occurredAt: string, reference: string }}
 */
export function composeCrmNote({ user, contact, interactions, eventNames, includesPrivateNotes }) {
  const labels = NOTE_LABELS[resolveLanguage(user.locale)];
  const meetings = listMeetings(contact, interactions);
  const privateNotes = [
    contact.notes,
    ...orderBy(interactions, 'at').map(({ note }) => note),
  ].filter(Boolean);

  const paragraphs = [
    [contact.priority && labels.priority],
    ...meetings.map(({ at, eventId, topic, nextStep }) => [
      formatLine(labels.event, eventNames.get(eventId)),
      formatLine(labels.date, at && getCalendarDate(new Date(at), getUserTimeZone(user))),
      formatLine(labels.topic, topic),
      formatLine(labels.nextStep, nextStep),
    ]),
    [
      contact.fullName,
      contact.title,
      contact.company,
      ...contact.emails,
      ...contact.phones,
      contact.website,
    ],
    [includesPrivateNotes && formatLine(labels.notes, privateNotes.join('\n'))],
  ];
  const text = paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
  const reference = hash('sha256', `${user.id}/${contact.id}`).slice(0, 12);

  return {
    title: truncate(formatLine('Metwell', eventNames.get(meetings[0].eventId)) || 'Metwell', {
      length: MAX_TITLE_LENGTH,
    }),
    body: `${truncate(text, { length: MAX_BODY_LENGTH })}\n\n${formatLine(labels.reference, reference)}`,
    occurredAt: meetings[0].at ?? contact.createdAt,
    reference,
  };
}
