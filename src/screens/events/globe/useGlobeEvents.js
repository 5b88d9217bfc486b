import { getCalendarDate } from '@metwell/core/events/calendarDates';
import { getPeriodRange, listGlobeEvents } from '@metwell/core/events/globeEvents';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectScheduleEntries } from '../../../store/events/schedule';

/** The user's globe events of `period` ('week', 'month' or 'year'), in date order. */
export function useGlobeEvents(period) {
  const entries = useSelector(selectScheduleEntries);
  const currentTime = useCurrentTime();
  return useMemo(
    () =>
      listGlobeEvents(entries, getPeriodRange(period, getCalendarDate(currentTime)), currentTime),
    [currentTime, entries, period],
  );
}
