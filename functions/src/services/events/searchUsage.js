import { SEARCH_USAGE_ID, getSearchAllowance } from '@metwell/core/events/searchAllowance';
import { TIER_LIMITS } from '@metwell/core/tiers';

import { ServiceError } from '../ServiceError.js';
import { readRecord, runRecordTransaction } from '../records.js';
import { getUserTimeZone } from '../users.js';

const MAX_STORED_KEYS = TIER_LIMITS.syndicate.searchesPerWeek;

/** Refuses a search that is not yet counted when the allowance is used up. */
function checkUsage({ getCurrentTime }, user, storedUsage, { searchKey, isFirstPage }) {
  const { weekStart, searches, remainingCount } = getSearchAllowance(
    { ...user, timeZone: getUserTimeZone(user) },
    storedUsage,
    getCurrentTime(),
  );
  // Keys are newest first and outlive their week, so that paging stays free past Monday.
  const searchKeys = storedUsage?.searchKeys ?? [];
  const isCounted = (isFirstPage ? searchKeys.slice(0, searches) : searchKeys).includes(searchKey);
  if (!isCounted && remainingCount === 0) {
    const message = `${searches} searches were counted in the week of ${weekStart}`;
    throw new ServiceError('resource-exhausted', 'searchLimitReached', message);
  }
  return { usage: { weekStart, searches }, isCounted };
}

/** Returns `{ usage, isCounted }` without counting the search. */
export async function checkSearchAllowed(dependencies, user, search) {
  const storedUsage = await readRecord(dependencies, user.id, 'usage', SEARCH_USAGE_ID);
  return checkUsage(dependencies, user, storedUsage, search);
}

/** Counts `search.searchKey` once, and returns the week's `{ weekStart, searches }`. */
export function countSearch(dependencies, user, search) {
  return runRecordTransaction(dependencies, user.id, async (records) => {
    const storedUsage = await records.get('usage', SEARCH_USAGE_ID);
    const { usage, isCounted } = checkUsage(dependencies, user, storedUsage, search);
    if (isCounted) return usage;

    const updatedUsage = { weekStart: usage.weekStart, searches: usage.searches + 1 };
    const searchKeys = [search.searchKey, ...(storedUsage?.searchKeys ?? [])];
    records.set('usage', SEARCH_USAGE_ID, {
      ...updatedUsage,
      searchKeys: searchKeys.slice(0, MAX_STORED_KEYS),
    });
    return updatedUsage;
  });
}
