import { RADIANS_PER_DEGREE, getAngle, interpolateVectors, toVector } from './projection.js';

const GRATICULE_SPACING = 15;
const SAMPLE_DEGREES = 7.5;
const MAX_ROUTE_LEGS = 12;

function listSteps(start, end, step) {
  return Array.from({ length: (end - start) / step + 1 }, (_, index) => start + index * step);
}

/** Meridians and parallels, as polylines of unit vectors. */
export function createGraticule() {
  const meridians = listSteps(-180, 165, GRATICULE_SPACING).map((lng) =>
    listSteps(-75, 75, SAMPLE_DEGREES).map((lat) => toVector({ lng, lat })),
  );
  const parallels = listSteps(-75, 75, GRATICULE_SPACING).map((lat) =>
    listSteps(-180, 180, SAMPLE_DEGREES).map((lng) => toVector({ lng, lat })),
  );
  return [...meridians, ...parallels];
}

function createArc(start, end) {
  const stepCount = Math.ceil((2 * getAngle(start, end)) / RADIANS_PER_DEGREE / SAMPLE_DEGREES) + 1;
  return listSteps(0, stepCount, 1).map((step) => interpolateVectors(start, end, step / stepCount));
}

/** The latest great-circle legs between the attended `events`, which are in date order. */
export function createRoute(events) {
  const stops = events.filter((event) => event.isAttended !== false).slice(-(MAX_ROUTE_LEGS + 1));
  const legs = stops.slice(1).map((stop, index) => [stops[index], stop]);
  // A leg that is travelled twice is drawn once, or its dashes would merge into a solid line.
  const getLegKey = (leg) =>
    leg
      .map(({ lat, lng }) => [lat, lng].map(Math.round).join())
      .sort()
      .join();
  const legsByKey = new Map(legs.map((leg) => [getLegKey(leg), leg]));
  return [...legsByKey.values()].map((leg) => createArc(...leg.map(toVector)));
}
