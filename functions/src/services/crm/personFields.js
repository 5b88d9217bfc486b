import { foldText } from '@metwell/core/text/foldText';
import { normalizeCompanyName } from '@metwell/core/text/normalizeCompanyName';
import pickBy from 'lodash/pickBy.js';
import truncate from 'lodash/truncate.js';

import { splitFullName } from './splitFullName.js';

// The shortest limit among the CRMs. The note has the whole title.
const MAX_TITLE_LENGTH = 100;
// Enough to compare a national number with its international form.
const COMPARED_PHONE_DIGIT_COUNT = 8;

/** The values of a contact that have a field in a CRM. */
export function getPersonFields({ fullName, title, company, emails, phones }) {
  return {
    name: fullName,
    title: truncate(title, { length: MAX_TITLE_LENGTH, omission: '…' }),
    company,
    email: emails[0] ?? '',
    phone: phones[0] ?? '',
  };
}

/**
 * Selects the `fields` to write to an existing `person`: those that are empty in the CRM, and those
 * that the user has changed since `exportedFields`. A first export also replaces the job title,
 * which a card states more recently than the CRM does, unless the names differ (a shared mailbox).
 */
export function selectChangedFields(person, fields, exportedFields) {
  const storedFields = { ...person, email: person.emails[0], phone: person.phones[0] };
  return pickBy(fields, (value, key) => {
    if (!value || value === storedFields[key]) return false;
    if (!storedFields[key]) return true;
    if (exportedFields) return value !== exportedFields[key];
    return key === 'title' && getNameKey(person.name) === getNameKey(fields.name);
  });
}

function getNameKey(name) {
  const { firstName, lastName } = splitFullName(name);
  return foldText(`${firstName} ${lastName}`).trim().split(' ').sort().join(' ');
}

function getPhoneKey(phone) {
  return phone.replace(/\D/g, '').slice(-COMPARED_PHONE_DIGIT_COUNT);
}

function hasOnlyName({ company, emails, phones }) {
  return !company && emails.length === 0 && phones.length === 0;
}

export function matchesByEmail(contact, person) {
  const emails = contact.emails.map((email) => email.toLowerCase());
  return person.emails.some((email) => emails.includes(email.toLowerCase()));
}

/** A name identifies a person together with a company or a phone, or if neither side has more. */
export function matchesByName(contact, person) {
  if (getNameKey(contact.fullName) !== getNameKey(person.name)) return false;
  const phoneKeys = contact.phones.map(getPhoneKey);
  return (
    Boolean(
      contact.company &&
      person.company &&
      normalizeCompanyName(contact.company) === normalizeCompanyName(person.company),
    ) ||
    person.phones.some((phone) => phoneKeys.includes(getPhoneKey(phone))) ||
    (hasOnlyName(contact) && hasOnlyName(person))
  );
}
