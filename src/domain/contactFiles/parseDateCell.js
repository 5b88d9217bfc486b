import { foldText } from '@metwell/core/text/foldText';

// How month names start in English, Spanish, French, German, Portuguese and Italian.
const MONTH_PREFIXES = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz)/,
  /^a[pbv]r/,
  /^ma[yig]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[ckut]t/,
  /^nov/,
  /^d(ec|ic|ez)/,
];
const YEAR_FIRST = /^(\d{4}) ?[-/.年년] ?(\d\d?) ?[-/.月월] ?(\d\d?)(?!\d)/;
const COMPACT = /^(20\d\d)(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?=$|[\s,])/;
const DAY_AND_MONTH_NAME =
  /^(?:[a-z]+,? )?(\d\d?)(?:st|nd|rd|th|er)?[-. ]+(?:de )?([a-z]+)[-., ]+(?:de )?(\d{4}|\d\d)\b/;
const MONTH_NAME_AND_DAY = /^(?:[a-z]+,? )?([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})\b/;
const SERIAL_NUMBER = /^([3-5]\d{4})([.,]\d+)?$/;
const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR'];

function formatDate(year, month, day) {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return exists && fullYear >= 1950 ? date.toISOString().slice(0, 10) : null;
}

function getMonthNumber(name) {
  return MONTH_PREFIXES.findIndex((prefix) => prefix.test(name)) + 1;
}

/** Spreadsheets count days from 30 December 1899. */
function formatSerialDate(dayCount) {
  return new Date(Date.UTC(1899, 11, 30 + Number(dayCount))).toISOString().slice(0, 10);
}

const DATE_FORMATS = [
  [YEAR_FIRST, ([year, month, day]) => formatDate(year, month, day)],
  [COMPACT, ([year, month, day]) => formatDate(year, month, day)],
  [
    YEAR_LAST,
    ([first, second, year], isDayFirst) =>
      isDayFirst ? formatDate(year, second, first) : formatDate(year, first, second),
  ],
  [DAY_AND_MONTH_NAME, ([day, month, year]) => formatDate(year, getMonthNumber(month), day)],
  [MONTH_NAME_AND_DAY, ([month, day, year]) => formatDate(year, getMonthNumber(month), day)],
  [SERIAL_NUMBER, ([dayCount]) => formatSerialDate(dayCount)],
];

/** Returns the date in `cell` as YYYY-MM-DD, or null. A time after the date is ignored. */
export function parseDateCell(cell, isDayFirst = true) {
  const text = foldText(cell);
  for (const [pattern, readDate] of DATE_FORMATS) {
    const match = pattern.exec(text);
    if (match) return readDate(match.slice(1), isDayFirst);
  }
  return null;
}

/**
 * Decides whether a column's dates, such as 01/02/2026, put the day first. If no cell settles it,
 * the custom of `defaultCountry` applies and `isAmbiguous` is true.
 */
export function detectDateOrder(cells, defaultCountry) {
  const matches = cells.map((cell) => YEAR_LAST.exec(foldText(cell))).filter(Boolean);
  if (matches.some(([, , second]) => second > 12)) return { isDayFirst: false, isAmbiguous: false };
  if (matches.some(([text, first]) => first > 12 || text.includes('.'))) {
    return { isDayFirst: true, isAmbiguous: false };
  }
  return {
    isDayFirst: !MONTH_FIRST_COUNTRIES.includes(defaultCountry),
    isAmbiguous: matches.some(([, first, second]) => Number(first) !== Number(second)),
  };
}
