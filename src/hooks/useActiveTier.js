import { getActiveTier } from '@metwell/core/tiers';
import { useSelector } from 'react-redux';

import { useCurrentTime } from './useCurrentTime';
import { selectUser } from '../store/session/sessionSlice';

export function useActiveTier() {
  return getActiveTier(useSelector(selectUser), useCurrentTime());
}
