import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { generateKeyPair } from '../../src/domain/encryption/deviceKeys.js';

/** Demo accounts have ids with this prefix. */
export const DEMO_USER_ID_PREFIX = 'demo-';

/** A key pair that follows from `seed`, so that the seeding script and the app agree on it. */
export function deriveDemoKeyPair(seed) {
  return generateKeyPair({ getRandomBytes: () => sha256(utf8ToBytes(seed)) });
}
