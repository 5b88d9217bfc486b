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

/** Returns `words` and their runs of two and three, in the form of vocabulary entries. */
export function listPhrases(words) {
  const phrases = [];
  for (let index = 0; index < words.length; index += 1) {
    phrases.push(words[index]);
    if (index + 1 < words.length) phrases.push(`${words[index]}_${words[index + 1]}`);
    if (index + 2 < words.length) phrases.push(`${phrases.at(-1)}_${words[index + 2]}`);
  }
  return phrases;
}
