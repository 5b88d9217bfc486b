import { memoizeByObject } from '../caching/memoizeByObject.js';
import { createDuplicateIndex, getBlockingKeys } from './createDuplicateIndex.js';

const getCachedBlockingKeys = memoizeByObject(getBlockingKeys);

/**
 * Returns the contacts with one of the candidate's e-mail addresses, or with its name and company.
 * Keys are cached per contact, so an edited contact must be a new object, as in the store. For many
 * candidates, use `createDuplicateIndex`.
 */
export function findDuplicateContacts(candidate, contacts) {
  const candidateKeys = new Set(getBlockingKeys(candidate));
  const isCandidateKey = (key) => candidateKeys.has(key);
  const similarContacts = contacts.filter((contact) =>
    getCachedBlockingKeys(contact).some(isCandidateKey),
  );
  return createDuplicateIndex(similarContacts).findMatches(candidate);
}
