import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `text` in E.164 form when it is a valid number, and otherwise as typed. */
export function normalizePhoneNumber(text, defaultCountry) {
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (!phoneNumber?.isValid()) return text.trim();
  return phoneNumber.ext ? `${phoneNumber.number} ext. ${phoneNumber.ext}` : phoneNumber.number;
}

/** Groups the digits of an international number for display; other text is returned unchanged. */
export function formatPhoneNumber(text) {
  const phoneNumber = parsePhoneNumberFromString(text, { extract: false });
  return phoneNumber?.isValid() ? phoneNumber.formatInternational() : text;
}
