import { isBusinessWord, isKnownName, isLabelWord, isRoleWord } from '../text/vocabularyMatches.js';
import { getCasing, splitWords } from '../text/words.js';
import { hasCommonWordEnding, ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { CONNECTORS, SENTENCE_WORDS } from '../vocabularies/organizations.js';
import {
  CREDENTIALS,
  FAMILY_NAME_PATTERN,
  FAMILY_NAMES,
  GENERATION_SUFFIXES,
  GIVEN_NAMES,
  HONORIFICS,
  NAME_PARTICLES,
  NON_LATIN_NAMES,
} from '../vocabularies/personNames.js';

const LETTERS = 'A-Za-z\u00c0-\u0259\u0370-\u1fff';
// Letters, with the punctuation of names and the symbols that letters are misread as.
const NAME_SHAPE = new RegExp(`^[${LETTERS}]+(?:[-'’.\\d!$€£¢{}\\\\][${LETTERS}]+)*[.€£$]?$`);
// "a/l" and "s/o" (son of), and the "'t" of "van 't Hoff".
const SYMBOLIC_PARTICLE = /^(?:[asdASD]\/[lpoLPO]|['’]t)$/;
const NICKNAME = new RegExp(`^["“(][${LETTERS}]+["”)]$`);
const INITIALS = /^(?:[^.]\.-?)*[^.]\.?$/;
const ABBREVIATED_NAME = /^(?:(?:Md|Mohd|Muhd|Sk|Ch|Kr|Wm|Ma|Abd|MD|MOHD|SK|CH|KR)\.|Md)$/;
const ATTACHED_HONORIFIC = /^(Dr|Mr|Mrs|Ms|Prof|Er|Adv|Eng)\.(?=[A-Z])/i;
const DETACHED_INITIAL_DOT = /\b([A-Z]) \./;
const ATTACHED_INITIALS = /\b([A-Z]\.)(?=[A-Z][A-Za-z]{3})/;
const ATTACHED_PARTICLE = /^(?:d['’]|de|di|du|la|le|van|[aeu][lrd]-)[A-Z]../;
// "Ba", unlike the degree "BA".
const SYLLABLE = /^[A-Za-z][a-z]$/;
const UNPRONOUNCEABLE = /^[^aeiouy\u0370-\u1fff]+$|^[aeiou]+$|(.)\1\1/;

function isNoise(text, key, casing, isName) {
  if (casing === 'mixed') return !ATTACHED_PARTICLE.test(text);
  if (isName || casing === 'none') return false;
  return key.length <= 2 || UNPRONOUNCEABLE.test(key);
}

function createToken(text) {
  const words = splitWords(text);
  const key = words.join('');
  const casing = getCasing(text);
  const isPossessive = words.length === 2 && /\w{3}['’]s$/i.test(text);
  const isName =
    !isPossessive && (isKnownName(key) || (words.length > 1 && words.some(isKnownName)));
  const isRole = words.some(isRoleWord);
  const isInitial = (casing === 'upper' && INITIALS.test(text)) || ABBREVIATED_NAME.test(text);
  const isSymbolicParticle = key.length <= 2 && SYMBOLIC_PARTICLE.test(text);
  const isParticle = (NAME_PARTICLES.has(key) && !isInitial) || isSymbolicParticle;
  const isFunctionWord =
    !isName && (CONNECTORS.has(key) || SENTENCE_WORDS.has(key) || isLabelWord(key));
  return {
    text,
    words,
    key,
    casing,
    isName,
    isRole,
    isInitial,
    isParticle,
    isNickname: NICKNAME.test(text),
    isNameShaped:
      isSymbolicParticle ||
      (key !== '' && NAME_SHAPE.test(text) && !/[a-z]{2}\.[a-z]{2}/.test(text)),
    isGivenName: isName && (GIVEN_NAMES.has(words[0]) || NON_LATIN_NAMES.has(key)),
    isFamilyName:
      FAMILY_NAMES.has(key) ||
      FAMILY_NAMES.has(words.at(-1)) ||
      (key.length > 5 && FAMILY_NAME_PATTERN.test(key) && !ENGLISH_WORDS.has(key)),
    isCommonWord:
      words.every((word) => ENGLISH_WORDS.has(word)) || (!isName && hasCommonWordEnding(key)),
    isBusinessWord:
      !isInitial &&
      !isParticle &&
      (isRole || isFunctionWord || isPossessive || words.some(isBusinessWord)),
    isHonorific: words.length > 0 && words.every((word) => HONORIFICS.has(word)),
    isCredential:
      CREDENTIALS.has(key) &&
      !isParticle &&
      !SYLLABLE.test(text) &&
      (casing !== 'title' || !isName),
    isNoise: isNoise(text, key, casing, isName),
    isGenerationSuffix: GENERATION_SUFFIXES.has(key) && casing !== 'lower',
  };
}

/** Restores the space in "AnnLee", and in the "ANNDAVIS" that letter-spaced text becomes. */
function splitAttachedNames(word) {
  const key = word.toLowerCase();
  if (isKnownName(key) || ENGLISH_WORDS.has(key)) return word;
  for (let index = word.length - 3; index >= 3; index -= 1) {
    const isBoundary =
      /^[a-z][A-Z]/.test(word.slice(index - 1)) ||
      (key.length > 7 && FAMILY_NAMES.has(key.slice(index)));
    if (isBoundary && GIVEN_NAMES.has(key.slice(0, index)))
      return `${word.slice(0, index)} ${word.slice(index)}`;
  }
  return word;
}

/** A capital I is often read as a small l: "lan", "lbrahim", "Ill". */
function restoreCapitalI(word) {
  if (/^[lI]+$/.test(word)) return 'I'.repeat(word.length);
  return isKnownName(`i${word.slice(1)}`) && !ENGLISH_WORDS.has(word) ? `I${word.slice(1)}` : word;
}

function repairPunctuation(text) {
  return text
    .replace(ATTACHED_HONORIFIC, '$1. ')
    .replace(/\b([OD]['’]) /, '$1')
    .replace(DETACHED_INITIAL_DOT, '$1.')
    .replace(ATTACHED_INITIALS, '$1 ');
}

/** Splits `text` at spaces and describes each token as a possible word of a name. */
export function createNameTokens(text) {
  return (/[.'’]/.test(text) ? repairPunctuation(text) : text)
    .replace(/^[A-Za-z]{6,}$|^[A-Z][a-z]{3,}[A-Z][a-z]{3,}/, splitAttachedNames)
    .replace(/\b(?:l[a-z]{2,}|[lI]{2,3}$)\b/, restoreCapitalI)
    .split(' ')
    .map(createToken);
}

export const isBareInitial = (token) => token.isInitial && token.text.length === 1;

export const isNamePrefix = (token) =>
  token.isHonorific ||
  (token.isNoise && token.key.length <= 2 && !token.isInitial && !token.isRole);

export const isFullWord = (token) =>
  !token.isInitial && !token.isParticle && !token.isNickname && !token.isGenerationSuffix;
