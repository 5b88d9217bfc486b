/**
 * A candidate is a possible value of a field: `{ value, score, sources: [{ segment, text }] }`.
 * `sources` holds the printed text that the value uses up.
 */
import maxBy from 'lodash/maxBy.js';

import { getTextKey } from './words.js';

/** Returns the sum of each weight times the feature of the same name, a boolean or a number. */
export function sumWeights(weights, features) {
  let score = 0;
  for (const name in features) score += weights[name] * Number(features[name]);
  return score;
}

const getSourceKey = ({ sources }) => getTextKey(sources.map(({ text }) => text).join(''));

/** A logo and the legal name often agree, and are then no alternatives to each other. */
function isDifferentText(first, second) {
  const firstKey = getSourceKey(first);
  const secondKey = getSourceKey(second);
  return !firstKey.includes(secondKey) && !secondKey.includes(firstKey);
}

/**
 * Returns the first candidate with the highest score, or null when that is below `minScore`.
 * It `isConfident` when it reaches `confidentScore` and leads all other text by `confidentMargin`,
 * or when it reaches twice that score.
 */
export function selectBestCandidate(candidates, { minScore, confidentScore, confidentMargin }) {
  const best = maxBy(candidates, ({ score }) => score);
  if (!best || best.score < minScore) return null;
  const isAmbiguous =
    best.score < 2 * confidentScore &&
    candidates.some(
      (other) =>
        other !== best &&
        best.score - other.score < confidentMargin &&
        isDifferentText(other, best),
    );
  return { isConfident: best.score >= confidentScore && !isAmbiguous, ...best };
}
