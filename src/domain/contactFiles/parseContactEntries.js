import { mapInSlices } from '../scheduling/mapInSlices.js';
import { assertContactCount } from './ContactFileError.js';
import { createFileContact } from './createFileContact.js';

/** Returns `{ contacts, skippedRows }`, where the contacts without a name are the skipped rows. */
export function skipNamelessContacts(contacts) {
  const skippedRows = contacts.flatMap(({ fullName, company, emails, phones }, index) => {
    if (fullName) return [];
    const text = [company, ...emails, ...phones].filter(Boolean).join(', ');
    return { rowNumber: index + 1, reason: 'missingName', text };
  });
  return { contacts: contacts.filter(({ fullName }) => fullName), skippedRows };
}

function getEntryTexts({ fullName, title, company, emails, phones, website, notes }) {
  return {
    fullName,
    titles: [title],
    companies: [company],
    emails,
    phones,
    websites: [website],
    notes: [notes],
    unmappedValues: [],
  };
}

/** As `parseContactFile`, for the unchecked entries of a Google or Microsoft address book. */
export async function parseContactEntries(entries, options) {
  const createContact = (entry) => createFileContact(getEntryTexts(entry), options);
  const result = skipNamelessContacts(
    await mapInSlices(entries, createContact, options.yieldControl),
  );
  assertContactCount(result.contacts.length);
  return result;
}
