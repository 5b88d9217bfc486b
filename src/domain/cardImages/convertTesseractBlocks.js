import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

// Tesseract's confidences run from 0 to 100.
const MIN_LINE_CONFIDENCE = 30;
const MIN_SHORT_LINE_CONFIDENCE = 70;
const HIGH_CONFIDENCE = 80;
const MAX_SHORT_LENGTH = 3;
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u06ff]/;
// Gaps, in heights of the line.
const MAX_LETTER_GAP = 0.25;
const MAX_WORD_GAP = 0.8;

function isLegible({ text, confidence }) {
  if (!/[\p{L}\p{N}]/u.test(text)) return false;
  const isShort = text.trim().length <= MAX_SHORT_LENGTH;
  // Addresses are in no dictionary, so their confidence is low even when they are read correctly.
  if (/\w@\w|www\./.test(text)) return true;
  return confidence >= (isShort ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE);
}

function countConfidentCharacters({ text, confidence }) {
  const isWord = text.length > MAX_SHORT_LENGTH || /[\u3041-\ud7af]{2}/.test(text);
  return isWord && confidence >= HIGH_CONFIDENCE ? text.length : 0;
}

/** Returns the gap from `first` to the line that continues its row, in line heights, or `Infinity`. */
function measureGap({ bbox: first }, { bbox: second }) {
  const height = Math.max(first.y1 - first.y0, second.y1 - second.y0);
  const overlap = Math.min(first.y1, second.y1) - Math.max(first.y0, second.y0);
  return overlap > 0.6 * height ? Math.abs(second.x0 - first.x1) / height : Infinity;
}

/** Joins the pieces of a line that Tesseract splits where perspective tilts it, even inside a word. */
function joinSplitLines(lines) {
  const joinedLines = [];
  for (const line of sortBy(lines, ({ bbox }) => bbox.x0)) {
    const start = RIGHT_TO_LEFT_LETTER.test(line.text)
      ? undefined
      : joinedLines.find((other) => measureGap(other, line) < MAX_WORD_GAP);
    if (start) {
      start.text += (measureGap(start, line) < MAX_LETTER_GAP ? '' : ' ') + line.text.trim();
      start.bbox = { ...line.bbox, x0: start.bbox.x0 };
    } else {
      joinedLines.push({ text: line.text.trim(), bbox: line.bbox });
    }
  }
  return joinedLines;
}

/** Converts Tesseract's layout tree to `{ lines: [{ text, frame }], confidentCharacterCount }`. */
export function convertTesseractBlocks(blocks) {
  const lines = blocks.flatMap((block) => block.paragraphs).flatMap((paragraph) => paragraph.lines);
  const legibleLines = sortBy(joinSplitLines(lines.filter(isLegible)), ({ bbox }) => bbox.y0);
  return {
    lines: legibleLines.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
    })),
    confidentCharacterCount: sumBy(
      lines.flatMap((line) => line.words),
      countConfidentCharacters,
    ),
  };
}
