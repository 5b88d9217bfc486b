import { createDuplicateIndex } from './createDuplicateIndex.js';

const indexesByContacts = new WeakMap();

/**
 * Returns the contacts with one of the candidate's e-mail addresses, or with its name and company.
 * The index is cached per `contacts` array, so an edited contact must be a new object, as in the store.
 */
export function findDuplicateContacts(candidate, contacts) {
  if (!indexesByContacts.get(contacts)?.isIndexOf(contacts)) {
    indexesByContacts.set(contacts, createDuplicateIndex(contacts));
  }
  return indexesByContacts.get(contacts).findMatches(candidate);
}
