import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_PREFIXES,
  SENTENCE_WORDS,
} from '../vocabularies/organizations.js';
import { HONORIFICS, NAME_PARTICLES } from '../vocabularies/personNames.js';
import { isDictionaryWord, isKnownName, isRoleWord } from './vocabularyMatches.js';
import { CJK_CHARACTER, getCasing, getTextKey } from './words.js';

const MAX_NOISE_LENGTH = 3;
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

function isNoiseToken(token, neighbor) {
  const key = getTextKey(token);
  if (key.length > MAX_NOISE_LENGTH || CJK_CHARACTER.test(token) || /^[&+]$/.test(neighbor))
    return false;
  if (/^\d?$/.test(key) || /[?=~^\\{}<>[\]¥£¢§%]/.test(token)) return true;
  if (/[.&/()]|^[ei][A-Z]{2}$/.test(token)) return false;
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

/** Removes the short tokens that a recognizer makes of icons and logos from the ends of `text`. */
export function trimNoise(text, { keepsEnd = false } = {}) {
  const tokens = text.split(' ');
  while (tokens.length > 1 && isNoiseToken(tokens[0], tokens[1])) tokens.shift();
  while (!keepsEnd && tokens.length > 1 && isNoiseToken(tokens.at(-1), tokens.at(-2))) tokens.pop();
  return tokens.join(' ');
}
