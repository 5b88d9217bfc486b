import { createRequire } from 'node:module';

import { WORLD_OUTLINE_SIZE } from '@metwell/core/regions/mercator';
import { geoArea, geoMercator, geoPath } from 'd3-geo';
import round from 'lodash/round.js';
import { feature } from 'topojson-client';
import { presimplify, quantile, simplify, sphericalTriangleArea } from 'topojson-simplify';

import { formatPath } from '../maps/formatPath.mjs';
import { getBounds, simplifyPoints } from '../maps/geometry.mjs';

const require = createRequire(import.meta.url);
const WORLD_OUTLINE_TOLERANCE = 1.5;

// Simplification can collapse a small island or reverse its winding, which would fill the sphere.
function isValidRing(ring) {
  const area = geoArea({ type: 'Polygon', coordinates: [ring] });
  return area > 1e-6 && area < Math.PI;
}

/** The globe's coastlines as `"lng,lat lng,lat …"` rings, with `pointFraction` of their points. */
export function buildLandRings(pointFraction) {
  const weighted = presimplify(require('world-atlas/land-110m.json'), sphericalTriangleArea);
  const topology = simplify(weighted, quantile(weighted, pointFraction));
  return feature(topology, topology.objects.land)
    .features[0].geometry.coordinates.filter(([exteriorRing]) => isValidRing(exteriorRing))
    .flat()
    .map((ring) => ring.map((point) => point.map((degrees) => round(degrees, 1))).join(' '));
}

/** Every country ring as `{ bounds, path }`, in a Mercator square of `WORLD_OUTLINE_SIZE`. */
export function buildWorldOutline() {
  const topology = require('world-atlas/countries-50m.json');
  const projection = geoMercator()
    .scale(WORLD_OUTLINE_SIZE / (2 * Math.PI))
    .translate([WORLD_OUTLINE_SIZE / 2, WORLD_OUTLINE_SIZE / 2]);
  const rings = [];
  const ringCollector = {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo: (x, y) => rings.at(-1).push([x, y]),
    closePath: () => {},
  };
  geoPath(projection, ringCollector)(feature(topology, topology.objects.countries));
  return rings
    .map((ring) => ({
      bounds: getBounds(ring).map(Math.round),
      path: formatPath(simplifyPoints(ring, WORLD_OUTLINE_TOLERANCE), { isClosed: true }),
    }))
    .filter((ring) => ring.path);
}
