import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';

/** In quarter turns clockwise from the top left. Opposite corners come first, for balance. */
const DIAGONALS = [0, 2, 1, 3];
const FIRST_ANGLE = (-3 * Math.PI) / 4;
const MIN_ORBIT_RADIUS = 3.5;
/** The orbit's minimum radius, relative to that of the largest circle. */
const ORBIT_RATIO = 1.7;
/** The distance between two neighbors among eight on the orbit, relative to its radius. */
const ORBIT_CHORD_RATIO = 0.75;
/** The space kept free for the user, relative to the radius of the circles' combined area. */
const INNER_RATIO = 0.3;
/** Limits how far a circle moves outward per unit that an earlier one grows towards its ray. */
const MAX_SLOPE = 1.5;
const SLOPE_SECANT = Math.hypot(1, MAX_SLOPE);

/** The diagonals, then the bisectors of the remaining gaps (a van der Corput sequence). */
function getDirection(index) {
  let quarterTurns = DIAGONALS[index % 4];
  for (let bits = index >> 2, step = 1 / 2; bits > 0; bits >>= 1, step /= 2) {
    quarterTurns += (bits & 1) * step;
  }
  const angle = FIRST_ANGLE + (quarterTurns * Math.PI) / 2;
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

/**
 * The distance along `direction` from which a circle of `radius` is beyond all `obstacles`. The
 * flanks of an obstacle are extended by tangents of `MAX_SLOPE`, which makes the result continuous.
 */
function getClearDistance({ x, y }, radius, minDistance, obstacles) {
  let distance = minDistance;
  for (let index = obstacles.length - 1; index >= 0; index -= 1) {
    const obstacle = obstacles[index];
    if (obstacle.cumulativeExtent + radius <= distance) break;
    const projection = obstacle.x * x + obstacle.y * y;
    const separation = obstacle.radius + radius;
    if (projection + separation <= distance) continue;
    const offset = Math.abs(obstacle.y * x - obstacle.x * y);
    const clearance =
      offset * SLOPE_SECANT < separation * MAX_SLOPE
        ? Math.sqrt(separation ** 2 - offset ** 2)
        : separation * SLOPE_SECANT - offset * MAX_SLOPE;
    distance = Math.max(distance, projection + clearance);
  }
  return distance;
}

/** The radius at which the first eight circles fit side by side. */
function getOrbitRadius(radii) {
  const getMaxRadius = (start, end) => max(radii.slice(start, end)) ?? 0;
  const neighborDistance = getMaxRadius(0, 4) + getMaxRadius(4, 8);
  return Math.max(
    MIN_ORBIT_RADIUS,
    ORBIT_RATIO * getMaxRadius(0),
    neighborDistance / ORBIT_CHORD_RATIO,
  );
}

/**
 * Gives each circle a fixed direction by its index. The first eight lie on an orbit around the
 * origin, and later ones beyond all earlier ones. Positions are continuous in `radii`.
 *
 * @param {number[]} radii
 * @returns {{ centers: { x: number, y: number }[], orbitRadius: number }}
 */
export function positionClusters(radii) {
  const orbitRadius = getOrbitRadius(radii);
  const innerRadius = INNER_RATIO * Math.sqrt(sumBy(radii, (radius) => radius ** 2));
  const circles = [];
  let cumulativeExtent = 0;
  radii.forEach((radius, index) => {
    const { x, y } = getDirection(index);
    const minDistance = Math.max(orbitRadius, innerRadius + radius);
    const distance = getClearDistance({ x, y }, radius, minDistance, circles);
    cumulativeExtent = Math.max(cumulativeExtent, distance + radius);
    circles.push({ x: distance * x, y: distance * y, radius, cumulativeExtent });
  });
  return { centers: circles, orbitRadius };
}
