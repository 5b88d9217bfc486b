import { getActiveTier } from '@metwell/core/tiers';
import { useSelector } from 'react-redux';

import { selectUser } from '../store/session/sessionSlice';
import { useCurrentTime } from './useCurrentTime';

export function useActiveTier() {
  return getActiveTier(useSelector(selectUser), useCurrentTime());
}
