import min from 'lodash/min.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import without from 'lodash/without.js';

import { getPolarPoint } from './positionClusters.js';

/** The free space around a bridge, relative to the radius of the map, and its minimum in units. */
const SPACING_RATIO = 0.13;
const MIN_SPACING = 0.8;
/** Distances from the edge of the bridge's own cluster, relative to the spacing. */
const GAP_RATIOS = [0.5, 1.05, 2];
/** The free radius around the user, relative to the spacing. */
const CENTER_RATIO = 1.4;
const ANGLES = range(24).map((index) => (index * Math.PI) / 12);

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);
const getClearance = (point, circle) => getDistance(point, circle) - circle.radius;

/** Whether the line from `start` to `end` crosses the map within `distance` of the user. */
function isLineNearOrigin(start, end, distance) {
  const crossProduct = start.x * end.y - start.y * end.x;
  const dotProduct = start.x * end.x + start.y * end.y;
  return dotProduct < 0 && Math.abs(crossProduct) < distance * getDistance(start, end);
}

/** The free position beside `clusters[0]` with the shortest lines to `clusters` that avoid the user. */
function findBridgePosition(clusters, obstacles, spacing) {
  const [cluster] = clusters;
  const maxClearance = cluster.radius + (GAP_RATIOS.at(-1) + 1) * spacing;
  const neighbors = obstacles.filter((circle) => getClearance(cluster, circle) < maxClearance);
  const points = GAP_RATIOS.flatMap((ratio) =>
    ANGLES.map((angle) => getPolarPoint(angle, cluster.radius + ratio * spacing, cluster)),
  );
  return sortBy(
    points,
    (point) => -min([spacing, ...neighbors.map((circle) => getClearance(point, circle))]),
    (point) => clusters.some((circle) => isLineNearOrigin(point, circle, CENTER_RATIO * spacing)),
    (point) => sumBy(clusters, (circle) => getClearance(point, circle) ** 2),
  )[0];
}

/**
 * `cluster`, and the nearest cluster of each side that has no contact in it. If both sides have
 * one, the nearest other cluster of either.
 */
function listLinkedClusters(cluster, clustersBySide) {
  const otherSides = clustersBySide.filter((clusters) => !clusters.includes(cluster));
  const sides = otherSides.length > 0 ? otherSides : [without(clustersBySide.flat(), cluster)];
  const findNearest = (clusters) => minBy(clusters, (other) => getDistance(cluster, other)) ?? [];
  return uniq([cluster, ...sides.flatMap(findNearest)]);
}

/**
 * Moves each bridge out of its cluster, unless it is alone there, towards the clusters that it links.
 *
 * @returns {object} `layout` with `bridges`, which are nodes with `linkedClusters`
 */
export function addBridgesToLayout(layout, bridges) {
  if (bridges.length === 0) return layout;
  const nodesByContactId = new Map(layout.nodes.map((node) => [node.contact.id, node]));
  const clustersByKey = new Map(layout.clusters.map((cluster) => [cluster.key, cluster]));
  const findCluster = (contactId) => clustersByKey.get(nodesByContactId.get(contactId)?.clusterKey);
  const spacing = Math.max(MIN_SPACING, SPACING_RATIO * layout.radius);
  const center = { x: 0, y: 0, radius: spacing };
  const obstacles = [center, ...layout.clusters];

  function createBridgeNode({ contactId, sides }) {
    const node = nodesByContactId.get(contactId);
    const cluster = findCluster(contactId);
    const clustersBySide = sides.map(({ contactIds }) =>
      contactIds.map(findCluster).filter(Boolean),
    );
    const linkedClusters = listLinkedClusters(cluster, clustersBySide);
    if (cluster.nodes.length === 1) return { ...node, linkedClusters };
    const targets = linkedClusters.length > 1 ? linkedClusters : [cluster, center];
    const position = findBridgePosition(targets, obstacles, spacing);
    obstacles.push({ ...position, radius: spacing });
    return { ...node, ...position, linkedClusters };
  }

  return { ...layout, bridges: bridges.map(createBridgeNode) };
}
