import { isSameDay } from 'date-fns/isSameDay';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that formats a time of today as the time of day, and any other as its day. */
export function useRecentTimeFormatter() {
  const { formatDate, formatDay } = useFormatters();
  const currentTime = useCurrentTime();
  return (time) => (isSameDay(time, currentTime) ? formatDate(time, 'time') : formatDay(time));
}
