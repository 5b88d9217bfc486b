import { getCalendarDate } from '@metwell/core/events/calendarDates';

import { useAdapters } from './useAdapters';
import { useCurrentTime } from './useCurrentTime';

/** Today's date on this device, as YYYY-MM-DD. */
export function useToday() {
  const { deviceLocale } = useAdapters();
  return getCalendarDate(useCurrentTime(), deviceLocale.getTimeZone());
}
