/** Decides which events are on a user's globe. The app and the live link use the same rules. */
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { getCityName } from '../regions/nameKeys.js';
import { addCalendarDays, getCalendarDate, getEventPhase } from './calendarDates.js';

const PERIOD_DAYS = { week: 7, month: 30, year: 365 };
const COPIED_FIELDS = [
  'id',
  'name',
  'startDate',
  'endDate',
  'venueName',
  'city',
  'country',
  'lat',
  'lng',
];

export const GLOBE_PERIODS = Object.keys(PERIOD_DAYS);
export const MAX_SHARED_EVENTS = 500;
export const DEFAULT_LINK_EXPIRY_DAYS = 30;

/** The dates that `period` covers: its length before `today`, and as far ahead for plans. */
export function getPeriodRange(period, today) {
  const dayCount = PERIOD_DAYS[period];
  return { fromDate: addCalendarDays(today, -dayCount), toDate: addCalendarDays(today, dayCount) };
}

/** Gives a user's own event the fields of a catalogue event. An undated one gets its creation day. */
export function normalizeCustomEvent(event) {
  const startDate = event.startDate ?? event.endDate ?? getCalendarDate(new Date(event.createdAt));
  return {
    ...event,
    startDate,
    endDate: event.endDate ?? startDate,
    country: event.country ?? '',
    timeZone: '',
    isCustom: true,
    isApproximate: true,
  };
}

export function hasCoordinates({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng);
}

function toGlobeEvent({ event, status, peopleCount = 0 }, currentTime) {
  const hasStarted = getEventPhase(event, currentTime) !== 'upcoming';
  const isAttended = hasStarted && (status === 'attended' || Boolean(event.isCustom));
  return {
    ...pick(event, COPIED_FIELDS),
    isApproximate: Boolean(event.isApproximate),
    isAttended,
    peopleCount,
    isPublicByDefault: isAttended && !event.isCustom,
  };
}

/**
 * The located schedule entries that overlap the range, as globe events in date order.
 * @param {{ event: object, status: string | null, peopleCount?: number }[]} entries
 */
export function listGlobeEvents(entries, { fromDate, toDate }, currentTime) {
  const globeEvents = entries
    .filter(
      ({ event }) =>
        hasCoordinates(event) && event.endDate >= fromDate && event.startDate <= toDate,
    )
    .map((entry) => toGlobeEvent(entry, currentTime));
  return sortBy(globeEvents, 'startDate', 'id');
}

/** Attended catalogue events are shared unless hidden; all others only if the user picked them. */
export function isEventShared(globeEvent, { pickedEventIds, hiddenEventIds }) {
  if (hiddenEventIds.includes(globeEvent.id)) return false;
  return globeEvent.isPublicByDefault || pickedEventIds.includes(globeEvent.id);
}

export function translateCities(events, locale) {
  return events.map((event) => ({
    ...event,
    city: getCityName(event.city, event.country, locale),
  }));
}

export function summarizeGlobe(globeEvents) {
  return {
    eventCount: globeEvents.length,
    countryCount: new Set(globeEvents.map((event) => event.country).filter(Boolean)).size,
    peopleCount: sumBy(globeEvents, 'peopleCount'),
  };
}
