import { countDaysBetween, getCalendarDate, getWeekStart } from '../../events/calendarDates.js';

const MAX_RECENT_DAYS = 30;
const MAX_NAMED_MONTH_DAYS = 300;
const UNKNOWN_RECENCY = { period: 'unknown', date: null, elapsedDays: 0, elapsedWeeks: 0 };

function getPeriod(elapsedDays, elapsedWeeks) {
  if (elapsedDays === 0) return 'today';
  if (elapsedDays === 1) return 'yesterday';
  if (elapsedDays <= 4 || elapsedWeeks === 0) return 'weekday';
  if (elapsedWeeks === 1) return 'lastWeek';
  if (elapsedDays <= MAX_RECENT_DAYS) return 'recent';
  return elapsedDays <= MAX_NAMED_MONTH_DAYS ? 'month' : 'distant';
}

/** Returns the UTC offset of an ISO `time`, in milliseconds. */
function getUtcOffset(time) {
  return Date.parse(time.replace(/(?:Z|[+-]\d\d:?\d\d)?$/, 'Z')) - Date.parse(time);
}

/**
 * Measures the time since a meeting in calendar days and Monday-based weeks of `timeZone`. Without
 * `timeZone`, the offset of `meetingTime` applies. `date` is the meeting's day at 00:00 UTC.
 */
export function getRecency({ meetingTime, currentTime, timeZone }) {
  if (!Date.parse(meetingTime) || !Date.parse(currentTime)) return UNKNOWN_RECENCY;

  const [meetingDay, today] = [meetingTime, currentTime].map((time) => {
    if (!time.includes('T')) return time;
    return timeZone
      ? getCalendarDate(new Date(time), timeZone)
      : new Date(Date.parse(time) + getUtcOffset(meetingTime)).toISOString().slice(0, 10);
  });
  const elapsedDays = countDaysBetween(meetingDay, today);
  if (elapsedDays < 0) return UNKNOWN_RECENCY;

  const elapsedWeeks = countDaysBetween(getWeekStart(meetingDay), getWeekStart(today)) / 7;
  const period = getPeriod(elapsedDays, elapsedWeeks);
  return { period, date: new Date(meetingDay), elapsedDays, elapsedWeeks };
}
