import { isCjkTerm } from './searchTokens.js';
import { findTokenIds } from './vocabulary.js';

const MIN_INFIX_LENGTH = 3;
const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;
const MAX_COUNTRY_CODE_LENGTH = 3;
const SUBSCRIBER_NUMBER_LENGTH = 8;

function isNumber(term) {
  return /^\d+$/.test(term);
}

/** A number is stored without the 0 or 00 that is dialled before it. */
function findNumberTokens(vocabulary, digits) {
  const tokenIds = findTokenIds(vocabulary, digits);
  if (digits[0] !== '0') return tokenIds;
  return tokenIds.concat(
    findTokenIds(vocabulary, digits.replace(/^00?/, ''), MAX_COUNTRY_CODE_LENGTH),
  );
}

/** Whether `token` continues as `term` does. A short term has to match up to the token's end. */
function matchesRest(term, termIndex, token, tokenIndex) {
  return (
    token.startsWith(term.slice(termIndex), tokenIndex) &&
    (term.length >= MIN_TYPO_PREFIX_LENGTH || term.length - termIndex === token.length - tokenIndex)
  );
}

/** Whether one replaced, extra, missing or swapped letter separates `term` from `token`. */
function matchesWithTypo(term, token) {
  if (term.length < MIN_TYPO_WORD_LENGTH && token.length < MIN_TYPO_WORD_LENGTH) return false;
  let index = 0;
  while (index < term.length && term[index] === token[index]) index += 1;

  const isSwapped = term[index] === token[index + 1] && term[index + 1] === token[index];
  return (
    matchesRest(term, index + 1, token, index + 1) ||
    matchesRest(term, index + 1, token, index) ||
    matchesRest(term, index, token, index + 1) ||
    (isSwapped && matchesRest(term, index + 2, token, index + 2))
  );
}

/** One typo leaves either half of `term` intact, unless it is where the halves meet. */
function findTypoTokens(vocabulary, term) {
  const middle = Math.ceil(term.length / 2);
  const fragments = [
    ` ${term.slice(0, middle)}`,
    ` ${term.slice(0, middle - 1)}${term[middle]}`,
    term.slice(Math.min(middle, term.length - 2)),
  ];
  return fragments.flatMap((fragment) =>
    findTokenIds(vocabulary, fragment).filter((id) => matchesWithTypo(term, vocabulary.tokens[id])),
  );
}

/** Returns the ids of the tokens that start with `term`, or contain it if it is CJK, a number or a domain. */
export function findExactTokens(vocabulary, term) {
  if (isNumber(term) && term.length >= MIN_INFIX_LENGTH) return findNumberTokens(vocabulary, term);
  return findTokenIds(vocabulary, isCjkTerm(term) || term[0] === '@' ? term : ` ${term}`);
}

/** Returns the ids of the tokens that contain `term` or match it with one typo. */
export function findApproximateTokens(vocabulary, term) {
  if (term.length < MIN_INFIX_LENGTH) return [];
  if (isNumber(term)) return findTokenIds(vocabulary, term.slice(-SUBSCRIBER_NUMBER_LENGTH));
  return findTokenIds(vocabulary, term).concat(findTypoTokens(vocabulary, term));
}
