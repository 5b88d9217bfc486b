import clamp from 'lodash/clamp.js';
import times from 'lodash/times.js';

import { getAngle, interpolateVectors, toCoordinates, toVector } from '../../globe/projection.js';
import { getFittedView } from '../../globe/view.js';
import { selectHighlights } from './selectHighlights.js';

export const FRAME_RATE = 24;
/** An event a week for a year. Keeps the video within 90 s. */
export const MAX_VIDEO_STOPS = 52;

const MIN_STOP_ZOOM = 2.5;
/** A caption's time never changes, but transitions get faster as they share this many frames. */
const TOTAL_TRANSITION_FRAMES = 260;
const MIN_TRANSITION_FRAMES = 10;
const MAX_TRANSITION_FRAMES = 20;
const HOLD_FRAMES = 30;

/** Eases along the great circle, and zooms out on the way in proportion to the distance. */
function interpolateViews(start, end, progress) {
  const fraction = (1 - Math.cos(Math.PI * progress)) / 2;
  const [startVector, endVector] = [start, end].map(toVector);
  const zoom = start.zoom + (end.zoom - start.zoom) * fraction;
  const zoomDivisor = 1 + getAngle(startVector, endVector) * Math.sin(Math.PI * progress);
  return {
    ...toCoordinates(interpolateVectors(startVector, endVector, fraction)),
    zoom: Math.max(1, zoom / zoomDivisor),
  };
}

/** The highlights of `events` as `{ view, event }`, in date order. */
export function listVideoStops(events) {
  const zoom = Math.max(MIN_STOP_ZOOM, getFittedView(events).zoom);
  return selectHighlights(events, MAX_VIDEO_STOPS).map((event) => ({
    view: { lng: event.lng, lat: event.lat, zoom },
    event,
  }));
}

/**
 * The video's timeline as `{ view, event, repeatCount }`: the overview, each stop, and the overview
 * again. `event` is the one to caption, or null on the overview.
 */
export function listVideoFrames(events) {
  const overview = { view: getFittedView(events), event: null };
  const timeline = [overview, ...listVideoStops(events), overview];
  const transitionFrames = clamp(
    Math.floor(TOTAL_TRANSITION_FRAMES / (timeline.length - 1)),
    MIN_TRANSITION_FRAMES,
    MAX_TRANSITION_FRAMES,
  );
  return timeline.flatMap(({ view, event }, index) => [
    ...times(index === 0 ? 0 : transitionFrames, (frameIndex) => ({
      view: interpolateViews(timeline[index - 1].view, view, frameIndex / transitionFrames),
      event: frameIndex < transitionFrames / 2 ? timeline[index - 1].event : event,
      repeatCount: 1,
    })),
    { view, event, repeatCount: HOLD_FRAMES },
  ]);
}
