import Graph from 'graphology';

function shareAffiliation(first, second) {
  return (
    (Boolean(first.company) && first.company === second.company) ||
    (Boolean(first.groupId) && first.groupId === second.groupId) ||
    first.eventIds.some((eventId) => second.eventIds.includes(eventId))
  );
}

/** The contact graph with one edge per linked pair: the reference that `findBridges` is compared with. */
export function buildPairwiseGraph(contacts) {
  const graph = new Graph({ type: 'undirected' });
  contacts.forEach((contact, index) => {
    graph.addNode(contact.id);
    for (const otherContact of contacts.slice(0, index)) {
      if (shareAffiliation(contact, otherContact)) graph.addEdge(contact.id, otherContact.id);
    }
  });
  return graph;
}
