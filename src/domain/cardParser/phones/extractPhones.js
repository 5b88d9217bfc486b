import { FIELD_GAP } from '../text/segments.js';
import { countDigits } from '../text/words.js';
import { detectCountries } from './detectCountries.js';
import { findNumberRuns } from './findNumberRuns.js';
import { labelRuns } from './labelRuns.js';
import { parseNumberRun, parsePossibleNumber, parseValidNumber } from './parseNumberRun.js';

const EXTENSION =
  /^[ ,(]*(?:ext|extn|x|int|w|wew|ramal|poste|dahili|доб|内線|分機|分机|#)[ .:]*\d{1,5}\)?/i;
const OTHER_NUMBERS = Object.values({
  postalCode: /^(?:\d{5}-\d{3,4}|\d{3}-?\d{4})$/,
  houseNumberAndPostalCode: /^[1-9]\d{0,2}(?:[/-]\d{1,2})? \D{0,2}(?:\d{5}|\d\d-\d{3})$/,
  houseNumberAndSpacedPostalCode: /^[1-9]\d{0,3} - \d{3} \d\d$/,
  date: /^\d\d[./]\d\d[./]\d{4}$/,
  yearRange: /^(?:19|20)\d\d ?- ?20\d\d$/,
  openingHours: /^\d\d?\.\d\d ?- ?\d\d?\.\d\d$/,
});
const MAX_COUNTRY_COUNT = 4;

/** Completes the second number of "051 2345678 / 2345679" with the first one's area code. */
function completeListItem(run, previousNumber) {
  const digits = run.text.replace(/\D/g, '');
  const isShortened = digits.length >= 6 && digits.length < previousNumber.nationalNumber.length;
  const isListOfEndings = /\d\/\d\d?\b/.test(run.text);
  if (!isShortened || isListOfEndings || previousNumber.getType() === 'MOBILE') return null;
  const [callingCode, areaCode] = previousNumber.formatInternational().split(' ');
  return (
    parseValidNumber(callingCode + areaCode + digits, []) ??
    parseValidNumber(previousNumber.number.slice(0, -digits.length) + digits, [])
  );
}

function resolvePhone(run, previousRun, countries) {
  if (run.kind === 'fax' || run.kind === 'identifier') return null;
  const hasNoContext = !run.kind && !run.followsNumber;
  if (hasNoContext && OTHER_NUMBERS.some((pattern) => pattern.test(run.text))) return null;
  if (run.phoneNumber) return { number: run.phoneNumber.number, isConfident: !run.isRepaired };

  const isPhoneLike = run.kind === 'phone' || /^\(?\+|^\(?\d{3}\D+\d{3}\D\d{4}$/.test(run.text);
  const phoneNumber =
    (run.followsNumber &&
      previousRun.phoneNumber &&
      completeListItem(run, previousRun.phoneNumber)) ||
    (isPhoneLike && parsePossibleNumber(run.text, countries));
  if (phoneNumber) return { number: phoneNumber.number, isConfident: false };
  return countDigits(run.text) > (isPhoneLike ? 6 : 8) ? { unparsedText: run.text.trim() } : null;
}

function includeExtension(run, lineText) {
  return { ...run, end: run.end + (EXTENSION.exec(lineText.slice(run.end))?.[0].length ?? 0) };
}

function cutRuns(text, runs) {
  return runs.reduceRight(
    (result, { start, end }) => result.slice(0, start) + FIELD_GAP + result.slice(end),
    text,
  );
}

/**
 * Returns `{ phones: [{ number, isConfident }], unparsedNumbers, countries, lines }`, with the
 * numbers cut from the lines. `phones` are in E.164 form, without extensions or fax numbers.
 */
export function extractPhones(lines, { domains, defaultCountry }) {
  // International numbers are read first, because they tell the country of the national ones.
  const runsByLine = lines.map((line) =>
    findNumberRuns(line.text).map((run) => ({
      ...run,
      phoneNumber: run.text.includes('+') ? parseValidNumber(run.text, []) : null,
    })),
  );
  const phoneCountries = runsByLine.flat().map((run) => run.phoneNumber?.country);
  const isInternational = phoneCountries.length > 0 && phoneCountries.every(Boolean);
  const allCountries = isInternational
    ? phoneCountries
    : detectCountries({ lines, domains, phoneCountries, defaultCountry });
  const countries = allCountries.slice(0, MAX_COUNTRY_COUNT);

  const results = [];
  const remainingLines = lines.map((line) => {
    if (runsByLine[line.index].length === 0) return line;
    const parsedRuns = runsByLine[line.index]
      .flatMap((run) => (run.phoneNumber ? run : parseNumberRun(run, countries)))
      .map((run, index, runs) => includeExtension(run, line.text.slice(0, runs[index + 1]?.start)));
    const runs = labelRuns(parsedRuns, line, lines);
    const lineResults = runs.map((run, index) => resolvePhone(run, runs[index - 1], countries));
    results.push(...lineResults.filter(Boolean));
    const usedRuns = runs.filter((run, index) => lineResults[index] || run.kind === 'fax');
    return { ...line, text: cutRuns(line.text, usedRuns) };
  });
  return {
    phones: results.filter((result) => result.number),
    unparsedNumbers: results.flatMap((result) => result.unparsedText ?? []),
    countries,
    lines: remainingLines,
  };
}
