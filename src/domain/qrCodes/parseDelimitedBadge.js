import without from 'lodash/without.js';

import { parseCardLines } from '../cardParser/parseCardLines.js';
import { createSegment } from '../cardParser/text/createSegment.js';
import { isBusinessWord, isRoleWord } from '../cardParser/text/vocabularyMatches.js';
import { splitWords } from '../cardParser/text/words.js';
import { BADGE_CATEGORIES } from '../cardParser/vocabularies/badges.js';
import {
  FAMILY_NAMES,
  GIVEN_NAMES,
  HONORIFICS,
  NAME_PARTICLES,
} from '../cardParser/vocabularies/personNames.js';

// A comma is last, because it also occurs inside values.
const DELIMITERS = ['\u001f', '\u001e', '\t', '::', '|', '^', '\n', ';', '~', '$', '*', ','];
const IDENTIFIER = /^(?=.*\d)[A-Z\d#_-]+$|^[\da-f-]{16,}$/;
const PHONE_NUMBER = /^\d{3}-\d{3}-\d{4}$|^\d{9,13}$/;

function splitFields(text) {
  const delimiter = DELIMITERS.find((candidate) => text.includes(candidate));
  const isIdentifier = (field, index) =>
    IDENTIFIER.test(field) && field.length > 2 && (index < 2 || !PHONE_NUMBER.test(field));
  const isBoilerplate = (field) =>
    splitWords(field).every((word) => BADGE_CATEGORIES.has(word) || HONORIFICS.has(word));
  return (delimiter ? text.split(delimiter) : [])
    .map((field) => field.trim().replace(/^"|"$/g, ''))
    .filter((field, index) => !isIdentifier(field, index) && !isBoilerplate(field));
}

/** Returns the words of a possible given or family name without its particles, or none. */
function listNameWords(field) {
  const { words, hasRole, hasOrganizationType } = createSegment(field);
  if (hasRole || hasOrganizationType || /[\d@.]/.test(field) || words.some(isBusinessWord))
    return [];
  return field.includes(' ')
    ? words.filter((word) => !NAME_PARTICLES.has(word))
    : words.slice(0, 1);
}

/** "Mary Ann|Berg" and "Ana|Gil Mora" are one name, but "Ann Lee|Orbis" is a name and a company. */
function isSplitName(fields) {
  const [first = [], second = []] = fields.map(listNameWords);
  if (first.length === 0 || second.length === 0 || second.length > 2) return false;
  if (first.length === 1) return second.length === 1 || GIVEN_NAMES.has(first[0]);
  return first.every((word) => GIVEN_NAMES.has(word)) && !FAMILY_NAMES.has(first.at(-1));
}

/** Joins separate given and family name fields, with the given name first. */
function joinNameFields(fields) {
  const index = fields.findIndex((field) => !field.includes('@'));
  const parts = fields.slice(index, index + 2);
  if (!isSplitName(parts)) return fields;
  const keys = parts.map((part) => splitWords(part)[0]);
  const [isFirstGiven, isSecondGiven] = keys.map((key) => GIVEN_NAMES.has(key));
  const email = fields.find((field) => field.includes('@'))?.toLowerCase();
  const isReversed = !isFirstGiven && (isSecondGiven || email?.startsWith(`${keys[1]}.`));
  const fullName = (isReversed ? parts.reverse() : parts).join(' ');
  const isCertain = isFirstGiven || isSecondGiven || email;
  const nameField = isCertain ? `Name: ${fullName}` : fullName;
  return [...fields.slice(0, index), nameField, ...fields.slice(index + 2)];
}

/** Badges list a company more often than a title, so an unrecognized field beats the address's domain. */
function preferListedCompany(contact, otherLines, text) {
  if (text.includes(contact.company)) return { contact, otherLines };
  const company = otherLines.find((line) => /^\p{L}\D*$/u.test(line));
  if (company)
    return { contact: { ...contact, company }, otherLines: without(otherLines, company) };
  if (!contact.title || splitWords(contact.title).some(isRoleWord)) return { contact, otherLines };
  return { contact: { ...contact, company: contact.title, title: '' }, otherLines };
}

/**
 * Reads badge text such as "1042|Ann|Lee|Acme|ann@acme.example". Organizers order the fields
 * differently, so they are classified like the lines of a card. Returns null without a person.
 */
export function parseDelimitedBadge(text, options) {
  const lines = joinNameFields(splitFields(text)).map((field) => ({ text: field }));
  const { lowConfidenceFields, unusedLines, ...contact } = parseCardLines(lines, options);
  const hasPerson = contact.emails.length > 0 || (contact.fullName && lines.length > 1);
  if (!hasPerson && lowConfidenceFields.includes('fullName')) return null;
  return { lowConfidenceFields, ...preferListedCompany(contact, unusedLines, text) };
}
