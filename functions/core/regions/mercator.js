const EARTH_CIRCUMFERENCE_METERS = 40075017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The side of the square in which the bundled world map is drawn. */
export const WORLD_MAP_SIZE = 40000;

/** Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export function projectMercator({ lng, lat }) {
  return {
    x: (lng + 180) / 360,
    y: (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2,
  };
}

/** The ground distance that one Mercator unit spans at latitude `lat`. */
export function getMetersPerMercatorUnit(lat) {
  return EARTH_CIRCUMFERENCE_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
}
