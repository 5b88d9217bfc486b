import { createRequire } from 'node:module';

import { geoArea } from 'd3-geo';
import round from 'lodash/round.js';
import { feature } from 'topojson-client';
import { presimplify, quantile, simplify, sphericalTriangleArea } from 'topojson-simplify';

const require = createRequire(import.meta.url);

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
