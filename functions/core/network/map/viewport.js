/** A viewport `{ x, y, scale }` draws the origin `x, y` points from the middle of the frame. */
import clamp from 'lodash/clamp.js';
import max from 'lodash/max.js';

export const MAX_SCALE = 140;
/** From this scale on, contacts are drawn even when only the strongest of them fit. */
export const CONTACT_SCALE = 12;
/** From this scale on, contacts have initials and names. */
export const NAME_SCALE = 27;

/** The part of the frame's shorter side that a fitted circle spans. The rest is for labels. */
const FITTED_FRACTION = 0.84;
/** The space for a bridge's diamond, in layout units. */
const BRIDGE_MARGIN = 0.6;

function getFittedScale(radius, { width, height }) {
  return (FITTED_FRACTION * Math.min(width, height)) / (2 * radius);
}

/** Shows the whole map with the user in the middle. */
export function getFittedViewport({ radius }, frame) {
  return { x: 0, y: 0, scale: getFittedScale(radius, frame) };
}

/** How far from the origin the map has marks, along either axis. It can exceed `layout.radius`. */
export function getMapExtent({ clusters, bridges }) {
  return max(
    [...clusters, ...bridges].map(
      ({ x, y, radius = 0 }) => Math.max(Math.abs(x), Math.abs(y)) + radius,
    ),
  );
}

/** Fills the frame with `cluster` and its bridges. If they do not fit, the bridges stay in view. */
export function getClusterViewport(cluster, frame, layoutBridges = []) {
  const bridges = layoutBridges.filter(({ clusterKey }) => clusterKey === cluster.key);
  const radius = Math.max(
    cluster.radius,
    ...bridges.map(({ x, y }) => Math.hypot(x - cluster.x, y - cluster.y) + BRIDGE_MARGIN),
  );
  const scale = clamp(getFittedScale(radius, frame), CONTACT_SCALE, MAX_SCALE);

  function getOffset(axis, frameLength) {
    const maxDistance = (FITTED_FRACTION * frameLength) / (2 * scale);
    const center = bridges.reduce(
      (position, bridge) => clamp(position, bridge[axis] - maxDistance, bridge[axis] + maxDistance),
      cluster[axis],
    );
    return -center * scale;
  }

  return { x: getOffset('x', frame.width), y: getOffset('y', frame.height), scale };
}
