import { getCalendarDate } from '../events/calendarDates.js';
import { getTierLimits } from '../tiers.js';

/** The id of the record in the user's `usage` collection that counts mails. */
export const MAIL_USAGE_ID = 'mails';

/**
 * The user's mails on the current day in `user.timeZone`. The stored day never moves back, so
 * changing the time zone cannot restore an allowance.
 * @param {{ day: string, mailCount: number } | null | undefined} usage
 */
export function getMailAllowance(user, usage, currentTime) {
  const today = getCalendarDate(currentTime, user.timeZone);
  const { day, mailCount } = usage?.day >= today ? usage : { day: today, mailCount: 0 };
  const { emailsPerDay } = getTierLimits(user, currentTime);
  return {
    day,
    mailCount,
    limit: emailsPerDay,
    remainingCount: Math.max(0, emailsPerDay - mailCount),
  };
}
