import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import memoize from 'lodash/memoize';

const DATE_STYLES = {
  day: { day: 'numeric' },
  month: { month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
};

const CALENDAR_DATE_LENGTH = 'YYYY-MM-DD'.length;

// Creating an Intl formatter is slow on phones, so each one is kept.
const joinArguments = (...args) => args.join();
const getDateFormat = memoize(
  (locale, style, timeZone) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }),
  joinArguments,
);
const getNumberFormat = memoize(
  (locale, style) => new Intl.NumberFormat(locale, { style }),
  joinArguments,
);
const getCollator = memoize((locale) => new Intl.Collator(locale));

export function createFormatters({ locale, t, currentTime }) {
  /** `value` is a Date, an ISO time, or a YYYY-MM-DD date, which never shifts with the time zone. */
  function formatDate(value, style = 'date') {
    const timeZone = value.length === CALENDAR_DATE_LENGTH ? 'UTC' : undefined;
    return getDateFormat(locale, style, timeZone).format(new Date(value));
  }

  /** "Today", "Yesterday", "Tomorrow", or the date, with its year unless that is the current one. */
  function formatDay(time) {
    const date = new Date(time);
    const dayOffset = differenceInCalendarDays(date, currentTime);
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === -1) return t('dates.yesterday');
    if (dayOffset === 1) return t('dates.tomorrow');
    return formatDate(date, date.getFullYear() === currentTime.getFullYear() ? 'dayMonth' : 'date');
  }

  return {
    locale,
    formatDate,
    formatDay,
    formatNumber: (value) => getNumberFormat(locale, 'decimal').format(value),
    formatPercent: (fraction) => getNumberFormat(locale, 'percent').format(fraction),
    compareText: (first, second) => getCollator(locale).compare(first, second),
  };
}
