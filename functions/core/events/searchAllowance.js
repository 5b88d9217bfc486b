import { getTierLimits } from '../tiers.js';
import { getCalendarDate, getWeekStart } from './calendarDates.js';

/** The id of the record in the user's `usage` collection that counts searches. */
export const SEARCH_USAGE_ID = 'searches';

/**
 * The user's searches in the week that began on Monday 00:00 in `user.timeZone`. The stored week
 * never moves back, so changing the time zone cannot restore an allowance.
 * @param {{ weekStart: string, searches: number } | null | undefined} usage
 */
export function getSearchAllowance(user, usage, currentTime) {
  const localWeekStart = getWeekStart(getCalendarDate(currentTime, user.timeZone));
  const { weekStart, searches } =
    usage && usage.weekStart >= localWeekStart ? usage : { weekStart: localWeekStart, searches: 0 };
  const { searchesPerWeek } = getTierLimits(user, currentTime);
  return { weekStart, searches, remainingCount: Math.max(0, searchesPerWeek - searches) };
}
