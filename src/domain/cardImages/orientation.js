import sumBy from 'lodash/sumBy.js';

const MIN_WORD_LENGTH = 4;
const CJK_WORD = /[\u3041-\ud7af]{2}/;
const HIGH_CONFIDENCE = 80;
// Sideways text yields few words. Upside-down text yields many, but under a quarter are confident.
const MIN_CONFIDENT_COUNT = 24;
const MIN_CONFIDENT_SHARE = 0.3;

/**
 * Returns the clockwise rotations that can make text at `textAngle` upright, likeliest first. The
 * smallest is always first, since a border or a column can make upright text seem vertical.
 */
export function listRotations(textAngle) {
  const skewAngle = textAngle - 90 * Math.round(textAngle / 90);
  const rotations = skewAngle === textAngle ? [0, 180, 90, 270] : [0, 90, 270, 180];
  return rotations.map((rotation) => rotation - skewAngle);
}

function countCharacters(words) {
  const isWord = ({ text }) => text.length >= MIN_WORD_LENGTH || CJK_WORD.test(text);
  return sumBy(words.filter(isWord), 'text.length');
}

export function countConfidentCharacters(words) {
  return countCharacters(words.filter(({ confidence }) => confidence >= HIGH_CONFIDENCE));
}

export function isUprightReading(words) {
  const minCount = Math.max(MIN_CONFIDENT_COUNT, MIN_CONFIDENT_SHARE * countCharacters(words));
  return countConfidentCharacters(words) >= minCount;
}
