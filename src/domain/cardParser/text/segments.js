import {
  ADDRESS_WORDS,
  CJK_ADDRESS,
  STREET_ENDING,
  STREET_TYPES,
} from '../vocabularies/addresses.js';
import { findEntries } from '../vocabularies/createVocabulary.js';
import { CJK_ROLE, FREQUENT_ROLE, ROLES } from '../vocabularies/jobTitles.js';
import { CJK_FAX_LABEL, CJK_PHONE_LABEL } from '../vocabularies/labels.js';
import {
  CJK_DEPARTMENT,
  CJK_ORGANIZATION,
  DEPARTMENTS,
  ORGANIZATION_TYPES,
  SENTENCE_WORDS,
} from '../vocabularies/organizations.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';
import { isKnownName, isLabelWord, isRoleWord } from './vocabularyMatches.js';
import { CJK_CHARACTER, getTextKey, splitWords } from './words.js';

/** Replaces the text that a field has used in a line. */
export const FIELD_GAP = '\t';

const EDGE_SYMBOLS =
  /^[^\w\u00c0-\u1fff\u3005\u3041-\ud7af(@]+|[^\w\u00c0-\u1fff\u3005\u3041-\ud7af).!$+]+$/g;
const CLOSING_QUOTES = { '"': '"', '«': '»' };
const TRAILING_LABEL =
  /\b(?:(?:e-?mail|tel|phone|mob|cell|fax|url)\b[ .:-]*|[a-z]{1,9}\.? ?-?: ?)$/i;
// A street ("14 Main St", captured) or a city with its state ("Reno, NV 89501").
const ADDRESS_START =
  / (?:(\d{2,5},? [A-Z][\w.]* [A-Z]|ul\. |P\.? ?O\.? Box|Suite \d)|(?:(?:San|Santa|Los|Las|New|Palo|Fort|St\.) )?[A-Z][a-z]+(?: City| Park| View| Beach)?, [A-Z]{2} \d{5})/;
// "Ann B, Lee"
const MISREAD_INITIAL = /^((?:[A-Z][A-Za-z.]+ ){1,2}[A-Z]), (?=[A-Z][A-Za-z]{2})/;
// "C.E.O.", but not the initials of "G.M. Rao".
const DOTTED_ABBREVIATION = /^(?:[A-Z]\. ?){1,3}[A-Z]\b(?!\.? ?[A-Z][A-Za-z]{2})/;
// Punctuation, and "at" except in "Attorney at Law" and "Editor at Large".
const PART_SEPARATOR =
  /( ?[|•·¦;] ?|, ?| ?: (?!\d)| [-/*~=@«»] | (?:at(?! [Ll]a(?:w|rge))|AT(?! LA(?:W|RGE))|bei|chez) )/;

/** Removes the symbols that icons and rules leave at either end of `text`. */
function trimSymbols(text) {
  const trimmedText = text.replace(/ ?_+ ?/g, ' ').replace(EDGE_SYMBOLS, '');
  const [, openingQuote] = /^[^"«]* (["«])[^"»]+$/.exec(trimmedText) ?? [];
  return trimmedText.replace(/ [.!$+)]+$/, '') + (CLOSING_QUOTES[openingQuote] ?? '');
}

function isAddressText(text, words, places) {
  if (!/\d/.test(text)) {
    const isPerson = words.length === 2 && words.every(isKnownName);
    const isPlaceList = text.includes(',') && places.some((place) => place.endsWith(words.at(-1)));
    return isPlaceList || (words.length > 1 && !isPerson && STREET_TYPES.has(words.at(-1)));
  }
  return (
    places.length > 0 ||
    /\d{4}|\d\d-\d{3}|\d{3} \d{2}/.test(text) ||
    words.some((word) => ADDRESS_WORDS.has(word) || STREET_ENDING.test(word))
  );
}

/** Describes a piece of a line by the vocabularies that its words belong to. */
export function createSegment(rawText, line) {
  const text = trimSymbols(rawText);
  const words = splitWords(text);
  const key = words.join('');
  const isCjk = CJK_CHARACTER.test(text);
  const places = findEntries(words, COUNTRIES_BY_PLACE);
  const hasEntry = (vocabulary) => findEntries(words, vocabulary).length > 0;
  return {
    line,
    text,
    words,
    key,
    isCjk,
    places,
    isPlace: places.join('').replace(/_/g, '').includes(key),
    isAddress: isAddressText(text, words, places) || (isCjk && CJK_ADDRESS.test(text)),
    isDepartment: hasEntry(DEPARTMENTS) || (isCjk && CJK_DEPARTMENT.test(key)),
    isSentence: words.length > 1 && (hasEntry(SENTENCE_WORDS) || /[!?]|\.\.\./.test(text)),
    hasRole:
      FREQUENT_ROLE.test(key) ||
      ROLES.has(getTextKey(DOTTED_ABBREVIATION.exec(text)?.[0] ?? '')) ||
      words.some(isRoleWord) ||
      hasEntry(ROLES) ||
      (isCjk && CJK_ROLE.test(key)),
    hasOrganizationType: hasEntry(ORGANIZATION_TYPES) || (isCjk && CJK_ORGANIZATION.test(key)),
  };
}

/** Splits a segment at its separators. Each part has the `separator` that precedes it. */
function splitParts(segment) {
  const pieces = segment.text.split(PART_SEPARATOR);
  if (pieces.length === 1) return [{ ...segment, separator: '' }];
  return pieces
    .flatMap((piece, index) =>
      index % 2
        ? []
        : { ...createSegment(piece, segment.line), separator: pieces[index - 1] ?? '' },
    )
    .filter((part) => part.key);
}

export function isLabelOnly({ words }) {
  return words.every(
    (word) => isLabelWord(word) || CJK_PHONE_LABEL.test(word) || CJK_FAX_LABEL.test(word),
  );
}

function removeTrailingLabel(text) {
  return text.replace(TRAILING_LABEL, (label) => (isKnownName(getTextKey(label)) ? label : ''));
}

/** Separates an address from the name or title that the recognizer joined to it across columns. */
function splitColumns(text) {
  const match = ADDRESS_START.exec(text);
  if (!match) return text;
  const head = text.slice(0, match.index);
  const words = splitWords(head);
  const isOtherColumn = match[1]
    ? words.length > 1 && !words.some((word) => ADDRESS_WORDS.has(word))
    : words.some(isRoleWord);
  return isOtherColumn && !/\d/.test(head) ? head + FIELD_GAP + text.slice(match.index) : text;
}

/** Returns the segments between the field gaps of `text`, each with its `parts`. */
export function splitSegments(text, line) {
  return splitColumns(text)
    .replace(MISREAD_INITIAL, '$1. ')
    .split(FIELD_GAP)
    .map((piece, index, pieces) => (index < pieces.length - 1 ? removeTrailingLabel(piece) : piece))
    .filter((piece) => piece.trim().length > 1)
    .map((piece) => createSegment(piece, line))
    .filter((segment) => segment.hasRole || !isLabelOnly(segment))
    .map((segment) => ({ ...segment, parts: splitParts(segment) }));
}

/** Returns `segments` without the text that `candidate` has used. */
export function removeUsedText(segments, candidate) {
  return segments.flatMap((segment) => {
    const source = candidate?.sources.find(
      (candidateSource) => candidateSource.segment === segment,
    );
    if (!source) return segment;
    if (!segment.text.includes(source.text)) return [];
    return splitSegments(segment.text.replace(source.text, FIELD_GAP), segment.line);
  });
}
