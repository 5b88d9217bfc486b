const YEAR_LENGTH = 'YYYY'.length;
const MONTH_LENGTH = 'YYYY-MM'.length;

/**
 * Writes a shared month and year once, in the locale's order: "Feb 16–18", "16.–18. Feb. 2027".
 * Hermes lacks `Intl.DateTimeFormat.prototype.formatRange`.
 *
 * @param {'dayMonth' | 'date'} style A range across two years always has both years.
 * @param {(date: string, style: string) => string} formatDate
 */
export function formatDateRange({ startDate, endDate }, style, formatDate) {
  const hasSamePrefix = (length) => startDate.slice(0, length) === endDate.slice(0, length);
  const formatBoth = (partStyle) => [startDate, endDate].map((date) => formatDate(date, partStyle));
  const endText = formatDate(endDate, style);

  if (startDate === endDate) return endText;
  if (hasSamePrefix(MONTH_LENGTH)) {
    const [startDay, endDay] = formatBoth('day');
    const ordinalMark = endText.startsWith(`${endDay}.`) ? '.' : '';
    return endText.replace(endDay, `${startDay}${ordinalMark}–${endDay}`);
  }
  if (hasSamePrefix(YEAR_LENGTH)) {
    const [start, end] = formatBoth('dayMonth');
    return endText.includes(end)
      ? endText.replace(end, `${start} – ${end}`)
      : `${start} – ${endText}`;
  }
  return formatBoth('date').join(' – ');
}
