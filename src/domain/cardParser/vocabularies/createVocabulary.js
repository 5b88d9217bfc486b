import { foldText } from '@metwell/core/text/foldText';

/** Returns the folded entries of a whitespace-separated list. "_" joins the words of a phrase. */
export function createVocabulary(list) {
  return new Set(foldText(list).trim().split(/\s+/));
}

/** Returns a regular expression source that matches any entry of `list`, the longest first. */
export function createAlternation(list) {
  const entries = [...createVocabulary(list)].sort((first, second) => second.length - first.length);
  return `(?:${entries.join('|')})`;
}

/** Returns the words, and the phrases of two or three words, that `vocabulary` has. */
export function findEntries(words, vocabulary) {
  const entries = [];
  for (let start = 0; start < words.length; start += 1) {
    let phrase = '';
    for (let end = start; end < Math.min(start + 3, words.length); end += 1) {
      phrase = phrase ? `${phrase}_${words[end]}` : words[end];
      if (vocabulary.has(phrase)) entries.push(phrase);
    }
  }
  return entries;
}
