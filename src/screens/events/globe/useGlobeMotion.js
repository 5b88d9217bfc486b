import { ROTATION_DEGREES_PER_SECOND, dragView, zoomView } from '@metwell/core/globe/view';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SETTLE_DELAY_MS = 150;
// The rotation moves the map by less than half a point in this time, so more frames would only use battery.
const ROTATION_INTERVAL_MS = 40;
const DRAG_THRESHOLD = 4;

/**
 * Gestures, inertia and rotation accumulate in shared values on the UI thread. Each frame's change
 * is then applied to the view, in state that only the calling component holds.
 */
export function useGlobeMotion({ initialView, size, isRotating, hasInertia, onInteraction }) {
  const [state, setState] = useState({ view: initialView, isMoving: isRotating });
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  const rotationMs = useSharedValue(0);

  const moveView = useCallback(
    ({ x = 0, y = 0, zoomFactor = 1, rotationSteps = 0 }) => {
      const degrees = (rotationSteps * ROTATION_INTERVAL_MS * ROTATION_DEGREES_PER_SECOND) / 1000;
      setState(({ view }) => ({
        view: zoomView(dragView({ ...view, lng: view.lng - degrees }, { x, y }, size), zoomFactor),
        isMoving: true,
      }));
    },
    [size],
  );

  useAnimatedReaction(
    () => ({
      x: offsetX.get(),
      y: offsetY.get(),
      scale: scale.get(),
      step: Math.floor(rotationMs.get() / ROTATION_INTERVAL_MS),
    }),
    (current, previous) => {
      if (!previous || Object.keys(current).every((key) => current[key] === previous[key])) return;
      scheduleOnRN(moveView, {
        x: current.x - previous.x,
        y: current.y - previous.y,
        zoomFactor: current.scale / previous.scale,
        rotationSteps: current.step - previous.step,
      });
    },
  );

  const advanceRotation = useCallback(
    ({ timeSincePreviousFrame }) => {
      'worklet';
      rotationMs.set(
        rotationMs.get() + Math.min(timeSincePreviousFrame ?? 0, ROTATION_INTERVAL_MS),
      );
    },
    [rotationMs],
  );
  const rotation = useFrameCallback(advanceRotation, false);
  useEffect(() => rotation.setActive(isRotating), [isRotating, rotation]);

  useEffect(() => {
    if (!state.isMoving || isRotating) return undefined;
    const timer = setTimeout(() => setState({ ...state, isMoving: false }), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRotating, state]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onBegin(() => {
        cancelAnimation(offsetX);
        cancelAnimation(offsetY);
        if (onInteraction) scheduleOnRN(onInteraction);
      })
      .onChange(({ changeX, changeY }) => {
        offsetX.set(offsetX.get() + changeX);
        offsetY.set(offsetY.get() + changeY);
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (!hasInertia) return;
        offsetX.set(withDecay({ velocity: velocityX }));
        offsetY.set(withDecay({ velocity: velocityY }));
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(scale.get() * (scaleChange || 1));
    });
    return Gesture.Simultaneous(pan, pinch);
  }, [hasInertia, offsetX, offsetY, onInteraction, scale]);

  return { ...state, gesture, moveView };
}
