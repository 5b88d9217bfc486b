/** The number of intersections can grow exponentially, so the search has a step limit. */
const MAX_STEPS_PER_MEMBERSHIP = 16;
const MIN_STEP_LIMIT = 20_000;

/**
 * Two contacts who share several cliques still have one edge. Inclusion-exclusion restores that:
 * an intersection of an even number of cliques counts -1, and of an odd number +1.
 *
 * @param {number[][]} cliques contact nodes of each clique
 * @param {number} vertexCount
 * @returns {{ members: number[], sign: 1 | -1 }[]} intersections with two or more members; none
 *   when the step limit is exceeded, in which case each shared clique counts as its own edge.
 */
export function listOverlaps(cliques, vertexCount) {
  const cliqueIndexesByNode = Array.from({ length: vertexCount }, () => []);
  let remainingSteps = MIN_STEP_LIMIT;
  cliques.forEach((members, cliqueIndex) => {
    members.forEach((node) => cliqueIndexesByNode[node].push(cliqueIndex));
    remainingSteps += members.length * MAX_STEPS_PER_MEMBERSHIP;
  });

  function intersectWithLaterCliques(members, lastCliqueIndex) {
    const intersections = new Map();
    for (const node of members) {
      for (const cliqueIndex of cliqueIndexesByNode[node]) {
        if (cliqueIndex <= lastCliqueIndex) continue;
        if (!intersections.has(cliqueIndex)) intersections.set(cliqueIndex, []);
        intersections.get(cliqueIndex).push(node);
        remainingSteps -= 1;
      }
    }
    return intersections;
  }

  const overlaps = [];
  function addOverlaps(parentMembers, lastCliqueIndex, sign) {
    intersectWithLaterCliques(parentMembers, lastCliqueIndex).forEach((members, cliqueIndex) => {
      if (members.length < 2 || remainingSteps < 0) return;
      overlaps.push({ members, sign });
      addOverlaps(members, cliqueIndex, -sign);
    });
  }
  cliques.forEach((members, cliqueIndex) => addOverlaps(members, cliqueIndex, -1));
  return remainingSteps < 0 ? [] : overlaps;
}
