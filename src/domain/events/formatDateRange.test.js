import { formatDateRange } from './formatDateRange.js';

const DATE_STYLES = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
};

test.each([
  ['en-US', '2027-02-16', '2027-02-16', 'dayMonth', 'Feb 16'],
  ['en-US', '2027-02-16', '2027-02-18', 'dayMonth', 'Feb 16–18'],
  ['en-US', '2027-02-02', '2027-02-20', 'date', 'Feb 2–20, 2027'],
  ['en-US', '2027-02-27', '2027-03-02', 'date', 'Feb 27 – Mar 2, 2027'],
  ['en-US', '2026-12-30', '2027-01-02', 'dayMonth', 'Dec 30, 2026 – Jan 2, 2027'],
  ['en-GB', '2027-02-16', '2027-02-18', 'dayMonth', '16–18 Feb'],
  ['de', '2027-02-16', '2027-02-18', 'date', '16.–18. Feb. 2027'],
  ['pt', '2027-02-16', '2027-02-18', 'date', '16–18 de fev. de 2027'],
  ['ja', '2027-02-01', '2027-02-02', 'date', '2027年2月1日–2日'],
  ['ko', '2027-02-27', '2027-03-02', 'date', '2027년 2월 27일 – 3월 2일'],
])('%s: %s to %s in style %s is "%s"', (locale, startDate, endDate, style, expected) => {
  const formatDate = (date, partStyle) =>
    new Date(date).toLocaleDateString(locale, { ...DATE_STYLES[partStyle], timeZone: 'UTC' });

  expect(formatDateRange({ startDate, endDate }, style, formatDate)).toBe(expected);
});
