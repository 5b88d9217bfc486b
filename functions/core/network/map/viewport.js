/** A viewport `{ x, y, scale }` draws the origin `x, y` points from the middle of the frame. */
import clamp from 'lodash/clamp.js';

export const MAX_SCALE = 140;
/** From this scale on, contacts are drawn even when only the strongest of them fit. */
export const CONTACT_SCALE = 12;
/** From this scale on, contacts have initials and names. */
export const NAME_SCALE = 27;

/** The part of the frame's shorter side that a fitted circle spans. The rest is for labels. */
const FITTED_FRACTION = 0.84;

function getFittedScale(radius, { width, height }) {
  return (FITTED_FRACTION * Math.min(width, height)) / (2 * radius);
}

/** Shows the whole map with the user in the middle. */
export function getFittedViewport({ radius }, frame) {
  return { x: 0, y: 0, scale: getFittedScale(radius, frame) };
}

/** Fills the frame with one cluster of the layout. */
export function getClusterViewport({ x, y, radius }, frame) {
  const scale = clamp(getFittedScale(radius, frame), CONTACT_SCALE, MAX_SCALE);
  return { x: -x * scale, y: -y * scale, scale };
}
