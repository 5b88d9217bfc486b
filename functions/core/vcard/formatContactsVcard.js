import compact from 'lodash/compact.js';

const MAX_LINE_BYTES = 75;

function escapeUri(uri) {
  return uri.replace(/\\/g, '\\\\').replace(/\r\n|\r|\n/g, '\\n');
}

function escapeText(text) {
  return escapeUri(text).replace(/[,;]/g, '\\$&');
}

function getUtf8Length(character) {
  const codePoint = character.codePointAt(0);
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Folds `line` at 75 bytes, between characters (RFC 2425, section 5.8.1). */
function foldLine(line) {
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const byteLength = getUtf8Length(character);
    if (byteCount + byteLength > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += byteLength;
  }
  return foldedLine;
}

/** Address books display N, not FN. The last word of `fullName` becomes the family name. */
function formatStructuredName(fullName) {
  const words = fullName.trim().split(/ +/);
  const familyName = words.length > 1 ? words.pop() : '';
  return `${escapeText(familyName)};${escapeText(words.join(' '))};;;`;
}

function listCardLines(contact) {
  const { title, company, notes } = contact;
  const fullName = contact.fullName ?? '';
  const urls = compact([contact.website].concat(contact.links));
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${formatStructuredName(fullName)}`,
    `FN:${escapeText(fullName)}`,
    company && `ORG:${escapeText(company)}`,
    title && `TITLE:${escapeText(title)}`,
    ...compact(contact.emails).map((email) => `EMAIL;TYPE=INTERNET:${escapeText(email)}`),
    ...compact(contact.phones).map((phone) => `TEL;TYPE=VOICE:${escapeText(phone)}`),
    ...urls.map((url) => `URL:${escapeUri(url)}`),
    notes && `NOTE:${escapeText(notes)}`,
    'END:VCARD',
  ].filter(Boolean);
}

/**
 * Formats contacts as vCard 3.0. Any field may be missing; `links` are further URLs after
 * `website`. `notes` are private, so omit them from a card that goes to someone else.
 */
export function formatContactsVcard(contacts) {
  return contacts
    .flatMap(listCardLines)
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}
