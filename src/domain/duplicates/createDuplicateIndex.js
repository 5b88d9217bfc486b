import { foldText } from '@metwell/core/text/foldText';
import { normalizeCompanyName } from '@metwell/core/text/normalizeCompanyName';
import { transliterateText } from '@metwell/core/text/transliterateText';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';

const NAME_AFFIXES = new Set(['dr', 'prof', 'mr', 'mrs', 'ms', 'phd', 'mba', 'esq']);
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** "Müller" has the spellings "Müller" and "Mueller", so it matches "Muller" and "Mueller". */
function getSpellings(text) {
  const composedText = (text ?? '').normalize('NFC');
  return uniq([composedText, transliterateText(composedText)]);
}

/** The keys ignore spacing ("Mary Ann", "Maryann") and word order ("Okafor, Amara"). */
function getNameKeys(fullName) {
  const keys = getSpellings(fullName).flatMap((spelling) => {
    const words = (foldText(spelling).match(WORD) ?? []).filter((word) => !NAME_AFFIXES.has(word));
    return [words.join(''), [...words].sort().join('')];
  });
  return uniq(keys).filter(Boolean);
}

function getCompanyKeys(company) {
  return getSpellings(company).map(normalizeCompanyName).filter(Boolean);
}

/**
 * Indexes contacts by e-mail address and by name plus company. `findMatches(candidate)` takes
 * constant time and returns contacts in insertion order; `addContact(contact)` extends the index.
 */
export function createDuplicateIndex(contacts = []) {
  const indexedContacts = [];
  const positionsByKey = new Map();
  const getCachedCompanyKeys = memoize(getCompanyKeys);

  function getMatchKeys({ fullName, company, emails }) {
    const emailKeys = (emails ?? []).map((email) => email?.trim().toLowerCase()).filter(Boolean);
    const personKeys = getCachedCompanyKeys(company).flatMap((companyKey) =>
      getNameKeys(fullName).map((nameKey) => `${nameKey} ${companyKey}`),
    );
    return [...emailKeys, ...personKeys];
  }

  function addContact(contact) {
    for (const key of getMatchKeys(contact)) {
      if (!positionsByKey.has(key)) positionsByKey.set(key, []);
      positionsByKey.get(key).push(indexedContacts.length);
    }
    indexedContacts.push(contact);
  }

  function findMatches(candidate) {
    return uniq(getMatchKeys(candidate).flatMap((key) => positionsByKey.get(key) ?? []))
      .sort((first, second) => first - second)
      .map((position) => indexedContacts[position])
      .filter((contact) => !candidate.id || contact.id !== candidate.id);
  }

  contacts.forEach(addContact);
  return { addContact, findMatches, getContactCount: () => indexedContacts.length };
}
