import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';

import { appendToList } from './appendToList.js';
import { buildBlockGraph } from './bridges/buildBlockGraph.js';
import { estimateBetweenness } from './bridges/estimateBetweenness.js';
import { findBlocks } from './bridges/findBlocks.js';
import { listAffiliations } from './bridges/listAffiliations.js';
import { sampleSources } from './bridges/sampleSources.js';
import { getBridgeSuggestionId } from './suggestionIds.js';

const MAX_BRIDGES = 5;

const MIN_CLUSTER_SIZE = 2;
const MIN_SAMPLE_SIZE = 256;
/** Sources times memberships, per block. A block within this budget has exact betweenness. */
const MEMBERSHIP_VISIT_BUDGET = 2_000_000;

/** Cut vertices with at least two sides that are clusters. Sides are ordered largest first. */
function findCandidates(blocks, vertexCount) {
  const sidesByVertex = Array.from({ length: vertexCount }, () => []);
  for (const block of blocks) {
    block.sideSizes.forEach((size, vertex) => sidesByVertex[vertex].push({ block, size }));
  }
  return sidesByVertex.flatMap((sides, vertex) => {
    if (sides.filter(({ size }) => size >= MIN_CLUSTER_SIZE).length < 2) return [];
    const describedSides = orderBy(sides, 'size', 'desc').map((side) => ({
      ...side,
      affiliations: side.block.affiliations.filter(({ members }) => members.includes(vertex)),
    }));
    return { vertex, sides: describedSides, betweenness: countSeparatedPairs(sides) };
  });
}

/** Every path between two different sides passes through the cut vertex. */
function countSeparatedPairs(sides) {
  return (sumBy(sides, 'size') ** 2 - sumBy(sides, ({ size }) => size ** 2)) / 2;
}

/** A contact with a single affiliation in a block is on no shortest path inside that block. */
function groupByTransitBlock(candidates) {
  const candidatesByBlock = new Map();
  for (const candidate of candidates) {
    for (const { block, affiliations } of candidate.sides) {
      if (affiliations.length > 1) appendToList(candidatesByBlock, block, candidate);
    }
  }
  return candidatesByBlock;
}

async function addBlockBetweenness(block, candidates, yieldControl) {
  const membershipCount = sumBy(block.affiliations, 'members.length');
  const sampleSize = Math.max(MIN_SAMPLE_SIZE, MEMBERSHIP_VISIT_BUDGET / membershipCount);
  const graph = buildBlockGraph(block, { isExact: block.sideSizes.size <= sampleSize });
  const candidateNodes = candidates.map(({ vertex }) => graph.nodeByVertex.get(vertex));
  const sources = sampleSources(graph, candidateNodes, sampleSize);
  const scores = await estimateBetweenness(graph, candidateNodes, sources, yieldControl);
  candidates.forEach((candidate, index) => {
    candidate.betweenness += scores[index];
  });
}

function describeBridge({ vertex, sides, betweenness }, contacts) {
  return {
    contactId: contacts[vertex].id,
    betweenness,
    sides: sides.slice(0, 2).map(({ affiliations }) => {
      const { kind, id, members } = maxBy(affiliations, 'members.length');
      const otherMembers = members.filter((member) => member !== vertex);
      return { kind, id, contactIds: otherMembers.map((member) => contacts[member].id) };
    }),
  };
}

/**
 * Finds the contacts whose removal disconnects two clusters of two or more contacts, where a shared
 * event, group or company is an edge. Returns the top five by betweenness. Which contacts are
 * bridges is always exact; in a large block, the betweenness from paths inside it is sampled.
 *
 * @param {{ id: string, company: string, groupId: string | null, eventIds: string[] }[]} contacts
 * @param {object} [options]
 * @param {{ id: string }[]} [options.dismissedSuggestions]
 * @param {() => Promise<void> | void} [options.yieldControl] awaited between units of work
 * @returns {Promise<{ contactId: string, betweenness: number, sides: object[] }[]>} `sides` holds
 *   the affiliation `{ kind, id, contactIds }` that leads to each of the two largest clusters.
 */
export async function findBridges(
  contacts,
  { dismissedSuggestions = [], yieldControl = () => {} } = {},
) {
  const affiliations = listAffiliations(contacts);
  await yieldControl();
  const blocks = findBlocks(contacts.length, affiliations);
  await yieldControl();
  const dismissedIds = new Set(dismissedSuggestions.map(({ id }) => id));
  const candidates = findCandidates(blocks, contacts.length).filter(
    ({ vertex }) => !dismissedIds.has(getBridgeSuggestionId(contacts[vertex].id)),
  );
  for (const [block, blockCandidates] of groupByTransitBlock(candidates)) {
    await yieldControl();
    await addBlockBetweenness(block, blockCandidates, yieldControl);
  }
  return orderBy(candidates, 'betweenness', 'desc')
    .slice(0, MAX_BRIDGES)
    .map((candidate) => describeBridge(candidate, contacts));
}
