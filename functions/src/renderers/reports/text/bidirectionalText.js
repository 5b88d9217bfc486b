import createBidi from 'bidi-js';

const bidi = createBidi();
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const LEFT_TO_RIGHT_LETTER = /[^\P{L}\p{Script_Extensions=Arabic}\p{Script=Hebrew}]/u;

export const hasRightToLeftScript = (text) => RIGHT_TO_LEFT_SCRIPT.test(text);

/** Text in one direction keeps it, so phone numbers are never mirrored. Mixed text follows the report. */
export function getParagraphDirection(text, reportDirection) {
  if (!hasRightToLeftScript(text)) return 'ltr';
  return LEFT_TO_RIGHT_LETTER.test(text) ? reportDirection : 'rtl';
}

/**
 * Splits `text` where its embedding level changes (Unicode bidirectional algorithm).
 *
 * @returns {{ text: string, isRightToLeft: boolean, visualIndex: number }[]} in logical order
 */
export function splitByDirection(text, direction) {
  if (direction === 'ltr' && !hasRightToLeftScript(text)) {
    return [{ text, isRightToLeft: false, visualIndex: 0 }];
  }
  const embedding = bidi.getEmbeddingLevels(text, direction);
  const visualOrder = bidi.getReorderedIndices(text, embedding);
  const runs = [];
  embedding.levels.forEach((level, index) => {
    if (level !== embedding.levels[index - 1]) {
      runs.push({
        text: '',
        isRightToLeft: level % 2 === 1,
        visualIndex: visualOrder.indexOf(index),
      });
    }
    runs.at(-1).text += text[index];
  });
  return runs;
}

export const mirrorCharacter = (character) => bidi.getMirroredCharacter(character) ?? character;
