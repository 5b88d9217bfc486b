import { countDaysBetween } from '@metwell/core/events/calendarDates';
import sortBy from 'lodash/sortBy.js';

const KILOMETERS_PER_DEGREE = 111;
const MAX_DEFAULT_DISTANCE_KM = 100;
const MAX_DEFAULT_DAY_OFFSET = 1;
const MAX_NEARBY_DAY_OFFSET = 14;

/** A flat-earth approximation, which is exact enough to order venues. */
function estimateDistanceKm(position, { lat, lng }) {
  if (!position || lat === null) return Infinity;
  const longitudeScale = Math.cos((position.lat * Math.PI) / 180);
  return (
    Math.hypot(lat - position.lat, (lng - position.lng) * longitudeScale) * KILOMETERS_PER_DEGREE
  );
}

/** 0 while the event runs, else the number of days to its nearest day. */
function getDayOffset({ startDate, endDate }, today) {
  if (!startDate) return Infinity;
  return Math.max(
    0,
    countDaysBetween(today, startDate),
    countDaysBetween(endDate ?? startDate, today),
  );
}

const isCurrentEvent = (event, { today }) => getDayOffset(event, today) <= MAX_DEFAULT_DAY_OFFSET;

const isOwnEvent = (event, { attendanceById }) =>
  Boolean(event.isCustom || attendanceById[event.id]?.status);

function isNearby(event, { position, region }) {
  return position
    ? estimateDistanceKm(position, event) <= MAX_DEFAULT_DISTANCE_KM
    : event.country === region;
}

/** True for an event within a day of its dates that the user planned, created or is near. */
function isLikelyEvent(event, context) {
  return isCurrentEvent(event, context) && (isOwnEvent(event, context) || isNearby(event, context));
}

/** 0 is the most relevant. */
function getRelevanceRank(event, context) {
  if (isLikelyEvent(event, context)) return 0;
  if (isCurrentEvent(event, context) || isOwnEvent(event, context)) return 1;
  const isAroundToday = getDayOffset(event, context.today) <= MAX_NEARBY_DAY_OFFSET;
  return isAroundToday && isNearby(event, context) ? 2 : 3;
}

/**
 * Orders events by how likely the user is to be at them.
 * @param {{ today: string, position: object | null, region: string, attendanceById: object }} context
 */
export function rankEvents(events, context) {
  return sortBy(events, [
    (event) => getRelevanceRank(event, context),
    (event) => getDayOffset(event, context.today),
    (event) => !isOwnEvent(event, context),
    (event) => estimateDistanceKm(context.position, event),
  ]);
}

export function findDefaultEvent(events, context) {
  return (
    rankEvents(
      events.filter((event) => isLikelyEvent(event, context)),
      context,
    )[0] ?? null
  );
}
