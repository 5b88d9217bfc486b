import clamp from 'lodash/clamp.js';

import { buildMapLines } from './buildMapLines.js';
import { listLabelCandidates } from './listLabelCandidates.js';
import { doesBoxOverlapCircle, positionLabels } from './positionLabels.js';
import { CONTACT_SCALE, NAME_SCALE } from './viewport.js';

/** Clusters, contacts and initials. With labels, lines and rings a scene stays within 300 elements. */
const MAX_MARKS = 232;
const MAX_LABELS = 36;
const MAX_BADGES = 24;
const MIN_SCALE_FOR_DOTS = 4;
const CENTER_RADIUS = 22;
const MIN_CLUSTER_RADIUS = 3;
const MAX_NODE_RADIUS = 20;
const MIN_BRIDGE_RADIUS = 7;
const MIN_BADGE_RADIUS = 7;
const MAX_BADGE_RADIUS = 22;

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

/** The contacts and bridges to draw within `markBudget`; none when the map is too far away. */
function selectContacts({ nodes, bridges }, projection, scale, markBudget) {
  const { projectPoint, isVisible } = projection;
  const visibleNodes = nodes.filter(isVisible);
  const minScale = visibleNodes.length <= markBudget ? MIN_SCALE_FOR_DOTS : CONTACT_SCALE;
  if (scale < minScale || markBudget <= bridges.length) {
    return { isCollapsed: true, hasInitials: false, nodes: [] };
  }

  const hasInitials = scale >= NAME_SCALE && 2 * visibleNodes.length <= markBudget;
  const getRadius = ({ strength }) =>
    Math.min(MAX_NODE_RADIUS, scale * (hasInitials ? 0.44 : 0.3 + 0.16 * strength));
  const bridgeRadius = clamp(0.58 * scale, MIN_BRIDGE_RADIUS, 1.3 * MAX_NODE_RADIUS);
  const bridgeNodes = bridges.filter(isVisible);
  const bridgeContacts = bridges.map(({ contact }) => contact);
  const otherNodes = visibleNodes
    .filter(({ contact }) => !bridgeContacts.includes(contact))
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
  };
}

/** A badge is the middle of a collapsed cluster, which shows its icon and contact count. */
function listBadges(clusters) {
  return clusters
    .slice(0, MAX_BADGES)
    .map((mark) => ({ ...mark, radius: Math.min(MAX_BADGE_RADIUS, 0.65 * mark.radius) }))
    .filter(({ radius }) => radius >= MIN_BADGE_RADIUS);
}

/** Omits the clusters that lie under the label of another cluster, with their contacts and labels. */
function omitCoveredMarks({ clusters, nodes }, labels) {
  const coveringLabels = labels.filter(({ isCovering }) => isCovering);
  const visibleClusters = clusters.filter(
    (mark) =>
      !coveringLabels.some(
        (label) => label.cluster !== mark.cluster && doesBoxOverlapCircle(label, mark),
      ),
  );
  const visibleKeys = new Set(visibleClusters.map(({ cluster }) => cluster.key));
  return {
    clusters: visibleClusters,
    nodes: nodes.filter(({ clusterKey, isBridge }) => isBridge || visibleKeys.has(clusterKey)),
    labels: labels.filter(({ cluster }) => !cluster || visibleKeys.has(cluster.key)),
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
  const contacts = selectContacts(layout, projection, scale, maxMarks - clusters.length);
  const badges = contacts.isCollapsed ? listBadges(clusters) : [];
  const marks = { center, clusters, badges, ...contacts };
  const labels = positionLabels(listLabelCandidates(marks, options), {
    ...options,
    maxCount: MAX_LABELS,
  });

  return {
    ...marks,
    ...omitCoveredMarks(marks, labels),
    ...buildMapLines(layout, marks, { scale, projectPoint: projection.projectPoint }),
  };
}
