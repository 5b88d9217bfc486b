import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

// Tesseract's confidences run from 0 to 100.
const MIN_LINE_CONFIDENCE = 30;
const MIN_SHORT_LINE_CONFIDENCE = 70;
const HIGH_CONFIDENCE = 80;
const MAX_SHORT_LENGTH = 3;

function isLegible({ text, confidence }) {
  const isShort = text.trim().length <= MAX_SHORT_LENGTH;
  // Addresses are in no dictionary, so their confidence is low even when they are read correctly.
  if (/\w@\w|www\./.test(text)) return true;
  return confidence >= (isShort ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE);
}

function countConfidentCharacters({ text, confidence }) {
  const isWord = text.length > MAX_SHORT_LENGTH || /[\u3041-\ud7af]{2}/.test(text);
  return isWord && confidence >= HIGH_CONFIDENCE ? text.length : 0;
}

/** Converts Tesseract's layout tree to `{ lines: [{ text, frame }], confidentCharacterCount }`. */
export function convertTesseractBlocks(blocks) {
  const lines = blocks.flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  const legibleLines = sortBy(lines.filter(isLegible), ({ bbox }) => bbox.y0);
  return {
    lines: legibleLines.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
    })),
    confidentCharacterCount: sumBy(
      lines.flatMap((line) => line.words),
      countConfidentCharacters,
    ),
  };
}
