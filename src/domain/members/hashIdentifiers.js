import { isValidEmail } from '@metwell/core/fieldSchemas';
import { hashEmail, hashPhoneNumber } from '@metwell/core/members/hashIdentifier';
import { normalizePhoneNumber } from '@metwell/core/phoneNumbers';

import { createTimeSlicer } from '../scheduling/createTimeSlicer.js';
import { mapInSlices } from '../scheduling/mapInSlices.js';

const E164_PATTERN = /^\+\d+$/;

/**
 * Returns `{ kind, value, hash }` for each address and number that could identify a member.
 * `value` is the normalised form, and stays on the device.
 */
export function hashIdentifiers({ emails = [], phones = [] }, defaultCountry) {
  const emailIdentifiers = emails
    .map((email) => email.trim().toLowerCase())
    .filter(isValidEmail)
    .map((value) => ({ kind: 'email', value, hash: hashEmail(value) }));
  const phoneIdentifiers = phones
    .map((phone) => normalizePhoneNumber(phone, defaultCountry))
    .filter((value) => E164_PATTERN.test(value))
    .map((value) => ({ kind: 'phone', value, hash: hashPhoneNumber(value) }));
  return [...emailIdentifiers, ...phoneIdentifiers];
}

/** Returns a Map from hash to identifier. Works in time slices, so that input stays responsive. */
export async function hashEntries(entries, defaultCountry) {
  const identifiersByHash = new Map();
  function addEntry(entry) {
    for (const { hash, value } of hashIdentifiers(entry, defaultCountry)) {
      identifiersByHash.set(hash, { value, entryId: entry.id, entryName: entry.fullName });
    }
  }
  await mapInSlices(entries, addEntry, createTimeSlicer());
  return identifiersByHash;
}
