import { appendToList } from '@metwell/core/network/appendToList';
import { foldText } from '@metwell/core/text/foldText';
import { transliterateText } from '@metwell/core/text/transliterateText';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';

import { getCompanyKey } from '../companies/getCompanyKey.js';

const NAME_AFFIXES = new Set(['dr', 'prof', 'mr', 'mrs', 'ms', 'phd', 'mba', 'esq']);
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/**
 * "Müller" has the spellings "Müller" and "Mueller", so it matches "Muller" and "Mueller". People
 * also transliterate one word only, as in "Juergen Muller".
 */
function getSpellings(text) {
  const composedText = (text ?? '').normalize('NFC');
  const transliteratedText = transliterateText(composedText);
  if (transliteratedText === composedText) return [composedText];
  const mixedSpellings = composedText
    .split(' ')
    .map((word) => composedText.replace(word, transliterateText));
  return uniq([composedText, transliteratedText, ...mixedSpellings]);
}

/** The keys ignore spacing ("Mary Ann", "Maryann") and word order ("Okafor, Amara"). */
export function getNameKeys(fullName) {
  const keys = getSpellings(fullName).flatMap((spelling) => {
    const allWords = foldText(spelling).match(WORD) ?? [];
    const nameWords = allWords.filter((word) => !NAME_AFFIXES.has(word));
    // "Mr Lee" is not "Mrs Lee", and Mba is also a family name.
    const words = nameWords.length > 1 ? nameWords : allWords;
    return [words.join(''), [...words].sort().join('')];
  });
  return uniq(keys).filter(Boolean);
}

export const getCompanyKeys = memoize((company) =>
  getSpellings(company).map(getCompanyKey).filter(Boolean),
);
getCompanyKeys.cache = new Map();

function getEmailKeys({ emails }) {
  return (emails ?? []).map((email) => email?.trim().toLowerCase()).filter(Boolean);
}

/** Duplicates share at least one of these keys. */
export function getBlockingKeys(contact) {
  return [...getEmailKeys(contact), ...getCompanyKeys(contact.company)];
}

function getPersonKeys({ fullName }, companyKey) {
  return getNameKeys(fullName).map((nameKey) => `${nameKey} ${companyKey}`);
}

/**
 * Indexes contacts by e-mail address and by name plus company. `findMatches(candidate)` returns
 * contacts in insertion order; `addContact(contact)` extends the index. Name keys are expensive, so
 * a company's names are indexed only when a candidate works there.
 */
export function createDuplicateIndex(contacts = []) {
  const indexedContacts = [];
  const positionsByKey = new Map();
  const pendingPositionsByCompany = new Map();

  function addContact(contact) {
    const position = indexedContacts.push(contact) - 1;
    for (const key of getEmailKeys(contact)) appendToList(positionsByKey, key, position);
    for (const key of getCompanyKeys(contact.company))
      appendToList(pendingPositionsByCompany, key, position);
  }

  function indexCompanyNames(companyKey) {
    for (const position of pendingPositionsByCompany.get(companyKey) ?? []) {
      const keys = getPersonKeys(indexedContacts[position], companyKey);
      keys.forEach((key) => appendToList(positionsByKey, key, position));
    }
    pendingPositionsByCompany.delete(companyKey);
  }

  function findMatches(candidate) {
    const companyKeys = getCompanyKeys(candidate.company);
    companyKeys.forEach(indexCompanyNames);
    const keys = [
      ...getEmailKeys(candidate),
      ...companyKeys.flatMap((companyKey) => getPersonKeys(candidate, companyKey)),
    ];
    return uniq(keys.flatMap((key) => positionsByKey.get(key) ?? []))
      .sort((first, second) => first - second)
      .map((position) => indexedContacts[position])
      .filter((contact) => !candidate.id || contact.id !== candidate.id);
  }

  contacts.forEach(addContact);
  return { addContact, findMatches };
}
