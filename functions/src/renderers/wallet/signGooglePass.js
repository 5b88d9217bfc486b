import { createPrivateKey, hash } from 'node:crypto';

import { CARD_GRADIENTS } from '@metwell/core/card/cardStyles';
import { SignJWT } from 'jose';

// Three texts of this size keep the JWT within Google's safe length of 1,800 characters.
const MAX_TEXT_BYTE_LENGTH = 90;

function createLocalizedString(text, language) {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_TEXT_BYTE_LENGTH));
  const value = read < text.length ? `${text.slice(0, read)}…` : text;
  return { defaultValue: { language, value } };
}

/** A save link never updates an existing object, so an edited card needs a new id. */
function computeObjectSuffix(card, url) {
  return hash('sha256', JSON.stringify([card, url])).slice(0, 24);
}

/** Returns the JWT of a Google Wallet save link, which holds the whole generic pass. */
export function signGooglePass(
  { issuerId, serviceAccountEmail, privateKey },
  { card, url, language },
) {
  const classId = `${issuerId}.card`;
  const genericObject = {
    id: `${issuerId}.${computeObjectSuffix(card, url)}`,
    classId,
    cardTitle: createLocalizedString(card.company || 'Metwell', language),
    header: createLocalizedString(card.name, language),
    subheader: card.title ? createLocalizedString(card.title, language) : undefined,
    hexBackgroundColor: CARD_GRADIENTS[card.color][0],
    barcode: { type: 'QR_CODE', value: url },
  };
  const payload = { genericClasses: [{ id: classId }], genericObjects: [genericObject] };
  return new SignJWT({ typ: 'savetowallet', origins: [], payload })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccountEmail)
    .setAudience('google')
    .setIssuedAt()
    .sign(createPrivateKey(privateKey));
}
