import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentTime } from '../../hooks/useCurrentTime';

/**
 * Runs a memoized `(state, currentTime)` selector. A screen in the background keeps its last value,
 * so saving a scan does not analyze the whole network again.
 */
export function useNetworkSelector(selector) {
  const currentTime = useCurrentTime();
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(null);
  const value = useSelector((state) =>
    isFocused || lastValue === null ? selector(state, currentTime) : lastValue,
  );
  if (value !== lastValue) setLastValue(value);
  return value;
}
