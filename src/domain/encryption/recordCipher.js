/** Encrypts a record for the device's own storage with XChaCha20-Poly1305. */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';

const SECRET_LENGTH = 32;

/** Returns a new base64 `secret`. */
export function generateRecordSecret(secureRandom) {
  return toBase64(secureRandom.getRandomBytes(SECRET_LENGTH));
}

/** `recordKey` is associated data, so ciphertext that is moved to another record does not decrypt. */
function createCipher({ secret, recordKey }, nonce) {
  return xchacha20poly1305(fromBase64(secret), nonce, utf8fromString(recordKey));
}

/** Returns `{ ciphertext, nonce }`, both base64. */
export function encryptRecord(record, { secureRandom, ...keys }) {
  const nonce = secureRandom.getRandomBytes(xchacha20poly1305.nonceLength);
  const ciphertext = createCipher(keys, nonce).encrypt(utf8fromString(JSON.stringify(record)));
  return { ciphertext: toBase64(ciphertext), nonce: toBase64(nonce) };
}

/** @throws if `secret` or `recordKey` differs from that of `encryptRecord`. */
export function decryptRecord({ ciphertext, nonce }, keys) {
  const plaintext = createCipher(keys, fromBase64(nonce)).decrypt(fromBase64(ciphertext));
  return JSON.parse(utf8toString(plaintext));
}
