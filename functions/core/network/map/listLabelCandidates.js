import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';

import { NAME_SCALE } from './viewport.js';

const MAX_NAME_CANDIDATES = 60;
/** A scene with so few contacts has space for their names below `NAME_SCALE`. */
const MAX_SPARSE_NODE_COUNT = 8;
const NAME_BEARINGS = [180, 0, 90, 270];
const BADGE_BEARINGS = [180, 172, 188, 165, 195];
/** For a cluster above and to the right of the user, best first. */
const CLUSTER_BEARINGS = [0, 15, -15, 180, 165, 195, 35, 60, 90, 120, 145, -35, 215, 270];
const BADGE_FONT_SCALE = 0.9;
/** A cluster's name that fits nowhere at a larger text size is tried again at this one. */
const FALLBACK_FONT_SIZE = 14;
/** A scene with more clusters is crowded. There are fewer sectors. */
const MAX_NAMED_CLUSTERS = 24;
/** In a crowded or collapsed scene, one cluster is named per this many square em of the frame. */
const AREA_PER_CLUSTER_NAME = 130;
const MAX_COVERED_RADIUS = 16;

const omitCluster = (marks, key) => marks.filter(({ cluster }) => cluster.key !== key);

function listContactCandidates({ center, clusters, nodes }, { viewport, fontSize }) {
  const hasNames = viewport.scale >= NAME_SCALE || nodes.length <= MAX_SPARSE_NODE_COUNT;
  const [bridgeNodes, otherNodes] = partition(nodes, 'isBridge');
  const namedNodes = hasNames ? [...bridgeNodes, ...otherNodes] : bridgeNodes;
  return namedNodes.slice(0, MAX_NAME_CANDIDATES).map((node) => ({
    key: `name:${node.contact.id}`,
    kind: 'name',
    text: node.contact.fullName,
    contactId: node.contact.id,
    fontSize,
    anchor: node,
    bearings: NAME_BEARINGS,
    obstacles: [center, ...nodes, ...omitCluster(clusters, node.clusterKey)],
  }));
}

/** Mirrors `CLUSTER_BEARINGS`, so that a label prefers the side away from the user. */
function listOutwardBearings(mark, center) {
  return CLUSTER_BEARINGS.map(
    (bearing) => (mark.x < center.x ? -1 : 1) * (mark.y < center.y ? bearing : 180 - bearing),
  );
}

function getMaxNameCount({ frame, fontSize }) {
  const area = (frame.width * frame.height) / Math.min(fontSize, FALLBACK_FONT_SIZE) ** 2;
  return Math.min(MAX_NAMED_CLUSTERS, Math.ceil(area / AREA_PER_CLUSTER_NAME));
}

/** The clusters that no label may cover: the first `namedCount`, large ones and those of bridges. */
function listRequiredClusters({ clusters, badges, nodes }, namedCount) {
  const bridgeKeys = nodes.filter(({ isBridge }) => isBridge).map(({ clusterKey }) => clusterKey);
  return clusters.filter(
    ({ radius, cluster }, index) =>
      index < Math.max(namedCount, badges.length) ||
      radius > MAX_COVERED_RADIUS ||
      bridgeKeys.includes(cluster.key),
  );
}

/**
 * A name stands below its badge, or beside its cluster with the count. Its alternatives omit the
 * count, use a smaller font, and in a crowded scene replace small clusters (`isCovering`).
 */
function listClusterCandidates(scene, options) {
  const { center, clusters, badges, nodes, isCollapsed } = scene;
  const isCrowded = clusters.length > MAX_NAMED_CLUSTERS;
  const namedCount = isCrowded || isCollapsed ? getMaxNameCount(options) : clusters.length;
  const anchors = [...badges, ...clusters.slice(badges.length)];
  const requiredClusters = listRequiredClusters(scene, namedCount);

  return anchors.slice(0, namedCount).flatMap((anchor, index) => {
    const { cluster } = anchor;
    const isBadge = index < badges.length;
    const name = options.getClusterName(cluster);
    const fixedObstacles = [
      center,
      { ...anchor, radius: anchor.radius / 2 },
      ...nodes.filter(({ clusterKey }) => clusterKey === cluster.key),
    ];
    const listObstacles = (marks) => [...fixedObstacles, ...omitCluster(marks, cluster.key)];
    const candidate = {
      key: `cluster:${cluster.key}`,
      kind: isBadge ? 'badge' : 'cluster',
      text: isBadge ? name : `${name} · ${options.formatCount(cluster.nodes.length)}`,
      cluster,
      fontSize: options.fontSize * (isBadge ? BADGE_FONT_SCALE : 1),
      anchor,
      bearings: isBadge ? BADGE_BEARINGS : listOutwardBearings(anchor, center),
      obstacles: listObstacles(anchors),
    };
    const fontSize = Math.min(candidate.fontSize, FALLBACK_FONT_SIZE);
    const canCover = isCrowded && cluster.nodes.length > 1;
    return compact([
      candidate,
      { ...candidate, text: name },
      fontSize < candidate.fontSize && { ...candidate, text: name, fontSize },
      canCover && {
        ...candidate,
        fontSize,
        obstacles: listObstacles(requiredClusters),
        isCovering: true,
      },
    ]);
  });
}

/** Lists the labels that a scene could show, most important first. */
export function listLabelCandidates(scene, options) {
  return [...listClusterCandidates(scene, options), ...listContactCandidates(scene, options)];
}
