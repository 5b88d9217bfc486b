import { readSignature } from './fileFormats.js';

const [CR, LF, SPACE] = [0x0d, 0x0a, 0x20];

/** Removes the vCard line folds that lie between the bytes of one UTF-8 character (RFC 6350, 3.2). */
export function unfoldSplitCharacters(bytes) {
  if (!/BEGIN:VCARD/i.test(readSignature(bytes))) return bytes;
  const foldIndexes = new Set();
  for (let index = bytes.indexOf(LF); index >= 0; index = bytes.indexOf(LF, index + 1)) {
    const foldStart = bytes[index - 1] === CR ? index - 1 : index;
    const isInsideCharacter = bytes[foldStart - 1] >= 0x80 && (bytes[index + 2] & 0xc0) === 0x80;
    if (bytes[index + 1] === SPACE && isInsideCharacter) {
      [foldStart, index, index + 1].forEach((foldIndex) => foldIndexes.add(foldIndex));
    }
  }
  return foldIndexes.size > 0 ? bytes.filter((_, index) => !foldIndexes.has(index)) : bytes;
}
