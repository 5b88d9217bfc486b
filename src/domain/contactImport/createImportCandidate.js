import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import partition from 'lodash/partition.js';

const TEXT_FIELDS = ['fullName', 'title', 'company', 'website'];

/** Cuts `text` at `maxLength`, but not inside a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/**
 * Fits a parsed contact to the limits of a stored one. Its unmapped values, and whatever exceeds a
 * limit, become lines of its notes. `translateKind(kind)` labels an unmapped value.
 */
export function createImportCandidate({ unmappedValues, ...contact }, translateKind) {
  const { emailCount, phoneCount } = CONTACT_LIMITS;
  const [phones, longPhones] = partition(
    contact.phones,
    ({ length }) => length <= CONTACT_LIMITS.phone,
  );
  const longFields = TEXT_FIELDS.filter((field) => contact[field].length > CONTACT_LIMITS[field]);
  const noteLines = [
    contact.notes,
    ...unmappedValues.map(({ kind, label = translateKind(kind), value }) =>
      label ? `${label}: ${value}` : value,
    ),
    ...longFields.map((field) => contact[field]),
    ...contact.emails.slice(emailCount),
    ...phones.slice(phoneCount),
    ...longPhones,
  ];
  return {
    ...contact,
    ...Object.fromEntries(
      longFields.map((field) => [field, truncateText(contact[field], CONTACT_LIMITS[field])]),
    ),
    emails: contact.emails.slice(0, emailCount),
    phones: phones.slice(0, phoneCount),
    notes: truncateText(noteLines.filter(Boolean).join('\n'), CONTACT_LIMITS.notes),
  };
}
