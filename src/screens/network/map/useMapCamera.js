import { getFittedViewport, getMapExtent, MAX_SCALE } from '@metwell/core/network/map/viewport';
import { useMemo, useState } from 'react';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced';

/** The scene extends this far past the frame, and is rebuilt before a drag reaches its edge. */
export const OVERSCAN = 72;

const HOME_CAMERA = { x: 0, y: 0, zoom: 1 };
const ZOOM_STEP = 2;
const MAX_ZOOM_DRIFT = 1.35;
const ANIMATION = { duration: 260 };

/** Pans by `deltaX, deltaY` and zooms by `factor` around a point measured from the frame's middle. */
function moveCamera(
  camera,
  { deltaX = 0, deltaY = 0, factor = 1, focusX = 0, focusY = 0 },
  bounds,
) {
  'worklet';
  const zoom = clamp(camera.zoom * factor, 1, bounds.maxZoom);
  const x = focusX + ((camera.x - focusX) * zoom) / camera.zoom + deltaX;
  const y = focusY + ((camera.y - focusY) * zoom) / camera.zoom + deltaY;
  const maxOffset = bounds.extent * zoom;
  return { x: clamp(x, -maxOffset, maxOffset), y: clamp(y, -maxOffset, maxOffset), zoom };
}

function hasDrifted(camera, sceneCamera) {
  'worklet';
  const ratio = camera.zoom / sceneCamera.zoom;
  const distance = Math.hypot(camera.x - sceneCamera.x * ratio, camera.y - sceneCamera.y * ratio);
  return distance > 0.8 * OVERSCAN || Math.max(ratio, 1 / ratio) > MAX_ZOOM_DRIFT;
}

/**
 * Pan and zoom of the map. The live camera changes on the UI thread; the scene is built for an
 * occasional copy of it. `liveStyle` applies the former and `sceneStyle`, nested inside, undoes the
 * latter, so a new scene replaces the old one without a jump.
 */
export function useMapCamera(layout, frame) {
  const isMotionReduced = useIsMotionReduced();
  const [camera, setCamera] = useState(HOME_CAMERA);
  const liveCamera = useSharedValue(HOME_CAMERA);
  const sceneCamera = useSharedValue(HOME_CAMERA);
  const fittedScale = getFittedViewport(layout, frame).scale;
  const extent = useMemo(() => getMapExtent(layout), [layout]);
  const bounds = { maxZoom: MAX_SCALE / fittedScale, extent: extent * fittedScale };

  function rebuildScene() {
    'worklet';
    const { x, y, zoom } = liveCamera.get();
    sceneCamera.set({ x, y, zoom });
    scheduleOnRN(setCamera, { x, y, zoom });
  }

  function applyGesture(movement) {
    'worklet';
    liveCamera.set(moveCamera(liveCamera.get(), movement, bounds));
    if (hasDrifted(liveCamera.get(), sceneCamera.get())) rebuildScene();
  }

  /** The wider of the two scenes is shown while the camera moves. */
  function animateCamera(target) {
    if (isMotionReduced || target.zoom <= camera.zoom) setCamera(target);
    sceneCamera.set(target);
    liveCamera.set(isMotionReduced ? target : withTiming(target, ANIMATION, rebuildScene));
  }

  const { x, y, zoom } = camera;
  const isHome = x === 0 && y === 0 && zoom === 1;

  /** The middle of the map has no contacts, so the first step centers the largest cluster. */
  function zoomIn() {
    const [cluster] = layout.clusters;
    const scale = ZOOM_STEP * fittedScale;
    const offset = isHome && { deltaX: -cluster.x * scale, deltaY: -cluster.y * scale };
    animateCamera(moveCamera(camera, { factor: ZOOM_STEP, ...offset }, bounds));
  }

  function zoomOut() {
    animateCamera(
      zoom <= ZOOM_STEP ? HOME_CAMERA : moveCamera(camera, { factor: 1 / ZOOM_STEP }, bounds),
    );
  }

  return {
    viewport: useMemo(() => ({ x, y, scale: fittedScale * zoom }), [fittedScale, x, y, zoom]),
    isHome,
    canZoomIn: zoom < bounds.maxZoom,
    sceneStyle: { transform: [{ scale: 1 / zoom }, { translateX: -x }, { translateY: -y }] },
    liveStyle: useAnimatedStyle(() => {
      const live = liveCamera.get();
      return { transform: [{ translateX: live.x }, { translateY: live.y }, { scale: live.zoom }] };
    }),
    applyGesture,
    rebuildScene,
    zoomIn,
    zoomOut,
    showViewport: ({ scale, ...offset }) => animateCamera({ ...offset, zoom: scale / fittedScale }),
    showWholeMap: () => animateCamera(HOME_CAMERA),
  };
}
