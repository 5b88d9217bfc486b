import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';

import { createPathCounter } from './createPathCounter.js';

/** Sources this many hops or more from a candidate form one stratum. */
const MAX_HOP_COUNT = 4;

/** One hop between contacts is two edges of the bipartite graph. */
const getStratumIndex = (distance) => Math.min(MAX_HOP_COUNT, distance / 2);

/**
 * The betweenness of each of `candidateNodes` inside a block, from a `sampleSources` result. The
 * sample is post-stratified by distance from the candidate, so a candidate does not gain from having
 * many sampled neighbors. With every contact as a source, the result is exact.
 */
export async function estimateBetweenness(graph, candidateNodes, sources, yieldControl) {
  const { countShortestPaths, computeDependencies } = createPathCounter(graph);
  const candidates = candidateNodes.map((node) => ({
    node,
    strata: times(MAX_HOP_COUNT + 1, () => ({ score: 0, sampledWeight: 0, totalWeight: 0 })),
  }));

  for (const source of sources) {
    await yieldControl();
    const distances = countShortestPaths(source.node);
    const dependencies = computeDependencies();
    for (const { node, strata } of candidates) {
      const stratum = strata[getStratumIndex(distances[node])];
      stratum.score += source.weight * dependencies[node];
      stratum.sampledWeight += source.weight;
    }
  }

  for (const { node, strata } of candidates) {
    await yieldControl();
    const distances = countShortestPaths(node);
    graph.weights.forEach((weight, otherNode) => {
      strata[getStratumIndex(distances[otherNode])].totalWeight += weight;
    });
  }

  return candidates.map(({ strata }) =>
    sumBy(strata, ({ score, sampledWeight, totalWeight }) =>
      sampledWeight > 0 ? (score * totalWeight) / sampledWeight : 0,
    ),
  );
}
