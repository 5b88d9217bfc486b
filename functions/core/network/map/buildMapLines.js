import uniqBy from 'lodash/uniqBy.js';

/** Relative to the radius of the orbit. */
const RING_RATIOS = [0.5, 1, 1.5, 2];
const MAX_SPOKES = 8;
/** A map with more clusters has no spokes or bridge lines, which would cross most of them. */
const MAX_CLUSTERS_WITH_LINES = 24;

const formatPoint = ({ x, y }) => `${x} ${y}`;

function listSpokes({ center, clusters }) {
  return clusters.slice(0, MAX_SPOKES).map((mark) => ({
    key: mark.cluster.key,
    path: `M${formatPoint(center)}L${formatPoint(mark)}`,
    colorIndex: mark.colorIndex,
  }));
}

/** One line for each linked pair of clusters. It curves inward, past the clusters between them. */
function listBridgeLines(bridges, center, projectPoint) {
  const lines = bridges
    .filter(({ linkedCluster }) => linkedCluster)
    .map(({ node, linkedCluster }) => {
      const [start, end] = [node, linkedCluster].map(projectPoint).map(formatPoint);
      return {
        key: [node.clusterKey, linkedCluster.key].sort().join(':'),
        path: `M${start}Q${formatPoint(center)} ${end}`,
      };
    });
  return uniqBy(lines, 'key');
}

/** The rings, spokes and bridge lines that are drawn behind `marks`. A `path` is SVG path data. */
export function buildMapLines(layout, marks, { scale, projectPoint }) {
  const { orbitRadius, halfHeight, bridges = [] } = layout;
  const hasLines = layout.clusters.length <= MAX_CLUSTERS_WITH_LINES;
  return {
    ringRadii: RING_RATIOS.map((ratio) => ratio * orbitRadius)
      .filter((radius) => radius <= Math.max(orbitRadius, halfHeight))
      .map((radius) => radius * scale),
    spokes: hasLines ? listSpokes(marks) : [],
    bridgeLines:
      hasLines && !marks.isCollapsed ? listBridgeLines(bridges, marks.center, projectPoint) : [],
  };
}
