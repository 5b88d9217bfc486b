import { getSearchAllowance } from '@metwell/core/events/searchAllowance';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { selectSearchUsage } from '../../../store/events/eventSearch';
import { selectUser } from '../../../store/session/sessionSlice';

/** @returns {{ weekStart: string, searches: number, remainingCount: number }} */
export function useSearchAllowance() {
  const user = useSelector(selectUser);
  const usage = useSelector(selectSearchUsage);
  const currentTime = useCurrentTime();
  return useMemo(() => getSearchAllowance(user, usage, currentTime), [currentTime, usage, user]);
}
