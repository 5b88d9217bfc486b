import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import { distance } from 'fastest-levenshtein';
import uniq from 'lodash/uniq.js';

import { parseQrPayload } from '../qrCodes/parseQrPayload.js';
import { parseCardLines } from './parseCardLines.js';
import { getTextKey } from './text/words.js';

const TEXT_FIELDS = ['fullName', 'title', 'company', 'website'];
const MAX_MISREAD_CHARACTERS = 2;

/** A code is exact, so its values win. The print fills in what the code lacks. */
function mergeContacts(coded, printed) {
  const codedEmails = coded.emails ?? [];
  const isMisreadCopy = (email) =>
    codedEmails.some((codedEmail) => distance(codedEmail, email) <= MAX_MISREAD_CHARACTERS);
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, coded[name] || printed[name]])),
    emails: [...codedEmails, ...printed.emails.filter((email) => !isMisreadCopy(email))],
    phones: uniq([...(coded.phones ?? []), ...printed.phones]),
  };
}

function listUnusedLines(printed, contact) {
  const usedKeys = TEXT_FIELDS.map((name) => getTextKey(contact[name]));
  return uniq([...TEXT_FIELDS.map((name) => printed[name]), ...printed.unusedLines]).filter(
    (text) => text && !usedKeys.includes(getTextKey(text)),
  );
}

/**
 * Reads one capture of a card or badge, merging its printed text and its QR codes.
 * `cardText` is all the text that was read; `urls` are links in codes, for the user to choose to open.
 * @returns {{ contact, cardText, lowConfidenceFields, unusedLines, urls, isReadable }}
 */
export function parseScan({ lines = [], codes = [] }, { defaultCountry, eventName } = {}) {
  const payloads = uniq(codes).map((code) => parseQrPayload(code, { defaultCountry }));
  const codePayload = payloads.find(({ kind }) => kind === 'contact');
  const printed = parseCardLines(lines, { defaultCountry, eventName });

  // The fields of delimited badge text are inferred, so a confidently read print outranks them.
  const coded = { ...codePayload?.contact };
  const inferredFields = codePayload?.lowConfidenceFields ?? [];
  for (const name of inferredFields) {
    if (printed[name] && !printed.lowConfidenceFields.includes(name)) coded[name] = '';
  }

  const contact = mergeContacts(coded, printed);
  const isCoded = (name) =>
    coded[name]?.length > 0 && String(coded[name]) === String(contact[name]);
  const textLines = [...lines.map(({ text }) => text), ...(codePayload?.otherLines ?? [])];
  const urls = payloads.flatMap(({ url }) => url ?? []);
  return {
    contact,
    cardText: textLines.join('\n').slice(0, CONTACT_LIMITS.cardText),
    lowConfidenceFields: [
      ...inferredFields.filter(isCoded),
      ...printed.lowConfidenceFields.filter((name) => !isCoded(name)),
    ],
    unusedLines: listUnusedLines(printed, contact),
    urls,
    isReadable:
      Boolean(contact.fullName || contact.website) ||
      contact.emails.length + contact.phones.length + urls.length > 0 ||
      (contact.company !== '' && !printed.lowConfidenceFields.includes('company')),
  };
}
