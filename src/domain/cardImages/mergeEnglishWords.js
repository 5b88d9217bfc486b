import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';

const MIN_LENGTH = 3;
const MIN_CONFIDENCE = 60;
const CONFIDENCE_BONUS = 40;
// Only the English model reads "@" reliably, and it cannot read a letter outside ASCII.
const BONUS_PATTERN = /\w@\w|[^\P{L}a-zA-Z]/u;

function adjustConfidence({ text, confidence }) {
  return confidence + (BONUS_PATTERN.test(text) ? CONFIDENCE_BONUS : 0);
}

const scoreWord = (word) => word.text.length * adjustConfidence(word);

/** Whether two words share over half of the smaller one's width and height. */
function areOverlapping({ bbox: first }, { bbox: second }) {
  const hasOverlap = (start, end) =>
    Math.min(first[end], second[end]) - Math.max(first[start], second[start]) >
    Math.min(first[end] - first[start], second[end] - second[start]) / 2;
  return hasOverlap('x0', 'x1') && hasOverlap('y0', 'y1');
}

function mergeWord(words, englishWord) {
  const overlappingWords = words.filter((word) => areOverlapping(word, englishWord));
  if (overlappingWords.length === 0) return [...words, englishWord];
  if (scoreWord(englishWord) <= sumBy(overlappingWords, scoreWord)) return words;

  const longestWord = maxBy(overlappingWords, 'text.length');
  const replacement = { ...englishWord, hasLeadingSpace: true, line: longestWord.line };
  return words
    .map((word) => (word === longestWord ? replacement : word))
    .filter((word) => !overlappingWords.includes(word));
}

/**
 * Merges two readings of one image. Each plausible item of `englishWords` replaces the `words` at
 * its position if it has a higher score than they have together.
 */
export function mergeEnglishWords(words, englishWords) {
  return englishWords
    .filter((word) => word.text.length >= MIN_LENGTH && adjustConfidence(word) >= MIN_CONFIDENCE)
    .reduce(mergeWord, words);
}
