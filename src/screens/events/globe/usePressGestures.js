import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

function useStableHandler(handler) {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((event) => handlerRef.current?.(event), []);
}

/**
 * Adds a tap and a long press to `motionGesture`. The result is stable although the handlers
 * change with every frame, so the native recognizers are configured only once.
 */
export function usePressGestures(motionGesture, { onTap, onLongPress }) {
  const handleTap = useStableHandler(onTap);
  const handleLongPress = useStableHandler(onLongPress);
  const hasLongPress = Boolean(onLongPress);

  return useMemo(
    () =>
      Gesture.Race(
        motionGesture,
        Gesture.LongPress()
          .withTestId('globe-long-press')
          .enabled(hasLongPress)
          .runOnJS(true)
          .onStart(handleLongPress),
        Gesture.Tap().withTestId('globe-tap').runOnJS(true).onStart(handleTap),
      ),
    [handleLongPress, handleTap, hasLongPress, motionGesture],
  );
}
