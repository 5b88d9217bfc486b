import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { readRecordsById } from '../records.js';
import { readEvents } from './catalogue.js';

/** Returns the custom and catalogue events that the `eventId` fields of the user's `records` name. */
export async function readUserEvents(dependencies, userId, records) {
  const eventIds = uniq(map(records, 'eventId')).filter(Boolean);
  const customEvents = await readRecordsById(dependencies, userId, 'customEvents', eventIds);
  const catalogueIds = difference(eventIds, map(customEvents, 'id'));
  return [...(await readEvents(dependencies.firestore, catalogueIds)), ...customEvents];
}
