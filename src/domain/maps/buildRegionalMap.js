import { getCountryName } from '@metwell/core/countries';
import { listCities } from '@metwell/core/regions/cities';
import { WORLD_MAP_SIZE, projectMercator } from '@metwell/core/regions/mercator';
import { getCityName } from '@metwell/core/regions/nameKeys';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

/** Half the map's side in world map units: 11.7° of longitude. */
const RADIUS = 1300;
const MAX_CITY_COUNT = 150;
/** So many of the largest cities are labelled before the countries. */
const MAJOR_CITY_COUNT = 6;
const MIN_VENUE_DISTANCE = 30;

function projectToWorldMap(coordinates) {
  const { x, y } = projectMercator(coordinates);
  return { x: Math.round(x * WORLD_MAP_SIZE), y: Math.round(y * WORLD_MAP_SIZE) };
}

/** City and country names in priority order, except the city under the pin. */
function listLabels(countries, center, locale) {
  const getOffset = ({ x, y }) => ({ x: x - center.x, y: y - center.y });
  const isOnMap = ({ x, y }) => Math.abs(x) < RADIUS && Math.abs(y) < RADIUS;
  const cityLabels = listCities()
    .map((city) => ({ city, offset: getOffset(projectToWorldMap(city)) }))
    .filter(({ offset }) => isOnMap(offset) && Math.hypot(offset.x, offset.y) > MIN_VENUE_DISTANCE)
    .slice(0, MAX_CITY_COUNT)
    .map(({ city, offset }) => ({
      ...offset,
      kind: 'city',
      offsetEm: -1,
      text: getCityName(city.name, city.country, locale),
    }));
  const countryLabels = countries
    .map((country) => ({
      ...getOffset(country),
      kind: 'country',
      text: getCountryName(country.code, locale).toUpperCase(),
      length: country.length,
    }))
    .filter(isOnMap);
  return [
    ...cityLabels.slice(0, MAJOR_CITY_COUNT),
    ...countryLabels,
    ...cityLabels.slice(MAJOR_CITY_COUNT),
  ];
}

function formatLayers(shapes, center) {
  const isOnMap = ({ bounds: [minX, minY, maxX, maxY] }) =>
    minX < center.x + RADIUS &&
    maxX > center.x - RADIUS &&
    minY < center.y + RADIUS &&
    maxY > center.y - RADIUS;
  // Only a shape's first point is absolute, so moving it moves the shape.
  const translateShape = ({ path }) =>
    path.replace(/^M(\d+) (\d+)/, (_, x, y) => `M${x - center.x} ${y - center.y}`);
  return mapValues(groupBy(shapes.filter(isOnMap), 'layer'), (layerShapes) =>
    layerShapes.map(translateShape).join(''),
  );
}

/** The part of `worldMap` around `coordinates`, in the shape of a street map centred there. */
export function buildRegionalMap(worldMap, coordinates, locale) {
  const center = projectToWorldMap(coordinates);
  return {
    isRegional: true,
    radius: RADIUS,
    layers: formatLayers(worldMap.shapes, center),
    labels: listLabels(worldMap.countries, center, locale),
  };
}
