import { listCities } from '@metwell/core/regions/cities';
import { WORLD_OUTLINE_SIZE, projectMercator } from '@metwell/core/regions/mercator';
import range from 'lodash/range.js';

/** Half the map's side in outline units: 18° of longitude. */
const RADIUS = 2000;
const MAX_CITY_COUNT = 120;
const MIN_VENUE_DISTANCE = 50;
const GRATICULE_DEGREES = 5;

function projectToOutline(coordinates, origin = { x: 0, y: 0 }) {
  const { x, y } = projectMercator(coordinates);
  return {
    x: Math.round(x * WORLD_OUTLINE_SIZE) - origin.x,
    y: Math.round(y * WORLD_OUTLINE_SIZE) - origin.y,
  };
}

/** The largest cities on the map, except the one under the pin. */
function listCityLabels(center) {
  return listCities()
    .map((city) => ({ text: city.name, ...projectToOutline(city, center) }))
    .filter(
      ({ x, y }) =>
        Math.abs(x) < RADIUS && Math.abs(y) < RADIUS && Math.hypot(x, y) > MIN_VENUE_DISTANCE,
    )
    .slice(0, MAX_CITY_COUNT);
}

function formatGraticule(center) {
  const meridians = range(-180, 180, GRATICULE_DEGREES).map(
    (lng) => `M${projectToOutline({ lng, lat: 0 }, center).x} ${-RADIUS}V${RADIUS}`,
  );
  const parallels = range(-80, 85, GRATICULE_DEGREES).map(
    (lat) => `M${-RADIUS} ${projectToOutline({ lng: 0, lat }, center).y}H${RADIUS}`,
  );
  return [...meridians, ...parallels].join('');
}

function formatCountries(worldOutline, center) {
  const isOnMap = ({ bounds: [minX, minY, maxX, maxY] }) =>
    minX < center.x + RADIUS &&
    maxX > center.x - RADIUS &&
    minY < center.y + RADIUS &&
    maxY > center.y - RADIUS;
  // Only a ring's first point is absolute, so moving it moves the ring.
  const translateRing = ({ path }) =>
    path.replace(/^M(\d+) (\d+)/, (_, x, y) => `M${x - center.x} ${y - center.y}`);
  return worldOutline.filter(isOnMap).map(translateRing).join('');
}

/** The countries and cities around `coordinates`, in the shape of a street map centred there. */
export function buildRegionalMap(coordinates, worldOutline) {
  const center = projectToOutline(coordinates);
  return {
    isRegional: true,
    radius: RADIUS,
    layers: {
      countries: formatCountries(worldOutline, center),
      graticule: formatGraticule(center),
    },
    labels: listCityLabels(center),
  };
}
