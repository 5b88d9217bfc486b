import { createDuplicateIndex } from '../duplicates/createDuplicateIndex.js';

/** Returns, for each of `scannedContacts`, whether it matches one of `contacts` or an earlier scan. */
export function flagDuplicateScans(scannedContacts, contacts) {
  if (scannedContacts.length === 0) return [];
  const duplicateIndex = createDuplicateIndex(contacts);
  return scannedContacts.map((scannedContact) => {
    const isDuplicate = duplicateIndex.findMatches(scannedContact).length > 0;
    duplicateIndex.addContact(scannedContact);
    return isDuplicate;
  });
}
