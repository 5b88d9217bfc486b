import partition from 'lodash/partition.js';

import { NAME_SCALE } from './viewport.js';

const MAX_NAME_CANDIDATES = 60;
/** A scene with so few contacts has space for their names below `NAME_SCALE`. */
const MAX_SPARSE_NODE_COUNT = 8;
const NAME_BEARINGS = [180, 0, 90, 270];
const BADGE_FONT_SCALE = 0.9;
const BADGE_BEARINGS = [180, 172, 188, 165, 195];
/** For a cluster above and to the right of the user, best first. */
const CLUSTER_BEARINGS = [0, 15, -15, 180, 165, 195, 35, 60, 90, 120, 145, -35, 215, 270];
/** A scene with more clusters is crowded. There are fewer sectors. */
const MAX_NAMED_CLUSTERS = 24;
/** In a crowded or collapsed scene, one cluster is named per this many square em of the frame. */
const AREA_PER_CLUSTER_NAME = 130;
const MAX_COVERED_RADIUS = 16;

function listContactCandidates({ center, nodes }, { viewport, fontSize }) {
  const hasNames = viewport.scale >= NAME_SCALE || nodes.length <= MAX_SPARSE_NODE_COUNT;
  const [bridgeNodes, otherNodes] = partition(nodes, 'isBridge');
  const obstacles = [center, ...nodes];
  return [...bridgeNodes, ...(hasNames ? otherNodes : [])]
    .slice(0, MAX_NAME_CANDIDATES)
    .map((node) => ({
      key: `name:${node.contact.id}`,
      kind: 'name',
      text: node.contact.fullName,
      contactId: node.contact.id,
      fontSize,
      anchor: node,
      bearings: NAME_BEARINGS,
      obstacles,
    }));
}

/** Mirrors `CLUSTER_BEARINGS`, so that a label prefers the side away from the user. */
function listOutwardBearings(mark, center) {
  return CLUSTER_BEARINGS.map(
    (bearing) => (mark.x < center.x ? -1 : 1) * (mark.y < center.y ? bearing : 180 - bearing),
  );
}

function getMaxNameCount({ frame, fontSize }) {
  const count = (frame.width * frame.height) / fontSize ** 2 / AREA_PER_CLUSTER_NAME;
  return Math.min(MAX_NAMED_CLUSTERS, Math.ceil(count));
}

/**
 * A name stands below its badge, or beside its cluster with the count. Where that is not free, it
 * drops the count, and in a crowded scene takes the space of small unnamed clusters (`isCovering`).
 */
function listClusterCandidates({ center, clusters, badges, nodes, isCollapsed }, options) {
  const { getClusterName, formatCount } = options;
  const isCrowded = clusters.length > MAX_NAMED_CLUSTERS;
  const namedCount = isCrowded || isCollapsed ? getMaxNameCount(options) : clusters.length;
  const findBadge = (mark) => badges.find(({ cluster }) => cluster === mark.cluster);
  const solidMarks = clusters.map((mark) => findBadge(mark) ?? mark);
  const bridgeKeys = nodes.filter(({ isBridge }) => isBridge).map(({ clusterKey }) => clusterKey);
  const requiredMarks = clusters.filter(
    ({ radius, cluster }, index) =>
      index < Math.max(namedCount, badges.length) ||
      radius > MAX_COVERED_RADIUS ||
      bridgeKeys.includes(cluster.key),
  );

  return clusters.slice(0, namedCount).flatMap((mark) => {
    const { cluster } = mark;
    const badge = findBadge(mark);
    const name = getClusterName(cluster);
    const anchor = badge ?? mark;
    const ownMarks = [
      { ...anchor, radius: anchor.radius / 2 },
      ...nodes.filter(({ clusterKey }) => clusterKey === cluster.key),
    ];
    const createCandidate = (text, marks, isCovering = false) => ({
      key: `cluster:${cluster.key}`,
      kind: badge ? 'badge' : 'cluster',
      text,
      cluster,
      isCovering,
      fontSize: options.fontSize * (badge ? BADGE_FONT_SCALE : 1),
      anchor,
      bearings: badge ? BADGE_BEARINGS : listOutwardBearings(mark, center),
      obstacles: [center, ...ownMarks, ...marks.filter((other) => other.cluster !== cluster)],
    });
    const text = badge ? name : `${name} · ${formatCount(cluster.nodes.length)}`;
    return [
      createCandidate(text, solidMarks),
      createCandidate(name, solidMarks),
      ...(isCrowded ? [createCandidate(text, requiredMarks, true)] : []),
    ];
  });
}

/** Lists the labels that a scene could show, most important first. */
export function listLabelCandidates(scene, options) {
  return [...listClusterCandidates(scene, options), ...listContactCandidates(scene, options)];
}
