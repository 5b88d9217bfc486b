/** Event fixtures and a fixed clock for tests on the native tree. */
import catalogue from '../../data/events.json';
import { connectBackend } from './backend';
import { requireOutsideJest } from './requireOutsideJest';

export const FIXED_CLOCK = { getCurrentTime: () => new Date('2027-01-08T09:00:00Z') };

export function seedCatalogue({ firestore }) {
  const { saveEvents } = requireOutsideJest('functions/src/services/events/catalogue.js');
  return saveEvents(firestore, catalogue);
}

/** Answers the app's `searchEvents` calls with the real handler on `FIXED_CLOCK`: the emulator's clock cannot be set. */
export function runSearchOnFixedClock() {
  const { dependencies } = connectBackend(FIXED_CLOCK);
  const searchEvents = requireOutsideJest('functions/src/handlers/events/search.js').searchEvents(
    dependencies,
  );
  const originalFetch = global.fetch;

  jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
    if (!String(url).endsWith('/searchEvents')) return originalFetch(url, options);
    const token = await dependencies.auth.verifyIdToken(
      options.headers.Authorization.replace('Bearer ', ''),
    );
    const request = {
      ...JSON.parse(options.body),
      auth: { uid: token.uid, token },
      rawRequest: { headers: {} },
    };
    return searchEvents.run(request).then(
      (result) => ({ status: 200, json: async () => ({ result }) }),
      (error) => ({
        status: error.httpErrorCode.status,
        json: async () => ({ error: error.toJSON() }),
      }),
    );
  });
}
