/** Returns a function that formats an event's calendar dates in `language`. */
export function createDateFormatter(language) {
  const dateFormat = new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return ({ startDate, endDate }) => dateFormat.formatRange(new Date(startDate), new Date(endDate));
}
