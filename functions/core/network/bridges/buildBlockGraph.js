import { listOverlaps } from './listOverlaps.js';

/** Compressed sparse rows: the neighbors of node `i` are at `offsets[i]` up to `offsets[i + 1]`. */
function compressAdjacency(rows) {
  const offsets = new Int32Array(rows.length + 1);
  rows.forEach((row, index) => {
    offsets[index + 1] = offsets[index] + row.length;
  });
  const neighbors = new Int32Array(offsets[rows.length]);
  rows.forEach((row, index) => neighbors.set(row, offsets[index]));
  return { offsets, neighbors };
}

/**
 * Builds the bipartite graph of one block: nodes below `vertexCount` are contacts, the others are
 * cliques. A contact's weight counts itself and all contacts that reach the block through it.
 * Overlaps are added only when `isExact`: their effect is smaller than the error of sampling.
 */
export function buildBlockGraph({ affiliations, componentSize, sideSizes }, { isExact }) {
  // Numbering contacts clique by clique stratifies the systematic sample of sources.
  const vertices = [...new Set(affiliations.flatMap(({ members }) => members))];
  const nodeByVertex = new Map(vertices.map((vertex, node) => [vertex, node]));
  const cliques = affiliations.map(({ members }) =>
    members.map((vertex) => nodeByVertex.get(vertex)),
  );
  const signedCliques = [
    ...cliques.map((members) => ({ members, sign: 1 })),
    ...(isExact ? listOverlaps(cliques, vertices.length) : []),
  ];

  const rows = vertices.map(() => []);
  const signs = new Int8Array(vertices.length + signedCliques.length).fill(1);
  for (const { members, sign } of signedCliques) {
    const cliqueNode = rows.length;
    members.forEach((node) => rows[node].push(cliqueNode));
    signs[cliqueNode] = sign;
    rows.push(members);
  }

  return {
    ...compressAdjacency(rows),
    vertexCount: vertices.length,
    nodeCount: rows.length,
    nodeByVertex,
    signs,
    weights: Float64Array.from(vertices, (vertex) => componentSize - sideSizes.get(vertex)),
  };
}
