/** Event fixtures and a fixed clock for tests on the native tree. */
import catalogue from '../../data/events.json';
import { FIXED_TIMES } from './fixedTimes';
import { requireOutsideJest } from './requireOutsideJest';

export const FIXED_CLOCK = { getCurrentTime: () => new Date(FIXED_TIMES.searchEvents) };

export function seedCatalogue({ firestore }) {
  const { saveEvents } = requireOutsideJest('functions/src/services/events/catalogue.js');
  return saveEvents(firestore, catalogue);
}
