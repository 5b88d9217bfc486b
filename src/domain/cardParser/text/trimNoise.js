import { ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { ROLES, TITLE_ABBREVIATIONS } from '../vocabularies/jobTitles.js';
import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_PREFIXES,
  COMPANY_SUFFIXES,
  SENTENCE_WORDS,
} from '../vocabularies/organizations.js';
import { HONORIFICS, NAME_PARTICLES } from '../vocabularies/personNames.js';
import { isDictionaryWord, isKnownName, isRoleWord, isTitleWord } from './vocabularyMatches.js';
import { CJK_CHARACTER, getCasing, getTextKey, splitWords } from './words.js';

/** Symbols that a recognizer makes of graphics, and that no name or title has. */
export const NOISE_SYMBOL = /[?=~^\\{}<>[\]¥£¢§%]/;

const MAX_NOISE_LENGTH = 3;
// A longer word, a number, another script, or an acronym such as "VP", "3M" and "C.E.O.".
const LEGIBLE_TEXT =
  /[A-Za-z\u00c0-\u024f]{4}|\d{3}|[\u0370-\u1fff\u3041-\ud7af]|^\W*[A-Z\d](?:[.&]? ?[A-Z]){1,2}\W*$/;
// "ABB AG", "Big Sky Co.", "Dir. of IT"
const CAPITALIZED_WORDS = /^ ?[A-Z][A-Za-z&.]+(?:,? (?:[A-Z][A-Za-z&./]+|of|&)){1,3} ?$/;
const SHORT_NAME_SHAPE = /[A-Za-z]{2}[ ,.-]+(?:[A-Z]\. )?[A-Za-z]{2}|[A-Z]\. ?[A-Z][A-Za-z]/;
const SHORT_WORD_VOCABULARIES = [
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_PREFIXES,
  HONORIFICS,
  NAME_PARTICLES,
  SENTENCE_WORDS,
];

function isShortWord(key) {
  return (
    isDictionaryWord(key) ||
    isKnownName(key) ||
    isRoleWord(key) ||
    SHORT_WORD_VOCABULARIES.some((vocabulary) => vocabulary.has(key))
  );
}

/** Decides whether all of `text` is what a recognizer makes of icons, rules and the paper's texture. */
export function isNoiseText(text) {
  if (text.length < 2) return true;
  if (LEGIBLE_TEXT.test(text)) return false;
  const words = splitWords(text);
  if (CAPITALIZED_WORDS.test(text) && words.some((word) => word.length > 2)) return false;
  const isShortName = words.length > 1 && SHORT_NAME_SHAPE.test(text) && words.some(isKnownName);
  const isMeaningful = (word) =>
    isRoleWord(word) ||
    COMPANY_SUFFIXES.has(word) ||
    (words.length <= 2 && word.length > 2 && isShortWord(word));
  return !isShortName && !words.some(isMeaningful);
}

function isNoiseToken(token, neighbor) {
  if (/[A-Za-z]{4}/.test(token)) return false;
  const key = getTextKey(token);
  if (key.length > MAX_NOISE_LENGTH || CJK_CHARACTER.test(token) || /^[&+]$/.test(neighbor))
    return false;
  if (/^\d?$/.test(key) || NOISE_SYMBOL.test(token) || /^\(\w$/.test(token)) return true;
  if (/[.&/()]|^[ei][A-Z]{2}$|^\d(?:st|nd|rd|th)$/.test(token)) return false;
  if (/^(?:of|and|for|the)$/.test(key)) return false;
  const casing = getCasing(token.replace(/^\d+/, ''));
  if (casing === 'none') return false;
  if (/^([eostw])\1+$|^[a-z]$/.test(key) || casing === 'mixed') return true;
  if (casing === 'lower') {
    return getCasing(neighbor) === 'lower'
      ? key.length < MAX_NOISE_LENGTH && !isShortWord(key)
      : !isDictionaryWord(key) && !isRoleWord(key);
  }
  return casing === 'title' && key.length < MAX_NOISE_LENGTH && !isShortWord(key);
}

/** Titles have a small vocabulary, so any other short token is noise, except an acronym such as "ERP". */
function isTitleNoise(token, neighbor) {
  const word = token.toLowerCase();
  if (isTitleWord(word) || TITLE_ABBREVIATIONS.has(word) || isRoleWord(word)) return false;
  if (ROLES.has(splitWords(`${token} ${neighbor}`).join('_'))) return false;
  if (neighbor === '&' && /^[A-Z]+$/.test(token)) return false;
  if (/^[A-Za-z\d]{1,2}$|^[A-Za-z][.,]$|^[a-z]{1,3}\)$/.test(token)) return true;
  const isUnknownWord = /^[A-Za-z]{2}[a-z]$/.test(token) && !isDictionaryWord(word);
  return (
    (isUnknownWord && ENGLISH_WORDS.has(neighbor.toLowerCase())) || isNoiseToken(token, neighbor)
  );
}

/** On a noisy card, any short token that is in no vocabulary is noise. */
function isLikelyNoise(token, neighbor) {
  const key = getTextKey(token);
  if (key.length > MAX_NOISE_LENGTH || CJK_CHARACTER.test(token) || /^[&+]$/.test(neighbor))
    return false;
  return key.length < MAX_NOISE_LENGTH || !isShortWord(key) || isNoiseToken(token, neighbor);
}

/** A company can start with an acronym or a particle: "KD Tools", "Al Noor". */
function isLikelyLeadingNoise(token, neighbor) {
  const mayStartName =
    /^[A-Z][A-Z.&]+$/.test(token) ||
    (/^[A-Z]/.test(token) && NAME_PARTICLES.has(token.toLowerCase()));
  return mayStartName && !CJK_CHARACTER.test(neighbor)
    ? isNoiseToken(token, neighbor)
    : isLikelyNoise(token, neighbor);
}

function trimTokens(text, isLeadingNoise, isTrailingNoise) {
  const tokens = text.split(' ');
  while (tokens.length > 1 && isLeadingNoise(tokens[0], tokens[1])) tokens.shift();
  while (tokens.length > 1 && isTrailingNoise(tokens.at(-1), tokens.at(-2))) tokens.pop();
  return tokens.join(' ');
}

/** These remove the short tokens that a recognizer makes of icons and logos from the ends of `text`. */
export function trimNoise(text, { isOnNoisyCard }) {
  return isOnNoisyCard
    ? trimTokens(text, isLikelyLeadingNoise, isLikelyNoise)
    : trimTokens(text, isNoiseToken, isNoiseToken);
}

export function trimLeadingNoise(text, { isOnNoisyCard }) {
  return trimTokens(text, isOnNoisyCard ? isLikelyLeadingNoise : isNoiseToken, () => false);
}

export const trimTitleNoise = (text) => trimTokens(text, isTitleNoise, isTitleNoise);
