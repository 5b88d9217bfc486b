import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { getDeviceId } from '@metwell/core/messages/identifiers';
import { x25519 } from '@noble/curves/ed25519.js';
import memoize from 'lodash/memoize.js';

const PRIVATE_KEY_LENGTH = 32;

export function getKeyPairStorageKey(userId) {
  return `deviceKeyPair.${userId}`;
}

/** Returns a new X25519 `{ privateKey, publicKey }`, both base64. */
export function generateKeyPair(secureRandom) {
  const privateKey = secureRandom.getRandomBytes(PRIVATE_KEY_LENGTH);
  return { privateKey: toBase64(privateKey), publicKey: toBase64(x25519.getPublicKey(privateKey)) };
}

/**
 * Wraps a key pair in a closure, so that `privateKey` never appears in state or logs. Shared
 * secrets are memoized because one X25519 operation takes longer than a frame on Hermes.
 *
 * @returns {{ id: string, publicKey: string, getSharedSecret: (publicKey: string) => Uint8Array }}
 */
export function createLocalDevice({ privateKey, publicKey }) {
  return {
    id: getDeviceId(publicKey),
    publicKey,
    getSharedSecret: memoize((otherPublicKey) =>
      x25519.getSharedSecret(fromBase64(privateKey), fromBase64(otherPublicKey)),
    ),
  };
}
