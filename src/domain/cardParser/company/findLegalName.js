import { CJK_LEGAL_FORMS } from '@metwell/core/text/legalForms';

import { getCasing, getTextKey } from '../text/words.js';
import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_PREFIXES,
  COMPANY_SUFFIXES,
} from '../vocabularies/organizations.js';

const TOKEN = /[^\s.,]+\.?/g;
const MAX_SUFFIX_TOKEN_COUNT = 7;
const legalNamesBySegment = new WeakMap();

/** "Acme AG" and "Acme Co." have a legal form; "Denver, CO 80202" and "known as" do not. */
function isAmbiguousSuffixPlausible(suffixText, followingText, segment) {
  if (/^Co\b|^Company|^COMPANY|^Oy/.test(suffixText)) return !/^[ -]?\w/.test(followingText);
  if (/^ ?[\w(]/.test(followingText) || (segment.isAddress && !followingText)) return false;
  const hasDots = !/^c\.o/.test(suffixText) && /\..*\.|\w\.\w|\//.test(suffixText);
  const followsComma = segment.text.includes(`, ${suffixText}`);
  return hasDots || (!followsComma && /[A-Z].*[A-ZŞÜ]/.test(suffixText));
}

function findSuffixEnd(segment) {
  const { text } = segment;
  const tokens = [...text.matchAll(TOKEN)].map(({ 0: token, index }) => ({
    key: getTextKey(token.replace('$', 's')),
    start: index,
    end: index + token.length,
  }));
  let suffixEnd = 0;
  for (let first = 1; first < tokens.length; first += 1) {
    // Only "& Co. KG" and the like may follow a legal form.
    if (suffixEnd > 0 && tokens[first].start > suffixEnd + 3) break;
    let key = '';
    for (const { key: tokenKey, end } of tokens.slice(first, first + MAX_SUFFIX_TOKEN_COUNT)) {
      key += tokenKey;
      if (!tokenKey) break;
      const isSuffix =
        COMPANY_SUFFIXES.has(key) ||
        (AMBIGUOUS_COMPANY_SUFFIXES.has(key) &&
          (suffixEnd > 0 ||
            isAmbiguousSuffixPlausible(
              text.slice(tokens[first].start, end),
              text.slice(end),
              segment,
            )));
      if (isSuffix) suffixEnd = Math.max(suffixEnd, end);
    }
  }
  return suffixEnd;
}

function readLegalName(segment) {
  const { text, words } = segment;
  if (segment.isCjk && CJK_LEGAL_FORMS.some((form) => text.replace(/ /g, '').includes(form))) {
    return /^.{2,}?有限公司/.exec(text)?.[0] ?? text;
  }
  if (words.length < 2) return null;
  const [firstToken] = text.split(/[ .]/);
  if (COMPANY_PREFIXES.has(words[0]) && getCasing(firstToken) !== 'lower')
    return text.split(',')[0];
  const suffixEnd = findSuffixEnd(segment);
  if (suffixEnd === 0) return null;
  // "Acme Corporation of America"
  const [qualifier = ''] = /^ of [^,|]+/i.exec(text.slice(suffixEnd)) ?? [];
  return text.slice(0, suffixEnd) + qualifier;
}

/** Returns the segment's text up to the end of its legal form, or null when it has none. */
export function findLegalName(segment) {
  if (!legalNamesBySegment.has(segment)) legalNamesBySegment.set(segment, readLegalName(segment));
  return legalNamesBySegment.get(segment);
}
