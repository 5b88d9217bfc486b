import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';

/**
 * Adds `bridges: { node, linkedClusters }[]` to a map layout. A bridge is linked to the clusters,
 * other than its own, that hold most of the contacts on each of its sides.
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
      const clusters = uniq(sides.map(findMainCluster));
      return {
        node,
        linkedClusters: clusters.filter((cluster) => cluster && cluster.key !== node.clusterKey),
      };
    }),
  };
}
