/**
 * A candidate is a possible value of a field: `{ value, score, sources: [{ segment, text }] }`.
 * `sources` holds the printed text that the value uses up.
 */
import maxBy from 'lodash/maxBy.js';

/** Returns the sum of each weight times the feature of the same name, a boolean or a number. */
export function sumWeights(weights, features) {
  let score = 0;
  for (const name in features) score += weights[name] * Number(features[name]);
  return score;
}

/** Returns the first candidate with the highest score, or null when that is below `minScore`. */
export function selectBestCandidate(candidates, { minScore, confidentScore }) {
  const best = maxBy(candidates, (candidate) => candidate.score);
  if (!best || best.score < minScore) return null;
  return { ...best, isConfident: best.score >= confidentScore };
}
