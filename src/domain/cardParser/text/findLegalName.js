import { CJK_LEGAL_FORMS } from '@metwell/core/text/legalForms';

import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_PREFIXES,
  COMPANY_SUFFIXES,
} from '../vocabularies/organizations.js';
import { getCasing, getTextKey } from './words.js';

const TOKEN = /[^\s.,]+\.?/g;
const ADDRESS = /^[^,]* \d+,|\d{5}/;
const SUFFIX_STARTS = new Set(
  [...COMPANY_SUFFIXES, ...AMBIGUOUS_COMPANY_SUFFIXES].flatMap((suffix) =>
    [...suffix].map((_, index) => suffix.slice(0, index + 1)),
  ),
);

/** "Acme AG" and "Acme Co." have a legal form; "Denver, CO 80202" and "known as" do not. */
function isPlausibleSuffix(segment, start, end) {
  const suffixText = segment.text.slice(start, end);
  const followingText = segment.text.slice(end);
  if (/^Co\b|^Company|^COMPANY|^Oy/.test(suffixText)) return !/^[ -]?\w/.test(followingText);
  if (segment.isCjk || /^ ?[\w(]/.test(followingText)) return false;
  if (segment.isAddress && !followingText) return false;
  const hasDots = !/^c\.o/.test(suffixText) && /\..*\.|\w\.\w|\//.test(suffixText);
  const followsComma = segment.text.includes(`, ${suffixText}`);
  return hasDots || (!followsComma && /[A-Z].*[A-ZŞÜ]/.test(suffixText));
}

/** Lists the runs of `keys` after the first that spell a legal form, as `{ key, first, last }`. */
function listSuffixRuns(keys) {
  const runs = [];
  for (let first = 1; first < keys.length; first += 1) {
    let key = '';
    for (let last = first; keys[last] && SUFFIX_STARTS.has(key + keys[last]); last += 1) {
      key += keys[last];
      if (COMPANY_SUFFIXES.has(key) || AMBIGUOUS_COMPANY_SUFFIXES.has(key))
        runs.push({ key, first, last });
    }
  }
  return runs;
}

/** Lists the runs of tokens that spell a legal form, as `{ key, start, end }`. "S. p. A." is one. */
function listSuffixes(text) {
  const tokens = [...text.matchAll(TOKEN)];
  const keys = tokens.map((token) => getTextKey(token[0].replace('$', 's')));
  return listSuffixRuns(keys).map(({ key, first, last }) => ({
    key,
    start: tokens[first].index,
    end: tokens[last].index + tokens[last][0].length,
  }));
}

function findSuffixEnd(segment) {
  let suffixEnd = 0;
  for (const { key, start, end } of listSuffixes(segment.text)) {
    // Only "& Co. KG" and the like may follow a legal form.
    if (suffixEnd > 0 && start > suffixEnd + 3) break;
    const isSuffix =
      COMPANY_SUFFIXES.has(key) ||
      (suffixEnd > 0
        ? !/^(?!Co)[A-Z]?[a-z]+\.?$/.test(segment.text.slice(start, end))
        : isPlausibleSuffix(segment, start, end));
    if (isSuffix) suffixEnd = Math.max(suffixEnd, end);
  }
  return suffixEnd;
}

function hasLegalPrefix({ text, words }) {
  if (words.slice(0, 3).join(' ').includes('cong ty')) return true;
  return COMPANY_PREFIXES.has(words[0]) && getCasing(text[0]) !== 'lower' && !ADDRESS.test(text);
}

/** Returns the segment's text up to the end of its legal form, or null when it has none. */
export function findLegalName(segment) {
  const { text, words } = segment;
  if (segment.isCjk && CJK_LEGAL_FORMS.some((form) => text.replace(/ /g, '').includes(form))) {
    return /^.{2,}?有限公司/.exec(text)?.[0] ?? text;
  }
  if (words.length < 2) return null;
  if (hasLegalPrefix(segment)) return text.split(',')[0];
  if (listSuffixRuns(words).length === 0 && !text.includes('$')) return null;
  const suffixEnd = findSuffixEnd(segment);
  if (suffixEnd === 0) return null;
  // "Acme Corporation of America"
  const [qualifier = ''] = /^ of [^,|]+/i.exec(text.slice(suffixEnd)) ?? [];
  return text.slice(0, suffixEnd) + qualifier;
}
