import { listRegionKeys } from '@metwell/core/regions/resolveRegion';
import chunk from 'lodash/chunk.js';
import { DateTime } from 'luxon';

import { WRITES_PER_COMMIT } from '../documents.js';

export const getEventCollection = (firestore) => firestore.collection('events');

/** The stored form of an event: its fields, and the two derived ones that search filters on. */
export function toEventDocument({ id, ...event }) {
  const lastDay = DateTime.fromISO(event.endDate, { zone: event.timeZone });
  return {
    isApproximate: false,
    ...event,
    regionKeys: listRegionKeys(event),
    endsAt: lastDay.endOf('day').toUTC().toISO(),
  };
}

export function toEvent(snapshot) {
  const { regionKeys, endsAt, ...event } = snapshot.data();
  return { ...event, id: snapshot.id };
}

/** Creates or replaces validated `events` by their `id`. */
export async function saveEvents(firestore, events) {
  for (const batchEvents of chunk(events, WRITES_PER_COMMIT)) {
    const batch = firestore.batch();
    for (const event of batchEvents) {
      batch.set(getEventCollection(firestore).doc(event.id), toEventDocument(event));
    }
    await batch.commit();
  }
}

/** The catalogue events among `eventIds`. */
export async function readEvents(firestore, eventIds) {
  if (eventIds.length === 0) return [];
  const references = eventIds.map((id) => getEventCollection(firestore).doc(id));
  const snapshots = await firestore.getAll(...references);
  return snapshots.filter((snapshot) => snapshot.exists).map(toEvent);
}
