import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsMotionReduced } from '../hooks/useIsMotionReduced';

const DURATION_MS = 200;

/** An animated style that fades a view in on mount, from `offsetY` points away. */
export function useEntrance(offsetY) {
  const progress = useSharedValue(useIsMotionReduced() ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
