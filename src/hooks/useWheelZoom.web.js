import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useRef } from 'react';

// A trackpad reports many small deltas; a wheel reports one large delta for each notch.
const MAX_DELTA = 24;
const ZOOM_RATE = 0.01;

/**
 * Returns the ref of a view over which the wheel calls `onZoom(factor, { x, y })`, with the pointer's
 * position in that view. With `isInScrollView` it needs Ctrl, which a trackpad's pinch also reports.
 */
export function useWheelZoom(onZoom, { isInScrollView = false } = {}) {
  const viewRef = useRef(null);

  const handleWheel = useEffectEvent((event) => {
    if (isInScrollView && !event.ctrlKey) return;
    event.preventDefault();
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const factor = Math.exp(-clamp(event.deltaY, -MAX_DELTA, MAX_DELTA) * ZOOM_RATE);
    onZoom(factor, { x: event.clientX - left, y: event.clientY - top });
  });

  useEffect(() => {
    const controller = new AbortController();
    // React's `onWheel` listener is passive, so it could not prevent the page from zooming.
    viewRef.current.addEventListener('wheel', (event) => handleWheel(event), {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  return viewRef;
}
