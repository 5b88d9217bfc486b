import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';

/**
 * Adds `bridges: { node, linkedCluster? }[]` to a map layout. `linkedCluster` is a cluster other than
 * the bridge's own that holds most of the contacts on one of its sides, the smaller if possible.
 */
export function addBridgesToLayout(layout, bridges) {
  if (bridges.length === 0) return layout;
  const nodesByContactId = new Map(layout.nodes.map((node) => [node.contact.id, node]));

  function findMainCluster({ contactIds }) {
    const counts = countBy(contactIds, (id) => nodesByContactId.get(id)?.clusterKey);
    const [mainKey] = maxBy(Object.entries(counts), ([, count]) => count);
    return layout.clusters.find(({ key }) => key === mainKey);
  }

  return {
    ...layout,
    bridges: bridges.map(({ contactId, sides }) => {
      const node = nodesByContactId.get(contactId);
      const linkedCluster = sides
        .map(findMainCluster)
        .reverse()
        .find((cluster) => cluster && cluster.key !== node.clusterKey);
      return { node, linkedCluster };
    }),
  };
}
