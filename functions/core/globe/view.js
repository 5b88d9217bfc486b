/** A view is `{ lng, lat, zoom }`: the coordinates at the centre of the disc and its scale. */
import { RADIANS_PER_DEGREE, getDotProduct, toCoordinates, toVector } from './projection.js';

export const ROTATION_DEGREES_PER_SECOND = 3;

const MAX_ZOOM = 8;
const MAX_LATITUDE = 75;
const DEFAULT_VIEW = { lng: 10, lat: 25, zoom: 1 };
const MAX_INITIAL_LATITUDE = 35;
const DISC_FRACTION = 0.96;
const NEIGHBOR_MIN_COSINE = 0.4;

const clampValue = (value, min, max) => Math.max(min, Math.min(max, value));

/** The globe's radius at zoom 1 in a square of side `size`, which leaves room for the halo. */
export function getDiscRadius(size) {
  return (size / 2) * DISC_FRACTION;
}

function sumVectors(vectors) {
  return vectors.reduce((sum, { x, y, z }) => ({ x: sum.x + x, y: sum.y + y, z: sum.z + z }));
}

/** The view that faces the largest group of `events`. */
export function getInitialView(events) {
  if (events.length === 0) return DEFAULT_VIEW;
  const vectors = events.map(toVector);
  const largestGroup = vectors
    .map((center) => vectors.filter((other) => getDotProduct(center, other) > NEIGHBOR_MIN_COSINE))
    .reduce((largest, group) => (group.length > largest.length ? group : largest));
  const { lng, lat } = toCoordinates(sumVectors(largestGroup));
  return { lng, lat: clampValue(lat, -MAX_INITIAL_LATITUDE, MAX_INITIAL_LATITUDE), zoom: 1 };
}

/** Turns the globe so that its centre follows a drag of `offset` pixels. */
export function dragView(view, offset, size) {
  const degreesPerPixel = 1 / (getDiscRadius(size) * view.zoom * RADIANS_PER_DEGREE);
  return {
    ...view,
    lng: view.lng - offset.x * degreesPerPixel,
    lat: clampValue(view.lat + offset.y * degreesPerPixel, -MAX_LATITUDE, MAX_LATITUDE),
  };
}

export function zoomView(view, factor) {
  return { ...view, zoom: clampValue(view.zoom * factor, 1, MAX_ZOOM) };
}
