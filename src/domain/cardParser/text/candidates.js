/**
 * A candidate is a possible value of a field: `{ value, score, sources: [{ segment, text }] }`.
 * `sources` holds the printed text that the value uses up.
 */
import maxBy from 'lodash/maxBy.js';

import { getTextKey } from './words.js';

const MIN_CONFIDENT_MARGIN = 1;

/** Returns the sum of each weight times the feature of the same name, a boolean or a number. */
export function sumWeights(weights, features) {
  let score = 0;
  for (const name in features) score += weights[name] * Number(features[name]);
  return score;
}

/** A close second counts only if it is other text: a logo and the legal name often agree. */
function isCloseAlternative(candidate, best) {
  if (candidate.score < best.score - MIN_CONFIDENT_MARGIN) return false;
  const [key, bestKey] = [candidate, best].map(({ sources }) =>
    sources.map(({ text }) => getTextKey(text)).join(''),
  );
  return !key.includes(bestKey) && !bestKey.includes(key);
}

/** Returns the first candidate with the highest score, or null when that is below `minScore`. */
export function selectBestCandidate(candidates, { minScore, confidentScore }) {
  const best = maxBy(candidates, (candidate) => candidate.score);
  if (!best || best.score < minScore) return null;
  const isAmbiguous = candidates.some((candidate) => isCloseAlternative(candidate, best));
  return { ...best, isConfident: best.score >= confidentScore && !isAmbiguous };
}
