import { findLegalName } from '../company/findLegalName.js';
import { sumWeights } from '../text/candidates.js';
import { CREDENTIALS, INVOCATION } from '../vocabularies/personNames.js';
import { isBareInitial, isFullWord, isNoise } from './nameTokens.js';

const WEIGHTS = {
  hasHonorific: 3,
  hasCredential: 3.5,
  cutWordCount: -2.2,
  otherWordCount: -0.3,
  isInCompanyName: -3.5,
  isInAddress: -4,
  isInSentence: -1.5,
  isInsideList: -3,
  isInInvocation: -6,
  isInTitle: -3,
};

/** An unknown word may start a company ("Orbis Marine Ltd"), or be noise beside a complete name. */
function isOtherText([neighbor, nextNeighbor], lastToken) {
  const isComplete = lastToken.key.length > 4 && (lastToken.isFamilyName || !lastToken.isGivenName);
  return Boolean(nextNeighbor?.isBusinessWord) || (isComplete && neighbor.key.length <= 3);
}

/** Decides whether the nearest of `neighbors` looks like one more word of the same name. */
function isCutWord(neighbors, edgeToken, tokens) {
  const [neighbor] = neighbors;
  if (!neighbor?.isNameShaped || neighbor.isHonorific || neighbor.isCredential) return false;
  if (neighbor.isGenerationSuffix) return true;
  if (neighbor.isInitial) return !isBareInitial(neighbor);
  if (isNoise(neighbor)) return false;
  const hasSameCasing = neighbor.casing === edgeToken.casing || edgeToken.isInitial;
  const isSingleWord = tokens.filter(isFullWord).length < 2;
  if (!neighbor.isBusinessWord) {
    if (neighbor.isName) return hasSameCasing || neighbor.key.length > 3 || neighbor.isFamilyName;
    if (isSingleWord) return hasSameCasing || neighbor.casing === 'upper';
    return hasSameCasing && !isOtherText(neighbors, tokens.at(-1));
  }
  // "Ann Singer" is one name, but "Ann Lee Singer" is a name and a title.
  const isIncomplete = isSingleWord && tokens[0].isGivenName;
  return (
    hasSameCasing &&
    neighbors.length === 1 &&
    (isIncomplete || (neighbor.isName && !neighbor.isRole))
  );
}

/** A change of casing between two runs of words is a column boundary: "ANN LEE Acme Tools Ltd". */
function isOwnColumn({ tokens, before, after }) {
  if (before.length > 0 || tokens.length < 2 || !tokens[0].isGivenName) return false;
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
      ? otherTokens[index + 1]?.casing !== 'lower'
      : isBusinessWord && key.length > 2 && !/^(?:call|contact)$/.test(key);
  if (otherTokens.some(isCompanyToken) || findLegalName(part)) return true;
  // "Hale, Whitman LLP" is one name, but "Ann Lee | Acme Ltd" is two.
  const isCommaList = nextPart?.separator.startsWith(',') && !nextPart.hasRole;
  return Boolean(isCommaList && findLegalName(sources[0].segment));
}

/** Scores a span of tokens by the rest of its line. */
export function scoreNameLine(span) {
  const { tokens, before, after, part, nextPart, sources } = span;
  const otherTokens = [...before, ...after].filter(
    (token) => !token.isHonorific && !token.isCredential,
  );
  const hasRoleBeside = otherTokens.some((token) => token.isRole);
  const precedesCredential = after[0]?.isCredential ?? CREDENTIALS.has(nextPart?.key);
  const { isAddress, hasRole } = sources[0].segment;
  return sumWeights(WEIGHTS, {
    hasHonorific:
      !isAddress && before.length > 0 && before[0].isHonorific && before.at(-1).isHonorific,
    hasCredential: !isAddress && precedesCredential && tokens.length > 1,
    cutWordCount:
      isCutWord([...before].reverse(), tokens[0], tokens) + isCutWord(after, tokens.at(-1), tokens),
    otherWordCount: otherTokens.length,
    isInCompanyName: !hasRoleBeside && !isOwnColumn(span) && isInCompanyName(span, otherTokens),
    isInAddress: part.isAddress ? 1 : 0.7 * isAddress,
    isInSentence: part.isSentence,
    isInsideList: !hasRole && [part, nextPart].every((item) => item?.separator.startsWith(',')),
    isInInvocation: INVOCATION.test(part.words.join(' ')),
    isInTitle: hasRoleBeside && !tokens.some((token) => token.isName),
  });
}
