import { listCities } from '@metwell/core/regions/cities';
import { WORLD_OUTLINE_SIZE, projectMercator } from '@metwell/core/regions/mercator';

/** Half the map's side in outline units: about 7° of longitude. */
const RADIUS = 800;
const MAX_CITY_COUNT = 30;
const MIN_CITY_DISTANCE = 90;
const VENUE_POSITION = { x: 0, y: 0 };

function projectToOutline(coordinates) {
  const { x, y } = projectMercator(coordinates);
  return { x: x * WORLD_OUTLINE_SIZE, y: y * WORLD_OUTLINE_SIZE };
}

/** The largest cities that are not close to the venue or to a larger city. */
function listCityLabels(center) {
  const labels = [];
  for (const city of listCities()) {
    const position = projectToOutline(city);
    const x = position.x - center.x;
    const y = position.y - center.y;
    const isInside = Math.abs(x) < RADIUS && Math.abs(y) < RADIUS;
    if (
      isInside &&
      [VENUE_POSITION, ...labels].every(
        (label) => Math.hypot(label.x - x, label.y - y) > MIN_CITY_DISTANCE,
      )
    ) {
      labels.push({ text: city.name, x, y });
    }
  }
  return labels.slice(0, MAX_CITY_COUNT);
}

/** Only a ring's first point is absolute, so moving it moves the ring. */
function translatePath(path, center) {
  return path.replace(
    /^M(\d+) (\d+)/,
    (_, x, y) => `M${(x - center.x).toFixed(1)} ${(y - center.y).toFixed(1)}`,
  );
}

/** The countries and cities around `event`, in the shape of a street map centred on it. */
export function buildRegionalMap(event, worldOutline) {
  const center = projectToOutline(event);
  const rings = worldOutline.filter(
    ({ bounds: [minX, minY, maxX, maxY] }) =>
      minX < center.x + RADIUS &&
      maxX > center.x - RADIUS &&
      minY < center.y + RADIUS &&
      maxY > center.y - RADIUS,
  );
  return {
    isRegional: true,
    radius: RADIUS,
    layers: { countries: rings.map((ring) => translatePath(ring.path, center)).join('') },
    labels: listCityLabels(center),
  };
}
