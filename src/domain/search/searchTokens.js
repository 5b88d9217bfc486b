import { foldText } from '@metwell/core/text/foldText';
import { transliterateText } from '@metwell/core/text/transliterateText';

const CJK_RUN = /[\u3005-\u3007\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af]+/g;
// ASCII, Latin-1, general, CJK, Hebrew, Arabic and Devanagari punctuation, except & + and #.
const SEPARATORS =
  /[\s!"$%'()*,\-./:-@[-`{-~\u00a1-\u00bf\u2010-\u205e\u3001-\u3003\u3008-\u3011\u30fb\u05be\u060c\u061b\u061f\u0964]+/;
const ARABIC_ARTICLE = /^ال(?=..)/;
// A Korean keyboard shows a lone consonant while the next syllable is typed.
const UNFINISHED_SYLLABLE = / [\u1100-\u1112]$/;
const KATAKANA_OFFSET = 0x60;

function normalizeText(text) {
  const foldedText = foldText(text);
  if (!/[\u0600-\uffff]/.test(foldedText)) return foldedText;
  return foldedText
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/عبد(?=ال)/g, '$& ')
    .replace(CJK_RUN, ' $& ');
}

/** "o'brien" gives o, brien and obrien; "at&t" gives at&t, at, t and att. */
function splitCompound(compound) {
  if (/^[a-z0-9]+$/.test(compound)) return compound;
  const words = compound.split(SEPARATORS);
  const parts = words.flatMap((word) => word.split(/[&+#]/));
  const joinedWord = compound.includes('@') ? compound : parts.join('');
  return [...words, ...parts.map((part) => part.replace(ARABIC_ARTICLE, '')), joinedWord];
}

/** CJK text has no spaces between its words, so a term may start anywhere in a token. */
export function isCjkTerm(term) {
  return term.search(CJK_RUN) === 0;
}

/** Returns the distinct tokens under which `text` is found, other spellings included. */
export function tokenizeText(text) {
  const transliteratedText = transliterateText(text);
  const normalizedText = normalizeText(
    transliteratedText === text ? text : `${text} ${transliteratedText}`,
  );
  const tokens = new Set(normalizedText.split(/\s+/).flatMap(splitCompound));
  tokens.add(normalizedText.match(CJK_RUN)?.join('') ?? '');
  tokens.delete('');
  return [...tokens];
}

/**
 * Lets "vanderberg" find "Jan van der Berg". No term starts with the underscore, so the token matches
 * only inside a word, which counts when nothing else does.
 */
export function createUnspacedToken(text) {
  return `_${foldText(text).replaceAll(' ', '')}`;
}

/** Returns the terms of `query`. An e-mail address is one term. */
export function splitQuery(query) {
  return normalizeText(query)
    .replace(UNFINISHED_SYLLABLE, '')
    .split(/[\s<>(),;:"]+/)
    .flatMap((word) => (/.@|@./.test(word) ? word : word.replace(/'/g, '').split(SEPARATORS)))
    .map((term) => term.replace(/^[&+#]+/, ''))
    .filter(Boolean);
}

/** Joins the digit groups of a phone number in `query`, as in "+44 (0)20 7946-0458". */
export function joinDigitGroups(query) {
  return foldText(query)
    .replace(/(\d) ?\(0\)/, '$1')
    .replace(/(\d)[\s()./-]+(?=\d)/g, '$1');
}
