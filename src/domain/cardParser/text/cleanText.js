import { CJK_CHARACTER, getTextKey, NON_ASCII } from './words.js';

const MAX_LINE_LENGTH = 200;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff™℠]/g;
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]+/g;
const SPACED_LETTERS = /^(?:[A-Za-z.@] ){3,}[A-Za-z]$/;
const HAN_OR_KANA = '[\u3005\u3041-\u9fff]';
const SPACED_HAN_OR_KANA = new RegExp(
  `(?:^| )${HAN_OR_KANA}(?: |$)|(?:^| )[\u3041-\u30fc]{2} [\u3041-\u30fc]`,
);
const SPACE_IN_HAN_OR_KANA = new RegExp(`(${HAN_OR_KANA}) (?=${HAN_OR_KANA})`, 'g');
const SPACED_HANGUL = /(^| )((?:[\uac00-\ud7af] )+[\uac00-\ud7af])(?![\uac00-\ud7af])/g;

function normalizeCharacters(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKC')
    .replace(NON_LATIN_DIGITS, getTextKey)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .slice(0, MAX_LINE_LENGTH);
}

/** Korean has spaces between words, so only runs of single syllables are joined. */
function removeCjkSpacing(text) {
  const joinedText = SPACED_HAN_OR_KANA.test(text)
    ? text.replace(SPACE_IN_HAN_OR_KANA, '$1')
    : text;
  return joinedText
    .replace(SPACED_HANGUL, (_, space, syllables) => space + syllables.replace(/ /g, ''))
    .replace(/(\d)[ー一](?=\d)/g, '$1-');
}

/** Normalizes a line's characters and spaces, and joins letter-spaced text such as "A C M E". */
export function cleanText(rawText) {
  const limitedText = rawText.slice(0, MAX_LINE_LENGTH);
  const normalText = NON_ASCII.test(limitedText) ? normalizeCharacters(limitedText) : limitedText;
  const text = normalText.replace(/\s+/g, ' ').trim();
  if (SPACED_LETTERS.test(text)) return text.replace(/ /g, '');
  return CJK_CHARACTER.test(text) ? removeCjkSpacing(text) : text;
}
