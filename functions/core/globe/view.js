/** A view is `{ lng, lat, zoom }`: the coordinates at the centre of the disc and its scale. */
import {
  RADIANS_PER_DEGREE,
  getAngle,
  getDotProduct,
  interpolateVectors,
  toCoordinates,
  toVector,
} from './projection.js';

export const ROTATION_DEGREES_PER_SECOND = 3;

const MAX_ZOOM = 8;
const MAX_LATITUDE = 75;
const DEFAULT_VIEW = { lng: 10, lat: 25, zoom: 1 };
const MAX_INITIAL_LATITUDE = 35;
const MAX_FITTED_ZOOM = 5;
const FITTED_RADIUS_FRACTION = 0.65;
const MIN_FITTED_ANGLE = 0.5 * RADIANS_PER_DEGREE;
const DISC_FRACTION = 0.96;
const MIN_FACING_COSINE = 0.4;

const clampValue = (value, min, max) => Math.max(min, Math.min(max, value));

/** The globe's radius at zoom 1 in a square of side `size`, which leaves room for the halo. */
export function getDiscRadius(size) {
  return (size / 2) * DISC_FRACTION;
}

function sumVectors(vectors) {
  return vectors.reduce((sum, { x, y, z }) => ({ x: sum.x + x, y: sum.y + y, z: sum.z + z }));
}

function listFacingVectors(vectors, center) {
  return vectors.filter((vector) => getDotProduct(center, vector) > MIN_FACING_COSINE);
}

/** The first of `centers` that faces the most `vectors`. */
function findBestCenter(centers, vectors) {
  const counts = centers.map((center) => listFacingVectors(vectors, center).length);
  return centers[counts.indexOf(Math.max(...counts))];
}

function limitLatitude(vector) {
  const { lng, lat } = toCoordinates(vector);
  return toVector({ lng, lat: clampValue(lat, -MAX_INITIAL_LATITUDE, MAX_INITIAL_LATITUDE) });
}

/** The view of the largest group of `events`, turned halfway to another event if that shows more. */
export function getInitialView(events) {
  if (events.length === 0) return DEFAULT_VIEW;
  const vectors = events.map(toVector);
  const group = listFacingVectors(vectors, findBestCenter(vectors, vectors));
  const groupCenter = limitLatitude(sumVectors(group));
  const midpoints = vectors
    .filter((vector) => !group.includes(vector))
    .map((vector) => limitLatitude(interpolateVectors(groupCenter, vector, 0.5)));
  return { ...toCoordinates(findBestCenter([groupCenter, ...midpoints], vectors)), zoom: 1 };
}

/** The view for a still image: zoomed in on `events` if they are spread over one region. */
export function getFittedView(events) {
  if (events.length === 0) return DEFAULT_VIEW;
  const vectors = events.map(toVector);
  const center = toCoordinates(sumVectors(vectors));
  const maxAngle = Math.max(...vectors.map((vector) => getAngle(vector, toVector(center))));
  const zoom = Math.min(FITTED_RADIUS_FRACTION / maxAngle, MAX_FITTED_ZOOM);
  return zoom > 1 && maxAngle > MIN_FITTED_ANGLE ? { ...center, zoom } : getInitialView(events);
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
