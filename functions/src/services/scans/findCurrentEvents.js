import { DateTime } from 'luxon';

const WINDOW = { weeks: 2 };

/** The catalogue events that overlap the two weeks before and after today. */
export async function findCurrentEvents({ firestore, getCurrentTime }) {
  const now = DateTime.fromJSDate(getCurrentTime(), { zone: 'utc' });
  const { docs } = await firestore
    .collection('events')
    .where('endDate', '>=', now.minus(WINDOW).toISODate())
    .where('startDate', '<=', now.plus(WINDOW).toISODate())
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}
