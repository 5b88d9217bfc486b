import { foldText } from '@metwell/core/text/foldText';
import { distance } from 'fastest-levenshtein';

// Explicit ranges compile several times faster than Unicode property escapes.
const WORD =
  /[a-z0-9\u00df-\u00f6\u00f8-\u024f\u0370-\u05f2\u0620-\u1fff\u3005\u3041-\u30fa\u30fc-\ud7af]+/g;
const HEBREW_ABBREVIATION_MARK = /([\u05d0-\u05ea])["״]/g;

export const NON_ASCII = /[\u0080-\uffff]/;
export const CJK_CHARACTER = /[\u3005\u3041-\u9fff\uac00-\ud7af]/;

/** Returns the folded words of `text`. */
export function splitWords(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase().match(WORD) ?? [];
  return foldText(text).replace(HEBREW_ABBREVIATION_MARK, '$1').match(WORD) ?? [];
}

export function hasWord(text) {
  return text.toLowerCase().search(WORD) >= 0;
}

/** Returns the folded letters and digits of `text`. */
export function getTextKey(text) {
  return splitWords(text).join('');
}

export function countDigits(text) {
  return text.replace(/\D/g, '').length;
}

/** Returns `upper`, `lower`, `title`, `mixed` ("iPhone") or, for caseless scripts, `none`. */
export function getCasing(text) {
  const isUpperCase = text === text.toUpperCase();
  const isLowerCase = text === text.toLowerCase();
  if (isUpperCase) return isLowerCase ? 'none' : 'upper';
  if (isLowerCase) return 'lower';
  return text[0] === text[0].toUpperCase() ? 'title' : 'mixed';
}

/** Returns 1 for equal strings and 0 for strings with nothing in common. */
export function getSimilarity(first, second) {
  return 1 - distance(first, second) / Math.max(first.length, second.length, 1);
}
