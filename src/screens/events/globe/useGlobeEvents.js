import { getPeriodRange, listGlobeEvents } from '@metwell/core/events/globeEvents';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useToday } from '../../../hooks/useToday';
import { selectScheduleEntries } from '../../../store/events/schedule';

/** The user's globe events of `period` ('week', 'month' or 'year'), in date order. */
export function useGlobeEvents(period) {
  const entries = useSelector(selectScheduleEntries);
  const currentTime = useCurrentTime();
  const today = useToday();
  return useMemo(
    () => listGlobeEvents(entries, getPeriodRange(period, today), currentTime),
    [currentTime, entries, period, today],
  );
}
