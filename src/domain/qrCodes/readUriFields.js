import { isValidEmail } from '@metwell/core/fieldSchemas';

export function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/**
 * Returns the `[field, value]` pairs of a mailto, tel or sms URI, a bare e-mail address or a bare
 * international number. Returns null for other text.
 */
export function readUriFields(text) {
  const [, address] = /^mailto:([^?]*)/i.exec(text) ?? [];
  if (address) return [['email', decodePercentEscapes(address)]];
  const [, number] = /^(?:tel|sms|smsto|callto):(?:\/\/)?([^?:*#]*)/i.exec(text) ?? [];
  if (number) return [['phone', decodePercentEscapes(number)]];
  if (isValidEmail(text) && !/[|^$~*=/]/.test(text)) return [['email', text]];
  return /^\+\d[\d ().-]{6,24}$/.test(text) ? [['phone', text]] : null;
}
