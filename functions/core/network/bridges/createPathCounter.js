const UNREACHED = -1;

/**
 * Brandes's algorithm on a contact-clique graph from `buildBlockGraph`. One source costs time
 * linear in the number of memberships, not in the number of contact pairs.
 *
 * A path credits a contact in proportion to its distance from the source (the linear scaling of
 * Geisberger, Sanders and Schultes). The two directions of a path add up to 1, so all sources give
 * the exact value, and a sample does not overrate the neighbors of its sources.
 *
 * Both functions return a buffer, indexed by node, that the next call overwrites.
 */
export function createPathCounter(graph) {
  const { vertexCount, nodeCount, offsets, neighbors, weights, signs } = graph;
  const dependencies = new Float64Array(vertexCount);
  const distances = new Int32Array(nodeCount);
  const pathCounts = new Float64Array(nodeCount);
  const creditsPerPath = new Float64Array(nodeCount);
  const queue = new Int32Array(nodeCount);
  // Edges of the shortest-path DAG, in breadth-first order.
  const edgeStarts = new Int32Array(neighbors.length / 2);
  const edgeEnds = new Int32Array(neighbors.length / 2);

  /** Returns the distances from `source`. */
  function countShortestPaths(source) {
    distances.fill(UNREACHED);
    pathCounts.fill(0);
    distances[source] = 0;
    pathCounts[source] = 1;
    queue[0] = source;
    let queueLength = 1;
    let edgeCount = 0;
    for (let queueIndex = 0; queueIndex < queueLength; queueIndex += 1) {
      const node = queue[queueIndex];
      const nextDistance = distances[node] + 1;
      const pathCount = pathCounts[node] * signs[node];
      const endOffset = offsets[node + 1];
      for (let offset = offsets[node]; offset < endOffset; offset += 1) {
        const neighbor = neighbors[offset];
        if (distances[neighbor] === UNREACHED) {
          distances[neighbor] = nextDistance;
          queue[queueLength++] = neighbor;
        } else if (distances[neighbor] !== nextDistance) {
          continue;
        }
        pathCounts[neighbor] += pathCount;
        edgeStarts[edgeCount] = node;
        edgeEnds[edgeCount++] = neighbor;
      }
    }
    return distances;
  }

  /** Returns each contact's credit for the paths of the latest `countShortestPaths`. */
  function computeDependencies() {
    dependencies.fill(0);
    creditsPerPath.fill(0);
    for (let node = 0; node < vertexCount; node += 1) {
      if (distances[node] > 0)
        creditsPerPath[node] = weights[node] / distances[node] / pathCounts[node];
    }
    // In a connected bipartite graph every edge is in the DAG.
    for (let edge = edgeStarts.length - 1; edge >= 0; edge -= 1) {
      const node = edgeStarts[edge];
      const credit = creditsPerPath[edgeEnds[edge]] * signs[node];
      creditsPerPath[node] += credit;
      if (node < vertexCount) dependencies[node] += distances[node] * pathCounts[node] * credit;
    }
    return dependencies;
  }

  return { countShortestPaths, computeDependencies };
}
