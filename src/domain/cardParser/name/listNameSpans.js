/**
 * A span is a run of tokens that could be a name:
 * `{ tokens, before, after, part, nextPart, sources }`, where `before` and `after` are the other
 * tokens of its part.
 */
import groupBy from 'lodash/groupBy.js';

import { getRowGap } from '../text/layout.js';
import { createNameTokens, isFullWord, isNoise } from './nameTokens.js';

const MAX_NAME_TOKEN_COUNT = 6;
const MAX_PART_TOKEN_COUNT = 12;
const MAX_PROMINENCE_DIFFERENCE = 0.9;

function canStartName(token) {
  const isUnknownWord = token.isBusinessWord && !token.isName;
  const isHonorific = token.isHonorific && (!token.isGivenName || token.text.endsWith('.'));
  return token.isNameShaped && !isUnknownWord && !isHonorific;
}

/** Skips single words and runs of ordinary words inside a longer text, to save scoring them. */
function isPlausibleSpan(tokens, partTokenCount) {
  if (partTokenCount - tokens.length <= 1 && tokens.length > 1) return true;
  if (tokens.length === 1) return partTokenCount <= 2 || tokens[0].isGivenName;
  return tokens.some((token) => token.isName || !token.isCommonWord);
}

function listPartSpans(segment, part, nextPart) {
  if (part.key.length < 2) return [];
  const tokens = createNameTokens(part.text);
  if (tokens.length > MAX_PART_TOKEN_COUNT) return [];
  const spans = [];
  for (let start = 0; start < tokens.length; start += 1) {
    if (!canStartName(tokens[start])) continue;
    const lastEnd = Math.min(tokens.length, start + MAX_NAME_TOKEN_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const token = tokens[end - 1];
      if (token.isNickname) continue;
      if (!token.isNameShaped || (token.isBusinessWord && !token.isName && end - start !== 2))
        break;
      if (token.isCredential && end - start > 2) break;
      const spanTokens = tokens.slice(start, end);
      if (!isPlausibleSpan(spanTokens, tokens.length)) continue;
      const before = tokens.slice(0, start);
      const usedTokens = before.every(({ isHonorific }) => isHonorific)
        ? tokens.slice(0, end)
        : spanTokens;
      spans.push({
        tokens: spanTokens,
        before,
        after: tokens.slice(end),
        part,
        nextPart,
        sources: [{ segment, text: usedTokens.map(({ text }) => text).join(' ') }],
      });
    }
  }
  return spans;
}

function joinSpans(first, second, sources = [...first.sources, ...second.sources]) {
  return { ...second, tokens: [...first.tokens, ...second.tokens], before: first.before, sources };
}

function isNameHalf({ tokens, before, after, sources }) {
  const { parts, isAddress } = sources[0].segment;
  const isWholePart = after.every(isNoise) && before.every((token) => token.isHonorific);
  return isWholePart && tokens.length <= 2 && parts.length <= 2 && !isAddress;
}

/** "Lee, Ann" */
function isInvertedName(first, second) {
  return (
    first.nextPart === second.part &&
    second.part.separator.startsWith(',') &&
    second.tokens[0].isGivenName &&
    first.tokens.filter((token) => !token.isParticle).length === 1
  );
}

function isSplitName(first, second) {
  const firstLine = first.part.line;
  const secondLine = second.part.line;
  return (
    !first.nextPart &&
    second.part.separator === '' &&
    first.tokens[0].key !== second.tokens[0].key &&
    (first.tokens.filter(isFullWord).length === 1 ||
      first.tokens.every((token) => token.isGivenName)) &&
    Math.abs(firstLine.prominence - secondLine.prominence) <= MAX_PROMINENCE_DIFFERENCE &&
    getRowGap(firstLine, secondLine) < 1
  );
}

/** Joins a name that is split over two lines, or printed as "Family, Given". */
function listJoinedSpans(spans) {
  const halves = spans.filter(isNameHalf);
  const halvesByLine = groupBy(halves, ({ part }) => part.line.index);
  const joinedSpans = [];
  for (const half of halves) {
    const { segment } = half.sources[0];
    const { index, belowIndex, beforeIndex } = segment.line;
    for (const next of halvesByLine[index] ?? []) {
      if (!isInvertedName(half, next)) continue;
      joinedSpans.push(joinSpans(next, half, [{ segment, text: segment.text }]));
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

export function listNameSpans(segments) {
  const spans = segments.flatMap((segment) =>
    segment.parts.flatMap((part, index) => listPartSpans(segment, part, segment.parts[index + 1])),
  );
  return [...spans, ...listJoinedSpans(spans)];
}
