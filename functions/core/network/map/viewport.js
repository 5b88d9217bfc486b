/** A viewport `{ x, y, scale }` draws the origin `x, y` points from the middle of the frame. */
import clamp from 'lodash/clamp.js';

export const MAX_SCALE = 140;
/** From this scale on, contacts are drawn even when only the strongest of them fit. */
export const CONTACT_SCALE = 12;
/** From this scale on, contacts have initials and names. */
export const NAME_SCALE = 27;

const MAX_FITTED_SCALE = 46;
const FRAME_MARGIN = { horizontal: 22, vertical: 28 };

function getFittedScale(halfWidth, halfHeight, { width, height }) {
  return Math.min(
    (width / 2 - FRAME_MARGIN.horizontal) / halfWidth,
    (height / 2 - FRAME_MARGIN.vertical) / halfHeight,
  );
}

/** Shows the whole map with the user in the middle. Fitting its radius keeps the corners free. */
export function getFittedViewport({ radius, halfHeight }, frame) {
  return {
    x: 0,
    y: 0,
    scale: Math.min(MAX_FITTED_SCALE, getFittedScale(radius, halfHeight, frame)),
  };
}

/** Fills the frame with one cluster of the layout. */
export function getClusterViewport({ x, y, radius }, frame) {
  const scale = clamp(getFittedScale(radius, radius, frame), CONTACT_SCALE, MAX_SCALE);
  return { x: -x * scale, y: -y * scale, scale };
}
