/** Maps the features of the OpenMapTiles, Protomaps and Mapbox Streets schemas to our layers. */

export const LINE_TYPE = 2;
export const POLYGON_TYPE = 3;

const LAND_USE_LAYERS = new Set(['landcover', 'landuse']);
const BUILDING_LAYERS = new Set(['building', 'buildings']);
const WATER_LAYERS = new Set(['water', 'waterway']);
const ROAD_LAYERS = new Set(['transportation', 'roads', 'road']);
const STREET_NAME_LAYERS = new Set(['transportation_name', 'roads', 'road_label']);
const VEGETATION_CLASSES = new Set([
  'park',
  'garden',
  'grass',
  'forest',
  'wood',
  'pitch',
  'cemetery',
]);
const ROAD_CLASSES_BY_LAYER = {
  majorRoads: ['motorway', 'trunk', 'primary', 'secondary', 'highway', 'major_road'],
  minorRoads: [
    'tertiary',
    'minor',
    'minor_road',
    'street',
    'street_limited',
    'link',
    'motorway_link',
  ],
  paths: ['service', 'path', 'track', 'pedestrian'],
  rail: ['rail', 'transit', 'major_rail', 'minor_rail'],
};

const getFeatureClass = (properties) => properties.class ?? properties.kind;

function classifyRoad(properties) {
  const { brunnel, structure, is_tunnel: isTunnel } = properties;
  if (isTunnel || brunnel === 'tunnel' || structure === 'tunnel') return undefined;
  return Object.keys(ROAD_CLASSES_BY_LAYER).find((layer) =>
    ROAD_CLASSES_BY_LAYER[layer].includes(getFeatureClass(properties)),
  );
}

function classifyPolygon(sourceLayer, properties) {
  if (WATER_LAYERS.has(sourceLayer)) return 'water';
  if (BUILDING_LAYERS.has(sourceLayer)) return 'buildings';
  const isVegetation =
    LAND_USE_LAYERS.has(sourceLayer) && VEGETATION_CLASSES.has(getFeatureClass(properties));
  return isVegetation ? 'vegetation' : undefined;
}

/** The layer that draws a feature of `sourceLayer`, or undefined if it is not drawn. */
export function classifyFeature(sourceLayer, { type, properties }) {
  if (type === POLYGON_TYPE) return classifyPolygon(sourceLayer, properties);
  if (type !== LINE_TYPE) return undefined;
  if (WATER_LAYERS.has(sourceLayer)) return 'waterways';
  return ROAD_LAYERS.has(sourceLayer) ? classifyRoad(properties) : undefined;
}

/** The name of a street feature, or undefined for any other feature. */
export function getStreetName(sourceLayer, { type, properties }) {
  const isStreet =
    type === LINE_TYPE &&
    STREET_NAME_LAYERS.has(sourceLayer) &&
    ['majorRoads', 'minorRoads'].includes(classifyRoad(properties));
  return isStreet ? properties['name:latin'] || properties.name_en || properties.name : undefined;
}
