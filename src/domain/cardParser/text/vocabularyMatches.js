import { distance } from 'fastest-levenshtein';
import groupBy from 'lodash/groupBy.js';

import { hasCommonWordEnding, ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { JOB_FUNCTIONS, hasRoleEnding, ROLE_MODIFIERS, ROLES } from '../vocabularies/jobTitles.js';
import { FAX_LABELS, OTHER_LABELS, PHONE_LABELS } from '../vocabularies/labels.js';
import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_SUFFIXES,
  CONNECTORS,
  DEPARTMENTS,
  hasOrganizationEnding,
  ORGANIZATION_TYPES,
  TRADES,
} from '../vocabularies/organizations.js';
import { FAMILY_NAMES, GIVEN_NAMES, NON_LATIN_NAMES } from '../vocabularies/personNames.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';

const MIN_MISREAD_ROLE_LENGTH = 7;
const LONG_ROLES = [...ROLES].filter((role) => role.length >= MIN_MISREAD_ROLE_LENGTH);
// One edit leaves either the first or the last three letters intact.
const LONG_ROLES_BY_START = new Map(
  Object.entries(groupBy(LONG_ROLES, (role) => role.slice(0, 3))),
);
const LONG_ROLES_BY_END = new Map(Object.entries(groupBy(LONG_ROLES, (role) => role.slice(-3))));
const BUSINESS_WORDS = new Set(
  [
    ORGANIZATION_TYPES,
    TRADES,
    JOB_FUNCTIONS,
    ROLE_MODIFIERS,
    DEPARTMENTS,
    COMPANY_SUFFIXES,
  ].flatMap((vocabulary) => [...vocabulary]),
);

const PHRASE_STARTS = new Set(
  [...ROLES, ...DEPARTMENTS, ...ORGANIZATION_TYPES, ...COUNTRIES_BY_PLACE.keys()]
    .filter((entry) => entry.includes('_'))
    .map((entry) => entry.split('_')[0]),
);

/** Returns `words`, and their runs of two and three that could be vocabulary entries. */
export function listPhrases(words) {
  const phrases = [];
  for (let index = 0; index < words.length; index += 1) {
    phrases.push(words[index]);
    if (!PHRASE_STARTS.has(words[index])) continue;
    if (index + 1 < words.length) phrases.push(`${words[index]}_${words[index + 1]}`);
    if (index + 2 < words.length) phrases.push(`${phrases.at(-1)}_${words[index + 2]}`);
  }
  return phrases;
}

export function isKnownName(word) {
  return GIVEN_NAMES.has(word) || FAMILY_NAMES.has(word) || NON_LATIN_NAMES.has(word);
}

export function isBusinessWord(word) {
  return BUSINESS_WORDS.has(word);
}

/** Decides whether `words` have no brand among them, as in "College of Technology". */
export function isGeneric(words) {
  return words.every(
    (word) => isBusinessWord(word) || CONNECTORS.has(word) || AMBIGUOUS_COMPANY_SUFFIXES.has(word),
  );
}

export function isDictionaryWord(word) {
  return ENGLISH_WORDS.has(word) || isBusinessWord(word);
}

/** Decides whether `word` is long enough to be a brand, and is no ordinary word. */
export function isBrandWord(word) {
  return word.length > 3 && !isDictionaryWord(word) && !hasCommonWordEnding(word);
}

export function isLabelWord(word) {
  return PHONE_LABELS.has(word) || FAX_LABELS.has(word) || OTHER_LABELS.has(word);
}

export function isTitleWord(word) {
  return JOB_FUNCTIONS.has(word) || ROLE_MODIFIERS.has(word);
}

export function isOrganizationCompound(word) {
  return word.length > 8 && hasOrganizationEnding(word) && !ENGLISH_WORDS.has(word);
}

/** Decides whether `word` is no known word, and one edit from a role: "Manaqer". */
export function isMisreadRole(word) {
  if (word.length < MIN_MISREAD_ROLE_LENGTH || word.endsWith('s')) return false;
  if (isDictionaryWord(word) || ROLES.has(word) || isKnownName(word)) return false;
  const isMisread = (role) =>
    Math.abs(role.length - word.length) <= 1 && distance(role, word) === 1;
  return Boolean(
    LONG_ROLES_BY_START.get(word.slice(0, 3))?.some(isMisread) ||
    LONG_ROLES_BY_END.get(word.slice(-3))?.some(isMisread),
  );
}

/** Also accepts compounds ("Vertriebsleiter") and misread roles. */
export function isRoleWord(word) {
  // A model without "ü" reads it as "ii".
  if (ROLES.has(word.includes('ii') ? word.replace(/ii/g, 'u') : word)) return true;
  if (word.length < MIN_MISREAD_ROLE_LENGTH) return false;
  return (hasRoleEnding(word) && !isKnownName(word)) || isMisreadRole(word);
}
