import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { simplifyPoints } from './geometry.mjs';

const STRAIGHTNESS_TOLERANCE_METERS = 7;
const MIN_SEGMENT_METERS = 50;
const MAX_LABELS = 80;
const REPEAT_DISTANCE_METERS = 500;

function listStraightSegments({ name, points }) {
  const corners = simplifyPoints(points, STRAIGHTNESS_TOLERANCE_METERS);
  return corners.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = corners[index];
    return {
      text: name,
      x: Math.round((startX + endX) / 2),
      y: Math.round((startY + endY) / 2),
      // Math.atan is within ±90°, which keeps the text upright.
      angle: Math.round((Math.atan((endY - startY) / (endX - startX)) * 180) / Math.PI),
      length: Math.round(Math.hypot(endX - startX, endY - startY)),
    };
  });
}

function getRepeatKey({ text, x, y }) {
  return [text, ...[x, y].map((meters) => Math.round(meters / REPEAT_DISTANCE_METERS))].join();
}

/** Puts each name of `streets` (`{ name, points }`) on its longest straight segments. */
export function createStreetLabels(streets) {
  const segments = streets
    .flatMap(listStraightSegments)
    .filter((segment) => segment.length >= MIN_SEGMENT_METERS);
  return uniqBy(orderBy(segments, 'length', 'desc'), getRepeatKey).slice(0, MAX_LABELS);
}
