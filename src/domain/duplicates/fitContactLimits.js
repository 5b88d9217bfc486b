import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';

export const TEXT_FIELDS = ['fullName', 'title', 'company', 'website'];

/** Cuts `text` at `maxLength`, but not inside a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Fits `contact` to `CONTACT_LIMITS`. Whatever exceeds one moves to the notes, which are cut at theirs. */
export function fitContactLimits(contact) {
  const { emailCount, phoneCount } = CONTACT_LIMITS;
  const [phones, longPhones] = partition(
    contact.phones,
    ({ length }) => length <= CONTACT_LIMITS.phone,
  );
  const longFields = TEXT_FIELDS.filter((field) => contact[field]?.length > CONTACT_LIMITS[field]);
  const noteLines = [
    contact.notes,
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
    notes: truncateText(compact(noteLines).join('\n'), CONTACT_LIMITS.notes),
  };
}
