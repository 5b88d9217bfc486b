import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import times from 'lodash/times.js';
import union from 'lodash/union.js';

const GROUP_COUNT = 12;
const DIGITS_PER_GROUP = 5;
const BYTES_PER_GROUP = 5;
const CODE_PREFIX = 'metwell-fingerprint:1:';

function formatDigitGroup(digest, groupIndex) {
  const offset = groupIndex * BYTES_PER_GROUP;
  const value = parseInt(bytesToHex(digest.subarray(offset, offset + BYTES_PER_GROUP)), 16);
  return String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
}

function encodeDevice({ userId, publicKey, removedAt }) {
  return JSON.stringify([userId, publicKey, Boolean(removedAt)]);
}

/**
 * Returns twelve space-separated groups of five digits, equal on both members' devices. Removed
 * devices are covered too, because their keys still authenticate earlier messages.
 *
 * @param {Record<string, { publicKey: string, removedAt: string | null }[]>} devicesByUserId
 * @param {{ userId: string, publicKey: string }} localKey Covered even if `devicesByUserId` omits
 *   it. Otherwise a server that gave both members the same substituted keys would pass the check.
 */
export function computeFingerprint(devicesByUserId, localKey) {
  const publishedEntries = Object.entries(devicesByUserId).flatMap(([userId, devices]) =>
    devices.map((device) => encodeDevice({ ...device, userId })),
  );
  const entries = union(publishedEntries, [encodeDevice(localKey)]);
  const digest = sha512(utf8ToBytes(CODE_PREFIX + entries.sort().join('')));
  return times(GROUP_COUNT, (index) => formatDigitGroup(digest, index)).join(' ');
}

/** Returns the QR payload of `fingerprint`. */
export function formatFingerprintCode(fingerprint) {
  return CODE_PREFIX + fingerprint.replaceAll(' ', '');
}

/** @returns {'match' | 'mismatch' | 'unrelated'} 'unrelated' if `payload` is no fingerprint. */
export function compareFingerprintCode(payload, fingerprint) {
  if (!payload.startsWith(CODE_PREFIX)) return 'unrelated';
  return payload === formatFingerprintCode(fingerprint) ? 'match' : 'mismatch';
}
