import { interpolateVectors, toCoordinates, toVector } from '@metwell/core/globe/projection';
import { getInitialView } from '@metwell/core/globe/view';
import times from 'lodash/times.js';

import { selectHighlights } from './selectHighlights.js';

export const FRAME_RATE = 24;

const MAX_STOPS = 6;
const STOP_ZOOM = 2;
const TRANSITION_FRAMES = 20;
const HOLD_FRAMES = 30;

function interpolateViews(start, end, progress) {
  const fraction = (1 - Math.cos(Math.PI * progress)) / 2;
  return {
    ...toCoordinates(interpolateVectors(toVector(start), toVector(end), fraction)),
    zoom: start.zoom + (end.zoom - start.zoom) * fraction,
  };
}

/**
 * The video's timeline as `{ view, event, repeatCount }`: the overview, a stop at each highlight,
 * and the overview again. `event` is the one to caption, or null on the overview.
 */
export function listVideoFrames(events) {
  const overview = { view: getInitialView(events), event: null };
  const stops = selectHighlights(events, MAX_STOPS).map((event) => ({
    view: { lng: event.lng, lat: event.lat, zoom: STOP_ZOOM },
    event,
  }));
  return [overview, ...stops, overview].flatMap(({ view, event }, index, timeline) => [
    ...times(index === 0 ? 0 : TRANSITION_FRAMES, (frameIndex) => ({
      view: interpolateViews(timeline[index - 1].view, view, frameIndex / TRANSITION_FRAMES),
      event,
      repeatCount: 1,
    })),
    { view, event, repeatCount: HOLD_FRAMES },
  ]);
}
