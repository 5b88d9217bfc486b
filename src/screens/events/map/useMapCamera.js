import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SETTLE_DELAY_MS = 80;
const INITIAL_ZOOM = 1.25;
const MAX_STREET_ZOOM = 6;
const MAX_REGIONAL_ZOOM = 5;

/** Pans by `changeX`, `changeY` and zooms by `factor` around a focal point, all in points. */
function moveCamera(camera, limits, { changeX = 0, changeY = 0, factor = 1, focalX, focalY }) {
  'worklet';
  const scale = clamp(camera.scale * factor, limits.minScale, limits.maxScale);
  const moveAxis = (position, change, focal, length) => {
    const focalOffset = focal === undefined ? 0 : focal - length / 2;
    const maxPosition = Math.max(0, limits.radius - length / scale / 2);
    return clamp(
      position + focalOffset / camera.scale - (focalOffset + change) / scale,
      -maxPosition,
      maxPosition,
    );
  };
  return {
    x: moveAxis(camera.x, changeX, focalX, limits.width),
    y: moveAxis(camera.y, changeY, focalY, limits.height),
    scale,
  };
}

/**
 * A camera is `{ x, y, scale }`: the centre in map units, and points per unit. `camera` is a shared
 * value that follows the gestures; `settledCamera` is state that follows once they pause.
 */
export function useMapCamera({ radius, isRegional }, { width, height }) {
  const maxZoom = isRegional ? MAX_REGIONAL_ZOOM : MAX_STREET_ZOOM;
  const minScale = Math.max(width, height) / (2 * radius);
  const limits = { radius, width, height, minScale, maxScale: minScale * maxZoom };
  const [settledCamera, setSettledCamera] = useState({
    x: 0,
    y: 0,
    scale: minScale * INITIAL_ZOOM,
  });
  const camera = useSharedValue(settledCamera);

  const settleCamera = useMemo(() => debounce(setSettledCamera, SETTLE_DELAY_MS), []);
  useEffect(() => settleCamera.cancel, [settleCamera]);
  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (previous && current !== previous) scheduleOnRN(settleCamera, current);
    },
  );

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        camera.set(moveCamera(camera.get(), limits, { changeX, changeY }));
      }),
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      camera.set(moveCamera(camera.get(), limits, { factor: scaleChange, focalX, focalY }));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) => {
        camera.set(moveCamera(camera.get(), limits, { factor: 2, focalX: x, focalY: y }));
      }),
  );

  const zoomBy = (factor, focus) =>
    camera.set(moveCamera(camera.get(), limits, { factor, focalX: focus?.x, focalY: focus?.y }));
  return { camera, settledCamera, minScale, gesture, zoomBy };
}
