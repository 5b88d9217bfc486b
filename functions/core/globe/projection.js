/**
 * Orthographic projection of precomputed unit vectors. A frame needs no trigonometry per point,
 * which keeps it fast without a JIT. The modules of this directory import only each other, so the
 * public globe page loads them unbundled.
 */

/** Path coordinates are integers, in this many units per pixel. */
export const PATH_SCALE = 10;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function toVector({ lng, lat }) {
  const longitude = lng * RADIANS_PER_DEGREE;
  const latitude = lat * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latitude) * Math.sin(longitude),
    y: Math.sin(latitude),
    z: Math.cos(latitude) * Math.cos(longitude),
  };
}

/** The inverse of `toVector`. The vector may have any length. */
export function toCoordinates({ x, y, z }) {
  return {
    lng: Math.atan2(x, z) / RADIANS_PER_DEGREE,
    lat: Math.atan2(y, Math.hypot(x, z)) / RADIANS_PER_DEGREE,
  };
}

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** The angle between two unit vectors, in radians. */
export function getAngle(first, second) {
  return Math.acos(Math.max(-1, Math.min(1, getDotProduct(first, second))));
}

/** The point at `fraction` of the great-circle arc between two unit vectors. */
export function interpolateVectors(start, end, fraction) {
  const angle = getAngle(start, end);
  const sine = Math.sin(angle);
  if (sine < 1e-6) return start;
  const startWeight = Math.sin((1 - fraction) * angle) / sine;
  const endWeight = Math.sin(fraction * angle) / sine;
  return {
    x: start.x * startWeight + end.x * endWeight,
    y: start.y * startWeight + end.y * endWeight,
    z: start.z * startWeight + end.z * endWeight,
  };
}

/**
 * Returns a function that rotates a unit vector into the view centred on `lng`, `lat`: x points
 * right, y down, and z is positive on the visible hemisphere.
 */
export function createRotation({ lng, lat }) {
  const sinLng = Math.sin(lng * RADIANS_PER_DEGREE);
  const cosLng = Math.cos(lng * RADIANS_PER_DEGREE);
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return ({ x, y, z }) => {
    const depth = x * sinLng + z * cosLng;
    return {
      x: x * cosLng - z * sinLng,
      y: depth * sinLat - y * cosLat,
      z: depth * cosLat + y * sinLat,
    };
  };
}
