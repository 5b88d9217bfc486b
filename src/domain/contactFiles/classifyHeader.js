import { foldText } from '@metwell/core/text/foldText';

import {
  BUYER_PREFIX,
  EMAIL_HEADER,
  FAX_LABEL,
  INDIRECT_HEADER,
  METADATA_HEADER,
  PHONE_HEADER,
  PRIMARY_HEADERS,
  QUALIFIER_PREFIX,
  QUALIFIER_WORDS,
  SECONDARY_HEADERS,
} from './headerNames.js';

const MAX_HEADER_LENGTH = 60;
const qualifierWords = new Set(QUALIFIER_WORDS.split(/,\s*/));

function splitWords(header) {
  const spacedHeader = header.replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(spacedHeader).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

function createKey(words) {
  return words.join('').replace(/\d/g, '');
}

function listEntries(headersByField, rank) {
  return Object.entries(headersByField).flatMap(([field, headers]) =>
    headers.split(',').map((header) => [createKey(splitWords(header)), { field, rank }]),
  );
}

const matchesByKey = new Map([
  ...listEntries(SECONDARY_HEADERS, 2),
  ...listEntries(PRIMARY_HEADERS, 0),
]);

function findListedHeader(words, rankPenalty) {
  const match = matchesByKey.get(createKey(words));
  return match && { field: match.field, rank: match.rank + rankPenalty };
}

function findKeywordHeader(text) {
  if (FAX_LABEL.test(text) || INDIRECT_HEADER.test(text)) return undefined;
  if (EMAIL_HEADER.test(text)) return { field: 'email', rank: 0 };
  return PHONE_HEADER.test(text) ? { field: 'phone', rank: 0 } : undefined;
}

/** Matches "Company / Organisation" or "Name (required)" by its first part. */
function findCompoundHeader(header) {
  return findListedHeader(splitWords(header.split(/[/(（[|\n]| or /)[0]), 3);
}

function findBuyerHeader(text) {
  const match = classifyHeader(text.replace(BUYER_PREFIX, ''));
  return match && { field: match.field, rank: match.rank + 4 };
}

/**
 * Returns `{ field, rank }` for a column header, or undefined if it names no field.
 * Among columns that name the same field, the lowest `rank` is the best match.
 */
export function classifyHeader(header) {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const words = splitWords(header);
  const text = words.join(' ');
  if (METADATA_HEADER.test(text)) return { field: 'ignored', rank: 0 };
  if (BUYER_PREFIX.test(text)) return findBuyerHeader(text);
  const unqualifiedWords = words
    .filter((word) => !qualifierWords.has(word))
    .map((word) => word.replace(QUALIFIER_PREFIX, ''));
  return (
    findListedHeader(words, 0) ??
    findListedHeader(unqualifiedWords, 1) ??
    findKeywordHeader(text) ??
    findCompoundHeader(header)
  );
}
