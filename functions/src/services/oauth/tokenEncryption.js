import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { z } from 'zod';

import { getConfigSection } from '../config.js';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_LENGTH = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

const configSchema = z.object({
  tokenEncryptionKey: z
    .base64()
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32),
});

function getEncryptionKey(dependencies) {
  return getConfigSection(dependencies, 'oauth', configSchema).tokenEncryptionKey;
}

/** Refuses with `notConfigured`, for a flow that would otherwise fail after the user's consent. */
export function assertEncryptionConfigured(dependencies) {
  getEncryptionKey(dependencies);
}

/** Encrypts a JSON value to a string that only `decryptTokens` with the same `ownerId` can read. */
export function encryptTokens(dependencies, ownerId, tokens) {
  const iv = randomBytes(IV_BYTE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, getEncryptionKey(dependencies), iv, CIPHER_OPTIONS);
  cipher.setAAD(Buffer.from(ownerId));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  return [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

/** Reverses `encryptTokens`. Throws if `encryptedTokens` was altered or has another owner. */
export function decryptTokens(dependencies, ownerId, encryptedTokens) {
  const [iv, ciphertext, authTag] = encryptedTokens
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(ALGORITHM, getEncryptionKey(dependencies), iv, CIPHER_OPTIONS);
  decipher.setAAD(Buffer.from(ownerId)).setAuthTag(authTag);
  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString());
}
