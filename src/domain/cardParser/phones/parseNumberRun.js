import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { countDigits } from '../text/words.js';
import { listReadings } from './listReadings.js';

const DIGIT_GROUP = /[(+[ ]*\d+[)\]]?/g;
const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 17;
const MAX_NUMBER_LENGTH = 32;
const MIN_UNVERIFIED_LENGTH = 9;

function parseNumber(text, countries, isAcceptable) {
  const digitCount = countDigits(text);
  if (digitCount < MIN_DIGIT_COUNT || digitCount > MAX_DIGIT_COUNT) return null;
  for (const [digits, defaultCountry] of listReadings(text.trim(), countries)) {
    const phoneNumber = parsePhoneNumberFromString(digits, { defaultCountry, extract: false });
    // Ten digits without a plus sign are too often a misread national number.
    const isImplausible =
      !defaultCountry &&
      digitCount === 10 &&
      !text.includes('+') &&
      !countries.includes(phoneNumber?.country);
    if (phoneNumber && !isImplausible && isAcceptable(phoneNumber)) return phoneNumber;
  }
  return null;
}

export function parseValidNumber(text, countries) {
  return parseNumber(text, countries, (phoneNumber) => phoneNumber.isValid());
}

/** Accepts a number of the right length in a range that the numbering plan does not list. */
export function parsePossibleNumber(text, countries) {
  return parseNumber(
    text,
    countries,
    (phoneNumber) =>
      phoneNumber.isPossible() &&
      phoneNumber.nationalNumber.length >= MIN_UNVERIFIED_LENGTH &&
      (text.includes('+')
        ? text.replace(/\D/g, '').startsWith(phoneNumber.countryCallingCode)
        : phoneNumber.countryCallingCode === getCountryCallingCode(countries[0] ?? 'US')),
  );
}

/** Returns the positions at which a run could split in two, those at strong separators first. */
function listSplitPositions(text) {
  const positions = [...text.slice(0, MAX_NUMBER_LENGTH).matchAll(DIGIT_GROUP)]
    .slice(1)
    .map((match) => match.index);
  const isStrong = (position) => /[/·•]| [-.] | \(/.test(text.slice(position - 2, position + 2));
  // "5550134-36" is a range of numbers.
  const isRangeEnd = (position) => /\d{4}-\d\d?$/.test(text) && !/\D/.test(text.slice(position));
  const isWeak = (position) =>
    !isStrong(position) && (text[position] === ' ' || isRangeEnd(position));
  return [...positions.filter(isStrong), ...positions.filter(isWeak)];
}

function sliceRun(run, start, end = run.text.length) {
  return {
    ...run,
    text: run.text.slice(start, end),
    start: run.start + start,
    end: run.start + end,
  };
}

/** Returns the runs of `run` if a valid number starts it, or null. */
function splitAfterNumber(run, countries) {
  const phoneNumber = parseValidNumber(run.text, countries);
  if (phoneNumber) return [{ ...run, phoneNumber }];

  for (const position of listSplitPositions(run.text)) {
    const head = sliceRun(run, 0, position);
    const headNumber = parseValidNumber(head.text, countries);
    if (!headNumber) continue;
    const tail = sliceRun(run, position);
    // A few digits after a space are a misread icon, or the end of a misread number.
    const isRepaired = run.isRepaired || /^ \d{1,3}$/.test(tail.text);
    return [{ ...head, phoneNumber: headNumber, isRepaired }, ...parseNumberRun(tail, countries)];
  }
  return null;
}

/** A postal code, or an icon that was read as a digit, can precede the number. */
function splitAfterPrefix(run, countries) {
  const [prefix] = /^ ?\(?(?:\d|\d{4,6}|\d{5}-\d{4})[).]? [ ./·•-]*/.exec(run.text) ?? [];
  const tail = prefix && sliceRun(run, prefix.length);
  return tail && countDigits(tail.text) >= 9 ? splitAfterNumber(tail, countries) : null;
}

/** Splits a run of digits into phone numbers. Returns runs, with a `phoneNumber` where it is valid. */
export function parseNumberRun(run, countries) {
  return splitAfterNumber(run, countries) ?? splitAfterPrefix(run, countries) ?? [run];
}
