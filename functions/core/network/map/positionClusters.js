import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';

export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** In degrees clockwise from the top. Opposite corners come first, for balance. */
const BEARINGS = [315, 135, 45, 225, 0, 180, 90, 270];
/** In the order in which they are filled. Lengths are relative to the radius of the map's core. */
const ORBITS = [
  { distance: 0.75, rotation: 0, maxRadius: 0.4 },
  { distance: 1, rotation: 22.5, maxRadius: 0.2 },
  { distance: 0.42, rotation: 22.5, maxRadius: 0.24 },
  { distance: 1.12, rotation: 0, maxRadius: 0.2 },
];
const SLOTS = ORBITS.flatMap(({ distance, rotation, maxRadius }) =>
  BEARINGS.map((bearing) => ({
    ...getPolarPoint(((bearing + rotation) * Math.PI) / 180, distance),
    maxRadius,
  })),
);
/** The core's three orbits have a slot for every sector. */
const CORE_ORBIT_COUNT = 3;
const CORE_SLOT_COUNT = CORE_ORBIT_COUNT * BEARINGS.length;
/** The area that a circle outside the core adds to the map, relative to its own. */
const AREA_RATIO = 2.2;
/** The core's minimum area, relative to that of the circles outside it, keeps the user's mark clear. */
const CORE_AREA_RATIO = 0.7;
/** How far a circle may reach into the frame's margin, relative to the radius of the map. */
const MAX_EXTENT = 1.25;
/** Limits how far a circle moves outward per unit that an earlier one grows towards its ray. */
const MAX_SLOPE = 1.5;
const SLOPE_SECANT = Math.hypot(1, MAX_SLOPE);

/** `angle` is in radians, clockwise from the top. */
export function getPolarPoint(angle, distance, origin = { x: 0, y: 0 }) {
  return { x: origin.x + distance * Math.sin(angle), y: origin.y - distance * Math.cos(angle) };
}

/** The smallest radius of the core at which the circles that have a slot fit into it. */
function getCoreRadius(radii) {
  const outerArea = sumBy(radii.slice(CORE_SLOT_COUNT), (radius) => radius ** 2);
  const lowerBounds = radii.slice(0, SLOTS.length).flatMap((radius, index) => {
    const { x, y, maxRadius } = SLOTS[index];
    return [
      radius / maxRadius,
      ...SLOTS.slice(0, index).map(
        (slot, otherIndex) => (radius + radii[otherIndex]) / Math.hypot(slot.x - x, slot.y - y),
      ),
    ];
  });
  return max([Math.sqrt(CORE_AREA_RATIO * outerArea), ...lowerBounds]);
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

/**
 * The first 24 circles have fixed slots relative to `radius`, so on a fitted map they never move.
 * Later ones lie around that core, and each adds its share of area, so `radius` grows gradually.
 *
 * @param {number[]} radii
 * @returns {{ centers: { x: number, y: number }[], radius: number, orbitRadii: number[] }}
 */
export function positionClusters(radii) {
  const coreRadius = getCoreRadius(radii.slice(0, SLOTS.length));
  const circles = [];
  let mapRadius = coreRadius;
  let cumulativeExtent = 0;

  function getCenter(radius, index) {
    const slot = SLOTS[index];
    if (slot) return { x: slot.x * coreRadius, y: slot.y * coreRadius };
    const angle = index * GOLDEN_ANGLE;
    const minDistance = mapRadius - radius;
    return getPolarPoint(
      angle,
      getClearDistance(getPolarPoint(angle, 1), radius, minDistance, circles),
    );
  }

  radii.forEach((radius, index) => {
    if (index >= CORE_SLOT_COUNT) mapRadius = Math.sqrt(mapRadius ** 2 + AREA_RATIO * radius ** 2);
    const { x, y } = getCenter(radius, index);
    cumulativeExtent = Math.max(cumulativeExtent, Math.hypot(x, y) + radius);
    circles.push({ x, y, radius, cumulativeExtent });
  });
  return {
    centers: circles,
    radius: Math.max(mapRadius, cumulativeExtent / MAX_EXTENT),
    orbitRadii: ORBITS.slice(0, CORE_ORBIT_COUNT).map(({ distance }) => distance * coreRadius),
  };
}
