import groupBy from 'lodash/groupBy.js';

import { getRowGap } from '../text/layout.js';
import { isFullWord, isNamePrefix } from './nameTokens.js';

const MAX_PROMINENCE_DIFFERENCE = 0.9;
const HYPHENATED_SYLLABLES = /^\w{2,5}-\w{1,5}$/;

function joinSpans(first, second, sources = [...first.sources, ...second.sources]) {
  return { ...second, tokens: [...first.tokens, ...second.tokens], before: first.before, sources };
}

function isNameHalf({ tokens, before, after, sources }) {
  const { parts, isAddress } = sources[0].segment;
  const isWholePart =
    after.every((token) => token.isNoise || token.isCredential) && before.every(isNamePrefix);
  return isWholePart && tokens.length <= 3 && parts.length <= 2 && !isAddress;
}

/** "Lee, Ann", and the Korean "Gil, Hyeon-U" and "Seok Won, Pyo". */
function isCommaName(first, second) {
  if (first.tokens.length + second.tokens.length > 4) return false;
  if (first.nextPart !== second.part || !second.part.separator.startsWith(',')) return false;
  if (second.part.places.length > 0 || second.tokens[0].isGenerationSuffix) return false;
  const [firstWords, secondWords] = [first, second].map(({ tokens }) => tokens.filter(isFullWord));
  const isSyllable = (words) =>
    words.length === 1 &&
    words[0].isFamilyName &&
    words[0].key.length <= 5 &&
    !words[0].isCredential;
  return (
    (firstWords.length === 1 &&
      (second.tokens[0].isGivenName || HYPHENATED_SYLLABLES.test(second.tokens[0].text))) ||
    (isSyllable(firstWords) && !second.part.hasRole && !second.tokens[0].isCredential) ||
    isSyllable(secondWords)
  );
}

/** Puts a given name that follows the comma first. East Asian names keep their printed order. */
function joinCommaName(first, second) {
  const { segment } = first.sources[0];
  const sources = [{ segment, text: segment.text }];
  const isInverted =
    second.tokens[0].isGivenName &&
    first.tokens.filter(isFullWord).length === 1 &&
    !(first.tokens[0].isGivenName && first.part.words.length > 1);
  return isInverted ? joinSpans(second, first, sources) : joinSpans(first, second, sources);
}

function isSplitName(first, second) {
  const firstLine = first.part.line;
  const secondLine = second.part.line;
  if (
    first.nextPart ||
    second.part.separator !== '' ||
    first.tokens[0].key === second.tokens[0].key
  )
    return false;
  const sizeDifference = Math.abs(firstLine.prominence - secondLine.prominence);
  const startsWithGivenNames =
    first.tokens.length <= 2 &&
    second.tokens.length <= 2 &&
    (first.tokens.filter(isFullWord).length === 1 ||
      first.tokens.every((token) => token.isGivenName));
  const isWrappedHeading =
    second.tokens.length === 1 && sizeDifference < 0.25 && secondLine.prominence > 0.3;
  return (
    (startsWithGivenNames ? sizeDifference <= MAX_PROMINENCE_DIFFERENCE : isWrappedHeading) &&
    getRowGap(firstLine, secondLine) < 1
  );
}

/** Joins a name that is split over two lines, or printed as "Family, Given". */
export function listJoinedSpans(spans) {
  const halves = spans.filter(isNameHalf);
  if (halves.length < 2) return [];
  const halvesByLine = groupBy(halves, ({ part }) => part.line.index);
  const joinedSpans = [];
  for (const half of halves) {
    const { index, belowIndex, beforeIndex } = half.part.line;
    for (const next of halvesByLine[index] ?? []) {
      if (isCommaName(half, next)) joinedSpans.push(joinCommaName(half, next));
    }
    for (const below of halvesByLine[belowIndex] ?? []) {
      if (isSplitName(half, below)) joinedSpans.push(joinSpans(half, below));
    }
    for (const before of halvesByLine[beforeIndex] ?? []) {
      if (isSplitName(before, half)) joinedSpans.push(joinSpans(before, half));
    }
  }
  return joinedSpans;
}
