import clamp from 'lodash/clamp.js';

import { listLabelCandidates } from './listLabelCandidates.js';
import { positionLabels } from './positionLabels.js';
import { CONTACT_SCALE } from './viewport.js';

/** Clusters, contacts and initials. With labels, lines and rings a scene stays within 300 elements. */
const MAX_MARKS = 232;
const MAX_LABELS = 36;
const MAX_SPOKES = 12;
const MIN_SCALE_FOR_DOTS = 4;
const MIN_SCALE_FOR_INITIALS = 30;
const RING_FRACTIONS = [0.36, 0.66, 0.96];
const CENTER_RADIUS = 22;
const MIN_CLUSTER_RADIUS = 3;
const MAX_NODE_RADIUS = 20;
const MIN_BRIDGE_RADIUS = 8;

function createProjection({ viewport: { x, y, scale }, frame, overscan = 0 }) {
  const projectPoint = (point) => ({
    x: frame.width / 2 + x + point.x * scale,
    y: frame.height / 2 + y + point.y * scale,
  });
  return {
    projectPoint,
    projectCluster: (cluster) => ({
      ...projectPoint(cluster),
      radius: Math.max(MIN_CLUSTER_RADIUS, cluster.radius * scale),
      colorIndex: cluster.colorIndex,
      cluster,
    }),
    isVisible: (circle) =>
      Math.abs(x + circle.x * scale) - (circle.radius ?? 0) * scale <= frame.width / 2 + overscan &&
      Math.abs(y + circle.y * scale) - (circle.radius ?? 0) * scale <= frame.height / 2 + overscan,
  };
}

/** A line from `start` to the edge of the circle `end`. */
function createLine(key, start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const fraction = Math.max(0, 1 - end.radius / length);
  const x2 = start.x + (end.x - start.x) * fraction;
  const y2 = start.y + (end.y - start.y) * fraction;
  return { key, x1: start.x, y1: start.y, x2, y2, colorIndex: end.colorIndex };
}

/** The contacts and bridges to draw within `markBudget`; none when the map is too far away. */
function selectContacts({ nodes, bridges = [] }, projection, scale, markBudget) {
  const { projectPoint, projectCluster, isVisible } = projection;
  const visibleNodes = nodes.filter(isVisible);
  const minScale = visibleNodes.length <= markBudget ? MIN_SCALE_FOR_DOTS : CONTACT_SCALE;
  if (scale < minScale || markBudget <= bridges.length) {
    return { isCollapsed: true, hasInitials: false, nodes: [], bridgeLines: [] };
  }

  const hasInitials = scale >= MIN_SCALE_FOR_INITIALS && 2 * visibleNodes.length <= markBudget;
  const getRadius = ({ strength }) =>
    Math.min(MAX_NODE_RADIUS, scale * (hasInitials ? 0.44 : 0.3 + 0.16 * strength));
  const bridgeRadius = clamp(0.55 * scale, MIN_BRIDGE_RADIUS, 1.3 * MAX_NODE_RADIUS);
  const bridgeNodes = bridges.map(({ node }) => node).filter(isVisible);
  const otherNodes = visibleNodes
    .filter((node) => !bridgeNodes.includes(node))
    .slice(0, markBudget - bridgeNodes.length);

  return {
    isCollapsed: false,
    hasInitials,
    nodes: [
      ...otherNodes.map((node) => ({
        ...node,
        ...projectPoint(node),
        radius: getRadius(node.contact),
      })),
      ...bridgeNodes.map((node) => ({
        ...node,
        ...projectPoint(node),
        radius: bridgeRadius,
        isBridge: true,
      })),
    ],
    bridgeLines: bridges.flatMap(({ node, linkedClusters }) =>
      linkedClusters.map((cluster) =>
        createLine(
          `${node.contact.id}:${cluster.key}`,
          projectPoint(node),
          projectCluster(cluster),
        ),
      ),
    ),
  };
}

/**
 * Chooses what to draw of a map layout, in frame coordinates: clusters alone when far, then the
 * strongest contacts, then all contacts with initials and names.
 *
 * @param {object} options `viewport`, `frame` (`{ width, height }`), `fontSize`, and:
 * @param {(cluster: object) => string} options.getClusterName
 * @param {(count: number) => string} options.formatCount
 * @param {number} [options.overscan] distance outside the frame within which marks are kept
 * @param {object[]} [options.reservedBoxes] areas that labels avoid
 */
export function buildMapScene(layout, { maxMarks = MAX_MARKS, ...options }) {
  const { scale } = options.viewport;
  const projection = createProjection(options);
  const clusters = layout.clusters
    .filter(projection.isVisible)
    .slice(0, maxMarks)
    .map(projection.projectCluster);
  const center = { ...projection.projectPoint({ x: 0, y: 0 }), radius: CENTER_RADIUS };
  const outerRadius = scale * Math.min(layout.halfWidth, layout.halfHeight);

  const scene = {
    center,
    clusters,
    ringRadii: RING_FRACTIONS.map((fraction) => fraction * outerRadius),
    spokes: clusters.slice(0, MAX_SPOKES).map((mark) => createLine(mark.cluster.key, center, mark)),
    ...selectContacts(layout, projection, scale, maxMarks - clusters.length),
  };
  const candidates = listLabelCandidates(scene, options);
  return { ...scene, labels: positionLabels(candidates, { ...options, maxCount: MAX_LABELS }) };
}
