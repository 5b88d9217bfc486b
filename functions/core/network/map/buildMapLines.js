const MAX_SPOKES = 8;
/** A map with more clusters has no spokes, which would cross most of them. */
const MAX_CLUSTERS_WITH_SPOKES = 16;

const formatLine = (start, end) => `M${start.x} ${start.y}L${end.x} ${end.y}`;

/** The rings, spokes and bridge lines that are drawn behind `marks`. A `path` is SVG path data. */
export function buildMapLines(layout, { center, clusters, isCollapsed }, { scale, projectPoint }) {
  const spokeCount = layout.clusters.length <= MAX_CLUSTERS_WITH_SPOKES ? MAX_SPOKES : 0;
  return {
    ringRadii: layout.orbitRadii.map((radius) => radius * scale),
    spokes: clusters.slice(0, spokeCount).map((mark) => ({
      key: mark.cluster.key,
      path: formatLine(center, mark),
      colorIndex: mark.colorIndex,
    })),
    bridgeLines: (isCollapsed ? [] : layout.bridges).map((bridge) => ({
      key: bridge.contact.id,
      path: bridge.linkedClusters
        .map((cluster) => formatLine(projectPoint(bridge), projectPoint(cluster)))
        .join(''),
    })),
  };
}
