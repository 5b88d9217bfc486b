import { normalizeCompanyName } from '../text/normalizeCompanyName.js';

export const MAX_COMPANY_LOOKUPS_PER_CALL = 20;

/**
 * Returns a key of the fields that identify a contact's company, or `''` when they are all empty.
 * A `companyInfo` record with another `lookupKey` predates an edit of the contact.
 */
export function getCompanyLookupKey({ website, emails, company }) {
  const emailDomains = emails.map((email) => email.split('@').pop());
  return [website.toLowerCase(), ...emailDomains, normalizeCompanyName(company)].join(' ').trim();
}
