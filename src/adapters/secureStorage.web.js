import { createStore, del, get, set } from 'idb-keyval';

const ALGORITHM = 'AES-GCM';
const IV_LENGTH = 12;

const store = createStore('metwell-secrets', 'secrets');

/**
 * Browsers have no keychain. Each value is kept in IndexedDB, encrypted under its own
 * non-extractable Web Crypto key.
 */
export const secureStorage = {
  async getItem(key) {
    const entry = await get(key, store);
    if (!entry) return null;
    const { iv, encryptionKey, ciphertext } = entry;
    const bytes = await crypto.subtle.decrypt({ name: ALGORITHM, iv }, encryptionKey, ciphertext);
    return new TextDecoder().decode(bytes);
  },

  async setItem(key, value) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
    const encryptionKey = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const bytes = new TextEncoder().encode(value);
    const ciphertext = await crypto.subtle.encrypt({ name: ALGORITHM, iv }, encryptionKey, bytes);
    await set(key, { iv, encryptionKey, ciphertext }, store);
  },

  removeItem: (key) => del(key, store),
};
