import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';

import { getFontFinder } from '../../fonts/getFontFinder.js';
import { wrapText } from './wrapText.js';

/** The Unicode blocks from Devanagari to Sinhala, and Khmer. */
export const INDIC_CHARACTER = /[\u0900-\u0DFF\u1780-\u17FF]/u;
const JOINING_SCRIPT_WORD = new RegExp(`\\p{Script=Arabic}+|${INDIC_CHARACTER.source}+`, 'gu');

/** Measures in em. Advance widths are added up, except where shaping changes a word's width. */
function createTextMeasurer(findFont) {
  const measureShapedWord = memoize((word) => {
    const face = findFont(word[0])?.face;
    return face ? face.layout(word).advanceWidth / face.unitsPerEm : 0;
  });
  const measureCharacter = (character) => findFont(character)?.advanceEm ?? 0;
  return (text) =>
    sumBy(text.match(JOINING_SCRIPT_WORD), measureShapedWord) +
    sumBy([...text.replace(JOINING_SCRIPT_WORD, '')], measureCharacter);
}

/** Returns `(text, { size, isBold }, maxWidth) => lines`, with caches that last for one report. */
export function createTextWrapper(locale) {
  const getMeasurer = memoize((isBold) => createTextMeasurer(getFontFinder({ locale, isBold })));
  return (text, { size, isBold = false }, maxWidth) =>
    wrapText(text, maxWidth / size, getMeasurer(isBold));
}
