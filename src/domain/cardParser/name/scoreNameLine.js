import { sumWeights } from '../text/candidates.js';
import { listPhrases } from '../text/vocabularyMatches.js';
import { FREQUENT_ROLE, ROLES } from '../vocabularies/jobTitles.js';
import { AMBIGUOUS_COMPANY_SUFFIXES, COMPANY_SUFFIXES } from '../vocabularies/organizations.js';
import { CREDENTIALS, INVOCATION, LEADING_DEGREE } from '../vocabularies/personNames.js';
import { countCutWords } from './countCutWords.js';

const INTRODUCTION = /^(?:call|contact|ask for)$/;

const WEIGHTS = {
  hasHonorific: 3.4,
  hasCredential: 3.5,
  cutWordCount: -2.5,
  otherWordCount: -0.5,
  noiseTokenCount: -0.3,
  otherPartWordCount: -1,
  shortEdgeCount: -1,
  isShortAmidNoise: -2,
  isInCompanyName: -3.5,
  isInAddress: -5.4,
  isInInvocation: -6,
  isInTitle: -3,
  isInRolePhrase: -6,
};

function isLegalForm({ key, casing }) {
  return COMPANY_SUFFIXES.has(key) || (casing === 'upper' && AMBIGUOUS_COMPANY_SUFFIXES.has(key));
}

/** A legal form or a change of casing ends a column: "Acme AG Ann Lee", "ANN LEE Acme Tools Ltd". */
function isOwnColumn({ tokens, before, after }) {
  if (tokens.length < 2) return false;
  if (before.length > 0) return after.length === 0 && isLegalForm(before.at(-1));
  if (!tokens[0].isGivenName) return false;
  const { casing } = tokens[0];
  return (
    tokens.at(-1).casing === casing &&
    after.length > 1 &&
    after[0].casing !== casing &&
    !after[0].isBusinessWord &&
    after[0].isNameShaped
  );
}

function isInCompanyName({ part, nextPart, sources }, otherTokens) {
  const isCompanyToken = ({ text, key, isBusinessWord }, index) =>
    text === '&'
      ? otherTokens[index + 1]?.casing !== 'lower' || otherTokens[index + 1].key === 'co'
      : isBusinessWord && key.length > 2;
  if (otherTokens.some(isCompanyToken) || part.legalName) return true;
  // "Hale, Whitman LLP" is one name, but "Ann Lee | Acme Ltd" is two.
  const isCommaList = nextPart?.separator.startsWith(',') && !nextPart.hasRole;
  return Boolean(isCommaList && sources[0].segment.legalName);
}

function startsWithCredential(part) {
  return part !== undefined && (CREDENTIALS.has(part.key) || LEADING_DEGREE.test(part.text));
}

function followsHonorific(before) {
  return (
    Boolean(before.at(-1)?.isHonorific) &&
    before.every((token) => token.isHonorific || token.isNoise)
  );
}

/** Counts the words in the other items of a list. */
function countOtherPartWords({ tokens, part, sources }) {
  const { segment } = sources.at(-1);
  if (segment === part) return 0;
  const isOwnWord = (word) =>
    part.words.includes(word) || tokens.some(({ words }) => words.includes(word));
  return segment.words.filter((word) => word.length > 3 && !isOwnWord(word)).length;
}

/** Counts the outer tokens that are short enough to be noise, and are no initials. */
function countShortEdges(tokens) {
  const isShort = ({ key, text, isFamilyName }) =>
    key.length <= 2 &&
    !text.includes('.') &&
    !(isFamilyName && tokens.every((token) => token.isName));
  return isShort(tokens[0]) + (isShort(tokens.at(-1)) && !tokens.at(-1).isInitial);
}

/** "Qiu Zhenlan Sales Manager": an English title has no two words that are in no dictionary. */
function isBesideEnglishTitle(tokens, otherTokens) {
  return (
    tokens.length > 1 &&
    !tokens.some((token) => token.isCommonWord || token.isBusinessWord || token.isNoise) &&
    otherTokens.some(
      (token) => token.isRole && (token.isCommonWord || FREQUENT_ROLE.test(token.key)),
    )
  );
}

/** The words of a role such as "chuyên viên" are names when they stand alone. */
function isInRolePhrase({ tokens, before, part }) {
  const roleWords = listPhrases(part.words)
    .filter((phrase) => phrase.includes('_') && ROLES.has(phrase))
    .flatMap((phrase) => phrase.split('_'));
  const hasRoleWord = (someTokens) => someTokens.some(({ key }) => roleWords.includes(key));
  return hasRoleWord(tokens) || (hasRoleWord(before) && !tokens.some(({ isName }) => isName));
}

/** Scores a span of tokens by the rest of its line. */
export function scoreNameLine(span) {
  const { tokens, before, after, part, nextPart, sources } = span;
  const isIntroduced =
    before.length > 0 &&
    tokens[0].isGivenName &&
    INTRODUCTION.test(before.map(({ key }) => key).join(' '));
  const otherTokens = (isIntroduced ? after : before.concat(after)).filter(
    (token) => !token.isHonorific && !token.isCredential,
  );
  const hasRoleBeside = otherTokens.some((token) => token.isRole);
  const precedesCredential = after[0]?.isCredential ?? startsWithCredential(nextPart);
  const { isAddress, hasRole } = sources[0].segment;
  const otherWordCount = otherTokens.filter((token) => token.key.length > 2).length;
  return sumWeights(WEIGHTS, {
    hasHonorific: isIntroduced || (!isAddress && followsHonorific(before)),
    hasCredential: !isAddress && precedesCredential && tokens.length > 1,
    cutWordCount: countCutWords(span),
    otherWordCount,
    noiseTokenCount: otherTokens.length - otherWordCount,
    otherPartWordCount: hasRole || precedesCredential ? 0 : countOtherPartWords(span),
    isShortAmidNoise: part.line.isOnNoisyCard && tokens.every(({ key }) => key.length <= 3),
    shortEdgeCount: part.line.isOnNoisyCard ? countShortEdges(tokens) : 0,
    isInCompanyName: !hasRoleBeside && !isOwnColumn(span) && isInCompanyName(span, otherTokens),
    isInAddress: part.isAddress ? 1 : 0.7 * isAddress,
    isInRolePhrase: part.hasRole && isInRolePhrase(span),
    isInInvocation: part.words.length > 2 && INVOCATION.test(part.words.join(' ')),
    isInTitle:
      hasRoleBeside &&
      !tokens.some((token) => token.isName) &&
      !isBesideEnglishTitle(tokens, otherTokens),
  });
}
