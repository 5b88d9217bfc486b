import { findLineBefore } from '../text/layout.js';
import { FIELD_GAP, isLabelOnly } from '../text/segments.js';
import { countDigits, splitWords } from '../text/words.js';
import { classifyNumberLabel } from './classifyNumberLabel.js';
import { detectCountries } from './detectCountries.js';
import { findNumberRuns } from './findNumberRuns.js';
import { parseNumberRun, parsePossibleNumber, parseValidNumber } from './parseNumberRun.js';

const EXTENSION =
  /^[ ,(]*(?:ext|extn|x|int|w|wew|ramal|poste|dahili|доб|内線|分機|分机|#)[ .:]*\d{1,5}\)?/i;
const TRAILING_LABEL = /^[ ([|:-]*([^\s\d()[\]|:,]+)/;
// Postal codes, house numbers before postal codes, dates, years and opening hours.
const OTHER_NUMBER =
  /^(?:\d{5}-\d{3,4}|\d{3}-?\d{4}|[1-9]\d{0,2}(?:[/-]\d{1,2})? \D{0,2}(?:\d{5}|\d\d-\d{3})|\d\d[./]\d\d[./]\d{4}|(?:19|20)\d\d ?- ?20\d\d|\d\d?\.\d\d ?- ?\d\d?\.\d\d)$/;
const MAX_COUNTRY_COUNT = 4;

/** Returns the label that the recognizer put in a line of its own, before `line`. */
function getDetachedLabel(line, lines) {
  const text = findLineBefore(line, lines)?.text ?? '';
  return !text.includes(FIELD_GAP) && isLabelOnly({ words: splitWords(text) }) ? text : '';
}

/** Sets each run's `kind` from its label. Labels either all precede or all follow the numbers. */
function labelRuns(runs, line, lines) {
  const gaps = [0, ...runs.map((run) => run.end)].map((start, index) =>
    line.text.slice(start, runs[index]?.start),
  );
  const trailingKinds = gaps
    .slice(1)
    .map((gap) => classifyNumberLabel(TRAILING_LABEL.exec(gap)?.[1] ?? ''));
  const lastGap = gaps[runs.length];
  const hasTrailingLabels =
    ['phone', 'fax'].includes(trailingKinds[runs.length - 1]) &&
    !/^[^\d\t]{0,12}:|^\W*\w+\W*\d/.test(lastGap) &&
    (!classifyNumberLabel(gaps[0]) || /^ ?\(/.test(lastGap));

  let previousKind = null;
  return runs.map((run, index) => {
    const hasWords = splitWords(gaps[index]).length > 0;
    const label = index === 0 && !hasWords ? getDetachedLabel(line, lines) : gaps[index];
    const isListItem =
      !hasWords && /[,/;&]/.test(line.text.slice(runs[index - 1]?.end - 1, run.start));
    const leadingKind = classifyNumberLabel(label) ?? (isListItem ? previousKind : null);
    previousKind = hasTrailingLabels ? trailingKinds[index] : leadingKind;
    return {
      ...run,
      kind: previousKind,
      followsNumber: index > 0 && (!hasWords || previousKind === 'phone'),
    };
  });
}

/** Completes the second number of "051 2345678 / 2345679" with the first one's area code. */
function completeListItem(run, previousNumber) {
  const digits = run.text.replace(/\D/g, '');
  const isShortened = digits.length >= 6 && digits.length < previousNumber.nationalNumber.length;
  if (!isShortened) return null;
  const [callingCode, areaCode] = previousNumber.formatInternational().split(' ');
  return (
    parseValidNumber(callingCode + areaCode + digits, []) ??
    parseValidNumber(previousNumber.number.slice(0, -digits.length) + digits, [])
  );
}

function resolvePhone(run, previousRun, countries) {
  if (run.kind === 'fax' || run.kind === 'identifier') return null;
  if (!run.kind && !run.followsNumber && OTHER_NUMBER.test(run.text)) return null;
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
 * Returns `{ phones: [{ number, isConfident }], unparsedNumbers, countries, lines }`. Numbers are in E.164
 * form, without extensions. Fax numbers are left out, and all are cut from the lines.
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
  const allCountries = detectCountries({ lines, domains, phoneCountries, defaultCountry });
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
