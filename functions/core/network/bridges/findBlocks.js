const UNVISITED = -1;

/**
 * Replaces each clique by a cycle through its members. A cycle, like a clique, stays connected
 * when any one vertex is removed, so both graphs have the same blocks and cut vertices.
 */
function buildCycleGraph(vertexCount, affiliations) {
  const neighbors = Array.from({ length: vertexCount }, () => []);
  for (const { members } of affiliations) {
    members.forEach((vertex, index) => {
      const nextVertex = members[(index + 1) % members.length];
      neighbors[vertex].push(nextVertex);
      neighbors[nextVertex].push(vertex);
    });
  }
  return neighbors;
}

/** Depth-first search with Hopcroft-Tarjan low points. Iterative, since paths can be very long. */
function searchDepthFirst(neighbors) {
  const nodes = neighbors.map(() => ({ order: UNVISITED, low: 0, subtreeSize: 1 }));
  const preorder = [];
  const stack = [];

  function visitVertex(vertex, parent, root) {
    Object.assign(nodes[vertex], { order: preorder.length, low: preorder.length, parent, root });
    preorder.push(vertex);
    stack.push(vertex);
  }

  for (let root = 0; root < nodes.length; root += 1) {
    if (nodes[root].order === UNVISITED) visitVertex(root, null, root);
    while (stack.length > 0) {
      const vertex = stack[stack.length - 1];
      const node = nodes[vertex];
      const neighbor = neighbors[vertex].pop();
      if (neighbor === undefined) {
        stack.pop();
        if (node.parent === null) continue;
        nodes[node.parent].low = Math.min(nodes[node.parent].low, node.low);
        nodes[node.parent].subtreeSize += node.subtreeSize;
      } else if (nodes[neighbor].order === UNVISITED) {
        visitVertex(neighbor, vertex, root);
      } else {
        node.low = Math.min(node.low, nodes[neighbor].order);
      }
    }
  }
  return { nodes, preorder };
}

/**
 * Splits the contact graph into blocks (biconnected components). A vertex that belongs to several
 * blocks is a cut vertex, and removing it leaves one connected side per block.
 *
 * @returns {{ affiliations: object[], componentSize: number, sideSizes: Map<number, number> }[]}
 *   `sideSizes` maps each vertex of the block to the number of vertices that remain connected to
 *   the block when that vertex is removed.
 */
export function findBlocks(vertexCount, affiliations) {
  const { nodes, preorder } = searchDepthFirst(buildCycleGraph(vertexCount, affiliations));
  const childVertices = preorder.filter((vertex) => nodes[vertex].parent !== null);
  const startsBlock = ({ low, parent }) => low >= nodes[parent].order;

  const separatedCounts = new Int32Array(vertexCount);
  for (const vertex of childVertices) {
    const node = nodes[vertex];
    if (startsBlock(node)) separatedCounts[node.parent] += node.subtreeSize;
  }

  const blocks = [];
  const parentEdgeBlocks = new Array(vertexCount);
  for (const vertex of childVertices) {
    const node = nodes[vertex];
    const componentSize = nodes[node.root].subtreeSize;
    let block = parentEdgeBlocks[node.parent];
    if (startsBlock(node)) {
      const sideSizes = new Map([[node.parent, node.subtreeSize]]);
      block = { affiliations: [], componentSize, sideSizes };
      blocks.push(block);
    }
    block.sideSizes.set(vertex, componentSize - 1 - separatedCounts[vertex]);
    parentEdgeBlocks[vertex] = block;
  }

  // An edge is in the same block as the tree edge above its deeper endpoint.
  for (const affiliation of affiliations) {
    const [first, second] = affiliation.members;
    const deeperVertex = nodes[first].order > nodes[second].order ? first : second;
    parentEdgeBlocks[deeperVertex].affiliations.push(affiliation);
  }
  return blocks;
}
