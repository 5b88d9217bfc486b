import {
  ADDRESS_WORDS,
  CITY_AND_STATE,
  CJK_ADDRESS,
  LANDMARK_START,
  STREET_ENDING,
  STREET_TYPES,
} from '../vocabularies/addresses.js';
import { CJK_ROLE, FREQUENT_ROLE, ROLES } from '../vocabularies/jobTitles.js';
import {
  CJK_DEPARTMENT,
  CJK_ORGANIZATION,
  DEPARTMENTS,
  ORGANIZATION_TYPES,
  SENTENCE_WORDS,
} from '../vocabularies/organizations.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';
import { findLegalName } from './findLegalName.js';
import {
  isKnownName,
  isOrganizationCompound,
  isRoleWord,
  isTitleWord,
  listPhrases,
} from './vocabularyMatches.js';
import { CJK_CHARACTER, getTextKey, splitWords } from './words.js';

const EDGE_SYMBOLS =
  /^[^\w\u00c0-\u1fff\u3005\u3041-\ud7af(@]+|[^\w\u00c0-\u1fff\u3005\u3041-\ud7af).!$+]+$/g;
// A postal code, or the house number that starts a list: "B-17, Green Acres, Pune".
const ADDRESS_NUMBER = /\d{4}|\d\d-\d{3}|\d{3} \d{2}|^\S*\d\d\S*, .+,/;
const CLOSING_QUOTES = { '"': '"', '«': '»' };
// "C.E.O.", but not the initials of "G.M. Rao".
const DOTTED_ABBREVIATION = /^(?:[A-Z]\. ?){1,3}[A-Z]\b(?!\.? ?[A-Z][A-Za-z]{2})/;

/** Removes the symbols that icons and rules leave at either end of `text`. */
function trimSymbols(text) {
  if (/^[A-Za-z\d][^_"«]*[A-Za-z\d]$/.test(text)) return text;
  const trimmedText = text
    .replace(/ ?_+ ?/g, ' ')
    .replace(EDGE_SYMBOLS, '')
    .replace(/ [.!$+)]+$/, '');
  const openingQuote = /^[^"«]* (["«])[^"»]+$/.exec(trimmedText)?.[1];
  return openingQuote ? trimmedText + CLOSING_QUOTES[openingQuote] : trimmedText;
}

function hasEntry(phrases, vocabulary) {
  return phrases.some((phrase) => vocabulary.has(phrase));
}

/** "Essen, Germany", "Innsbruck, AT", "Aurora, IL" */
function isPlaceList(text, words, places) {
  const lastWord = words.at(-1);
  if (!text.includes(',')) return false;
  if (places.some((place) => place.endsWith(lastWord))) return true;
  return lastWord.length === 2 && (places.includes(words.at(-2)) || CITY_AND_STATE.test(text));
}

function isAddressText(text, words, places) {
  if (/\d/.test(text)) {
    return (
      places.length > 0 ||
      ADDRESS_NUMBER.test(text) ||
      words.some((word) => ADDRESS_WORDS.has(word) || STREET_ENDING.test(word))
    );
  }
  if (words.length < 2) return false;
  const lastWord = words.at(-1);
  if (STREET_TYPES.has(lastWord)) return words.length > 2 || !words.every(isKnownName);
  return isPlaceList(text, words, places) || LANDMARK_START.test(text);
}

/** "Head" and "Lead" are roles beside a field of work, but not in "Head Office" or "Hilton Head". */
function hasLeadRole(words) {
  return (
    (words.includes('head') || words.includes('lead')) &&
    !words.includes('office') &&
    words.some((word) => isTitleWord(word) || DEPARTMENTS.has(word))
  );
}

function hasDottedRole(text) {
  const abbreviation = DOTTED_ABBREVIATION.exec(text);
  return abbreviation !== null && ROLES.has(getTextKey(abbreviation[0]));
}

/**
 * Describes a piece of `line` by the vocabularies that its words belong to. `words` are folded, and
 * `key` is their concatenation.
 */
export function createSegment(rawText, line, separator = '') {
  const text = trimSymbols(rawText);
  const words = splitWords(text);
  const key = words.join('');
  const phrases = listPhrases(words);
  const places = phrases.filter((phrase) => COUNTRIES_BY_PLACE.has(phrase));
  const isCjk = CJK_CHARACTER.test(text);
  const segment = {
    line,
    separator,
    text,
    words,
    key,
    isCjk,
    places,
    isAddress: isAddressText(text, words, places) || (isCjk && CJK_ADDRESS.test(text)),
    isDepartment: hasEntry(phrases, DEPARTMENTS) || (isCjk && CJK_DEPARTMENT.test(key)),
    isSentence: words.length > 1 && (hasEntry(words, SENTENCE_WORDS) || /[!?]|\.\.\./.test(text)),
    hasRole:
      FREQUENT_ROLE.test(key) ||
      hasEntry(phrases, ROLES) ||
      words.some(isRoleWord) ||
      hasLeadRole(words) ||
      hasDottedRole(text) ||
      (isCjk && CJK_ROLE.test(key)),
    hasOrganizationType:
      hasEntry(phrases, ORGANIZATION_TYPES) ||
      words.some(isOrganizationCompound) ||
      (isCjk && CJK_ORGANIZATION.test(key)),
    legalName: null,
    parts: [],
  };
  segment.legalName = findLegalName(segment);
  return segment;
}
