import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { ContactFileError } from './ContactFileError.js';

const SAMPLE_BYTE_COUNT = 4_096;
const WORKBOOK_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
// PDF, PNG, JPEG, GIF, gzip, an Outlook data file, and the byte order marks of UTF-32.
const UNSUPPORTED_SIGNATURE = /^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|!BDN|\xff\xfe\0\0|\0\0)/;
// Binary data, JSON or markup.
const UNSUPPORTED_TEXT = /[\x01-\x06]|^\s*(\[\s*)?\{\s*"|^\s*<[?!a-z][^@>]*>/i;
const [CR, LF, SPACE] = [0x0d, 0x0a, 0x20];

/** Some vCard writers fold a line between the bytes of one UTF-8 character (RFC 6350, 3.2). */
function joinSplitCharacters(bytes) {
  const foldIndexes = new Set();
  for (let index = bytes.indexOf(LF); index >= 0; index = bytes.indexOf(LF, index + 1)) {
    const foldStart = bytes[index - 1] === CR ? index - 1 : index;
    const isInsideCharacter = bytes[foldStart - 1] >= 0x80 && (bytes[index + 2] & 0xc0) === 0x80;
    if (bytes[index + 1] === SPACE && isInsideCharacter) {
      foldIndexes
        .add(foldStart)
        .add(index)
        .add(index + 1);
    }
  }
  return foldIndexes.size > 0 ? bytes.filter((_, index) => !foldIndexes.has(index)) : bytes;
}

/** Detection is slow and cannot be interrupted, so it gets the bytes around the first non-ASCII one. */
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

function createUnsupportedError() {
  return new ContactFileError('unsupportedFile', 'The file is not CSV or vCard text.');
}

/**
 * Returns `{ text, isLegacyEncoding }`. `encoding` overrides the detected character encoding, which
 * is only a guess when it is a legacy one.
 */
export function decodeContactFile(fileBytes, encoding) {
  const signature = String.fromCharCode(...fileBytes.subarray(0, 16));
  if (WORKBOOK_SIGNATURE.test(signature)) {
    throw new ContactFileError(
      'spreadsheetFile',
      'The file is a workbook or an archive; save it as CSV.',
    );
  }
  if (UNSUPPORTED_SIGNATURE.test(signature)) throw createUnsupportedError();

  const bytes = /BEGIN:VCARD/i.test(signature) ? joinSplitCharacters(fileBytes) : fileBytes;
  const sample = getSample(bytes);
  const detectedEncoding = detect(sample);
  const isLegacyEncoding = !/^(ASCII|UTF-)/.test(detectedEncoding);
  const declaredEncoding = isLegacyEncoding ? readDeclaredEncoding(sample) : null;
  const text = legacyHookDecode(bytes, encoding ?? declaredEncoding ?? detectedEncoding);
  if (UNSUPPORTED_TEXT.test(text.slice(0, 200))) throw createUnsupportedError();
  if (!text.trim()) throw new ContactFileError('emptyFile', 'The file is empty.');
  return { text, isLegacyEncoding };
}
