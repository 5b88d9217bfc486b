import { isAwaitingFollowUp } from '@metwell/core/network/computeInsights';
import { formatPhoneNumber } from '@metwell/core/phoneNumbers';
import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { truncateText } from './truncateText.js';

/** Keeps the tallest possible row within one page or slide. */
const MAX_REMARK_LENGTH = 500;
const MAX_EVENT_NAME_LENGTH = 36;

/** Each contact's latest meeting; in a report on an event, the latest at that event. */
function indexMeetings(interactions, scope) {
  const meetings = interactions.filter(
    ({ kind, eventId }) => kind === 'meeting' && (scope.kind !== 'event' || eventId === scope.id),
  );
  return keyBy(sortBy(meetings, 'at'), 'contactId');
}

function formatRemark(fields, t) {
  return Object.entries(fields)
    .filter(([, text]) => text)
    .map(([field, text]) => t(`remarks.${field}`, { text: truncateText(text, MAX_REMARK_LENGTH) }))
    .join(' · ');
}

export function buildContactTable({ network, data, scope, includeNotes, getName, formatter }) {
  const { t, compareText, formatMediumDate, getSectorName } = formatter;
  const labels = t('labels', { returnObjects: true });
  const meetingsByContactId = indexMeetings(data.interactions, scope);

  function createRow(contact) {
    const meeting = meetingsByContactId[contact.id] ?? {
      eventId: contact.eventId,
      at: contact.metAt,
    };
    const cells = [
      [contact.fullName, contact.title],
      [contact.company || '–', getSectorName(contact.sector)],
      [contact.emails[0], contact.phones[0] && formatPhoneNumber(contact.phones[0])],
      [
        truncateText(getName('event', meeting.eventId), MAX_EVENT_NAME_LENGTH),
        meeting.at && formatMediumDate(meeting.at),
      ],
      [
        contact.isFollowedUp && labels.followedUp,
        isAwaitingFollowUp(contact) && labels.awaitingFollowUp,
        contact.isQuiet && labels.quiet,
      ],
    ];
    const notes = includeNotes ? contact.notes : '';
    return {
      cells: cells.map(compact),
      remark: formatRemark({ topic: meeting.topic, nextStep: meeting.nextStep, notes }, t),
    };
  }

  return {
    id: 'contacts',
    title: labels.contacts,
    columns: [
      { label: labels.name, widthFraction: 0.21 },
      { label: labels.company, widthFraction: 0.195 },
      { label: labels.details, widthFraction: 0.285 },
      { label: labels.met, widthFraction: 0.175 },
      { label: labels.status, widthFraction: 0.135 },
    ],
    rows: network
      .toSorted((first, second) => compareText(first.fullName, second.fullName))
      .map(createRow),
  };
}
