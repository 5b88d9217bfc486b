import { DateTime } from 'luxon';

import { getEventCollection, toEvent } from '../events/catalogue.js';

const WINDOW = { weeks: 2 };

/** The catalogue events that overlap the two weeks before and after today. */
export async function findCurrentEvents({ firestore, getCurrentTime }) {
  const now = DateTime.fromJSDate(getCurrentTime(), { zone: 'utc' });
  const { docs } = await getEventCollection(firestore)
    .where('endDate', '>=', now.minus(WINDOW).toISODate())
    .where('startDate', '<=', now.plus(WINDOW).toISODate())
    .get();
  return docs.map(toEvent);
}
