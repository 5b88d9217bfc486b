import { parseVcardText } from '../contactFiles/parseVcardText.js';
import { createCodeContact } from './createCodeContact.js';
import { parseDelimitedBadge } from './parseDelimitedBadge.js';
import { readKeyedFields } from './readKeyedFields.js';
import { readTaggedFields } from './readTaggedFields.js';
import { readUriFields } from './readUriFields.js';

// The largest QR code holds 7,089 characters.
const MAX_PAYLOAD_LENGTH = 8000;
const WEB_LINK = /^https?:\/\/[^\s/]\S*$/i;
const LINK_WITHOUT_SCHEME = /^(?:www\.[^\s/]|(?:[a-z\d-]+\.)+[a-z]{2,}\/)\S*$/i;
// The last two are the SEPA and Swiss payment codes, which name a person.
const OTHER_FORMAT =
  /^(?:[a-z][\w+.-]*:\/\/|(?:wifi|geo|begin|javascript|data|mailto|tel|smsto):|\[?\s*\{|BCD\s+00\d\s|SPC\s+0\d{3}\s)/i;

function createContactPayload({ unmappedValues, ...contact }) {
  const hasValue = contact.fullName || contact.company || contact.emails[0] || contact.phones[0];
  const otherLines = [contact.notes, ...unmappedValues.map(({ value }) => value)].filter(Boolean);
  return hasValue ? { contact, lowConfidenceFields: [], otherLines } : null;
}

/** Some generators write a vCard's line breaks as spaces, or as the two characters "\n". */
function restoreLineBreaks(text) {
  return /[\r\n]/.test(text)
    ? text
    : text.replace(/(?:\\r)?\\n| (?=[A-Z-]+(?:;[^\s:]{1,40})?:)/g, '\n');
}

function readContactPayload(text, options) {
  if (/^BEGIN: ?VCARD/i.test(text)) {
    const [contact] = parseVcardText(restoreLineBreaks(text), options);
    return contact && createContactPayload(contact);
  }
  const entries = readTaggedFields(text) ?? readUriFields(text) ?? readKeyedFields(text);
  if (entries) return createContactPayload(createCodeContact(entries, options));
  return OTHER_FORMAT.test(text) ? null : parseDelimitedBadge(text, options);
}

/**
 * Classifies the text of a QR code as one of:
 * - `{ kind: 'contact', contact, lowConfidenceFields, otherLines }`; `otherLines` have no field
 * - `{ kind: 'url', url }`, for http and https only
 * - `{ kind: 'opaque', text }`, such as a badge's id
 */
export function parseQrPayload(text, { defaultCountry } = {}) {
  const trimmedText = (text ?? '').trim();
  if (trimmedText.length > MAX_PAYLOAD_LENGTH) return { kind: 'opaque', text };
  const link = trimmedText.replace(/^URL(TO)?:/i, '');
  if (WEB_LINK.test(link)) return { kind: 'url', url: link };
  if (LINK_WITHOUT_SCHEME.test(link)) return { kind: 'url', url: `https://${link}` };
  const payload = readContactPayload(trimmedText, { defaultCountry });
  return payload ? { kind: 'contact', ...payload } : { kind: 'opaque', text };
}
