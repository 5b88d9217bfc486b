import { VectorTile } from '@mapbox/vector-tile';
import { getMetersPerMercatorUnit, projectMercator } from '@metwell/core/regions/mercator';
import { clipPolygon, clipPolyline } from 'lineclip';
import range from 'lodash/range.js';
import { PbfReader } from 'pbf';

import { POLYGON_TYPE, classifyFeature, getStreetName } from './classifyFeature.mjs';
import { createStreetLabels } from './createStreetLabels.mjs';
import { formatPath } from './formatPath.mjs';
import { getBounds, simplifyPoints } from './geometry.mjs';

const RADIUS_METERS = 700;
const TOLERANCE_METERS = 1.2;
const MIN_RING_SQUARE_METERS = 60;

/** The tiles that cover the map, each with its origin and size in meters from the venue. */
function listTiles(venue, zoom) {
  const tileCount = 2 ** zoom;
  const center = projectMercator(venue);
  const size = getMetersPerMercatorUnit(venue.lat) / tileCount;
  const listIndexes = (position) =>
    range(
      Math.floor(position * tileCount - RADIUS_METERS / size),
      Math.floor(position * tileCount + RADIUS_METERS / size) + 1,
    );
  return listIndexes(center.x).flatMap((x) =>
    listIndexes(center.y).map((y) => ({
      address: { z: zoom, x, y },
      originX: (x - center.x * tileCount) * size,
      originY: (y - center.y * tileCount) * size,
      size,
    })),
  );
}

function isRingVisible(ring) {
  if (ring.length < 3) return false;
  const [minX, minY, maxX, maxY] = getBounds(ring);
  return (maxX - minX) * (maxY - minY) >= MIN_RING_SQUARE_METERS;
}

/** The rings or lines of `feature` in meters from the venue, clipped to the tile and the map. */
function readGeometry(feature, { originX, originY, size }) {
  const clipBounds = [originX, originY, originX + size, originY + size].map((meters) =>
    Math.max(-RADIUS_METERS, Math.min(RADIUS_METERS, meters)),
  );
  const scale = size / feature.extent;
  const parts = feature
    .loadGeometry()
    .map((part) => part.map(({ x, y }) => [originX + x * scale, originY + y * scale]));
  return feature.type === POLYGON_TYPE
    ? parts.map((ring) => clipPolygon(ring, clipBounds)).filter(isRingVisible)
    : parts.flatMap((line) => clipPolyline(line, clipBounds));
}

function readShapes(tile, bytes) {
  const { layers } = new VectorTile(new PbfReader(bytes));
  return Object.entries(layers).flatMap(([sourceLayer, features]) =>
    range(features.length).flatMap((index) => {
      const feature = features.feature(index);
      const layer = classifyFeature(sourceLayer, feature);
      const name = getStreetName(sourceLayer, feature);
      if (!layer && !name) return [];
      const isClosed = feature.type === POLYGON_TYPE;
      return readGeometry(feature, tile).map((points) => ({ layer, name, isClosed, points }));
    }),
  );
}

function formatLayers(shapes) {
  const layers = {};
  for (const { layer, points, isClosed } of shapes.filter((shape) => shape.layer)) {
    layers[layer] ??= '';
    layers[layer] += formatPath(simplifyPoints(points, TOLERANCE_METERS), { isClosed });
  }
  return layers;
}

/**
 * Builds `{ radius, layers, labels }` around `venue`: one SVG path per layer, in meters from the
 * venue. Resolves to null unless `tileSource` covers the whole area at one of its zoom levels.
 */
export async function buildStreetMap(venue, tileSource) {
  for (const zoom of tileSource.zoomLevels) {
    const tiles = listTiles(venue, zoom);
    const buffers = await Promise.all(tiles.map((tile) => tileSource.readTile(tile.address)));
    if (buffers.includes(null)) continue;

    const shapes = tiles.flatMap((tile, index) => readShapes(tile, buffers[index]));
    if (shapes.length === 0) continue;
    const labels = createStreetLabels(shapes.filter((shape) => shape.name));
    return { radius: RADIUS_METERS, layers: formatLayers(shapes), labels };
  }
  return null;
}
