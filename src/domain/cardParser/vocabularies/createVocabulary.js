import { foldText } from '@metwell/core/text/foldText';
import groupBy from 'lodash/groupBy.js';

/** Returns the folded entries of a whitespace-separated list. "_" joins the words of a phrase. */
export function createVocabulary(list) {
  return new Set(foldText(list).trim().split(/\s+/));
}

/** Returns a regular expression source that matches any entry of `list`, the longest first. */
export function createAlternation(list) {
  const entries = [...createVocabulary(list)].sort((first, second) => second.length - first.length);
  return `(?:${entries.join('|')})`;
}

const MIN_ENDING_LENGTH = 3;

/** Returns a function that decides whether a word is a stem and one of the endings in `list`. */
export function createEndingTest(list, minStemLength = 0) {
  const getTail = (text) => text.slice(-MIN_ENDING_LENGTH);
  const endingsByTail = new Map(Object.entries(groupBy([...createVocabulary(list)], getTail)));
  return (word) =>
    endingsByTail
      .get(getTail(word))
      ?.some((ending) => word.endsWith(ending) && word.length - ending.length >= minStemLength) ??
    false;
}
