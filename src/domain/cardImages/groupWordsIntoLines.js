import dropRightWhile from 'lodash/dropRightWhile.js';
import dropWhile from 'lodash/dropWhile.js';
import meanBy from 'lodash/meanBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

const MIN_LINE_CONFIDENCE = 30;
const MIN_SHORT_LINE_CONFIDENCE = 70;
const MIN_SHORT_WORD_CONFIDENCE = 60;
const MAX_SHORT_LENGTH = 3;
// Addresses are in no dictionary, so their confidence is low even when they are read correctly.
const WEB_ADDRESS = /\w@\w|www\./;
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u06ff]/;
// Gaps, in heights of the line.
const MAX_LETTER_GAP = 0.25;
const MAX_WORD_GAP = 0.8;

/** Icons and specks are read as a few Latin letters or symbols. */
function isNoise({ text, confidence }) {
  const isShort = text.length <= MAX_SHORT_LENGTH;
  return isShort && confidence < MIN_SHORT_WORD_CONFIDENCE && !/[+\d\p{Lo}]/u.test(text);
}

function trimNoise(words) {
  if (words.some(({ text }) => WEB_ADDRESS.test(text))) return words;
  return dropRightWhile(dropWhile(words, isNoise), isNoise);
}

function createLine(words) {
  const getEdges = (edge) => words.map(({ bbox }) => bbox[edge]);
  const [x0, y0] = ['x0', 'y0'].map((edge) => Math.min(...getEdges(edge)));
  const [x1, y1] = ['x1', 'y1'].map((edge) => Math.max(...getEdges(edge)));
  const text = words.map((word) => (word.hasLeadingSpace ? ' ' : '') + word.text).join('');
  return { text: text.trim(), confidence: meanBy(words, 'confidence'), bbox: { x0, y0, x1, y1 } };
}

function isLegible({ text, confidence }) {
  if (!/[\p{L}\p{N}]/u.test(text)) return false;
  const isShort = text.length <= MAX_SHORT_LENGTH;
  if (WEB_ADDRESS.test(text)) return true;
  return confidence >= (isShort ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE);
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
      start.text += (measureGap(start, line) < MAX_LETTER_GAP ? '' : ' ') + line.text;
      start.bbox = { ...line.bbox, x0: start.bbox.x0 };
    } else {
      joinedLines.push({ text: line.text, bbox: line.bbox });
    }
  }
  return joinedLines;
}

/** Returns the legible lines of `words` as `[{ text, frame }]`, from top to bottom. */
export function groupWordsIntoLines(words) {
  const lines = uniq(words.map(({ line }) => line))
    .map((line) => createLine(trimNoise(words.filter((word) => word.line === line))))
    .filter(isLegible);
  return sortBy(joinSplitLines(lines), 'bbox.y0').map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
    text,
    frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
  }));
}
