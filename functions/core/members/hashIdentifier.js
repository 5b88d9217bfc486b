import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

function hashIdentifier(kind, value) {
  return bytesToHex(sha256(utf8ToBytes(`metwell:${kind}:${value}`)));
}

/** Returns the SHA-256 hex digest of `email`, ignoring case and surrounding whitespace. */
export function hashEmail(email) {
  return hashIdentifier('email', email.trim().toLowerCase());
}

/** Returns the SHA-256 hex digest of a phone number that `normalizePhoneNumber` has formatted. */
export function hashPhoneNumber(normalizedPhoneNumber) {
  return hashIdentifier('phone', normalizedPhoneNumber);
}
