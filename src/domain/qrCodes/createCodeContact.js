import { createFileContact } from '../contactFiles/createFileContact.js';
import { joinNameParts } from '../contactFiles/joinNameParts.js';

/** Builds a contact from `[field, value]` pairs, with the field names of `classifyHeader`. */
export function createCodeContact(entries, options) {
  const listValues = (name) =>
    entries.filter(([field]) => field === name).map(([, value]) => value);
  const [givenName] = listValues('givenName');
  const [familyName] = listValues('familyName');
  return createFileContact(
    {
      fullName: listValues('fullName')[0] || joinNameParts({ givenName, familyName }),
      titles: listValues('title'),
      companies: listValues('company'),
      emails: listValues('email'),
      phones: listValues('phone'),
      websites: listValues('website'),
      notes: listValues('notes'),
      unmappedValues: listValues('address').map((value) => ({ kind: 'address', value })),
    },
    options,
  );
}
