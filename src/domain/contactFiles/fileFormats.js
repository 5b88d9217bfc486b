import { ContactFileError } from './ContactFileError.js';

const WORKBOOK_SIGNATURE = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
// PDF, PNG, JPEG, GIF, gzip, an Outlook data file, and the byte order marks of UTF-32.
const UNSUPPORTED_SIGNATURE = /^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|!BDN|\xff\xfe\0\0|\0\0)/;
// Binary data, JSON or markup.
const UNSUPPORTED_TEXT = /[\x01-\x06]|^\s*(\[\s*)?\{\s*"|^\s*<[?!a-z][^@>]*>/i;

function createUnsupportedError() {
  return new ContactFileError('unsupportedFile', 'The file is not CSV or vCard text.');
}

/** Returns the first bytes of a file, one character for each. */
export function readSignature(bytes) {
  return String.fromCharCode(...bytes.subarray(0, 16));
}

export function assertSupportedSignature(bytes) {
  const signature = readSignature(bytes);
  if (WORKBOOK_SIGNATURE.test(signature)) {
    throw new ContactFileError(
      'spreadsheetFile',
      'The file is a workbook or an archive; save it as CSV.',
    );
  }
  if (UNSUPPORTED_SIGNATURE.test(signature)) throw createUnsupportedError();
}

export function assertSupportedText(text) {
  if (UNSUPPORTED_TEXT.test(text.slice(0, 200))) throw createUnsupportedError();
  if (!text.trim()) throw new ContactFileError('emptyFile', 'The file is empty.');
}
