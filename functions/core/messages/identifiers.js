import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const ID_LENGTH = 32;

function deriveId(text) {
  return bytesToHex(sha256(utf8ToBytes(text))).slice(0, ID_LENGTH);
}

/**
 * Two members have exactly one conversation, whichever of them starts it. The id is a digest, so
 * that a tombstone does not name a deleted account.
 */
export function getConversationId(userId, peerId) {
  return deriveId([userId, peerId].sort().join('/'));
}

/** A device's id is a digest of its base64 `publicKey`, so a new key is always a new device. */
export function getDeviceId(publicKey) {
  return deriveId(publicKey);
}
