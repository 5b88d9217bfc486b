import { SECTOR_NAMES } from '@metwell/core/sectorNames';
import { createInstance } from 'i18next';

import { REPORT_STRINGS } from '../locales/index.js';

/** Translations and number and date formats for one report. */
export function createReportFormatter(locale, timeZone) {
  const i18next = createInstance();
  i18next.init({
    lng: locale,
    resources: { [locale]: { translation: REPORT_STRINGS[locale] } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  const createDateFormat = (options) => new Intl.DateTimeFormat(locale, options);
  const longDate = createDateFormat({ dateStyle: 'long', timeZone });
  const mediumDate = createDateFormat({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone,
  });
  const calendarDate = createDateFormat({ dateStyle: 'long', timeZone: 'UTC' });
  const monthName = createDateFormat({ month: 'short', timeZone: 'UTC' });
  const monthNumber = new Intl.DateTimeFormat('en', {
    year: 'numeric',
    month: '2-digit',
    timeZone,
  });

  return {
    t: i18next.t,
    compareText: new Intl.Collator(locale).compare,
    formatList: (items) => new Intl.ListFormat(locale).format(items),
    formatNumber: new Intl.NumberFormat(locale).format,
    formatPercent: new Intl.NumberFormat(locale, { style: 'percent' }).format,
    formatLongDate: (time) => longDate.format(new Date(time)),
    formatMediumDate: (time) => mediumDate.format(new Date(time)),
    formatDateRange: (startDate, endDate) =>
      calendarDate.formatRange(new Date(startDate), new Date(endDate)),
    formatMonth: (monthKey) => monthName.format(new Date(monthKey)),
    getSectorName: (sector) => SECTOR_NAMES[locale][sector] ?? '',
    getMonthKey(time) {
      const parts = monthNumber.formatToParts(new Date(time));
      return ['year', 'month']
        .map((name) => parts.find(({ type }) => type === name).value)
        .join('-');
    },
  };
}
