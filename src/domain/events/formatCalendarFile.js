import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { createEvent } from 'ics';

const toDateParts = (date) => [date.getFullYear(), date.getMonth() + 1, date.getDate()];

/** Formats an all-day iCalendar entry. `startDate` and `endDate` are inclusive calendar dates. */
export function formatCalendarFile({ id, title, startDate, endDate, location, url }) {
  const { error, value } = createEvent({
    uid: `${id}@metwell`,
    productId: 'Metwell',
    title,
    location,
    description: url,
    start: toDateParts(parseISO(startDate)),
    end: toDateParts(addDays(parseISO(endDate), 1)),
  });
  if (error) throw error;
  return value;
}
