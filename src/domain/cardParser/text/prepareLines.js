import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';

import { findLineBelow } from './layout.js';
import { CJK_CHARACTER, getTextKey } from './words.js';

// No card comes near these limits. They bound the time that any input can take.
const MAX_LINE_COUNT = 80;
const MAX_LINE_LENGTH = 200;
const MAX_CARD_LENGTH = 2500;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff™℠]/g;
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]+/g;
const CJK = CJK_CHARACTER.source;
const SPACED_CJK_TEXT = new RegExp(
  `(?:^| )${CJK}(?: |$)|(?:^| )[\u3041-\u30fc]{2} [\u3041-\u30fc]`,
);
const CJK_SPACE = new RegExp(`(${CJK}) (?=${CJK})`, 'g');
const CJK_CHARACTERS = new RegExp(CJK, 'g');

function cleanText(rawText) {
  const text = rawText
    .slice(0, MAX_LINE_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(NON_LATIN_DIGITS, getTextKey)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/(\d)[ー一](?=\d)/g, '$1-')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_LINE_LENGTH)
    .trim();
  // Letter-spaced text: "A C M E", and most CJK text from the desktop recognizer.
  if (/^(?:[A-Za-z.@] ){3,}[A-Za-z]$/.test(text)) return text.replace(/ /g, '');
  return SPACED_CJK_TEXT.test(text) ? text.replace(CJK_SPACE, '$1') : text;
}

function limitCardLength(lines) {
  let length = 0;
  return lines.filter(({ text }) => {
    length += text.length;
    return length <= MAX_CARD_LENGTH;
  });
}

function readFrame(frame) {
  const isValid = frame?.width > 0 && frame.height > 0 && Number.isFinite(frame.left + frame.top);
  return isValid ? frame : null;
}

/** Turns the frames of a sideways card upright, with the contact details at the bottom. */
function rotateUpright(lines) {
  const longLines = lines.filter(({ text, frame }) => frame && text.length > 4);
  const verticalLines = longLines.filter(({ frame }) => frame.height > frame.width);
  if (verticalLines.length <= longLines.length / 2) return lines;

  const [detailsLeft, othersLeft] = partition(longLines, ({ text }) => /@|\d{3}/.test(text)).map(
    (group) => meanBy(group, ({ frame }) => frame.left),
  );
  const rotateFrame = ({ left, top, width, height }) =>
    detailsLeft > othersLeft
      ? { left: -top - height, top: left, width: height, height: width }
      : { left: top, top: -left - width, width: height, height: width };
  return lines.map((line) => ({ ...line, frame: line.frame && rotateFrame(line.frame) }));
}

/** A frame grows with skew, descenders and icons, so the character width is weighed in. */
function measureTextSize({ text, frame }) {
  const columnCount = text.length + (text.match(CJK_CHARACTERS)?.length ?? 0);
  const sizeFromWidth = (2 * frame.width) / columnCount;
  const meanSize = Math.sqrt(frame.height * sizeFromWidth);
  return Math.min(meanSize, 1.3 * sizeFromWidth, 1.3 * frame.height);
}

/**
 * Cleans recognizer output. Each result has `index`, `text`, `frame` (upright, or null),
 * `belowIndex` and `prominence`, the base-2 logarithm of its text size over the median, from -1 to 1.5.
 */
export function prepareLines(recognizedLines) {
  const cleanLines = recognizedLines
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ text: cleanText(line.text ?? ''), frame: readFrame(line.frame) }))
    .filter(({ text }) => getTextKey(text));
  const lines = rotateUpright(limitCardLength(cleanLines)).map((line, index) => ({
    ...line,
    index,
  }));
  const framedLines = lines.filter((line) => line.frame);
  const sizes = framedLines.map(measureTextSize).sort((first, second) => first - second);
  const medianSize = sizes[Math.floor((sizes.length - 1) / 2)];
  const getProminence = (line) =>
    Math.max(-1, Math.min(1.5, Math.log2(measureTextSize(line) / medianSize))) || 0;

  return lines.map((line) => ({
    ...line,
    prominence: line.frame ? getProminence(line) : 0,
    belowIndex: findLineBelow(line, lines)?.index,
  }));
}
