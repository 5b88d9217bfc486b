import meanBy from 'lodash/meanBy.js';
import partition from 'lodash/partition.js';

import { cleanText } from './cleanText.js';
import { findNeighbors, isSameRow } from './layout.js';
import { isNoiseText } from './trimNoise.js';
import { CJK_CHARACTER, hasWord } from './words.js';

// No card comes near these limits. They bound the time that any input can take.
const MAX_LINE_COUNT = 80;
const MAX_CARD_LENGTH = 2500;
const MIN_NOISE_LINE_COUNT = 2;

const DETACHED_LABEL = /^[TFMEWP][:.]?$/;
const CJK_CHARACTERS = new RegExp(CJK_CHARACTER.source, 'g');
const CJK_NAME_PART = new RegExp(`^${CJK_CHARACTER.source}{1,3}$`);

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

/** Decides whether two lines are parts of one widely spaced CJK name, such as "山田" and "花子". */
function isSplitCjkName(first, second) {
  if (![first, second].every((line) => line?.frame && CJK_NAME_PART.test(line.text))) return false;
  const { left, width, height } = first.frame;
  const gap = (second.frame.left - left - width) / height;
  const hasSameHeight = Math.abs(second.frame.height / height - 1) < 0.25;
  return hasSameHeight && gap > -0.5 && gap < 3 && isSameRow(first.frame, second.frame);
}

function joinSplitCjkNames(lines) {
  const joinedLines = [];
  for (const line of lines) {
    if (isSplitCjkName(joinedLines.at(-1), line)) {
      const { text, frame } = joinedLines.pop();
      const width = line.frame.left + line.frame.width - frame.left;
      joinedLines.push({ text: text + line.text, frame: { ...frame, width } });
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

function getMedianSize(sizes) {
  const sortedSizes = sizes.filter(Boolean).sort((first, second) => first - second);
  return sortedSizes[Math.floor((sortedSizes.length - 1) / 2)];
}

function measureProminence(size, medianSize) {
  return size ? Math.max(-1, Math.min(1.5, Math.log2(size / medianSize))) || 0 : 0;
}

/**
 * Cleans recognizer output. Each result has `index`, `text`, `frame` (upright, or null),
 * `belowIndex`, `beforeIndex` and `prominence`: the base-2 logarithm of its text size over the
 * median size, from -1 to 1.5. Where `isOnNoisyCard`, a short word at a line's end is likely noise.
 */
export function prepareLines(recognizedLines) {
  const cleanLines = recognizedLines
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ text: cleanText(line.text ?? ''), frame: readFrame(line.frame) }))
    .filter(({ text }) => hasWord(text));
  const lines = joinSplitCjkNames(rotateUpright(limitCardLength(cleanLines))).map(
    ({ text, frame }, index) => ({ index, text, frame, isNoise: isNoiseText(text) }),
  );
  const sizes = lines.map((line) => (line.frame && !line.isNoise ? measureTextSize(line) : null));
  const medianSize = getMedianSize(sizes);
  const noiseLines = lines.filter(({ text, isNoise }) => isNoise && !DETACHED_LABEL.test(text));
  const isOnNoisyCard = noiseLines.length >= MIN_NOISE_LINE_COUNT;
  return findNeighbors(lines).map(({ belowIndex, beforeIndex }, index) => {
    const { text, frame } = lines[index];
    const prominence = measureProminence(sizes[index], medianSize);
    return { index, text, frame, belowIndex, beforeIndex, prominence, isOnNoisyCard };
  });
}
