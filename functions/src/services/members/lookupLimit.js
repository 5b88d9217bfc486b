import { consumeRateLimit } from '../rateLimits.js';

export const LOOKUP_LIMIT = { name: 'memberLookups', maxCount: 25_000, windowSeconds: 86_400 };

/** One budget for every operation that reveals whether an identifier belongs to a member. */
export async function consumeLookupLimit(dependencies, userId, identifierCount) {
  if (identifierCount > 0) {
    await consumeRateLimit(dependencies, LOOKUP_LIMIT, userId, identifierCount);
  }
}
