import { meetingSchema } from '@metwell/core/contactSchema';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import compact from 'lodash/compact.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

// An event that was created by name alone is stored as one day long, and may run longer.
const CUSTOM_EVENT_EXTRA_DAYS = 4;

/** Returns the meetings among `interactions`, oldest first. */
export function listMeetings(interactions) {
  return sortBy(
    interactions.filter(({ kind }) => kind === 'meeting'),
    'at',
  );
}

/**
 * Returns the `metAt` and `eventId` that keep `contact` in step with its first meeting when its
 * history changes from `previousInteractions` to `nextInteractions`, or `{}` if they stay.
 */
export function getFirstMeetingValues(contact, previousInteractions, nextInteractions) {
  const [previous] = listMeetings(previousInteractions);
  const [next] = listMeetings(nextInteractions);
  if (previous?.at === next?.at && previous?.eventId === next?.eventId) return {};
  if (previous) return { metAt: next?.at ?? null, eventId: next?.eventId ?? null };
  if (contact.metAt && contact.metAt <= next.at) return {};
  return { metAt: next.at, eventId: contact.eventId ?? next.eventId };
}

/** Returns `captureTime`, or local noon of the last day of `event` if it had ended by then. */
export function getMeetingTime(captureTime, event) {
  if (!event?.endDate) return captureTime;
  const lastNoon = new Date(`${event.endDate}T12:00:00`);
  const extraDays = event.isCustom ? CUSTOM_EVENT_EXTRA_DAYS : 0;
  return differenceInCalendarDays(captureTime, lastNoon) > extraDays
    ? lastNoon.toISOString()
    : captureTime;
}

/** Returns the `topic` and `nextStep` of two records of one meeting. */
export function joinMeetingTexts(first, second) {
  return mapValues(meetingSchema.shape, (schema, field) =>
    uniq(compact([first[field], second[field]])).join('; '),
  );
}

/** Finds the meeting on the day and at the event of `meeting`, if their joined texts fit one record. */
export function findSameMeeting(interactions, meeting) {
  return listMeetings(interactions).find(
    (recorded) =>
      recorded.eventId === meeting.eventId &&
      isSameDay(recorded.at, meeting.at) &&
      meetingSchema.safeParse(joinMeetingTexts(recorded, meeting)).success,
  );
}
