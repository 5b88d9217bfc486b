import { readFileSync } from 'node:fs';

import deburr from 'lodash/deburr.js';
import startCase from 'lodash/startCase.js';
import { DateTime } from 'luxon';
import Papa from 'papaparse';

import { createFollowUpRecord } from '../../src/domain/followUps/createFollowUpRecord.js';
import { ROLE_GROUPS } from '../../src/domain/groups/roleGroups.js';
import { DEMO_EVENTS } from './demoEvents.js';

const WAITING_DRAFT_COUNT = 3;
const DAYS_AGO_WITHOUT_EVENT = 60;
const MAX_FOLLOW_UP_DELAY_DAYS = 14;

const { data: PEOPLE } = Papa.parse(readFileSync(new URL('people.csv', import.meta.url), 'utf8'), {
  header: true,
  skipEmptyLines: true,
});

const getFirstWord = (text) =>
  deburr(text)
    .toLowerCase()
    .match(/^[a-z]+/)?.[0];

function createEvent({ daysAgo, ...event }, now) {
  const start = now.minus({ days: daysAgo });
  return {
    ...event,
    startDate: start.toISODate(),
    endDate: start.plus({ days: 2 }).toISODate(),
    sourceUrl: '',
    createdAt: start.toISO(),
  };
}

function createContact(
  { fullName, title, company, sector, eventId, role, nextStep },
  index,
  metAt,
) {
  const domain = `${getFirstWord(company)}.example`;
  return {
    id: `demo-contact-${index}`,
    fullName,
    title,
    company,
    sector,
    emails: [`${getFirstWord(fullName) ?? 'office'}@${domain}`],
    // This range of Berlin numbers is reserved for fiction.
    phones: [`+493023125${String(index).padStart(3, '0')}`],
    website: domain,
    notes: '',
    cardText: '',
    priority: Boolean(nextStep) && index % 3 === 0,
    eventId: eventId || null,
    groupId: ROLE_GROUPS[role]?.id ?? null,
    metAt,
    lastInteractionAt: metAt,
    source: 'manual',
    scanDay: null,
    remindAt: null,
    importId: null,
    createdAt: metAt,
  };
}

function createPersonRecords(person, index, { user, events, now }) {
  const daysAgo =
    DEMO_EVENTS.find(({ id }) => id === person.eventId)?.daysAgo ?? DAYS_AGO_WITHOUT_EVENT;
  const metAt = now.minus({ days: daysAgo - 1, minutes: 15 * (index + 1) });
  const contact = createContact(person, index, metAt.toISO());
  const { topic, nextStep } = person;
  const meeting = {
    id: `demo-meeting-${index}`,
    contactId: contact.id,
    kind: 'meeting',
    at: contact.metAt,
    eventId: contact.eventId,
    topic,
    nextStep,
    note: '',
  };
  if (!topic) return { contact, interactions: [meeting], followUps: [] };

  const event = events.find(({ id }) => id === contact.eventId);
  const draft = createFollowUpRecord({
    contact,
    meeting,
    event,
    sender: user,
    locale: 'en',
    currentTime: meeting.at,
  });
  if (index < WAITING_DRAFT_COUNT) return { contact, interactions: [meeting], followUps: [draft] };

  const delayDays = Math.min(index % MAX_FOLLOW_UP_DELAY_DAYS, daysAgo - 1);
  const sentAt = metAt.plus({ days: delayDays, minutes: 45 }).toISO();
  const email = {
    ...meeting,
    id: `demo-email-${index}`,
    kind: 'email',
    at: sentAt,
    eventId: null,
    topic: draft.subject,
    nextStep: '',
  };
  return {
    contact: { ...contact, lastInteractionAt: sentAt },
    interactions: [meeting, email],
    followUps: [{ ...draft, status: 'sent', sentAt }],
  };
}

/** An address book of the first `contactCount` demo people, by collection. */
export function createDemoRecords({ user, contactCount, currentTime }) {
  const now = DateTime.fromJSDate(currentTime, { zone: 'utc' });
  const people = PEOPLE.filter(({ fullName }) => fullName !== user.name).slice(0, contactCount);
  const events = DEMO_EVENTS.filter(({ id }) => people.some(({ eventId }) => eventId === id)).map(
    (event) => createEvent(event, now),
  );
  const records = people.map((person, index) =>
    createPersonRecords(person, index, { user, events, now }),
  );
  const roles = new Set(people.map(({ role }) => role).filter(Boolean));

  return {
    contacts: records.map(({ contact }) => contact),
    interactions: records.flatMap(({ interactions }) => interactions),
    followUps: records.flatMap(({ followUps }) => followUps),
    groups: [...roles].map((role) => ({ ...ROLE_GROUPS[role], name: startCase(role) })),
    customEvents: events,
    attendance: events.map(({ id }) => ({ id, status: 'attended', contactIds: [] })),
  };
}
