import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './useAdapters';

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

const CurrentTimeContext = createContext(null);

export function CurrentTimeProvider({ children }) {
  const { clock } = useAdapters();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const refresh = () => setCurrentTime(clock.getCurrentTime());
    // Aligned to the interval, so that the day changes on the stroke of midnight.
    const timer = setTimeout(refresh, REFRESH_INTERVAL_MS - (currentTime % REFRESH_INTERVAL_MS));
    const subscription = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, currentTime]);

  return <CurrentTimeContext value={currentTime}>{children}</CurrentTimeContext>;
}

/** A Date for rendering, shared by all screens and at most five minutes old. Thunks ask the clock. */
export function useCurrentTime() {
  return useContext(CurrentTimeContext);
}
