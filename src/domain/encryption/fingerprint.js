import { sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import times from 'lodash/times.js';

const GROUP_COUNT = 12;
const DIGITS_PER_GROUP = 5;
const BYTES_PER_GROUP = 5;
const CODE_PREFIX = 'metwell-fingerprint:1:';

function formatDigitGroup(digest, groupIndex) {
  const offset = groupIndex * BYTES_PER_GROUP;
  const value = parseInt(bytesToHex(digest.subarray(offset, offset + BYTES_PER_GROUP)), 16);
  return String(value % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0');
}

/**
 * Returns twelve space-separated groups of five digits, equal on both members' devices. Removed
 * devices are covered too, because their keys still authenticate earlier messages.
 *
 * @param {Record<string, { publicKey: string, removedAt: string | null }[]>} devicesByUserId
 */
export function computeFingerprint(devicesByUserId) {
  const entries = Object.entries(devicesByUserId).flatMap(([userId, devices]) =>
    devices.map(({ publicKey, removedAt }) =>
      JSON.stringify([userId, publicKey, Boolean(removedAt)]),
    ),
  );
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
