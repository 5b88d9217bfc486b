/** Calendar dates are `YYYY-MM-DD` strings, so the device's time zone never shifts them. */
import memoize from 'lodash/memoize.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const getFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** The calendar date at `time` in `timeZone`; in the system's zone if that is empty. */
export function getCalendarDate(time, timeZone) {
  const [month, day, year] = getFormatter(timeZone || undefined)
    .format(time)
    .split('/');
  return `${year}-${month}-${day}`;
}

/** The Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return addCalendarDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

/** Returns `upcoming`, `current` or `past`, by the calendar at the venue. */
export function getEventPhase({ startDate, endDate, timeZone }, currentTime) {
  // Intl is slow on Hermes, and the venue's date is always within a day of the UTC date.
  const utcDate = currentTime.toISOString().slice(0, 10);
  const isNear =
    countDaysBetween(utcDate, startDate) <= 1 && countDaysBetween(endDate, utcDate) <= 1;
  const today = isNear ? getCalendarDate(currentTime, timeZone) : utcDate;
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'past' : 'current';
}
