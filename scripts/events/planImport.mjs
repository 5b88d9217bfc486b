import { createHash } from 'node:crypto';

import { countDaysBetween } from '@metwell/core/events/calendarDates';
import { toCityKey, toNameKey } from '@metwell/core/regions/nameKeys';
import { foldText } from '@metwell/core/text/foldText';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { toEventDocument } from '../../functions/src/services/events/catalogue.js';

const MAX_RESCHEDULE_DAYS = 14;

/** Equal for "Developer Week" and "DeveloperWeek 2027" in one city. */
function getSeriesKey({ name, city, country }) {
  return `${toNameKey(name.replace(/\b20\d\d\b/, ''))}|${toCityKey(city, country)}|${country}`;
}

const getEditionKey = (event) => `${getSeriesKey(event)}|${event.startDate}`;

function generateId(event) {
  const slug =
    foldText(event.name)
      .match(/[a-z0-9]+/g)
      ?.join('-')
      .slice(0, 60) ?? 'event';
  return `${slug}-${createHash('sha256').update(getEditionKey(event)).digest('hex').slice(0, 8)}`;
}

/** Gives a row without an `id` that of the same edition, else of a rescheduled one, else a new one. */
function assignIds(events, storedEvents) {
  const knownEvents = [...storedEvents, ...events.filter((event) => event.id)];
  const idsByEdition = new Map(knownEvents.map((event) => [getEditionKey(event), event.id]));
  const matchedEvents = events.map((event) => ({
    ...event,
    id: event.id ?? idsByEdition.get(getEditionKey(event)),
  }));
  const claimedIds = new Set(matchedEvents.map((event) => event.id));
  const storedBySeries = groupBy(storedEvents, getSeriesKey);

  return matchedEvents.map((event) => {
    if (event.id) return event;
    const rescheduled = storedBySeries[getSeriesKey(event)]?.find(
      ({ id, startDate }) =>
        !claimedIds.has(id) &&
        Math.abs(countDaysBetween(startDate, event.startDate)) <= MAX_RESCHEDULE_DAYS,
    );
    const id = idsByEdition.get(getEditionKey(event)) ?? rescheduled?.id ?? generateId(event);
    idsByEdition.set(getEditionKey(event), id);
    claimedIds.add(id);
    return { ...event, id };
  });
}

function classifyChange(event, storedEvent, hasExplicitId) {
  if (!storedEvent) return 'created';
  const wouldLoseVenue = !hasExplicitId && event.isApproximate && !storedEvent.isApproximate;
  const isSame = isEqual({ ...toEventDocument(event), id: event.id }, storedEvent);
  return wouldLoseVenue || isSame ? 'unchanged' : 'updated';
}

/**
 * Sorts parsed `events` into `{ created, updated, unchanged }` against `storedEvents`, which are
 * whole documents with their `id`. Of several rows for one event, the first with a venue is used.
 */
export function planImport(events, storedEvents) {
  const storedById = new Map(storedEvents.map((event) => [event.id, event]));
  const explicitIds = new Set(events.map((event) => event.id));
  const uniqueEvents = uniqBy(sortBy(assignIds(events, storedEvents), 'isApproximate'), 'id');
  return {
    created: [],
    updated: [],
    unchanged: [],
    ...groupBy(uniqueEvents, (event) =>
      classifyChange(event, storedById.get(event.id), explicitIds.has(event.id)),
    ),
    duplicateCount: events.length - uniqueEvents.length,
  };
}
