import { estimateTextWidth } from './estimateTextWidth.js';
import { getDotProduct, toVector } from './projection.js';
import { GLOBE_COLORS } from './style.js';

const CLUSTER_DISTANCE = 26;
const COUNT_MARKER_RADIUS = 10;
const DOT_MARKER_RADIUS = 4;
const TOUCH_RADIUS = 24;
const MIN_MARKER_DEPTH = 0.12;
const LABEL_GAP = 5;

function describeCluster({ vector, events }, textScale) {
  const [city, ...otherCities] = new Set(events.map((event) => event.city));
  const peopleCount = events.reduce((sum, event) => sum + (event.peopleCount ?? 0), 0);
  const isHollow = peopleCount === 0 && events.every((event) => event.isAttended === false);
  return {
    id: events[0].id,
    label: otherCities.length > 0 ? `${city} +${otherCities.length}` : city,
    vector,
    events,
    peopleCount,
    radius: peopleCount > 0 ? COUNT_MARKER_RADIUS * textScale : DOT_MARKER_RADIUS,
    fill: isHollow ? GLOBE_COLORS.background : GLOBE_COLORS.marker,
  };
}

/**
 * Groups the events whose markers would overlap on a globe of `globeRadius` pixels. A cluster has
 * the position and city of `focusedEvent`, else of its event with the highest `peopleCount`. Its
 * label counts the other cities: "Essen +2".
 */
export function clusterEvents(events, globeRadius, { focusedEvent, textScale }) {
  const minCosine = Math.cos((CLUSTER_DISTANCE * textScale) / globeRadius);
  const clusters = [];
  const getRank = (event) => (event === focusedEvent ? Infinity : (event.peopleCount ?? 0));
  const rankedEvents = [...events].sort((a, b) => getRank(b) - getRank(a));
  for (const event of rankedEvents) {
    const vector = toVector(event);
    const cluster = clusters.find((other) => getDotProduct(other.vector, vector) > minCosine);
    if (cluster) cluster.events.push(event);
    else clusters.push({ vector, events: [event] });
  }
  return clusters.map((cluster) => describeCluster(cluster, textScale));
}

/** Returns `{ cluster, x, y }` for each cluster inside the disc, in pixels from its centre. */
export function projectMarkers(clusters, { rotate, globeRadius, discRadius }) {
  return clusters.flatMap((cluster) => {
    const point = rotate(cluster.vector);
    const x = point.x * globeRadius;
    const y = point.y * globeRadius;
    return point.z > MIN_MARKER_DEPTH && Math.hypot(x, y) <= discRadius ? [{ cluster, x, y }] : [];
  });
}

function createBox(x, y, halfWidth, halfHeight) {
  return { minX: x - halfWidth, maxX: x + halfWidth, minY: y - halfHeight, maxY: y + halfHeight };
}

function hasOverlap(box, boxes) {
  return boxes.some(
    (other) =>
      box.minX < other.maxX &&
      box.maxX > other.minX &&
      box.minY < other.maxY &&
      box.maxY > other.minY,
  );
}

/** Positions each label beside its marker, and omits one that has no free position. */
export function layOutLabels(markers, { discRadius, fontSize }) {
  const boxes = markers.map(({ x, y, cluster }) => createBox(x, y, cluster.radius, cluster.radius));
  return markers.flatMap(({ cluster, x, y }) => {
    if (!cluster.label) return [];
    const halfWidth = estimateTextWidth(cluster.label, fontSize) / 2;
    const halfHeight = fontSize * 0.6;
    const offsetX = cluster.radius + LABEL_GAP + halfWidth;
    const offsetY = cluster.radius + LABEL_GAP + halfHeight;
    const position = [
      { x, y: y + offsetY },
      { x, y: y - offsetY },
      { x: x + offsetX, y },
      { x: x - offsetX, y },
    ].find(
      (center) =>
        Math.hypot(Math.abs(center.x) + halfWidth, Math.abs(center.y) + halfHeight) < discRadius &&
        !hasOverlap(createBox(center.x, center.y, halfWidth, halfHeight), boxes),
    );
    if (!position) return [];
    boxes.push(createBox(position.x, position.y, halfWidth, halfHeight));
    return [{ id: cluster.id, text: cluster.label, ...position }];
  });
}

/** The marker nearest to `point` (pixels from the centre) within touch distance, or undefined. */
export function findMarkerAt(markers, point) {
  const getDistance = (marker) => Math.hypot(marker.x - point.x, marker.y - point.y);
  return markers
    .filter((marker) => getDistance(marker) <= TOUCH_RADIUS)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}
