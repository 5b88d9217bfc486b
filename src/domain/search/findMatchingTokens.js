import { isCjkTerm } from './searchTokens.js';

const MIN_INFIX_LENGTH = 3;
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MAX_COUNTRY_CODE_LENGTH = 3;
const SUBSCRIBER_NUMBER_LENGTH = 8;

/** Returns the tokens that contain `fragment`. A leading space anchors it to a token's start. */
function findTokens(vocabulary, fragment) {
  const tokens = [];
  let index = vocabulary.indexOf(fragment);
  while (index >= 0) {
    const end = vocabulary.indexOf(' ', index + 1);
    tokens.push(vocabulary.slice(vocabulary.lastIndexOf(' ', index) + 1, end));
    index = vocabulary.indexOf(fragment, end);
  }
  return tokens;
}

function isNumber(term) {
  return /^\d+$/.test(term);
}

/** A number is stored without the 0 or 00 that is dialled before it. */
function findNumberTokens(vocabulary, digits) {
  const tokens = findTokens(vocabulary, digits);
  const significantDigits = digits.replace(/^00?/, '');
  if (significantDigits === digits) return tokens;
  const dialledTokens = findTokens(vocabulary, significantDigits).filter(
    (token) => token.indexOf(significantDigits) <= MAX_COUNTRY_CODE_LENGTH,
  );
  return tokens.concat(dialledTokens);
}

/** Whether one replaced, extra, missing or swapped letter separates `term` from `token`. */
function matchesWithTypo(term, token) {
  if (Math.max(term.length, token.length) < MIN_TYPO_WORD_LENGTH) return false;
  let index = 0;
  while (index < term.length && term[index] === token[index]) index += 1;

  const matchesRest = (termOffset, tokenOffset) =>
    token.startsWith(term.slice(index + termOffset), index + tokenOffset) &&
    (term.length >= MIN_TYPO_PREFIX_LENGTH ||
      term.length - termOffset === token.length - tokenOffset);
  const isSwapped = term[index] === token[index + 1] && term[index + 1] === token[index];
  return (
    matchesRest(1, 1) || matchesRest(1, 0) || matchesRest(0, 1) || (isSwapped && matchesRest(2, 2))
  );
}

/** One typo leaves either half of `term` intact, unless it swaps the letters where they meet. */
function findTypoTokens(vocabulary, term) {
  const middle = Math.ceil(term.length / 2);
  const fragments = [` ${term.slice(0, middle)}`, ` ${term.slice(0, middle - 1)}${term[middle]}`];
  fragments.push(term.slice(Math.min(middle, term.length - 2)));
  return fragments
    .flatMap((fragment) => findTokens(vocabulary, fragment))
    .filter((token) => matchesWithTypo(term, token));
}

/** Returns the tokens that start with `term`, or contain it if it is CJK, a number or a domain. */
export function findExactTokens(vocabulary, term) {
  if (isNumber(term) && term.length >= MIN_INFIX_LENGTH) return findNumberTokens(vocabulary, term);
  return findTokens(vocabulary, isCjkTerm(term) || term[0] === '@' ? term : ` ${term}`);
}

/** Returns the tokens that contain `term` or match it with one typo. */
export function findApproximateTokens(vocabulary, term) {
  if (term.length < MIN_INFIX_LENGTH) return [];
  if (isNumber(term)) return findTokens(vocabulary, term.slice(-SUBSCRIBER_NUMBER_LENGTH));
  return findTokens(vocabulary, term).concat(findTypoTokens(vocabulary, term));
}
