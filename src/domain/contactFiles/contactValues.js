import { isValidEmail } from '@metwell/core/fieldSchemas';
import { normalizePhoneNumber } from '@metwell/core/phoneNumbers';
import { foldText } from '@metwell/core/text/foldText';
import { isValidPhoneNumber } from 'libphonenumber-js';

const EMAIL_SEPARATORS = /[\s,;:<>()[\]"|]+/;
const PHONE_SEPARATORS = /:::|[\n,;|/]| or |(?<=\d) (?=\+)|(?<=\d \([A-Za-z]{1,10}\)) /;
const FAX_NUMBER = /^\s*f(ax)?\b|\(fax\)/i;
const PHONE_CHARACTERS = /^'?\+?[\d\s()./-]+$/;
const SCIENTIFIC_NOTATION = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i;
const MIN_PHONE_DIGITS = 3;
const MIN_FULL_NUMBER_DIGITS = 7;

function countDigits(text) {
  return foldText(text).replace(/\D/g, '').length;
}

/** Returns the lower-cased addresses in `text`, such as `Ann <ann@a.example>; bo@b.example`. */
export function extractEmails(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .split(EMAIL_SEPARATORS)
    .flatMap((token) => (/@.*\//.test(token) ? token.split('/') : token))
    .map((token) => token.replace(/^'|['.]$|\?[^@]*$/g, ''))
    .filter(isValidEmail);
}

/** Undoes a spreadsheet's number formatting. Returns '' if scientific notation lost digits. */
function restorePhoneDigits(text) {
  const match = SCIENTIFIC_NOTATION.exec(text);
  if (!match) return text.replace(/^(\d{7,})[.,]0+$/, '$1');
  const [, firstDigit, fraction = '', exponent] = match;
  return fraction.length === Number(exponent) ? firstDigit + fraction : '';
}

/** A separator can also be part of one number, as in `030/1234567` or `5550134;ext=2`. */
export function splitPhoneList(text) {
  const parts = text.split(PHONE_SEPARATORS).filter((part) => part.trim());
  const isList =
    parts.length > 1 && parts.every((part) => countDigits(part) >= MIN_FULL_NUMBER_DIGITS);
  return isList ? parts : text.split(':::');
}

/**
 * A spreadsheet that stores +442079460458 as a number drops the plus sign. National numbers have
 * up to 11 digits, so at that length the national reading comes first.
 */
function normalizeStoredPhone(phone, defaultCountry) {
  const normalizedPhone = normalizePhoneNumber(phone, defaultCountry);
  // Most countries dial 00 before a country code, but `defaultCountry` may not.
  const plusPhone = normalizedPhone.replace(/^00/, '+');
  if (plusPhone !== normalizedPhone && isValidPhoneNumber(plusPhone))
    return normalizePhoneNumber(plusPhone);
  const isNational = phone.length === 11 && normalizedPhone !== phone;
  if (isNational || !/^[1-9]\d{10,14}$/.test(phone)) return normalizedPhone;
  return isValidPhoneNumber(`+${phone}`) ? `+${phone}` : normalizedPhone;
}

/** Returns the numbers in `text`, in international format where they can be parsed. */
export function extractPhones(text, defaultCountry) {
  return splitPhoneList(text)
    .map((part) => restorePhoneDigits(part.trim().replace(/^'|^tel: ?/i, '')))
    .filter((phone) => countDigits(phone) >= MIN_PHONE_DIGITS)
    .map((phone) => normalizeStoredPhone(phone, defaultCountry));
}

export function isLabelledFax(text) {
  return FAX_NUMBER.test(text);
}

/** Puts `callingCode`, such as "+44" or "44", before `phone` if that makes a valid number. */
export function addCallingCode(phone, callingCode = '') {
  if (!/^\+?\d{1,3}$/.test(callingCode) || phone.includes('+')) return phone;
  const internationalPhone = `+${Number(callingCode)} ${phone}`;
  return isValidPhoneNumber(internationalPhone) ? internationalPhone : phone;
}

export function isEmailLike(text) {
  return text.includes('@') && extractEmails(text).length > 0;
}

export function isPhoneLike(text) {
  return PHONE_CHARACTERS.test(text) && countDigits(text) >= MIN_FULL_NUMBER_DIGITS;
}

export function isUrlLike(text) {
  return /^(https?:\/\/|www\.)\S+$/i.test(text);
}
