import compact from 'lodash/compact.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import range from 'lodash/range.js';

import { NAME_SCALE } from './viewport.js';

const MAX_NAME_CANDIDATES = 60;
/** A scene with so few contacts has space for their names below `NAME_SCALE`. */
const MAX_SPARSE_NODE_COUNT = 12;
const NAME_BEARINGS = [180, 0, 90, 270];
const COMPACT_BEARINGS = [180, 172, 188, 0, 8, -8, 90, 270, 160, 200, 20, -20, 60, 120, 240, 300];
/** For a cluster above and to the right of the user, best first. */
const CLUSTER_BEARINGS = [0, 15, -15, 180, 165, 195, 35, 60, 90, 120, 145, -35, 215, 270];
/** A scene with more clusters has compact labels, which are smaller and have no count. */
const MAX_FULL_LABELS = 12;
const COMPACT_FONT_SCALE = 0.9;
/** The largest size of a compact label. A larger full label has no count, and falls back to this size. */
const FALLBACK_FONT_SIZE = 14;
/** A scene with more clusters is crowded. */
const MAX_NAMED_CLUSTERS = 32;
/** In a crowded scene, one name per this many square em of the frame can replace small clusters. */
const AREA_PER_COVERING_NAME = 80;
/** The icon and count of a badge reach this far beyond its radius. */
const BADGE_PADDING = 3;
const MAX_COVERED_RADIUS = 16;

const omitCluster = (marks, key) => marks.filter(({ cluster }) => cluster.key !== key);

/** Splits `text` at the space that makes the longer line shortest. A single word stays one line. */
function splitIntoTwoLines(text) {
  const words = text.split(' ');
  const splits = range(1, words.length).map((index) =>
    [words.slice(0, index), words.slice(index)].map((lineWords) => lineWords.join(' ')),
  );
  return minBy(splits, ([first, second]) => Math.max(first.length, second.length)) ?? [text];
}

function listNameCandidates(namedNodes, { center, clusters, nodes }, fontSize) {
  return namedNodes.slice(0, MAX_NAME_CANDIDATES).flatMap((node) => {
    const { id, fullName } = node.contact;
    const candidate = {
      key: `name:${id}`,
      kind: node.isBridge ? 'bridge' : 'name',
      lines: [fullName],
      contactId: id,
      fontSize,
      anchor: node,
      bearings: node.isBridge ? COMPACT_BEARINGS : NAME_BEARINGS,
      obstacles: [center, ...nodes, ...omitCluster(clusters, node.clusterKey)],
    };
    return [candidate, { ...candidate, lines: splitIntoTwoLines(fullName) }];
  });
}

/** Mirrors `CLUSTER_BEARINGS`, so that a label prefers the side away from the user. */
function listOutwardBearings(mark, center) {
  return CLUSTER_BEARINGS.map(
    (bearing) => (mark.x < center.x ? -1 : 1) * (mark.y < center.y ? bearing : 180 - bearing),
  );
}

function getCoveringNameCount({ clusters }, { frame, fontSize }) {
  if (clusters.length <= MAX_NAMED_CLUSTERS) return 0;
  const area = (frame.width * frame.height) / Math.min(fontSize, FALLBACK_FONT_SIZE) ** 2;
  return Math.min(MAX_NAMED_CLUSTERS, Math.ceil(area / AREA_PER_COVERING_NAME));
}

/** The clusters that no label may cover: the first `namedCount`, large ones and those of bridges. */
function listRequiredClusters({ clusters, badges, nodes }, namedCount) {
  const linkedClusters = nodes.flatMap((node) => node.linkedClusters ?? []);
  return clusters.filter(
    ({ radius, cluster }, index) =>
      index < Math.max(namedCount, badges.length) ||
      radius > MAX_COVERED_RADIUS ||
      linkedClusters.includes(cluster),
  );
}

/**
 * A cluster's name stands beside it. Its alternatives omit the count, take two lines, use a smaller
 * font, and in a crowded scene replace small clusters (`isCovering`).
 */
function listClusterCandidates(scene, options) {
  const { center, clusters, badges, nodes } = scene;
  const coveringCount = getCoveringNameCount(scene, options);
  const anchors = [
    ...badges.map((badge) => ({ ...badge, radius: badge.radius + BADGE_PADDING })),
    ...clusters.slice(badges.length),
  ];
  const requiredClusters = listRequiredClusters(scene, coveringCount);
  const compactFontSize = Math.min(options.fontSize * COMPACT_FONT_SCALE, FALLBACK_FONT_SIZE);

  return anchors.slice(0, MAX_NAMED_CLUSTERS).flatMap((anchor, index) => {
    const { cluster } = anchor;
    const isCompact = index < badges.length || clusters.length > MAX_FULL_LABELS;
    const name = options.getClusterName(cluster);
    const fixedObstacles = [
      center,
      badges[index] ?? { ...anchor, radius: anchor.radius / 2 },
      ...nodes.filter(({ clusterKey, isBridge }) => isBridge || clusterKey === cluster.key),
    ];
    const listObstacles = (marks) => [...fixedObstacles, ...omitCluster(marks, cluster.key)];
    const candidate = {
      key: `cluster:${cluster.key}`,
      kind: isCompact ? 'compact' : 'cluster',
      lines: splitIntoTwoLines(name),
      cluster,
      fontSize: isCompact ? compactFontSize : options.fontSize,
      anchor,
      bearings: isCompact ? COMPACT_BEARINGS : listOutwardBearings(anchor, center),
      obstacles: listObstacles(anchors),
    };
    const fontSize = Math.min(candidate.fontSize, FALLBACK_FONT_SIZE);
    const hasCount = !isCompact && candidate.fontSize <= FALLBACK_FONT_SIZE;
    const count = options.formatCount(cluster.nodes.length);
    return compact([
      hasCount && { ...candidate, lines: [`${name} · ${count}`] },
      candidate,
      { ...candidate, lines: [name] },
      fontSize < candidate.fontSize && { ...candidate, fontSize },
      index < coveringCount && {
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
  const { viewport, fontSize } = options;
  const hasNames = viewport.scale >= NAME_SCALE || scene.nodes.length <= MAX_SPARSE_NODE_COUNT;
  const [bridgeNodes, otherNodes] = partition(scene.nodes, 'isBridge');
  return [
    ...listNameCandidates(bridgeNodes, scene, fontSize * COMPACT_FONT_SCALE),
    ...listClusterCandidates(scene, options),
    ...listNameCandidates(hasNames ? otherNodes : [], scene, fontSize),
  ];
}
