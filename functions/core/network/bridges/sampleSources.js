import sum from 'lodash/sum.js';

/** Calls `visit(node, cliqueSize)` for each member of each clique of `contactNode`. */
function forEachCliqueMember({ offsets, neighbors }, contactNode, visit) {
  for (const clique of neighbors.subarray(offsets[contactNode], offsets[contactNode + 1])) {
    const members = neighbors.subarray(offsets[clique], offsets[clique + 1]);
    members.forEach((member) => visit(member, members.length));
  }
}

/**
 * Half of the probability follows the contacts' weights. The other half goes to those who share a
 * small clique with a candidate: few in number, they send most of their paths through it.
 */
function getSamplingProbabilities(graph, candidateNodes) {
  const { weights } = graph;
  const proximities = new Float64Array(graph.vertexCount);
  for (const candidate of candidateNodes) {
    forEachCliqueMember(graph, candidate, (member, cliqueSize) => {
      if (member !== candidate) proximities[member] += weights[member] / (cliqueSize - 1);
    });
  }
  const totalWeight = sum(weights);
  const totalProximity = sum(proximities);
  return weights.map(
    (weight, node) => (weight / totalWeight + proximities[node] / totalProximity) / 2,
  );
}

/**
 * Chooses at most `sampleSize` source contacts by systematic importance sampling, or all of them
 * if there are no more. The result is deterministic, so the ranking does not flicker.
 *
 * @returns {{ node: number, weight: number }[]} `weight` corrects for the inclusion probability.
 */
export function sampleSources(graph, candidateNodes, sampleSize) {
  const { vertexCount, weights } = graph;
  if (vertexCount <= sampleSize) return Array.from(weights, (weight, node) => ({ node, weight }));

  const sources = [];
  let remainder = 0.5;
  getSamplingProbabilities(graph, candidateNodes).forEach((probability, node) => {
    const inclusionProbability = Math.min(1, probability * sampleSize);
    remainder += inclusionProbability;
    if (remainder < 1) return;
    remainder -= 1;
    sources.push({ node, weight: weights[node] / inclusionProbability });
  });
  return sources;
}
