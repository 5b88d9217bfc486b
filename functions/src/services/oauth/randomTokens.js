import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as 43 base64url characters, which is also a valid PKCE code verifier. */
export function generateRandomToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the base64url SHA-256 of `token`, which for a code verifier is its S256 challenge. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}
