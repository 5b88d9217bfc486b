import sortBy from 'lodash/sortBy.js';

import {
  hasRightToLeftScript,
  mirrorCharacter,
  splitByDirection,
} from '../text/bidirectionalText.js';

const BIDI_CONTROL = /\p{Bidi_Control}/u;
const JOINER = /\p{Join_Control}/u;

/**
 * PDFKit places the words of a run from left to right. Spaces always come from the Latin font, so
 * each Arabic or Hebrew word is a run of its own.
 */
function splitByFont({ text, isRightToLeft }, findFont) {
  const runs = [];
  for (const character of text) {
    const lastRun = runs.at(-1);
    const face = JOINER.test(character) ? lastRun?.face : findFont(character)?.face;
    if (!face || BIDI_CONTROL.test(character)) continue;
    const glyph = isRightToLeft ? mirrorCharacter(character) : character;
    if (lastRun?.face === face) lastRun.text += glyph;
    else runs.push({ face, text: glyph });
  }
  return runs;
}

/**
 * The shaper takes a run's direction from its script. That is wrong for punctuation inside
 * right-to-left text and for Arabic-Indic digits, so those runs are reversed beforehand.
 */
function orientRun(run, isRightToLeft) {
  if (hasRightToLeftScript(run.text) === isRightToLeft) return run;
  return { ...run, text: [...run.text].reverse().join('') };
}

/**
 * Splits one line into runs of one font and direction, in left-to-right drawing order. Characters
 * that no bundled font covers are omitted.
 *
 * @returns {{ text: string, face: object }[]}
 */
export function splitIntoGlyphRuns(line, direction, findFont) {
  return sortBy(splitByDirection(line, direction), 'visualIndex').flatMap((segment) => {
    const runs = splitByFont(segment, findFont).map((run) => orientRun(run, segment.isRightToLeft));
    return segment.isRightToLeft ? runs.reverse() : runs;
  });
}
