/** A missing letter is one for which no bundled font has a glyph. */
import { getFontFinder } from './getFontFinder.js';

const NON_LATIN_LETTER = /[^\P{L}\p{Script=Latin}]/gu;

const findFont = getFontFinder({ locale: 'en' });

export function replaceMissingLetters(text) {
  return text.replace(NON_LATIN_LETTER, (letter) => (findFont(letter) ? letter : '\uFFFD'));
}

export const hasMissingLetters = (text) => replaceMissingLetters(text) !== text;
