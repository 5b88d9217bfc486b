import { foldText } from '@metwell/core/text/foldText';

import { createDuplicateIndex } from '../duplicates/createDuplicateIndex.js';
import { mergeContactFields } from '../duplicates/mergeContactFields.js';
import { mapInSlices } from '../scheduling/mapInSlices.js';

export const RESOLUTIONS = ['merge', 'keepBoth', 'skip'];

/**
 * Address books hold many people with no address and no company, whom the duplicate rule cannot
 * match. So that importing twice adds nobody, they match by name and phone, or by name alone.
 */
function createImportIndex() {
  const duplicateIndex = createDuplicateIndex();
  const contactsByKey = new Map();
  const createKey = ({ fullName }, phone = '') => `${foldText(fullName)}/${phone}`;

  function addContact(contact) {
    duplicateIndex.addContact(contact);
    for (const phone of ['', ...contact.phones]) {
      const key = createKey(contact, phone);
      if (!contactsByKey.has(key)) contactsByKey.set(key, contact);
    }
  }

  function findMatch(candidate) {
    const hasOnlyName = !candidate.company && !candidate.emails.length && !candidate.phones.length;
    const phones = hasOnlyName ? [''] : candidate.phones;
    return (
      duplicateIndex.findMatches(candidate)[0] ??
      phones.map((phone) => contactsByKey.get(createKey(candidate, phone))).find(Boolean)
    );
  }

  return { addContact, findMatch };
}

/**
 * Splits `candidates` into `newCandidates` and `duplicates`, each `{ candidate, match }`.
 * A match is a saved contact, which has an `id`, or an earlier candidate.
 */
export async function findImportDuplicates(candidates, contacts, yieldControl) {
  const index = createImportIndex();
  const newCandidates = [];
  const duplicates = [];
  function addCandidate(candidate) {
    const match = index.findMatch(candidate);
    if (match) {
      duplicates.push({ candidate, match });
    } else {
      newCandidates.push(candidate);
      index.addContact(candidate);
    }
  }
  await mapInSlices(contacts, index.addContact, yieldControl);
  await mapInSlices(candidates, addCandidate, yieldControl);
  return { newCandidates, duplicates };
}

/**
 * Returns one `{ contactId, candidates }` for each contact to write; `contactId` is null for a new one.
 * `getResolution(duplicateIndex)` returns one of `RESOLUTIONS`.
 */
export function planImport({ newCandidates, duplicates }, getResolution) {
  const entries = new Map();
  function addCandidate(target, candidate) {
    if (!entries.has(target)) entries.set(target, { contactId: target.id ?? null, candidates: [] });
    entries.get(target).candidates.push(candidate);
  }

  newCandidates.forEach((candidate) => addCandidate(candidate, candidate));
  duplicates.forEach(({ candidate, match }, index) => {
    const resolution = getResolution(index);
    if (resolution !== 'skip') addCandidate(resolution === 'merge' ? match : candidate, candidate);
  });
  return [...entries.values()];
}

/** Returns `contact` completed by `candidate`. Lines that its notes already hold are not repeated. */
export function mergeCandidate(contact, candidate) {
  const knownLines = new Set(contact.notes.split('\n').filter(Boolean));
  const notes = candidate.notes
    .split('\n')
    .filter((line) => !knownLines.has(line))
    .join('\n')
    .trim();
  return { ...candidate, ...contact, ...mergeContactFields(contact, { ...candidate, notes }) };
}
