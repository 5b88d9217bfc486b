import { countDigits } from '../text/words.js';

const DIGITS_BY_LOOKALIKE = {
  O: 0,
  o: 0,
  D: 0,
  Q: 0,
  I: 1,
  l: 1,
  i: 1,
  Z: 2,
  A: 4,
  S: 5,
  G: 6,
  B: 8,
};
const MISREAD_GROUP = /(^|[^A-Za-z\d])([\dOoDQIliZASGB]{2,})(?![A-Za-z\d])/g;
const KEYPAD_DIGITS = '22233344455566677778889999';
const VANITY_NUMBER = /(\b8(?:00|88|77|66|55|44|33)\)?[-. ])([A-Z\d][A-Z\d.-]{6,12})\b/g;
const NUMBER_RUN = /(?:[([] ?)?(?:\+ ?)?[([]?\d(?:[ ./(){}[\]·•~_-]{0,4}\d)*\)?/g;
// "+82,2,555,0134"
const MISREAD_DOTS = /\+\d{1,3}(?:[.,]\d{1,4}){3}/g;
const POSSIBLE_NUMBER = /\d(?:\D{0,4}\d){4}|8\d\d\W/;
const MIN_DIGIT_COUNT = 6;

/** Replaces the letters of groups such as "O171" and "55l0" in a line that has a long number. */
function repairDigits(text) {
  return text.replace(MISREAD_GROUP, (match, boundary, group) => {
    if (countDigits(group) * 2 < group.length) return match;
    return boundary + group.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter]);
  });
}

/** "800-FLOWERS" becomes "800-3569377". The length of the text does not change. */
function convertVanityNumbers(text) {
  return text.replace(VANITY_NUMBER, (match, areaCode, word) => {
    if (countDigits(word) >= 7) return match;
    const digits = word
      .replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS[letter.charCodeAt(0) - 65])
      .replace(/\D/g, '');
    return areaCode + digits.slice(0, 7).padEnd(word.length);
  });
}

/** Returns each run of digits and separators with its position. Later steps set the last three properties. */
export function findNumberRuns(lineText) {
  if (!POSSIBLE_NUMBER.test(lineText)) return [];
  const dottedText = lineText.replace(MISREAD_DOTS, (number) => number.replace(/,/g, '.'));
  return [...repairDigits(convertVanityNumbers(dottedText)).matchAll(NUMBER_RUN)]
    .filter(([text]) => countDigits(text) >= MIN_DIGIT_COUNT)
    .map(({ 0: text, index: start }) => ({
      text,
      start,
      end: start + text.length,
      isRepaired: !lineText.startsWith(text, start),
      phoneNumber: null,
      kind: null,
      followsNumber: false,
    }));
}
