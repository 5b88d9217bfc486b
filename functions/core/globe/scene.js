import { COARSE_LAND_RINGS, DETAILED_LAND_RINGS } from './landRings.js';
import { createGraticule, createRoute } from './lines.js';
import { clusterEvents, layOutLabels, projectMarkers } from './markers.js';
import { formatLinesPath, formatRingsPath } from './paths.js';
import { PATH_SCALE, createRotation, toVector } from './projection.js';
import { LABEL_FONT_SIZE } from './style.js';
import { getDiscRadius } from './view.js';

const CLUSTER_STEPS_PER_ZOOM = 2;
const cachedGeometry = {};

function parseRing(ring) {
  return ring.split(' ').map((pair) => {
    const [lng, lat] = pair.split(',');
    return toVector({ lng: Number(lng), lat: Number(lat) });
  });
}

function getLandRings(isMoving) {
  return isMoving
    ? (cachedGeometry.coarseLand ??= COARSE_LAND_RINGS.map(parseRing))
    : (cachedGeometry.detailedLand ??= DETAILED_LAND_RINGS.map(parseRing));
}

function getGraticule() {
  return (cachedGeometry.graticule ??= createGraticule());
}

/**
 * Returns `buildScene(view, { isMoving })`, which computes one frame of `events` (in date order)
 * for a square of `size` pixels. Positions are relative to the centre of the square: paths in
 * `PATH_SCALE` units per pixel, everything else in pixels. `isMoving` selects the coarse outline.
 */
export function createSceneBuilder(events, size, { focusedEvent, textScale = 1 } = {}) {
  const fontSize = LABEL_FONT_SIZE * textScale;
  const discRadius = getDiscRadius(size);
  const route = createRoute(events);
  const clustersByZoom = {};

  function getClusters(zoom) {
    const zoomStep = Math.floor(zoom * CLUSTER_STEPS_PER_ZOOM) / CLUSTER_STEPS_PER_ZOOM;
    return (clustersByZoom[zoomStep] ??= clusterEvents(events, discRadius * zoomStep, {
      focusedEvent,
      textScale,
    }));
  }

  return function buildScene(view, { isMoving = false } = {}) {
    const rotate = createRotation(view);
    const rotateLines = (lines) => lines.map((line) => line.map(rotate));
    const globeRadius = discRadius * view.zoom;
    const pathRadius = Math.round(globeRadius * PATH_SCALE);
    const markers = projectMarkers(getClusters(view.zoom), { rotate, globeRadius, discRadius });
    return {
      size,
      discRadius,
      fontSize,
      landPath: formatRingsPath(rotateLines(getLandRings(isMoving)), pathRadius),
      graticulePath: formatLinesPath(rotateLines(getGraticule()), pathRadius),
      routePath: formatLinesPath(rotateLines(route), pathRadius),
      markers,
      labels: layOutLabels(markers, { discRadius, fontSize }),
    };
  };
}
