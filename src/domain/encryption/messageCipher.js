/**
 * A message is encrypted once with XChaCha20-Poly1305 under a random message key. That key is
 * wrapped for each recipient device under a key derived from the X25519 secret of the device pair.
 */
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

const PROTOCOL = 'metwell-message-v1';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;
const PADDING_BLOCK_LENGTH = 256;
const SPACE_BYTE = 0x20;

function encodeJson(value) {
  return utf8fromString(JSON.stringify(value));
}

/** Pads with JSON whitespace, so that the ciphertext reveals only a rough length. */
function padPlaintext(bytes) {
  const length = Math.ceil(bytes.length / PADDING_BLOCK_LENGTH) * PADDING_BLOCK_LENGTH;
  const padded = new Uint8Array(length).fill(SPACE_BYTE);
  padded.set(bytes);
  return padded;
}

function encodeAssociatedData({ conversationId, id, senderId, senderDeviceId }) {
  return encodeJson([PROTOCOL, conversationId, id, senderId, senderDeviceId]);
}

function deriveWrappingKey(sharedSecret, { conversationId, senderDeviceId }, recipientDeviceId) {
  const info = encodeJson([PROTOCOL, conversationId, senderDeviceId, recipientDeviceId]);
  return hkdf(sha256, sharedSecret, undefined, info, KEY_LENGTH);
}

/**
 * Every recipient learns the message key. Authenticating this digest in each wrapped key stops
 * one of them from substituting another ciphertext under that key.
 */
function hashMessage(associatedData, ciphertext) {
  return sha256(concatBytes(associatedData, ciphertext));
}

/**
 * Encrypts `content`, any JSON value, for `recipientDevices` (`{ id, publicKey }[]`).
 *
 * @returns {{ senderId, senderDeviceId, ciphertext, nonce, wrappedKeys }} base64 values; each
 *   entry of `wrappedKeys` is `<deviceId>:<base64>`.
 */
export function encryptMessage(
  { conversationId, id, senderId, content },
  { localDevice, recipientDevices, secureRandom },
) {
  const header = { conversationId, id, senderId, senderDeviceId: localDevice.id };
  const associatedData = encodeAssociatedData(header);
  const messageKey = secureRandom.getRandomBytes(KEY_LENGTH);
  const nonce = secureRandom.getRandomBytes(NONCE_LENGTH);
  const plaintext = padPlaintext(encodeJson(content));
  const ciphertext = xchacha20poly1305(messageKey, nonce, associatedData).encrypt(plaintext);
  const digest = hashMessage(associatedData, ciphertext);

  const wrappedKeys = recipientDevices.map((device) => {
    const sharedSecret = localDevice.getSharedSecret(device.publicKey);
    const wrappingKey = deriveWrappingKey(sharedSecret, header, device.id);
    const wrappedKey = xchacha20poly1305(wrappingKey, nonce, digest).encrypt(messageKey);
    return `${device.id}:${toBase64(wrappedKey)}`;
  });

  return {
    senderId,
    senderDeviceId: localDevice.id,
    ciphertext: toBase64(ciphertext),
    nonce: toBase64(nonce),
    wrappedKeys,
  };
}

/**
 * Returns the content of a stored `message`, which includes its `id` and `conversationId`.
 * `senderDevices` are the published devices of `message.senderId`, removed ones included.
 *
 * @throws if the message has no key for `localDevice`, or fails authentication.
 */
export function decryptMessage(message, { localDevice, senderDevices }) {
  const senderDevice = senderDevices.find(({ id }) => id === message.senderDeviceId);
  if (!senderDevice) {
    throw new Error(`senderDeviceId "${message.senderDeviceId}" is not in senderDevices`);
  }
  const prefix = `${localDevice.id}:`;
  const entry = message.wrappedKeys.find((wrappedKey) => wrappedKey.startsWith(prefix));
  if (!entry) throw new Error(`wrappedKeys has no entry for device "${localDevice.id}"`);

  const associatedData = encodeAssociatedData(message);
  const nonce = fromBase64(message.nonce);
  const ciphertext = fromBase64(message.ciphertext);
  const sharedSecret = localDevice.getSharedSecret(senderDevice.publicKey);
  const wrappingKey = deriveWrappingKey(sharedSecret, message, localDevice.id);
  const messageKey = xchacha20poly1305(
    wrappingKey,
    nonce,
    hashMessage(associatedData, ciphertext),
  ).decrypt(fromBase64(entry.slice(prefix.length)));
  const plaintext = xchacha20poly1305(messageKey, nonce, associatedData).decrypt(ciphertext);
  return JSON.parse(utf8toString(plaintext));
}
