import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';

// 1 January of this year is a Sunday.
const REFERENCE_YEAR = 2023;

function formatDates(language, options, timestamps) {
  const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  return timestamps.map((timestamp) => formatter.format(timestamp));
}

/** Returns `{ weekdays, months }` in `language`, indexed like `getUTCDay` and `getUTCMonth`. */
export const getCalendarNames = memoize((language) => {
  const days = range(7).map((index) => Date.UTC(REFERENCE_YEAR, 0, index + 1));
  const months = range(12).map((index) => Date.UTC(REFERENCE_YEAR, index, 1));
  return {
    weekdays: formatDates(language, { weekday: 'long' }, days),
    months: formatDates(language, { month: 'long' }, months),
  };
});
