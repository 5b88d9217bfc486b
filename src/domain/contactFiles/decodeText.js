import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

const SAMPLE_BYTE_COUNT = 4_096;

/** chardet is slow and cannot be interrupted, so it gets the bytes around the first non-ASCII one. */
function getSample(bytes) {
  const firstIndex = bytes.findIndex((byte) => byte >= 0x80);
  const start = Math.max(0, firstIndex - (firstIndex % 2) - SAMPLE_BYTE_COUNT / 4);
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}

/** vCard 2.1 names a legacy encoding in the CHARSET parameter of its properties. */
function readDeclaredEncoding(sample) {
  const [, charset = ''] = /;CHARSET="?(?!utf)([\w-]+)/i.exec(String.fromCharCode(...sample)) ?? [];
  return normalizeEncoding(charset);
}

/** chardet rates valid UTF-8 with under four accents at 80, and the same prose as Latin-1 at up to 98. */
function chooseEncoding(sample) {
  const matches = analyse(sample);
  const isUtf8 = matches.some(({ name, confidence }) => name === 'UTF-8' && confidence >= 80);
  return isUtf8 ? 'UTF-8' : (readDeclaredEncoding(sample) ?? matches[0].name);
}

export function decodeText(bytes, encoding) {
  return legacyHookDecode(bytes, encoding ?? chooseEncoding(getSample(bytes)));
}
