import clamp from 'lodash/clamp.js';

import { listLabelCandidates } from './listLabelCandidates.js';
import { positionLabels } from './positionLabels.js';

/** Clusters, contacts and initials. With labels, lines and rings a scene stays within 300 elements. */
const MAX_MARKS = 232;
const MAX_LABELS = 36;
const MAX_SPOKES = 12;
const MAX_EXPANDED_CLUSTERS = 80;
const MIN_SCALE_FOR_CONTACTS = 6;
const MIN_SCALE_FOR_INITIALS = 30;
const RING_FRACTIONS = [0.36, 0.66, 0.96];
const CENTER_RADIUS = 22;
const MIN_CLUSTER_RADIUS = 3;
const MAX_NODE_RADIUS = 20;
const MIN_BRIDGE_RADIUS = 8;

function createProjection({ x, y, scale }, frame, overscan) {
  const originX = frame.width / 2 + x;
  const originY = frame.height / 2 + y;
  return {
    projectPoint: (point) => ({ x: originX + point.x * scale, y: originY + point.y * scale }),
    isVisible: (circle) =>
      Math.abs(x + circle.x * scale) - (circle.radius ?? 0) * scale <= frame.width / 2 + overscan &&
      Math.abs(y + circle.y * scale) - (circle.radius ?? 0) * scale <= frame.height / 2 + overscan,
  };
}

function getNodeRadius({ strength }, scale) {
  const fraction = scale < MIN_SCALE_FOR_INITIALS ? 0.3 + 0.16 * strength : 0.44;
  return Math.min(MAX_NODE_RADIUS, fraction * scale);
}

/** A line from `start` to the edge of the circle `end`. */
function createLine(key, start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const fraction = Math.max(0, 1 - end.radius / length);
  const x2 = start.x + (end.x - start.x) * fraction;
  const y2 = start.y + (end.y - start.y) * fraction;
  return { key, x1: start.x, y1: start.y, x2, y2, colorIndex: end.colorIndex };
}

/**
 * Chooses what to draw of a map layout, in frame coordinates: clusters alone when far, then the
 * strongest contacts, then all contacts with initials and names. Bridges show at every scale.
 *
 * @param {object} options
 * @param {{ width: number, height: number }} options.frame
 * @param {(cluster: object) => string} options.getClusterLabel
 * @param {number} [options.overscan] distance outside the frame within which marks are kept
 * @param {object[]} [options.reservedBoxes] areas that labels avoid
 */
export function buildMapScene(layout, options) {
  const { viewport, frame, fontSize, getClusterLabel, reservedBoxes } = options;
  const { overscan = 0, maxMarks = MAX_MARKS } = options;
  const { scale } = viewport;
  const { projectPoint, isVisible } = createProjection(viewport, frame, overscan);
  const bridges = layout.bridges ?? [];

  const projectCluster = (cluster) => ({
    ...projectPoint(cluster),
    radius: Math.max(MIN_CLUSTER_RADIUS, cluster.radius * scale),
    colorIndex: cluster.colorIndex,
    cluster,
  });
  const projectNode = (node) => ({
    ...node,
    ...projectPoint(node),
    radius: getNodeRadius(node.contact, scale),
  });
  const projectBridge = (node) => ({
    ...projectNode(node),
    radius: clamp(0.55 * scale, MIN_BRIDGE_RADIUS, 1.3 * MAX_NODE_RADIUS),
    isBridge: true,
  });

  const clusters = layout.clusters.filter(isVisible).slice(0, maxMarks).map(projectCluster);
  const isCollapsed = scale < MIN_SCALE_FOR_CONTACTS || clusters.length > MAX_EXPANDED_CLUSTERS;
  const hasInitials = !isCollapsed && scale >= MIN_SCALE_FOR_INITIALS;
  const bridgeNodes = bridges.map(({ node }) => node).filter(isVisible);
  const contactNodes = isCollapsed
    ? []
    : layout.nodes.filter((node) => isVisible(node) && !bridgeNodes.includes(node));
  const maxNodeCount = Math.floor((maxMarks - clusters.length) / (hasInitials ? 2 : 1));
  const center = { ...projectPoint({ x: 0, y: 0 }), radius: CENTER_RADIUS };

  const scene = {
    isCollapsed,
    hasInitials,
    center,
    ringRadii: RING_FRACTIONS.map(
      (fraction) => fraction * scale * Math.min(layout.halfWidth, layout.halfHeight),
    ),
    spokes: clusters.slice(0, MAX_SPOKES).map((mark) => createLine(mark.cluster.key, center, mark)),
    bridgeLines: bridges.flatMap(({ node, linkedClusters }) =>
      linkedClusters.map((cluster) =>
        createLine(
          `${node.contact.id}:${cluster.key}`,
          projectPoint(node),
          projectCluster(cluster),
        ),
      ),
    ),
    clusters,
    nodes: [
      ...contactNodes.slice(0, maxNodeCount - bridgeNodes.length).map(projectNode),
      ...bridgeNodes.map(projectBridge),
    ],
  };
  const candidates = listLabelCandidates(scene, { scale, getClusterLabel });
  return {
    ...scene,
    labels: positionLabels(candidates, { frame, fontSize, reservedBoxes, maxCount: MAX_LABELS }),
  };
}
