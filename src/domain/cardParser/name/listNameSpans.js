/**
 * A span is a run of tokens that could be a name:
 * `{ tokens, before, after, part, nextPart, sources }`, where `before` and `after` are the other
 * tokens of its part.
 */
import { findLineBefore, getRowGap, isDirectlyAbove } from '../text/layout.js';
import { createNameTokens, isFullWord } from './nameTokens.js';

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

function isContinuedBy(firstLine, secondLine, lines) {
  if (Math.abs(firstLine.prominence - secondLine.prominence) > MAX_PROMINENCE_DIFFERENCE) {
    return false;
  }
  if (isDirectlyAbove(firstLine, secondLine)) return getRowGap(firstLine, secondLine) < 1;
  return findLineBefore(secondLine, lines)?.index === firstLine.index;
}

/** Joins a name that is printed on two lines, or as "Family, Given". */
function listJoinedSpans(spans, lines) {
  const halves = spans.filter(
    ({ tokens, before, after }) =>
      tokens.length <= 2 && after.length === 0 && before.every((token) => token.isHonorific),
  );
  return halves.flatMap((first) =>
    halves.flatMap((second) => {
      const [{ segment }] = first.sources;
      if (first.nextPart === second.part) {
        const isInverted =
          segment.parts.length === 2 &&
          second.part.separator.startsWith(',') &&
          second.tokens[0].isGivenName &&
          first.tokens.filter((token) => !token.isParticle).length === 1;
        return isInverted ? joinSpans(second, first, [{ segment, text: segment.text }]) : [];
      }
      const countWords = ({ tokens }) => tokens.filter(isFullWord).length;
      const isSplit =
        !first.nextPart &&
        second.part.separator === '' &&
        first.tokens[0].key !== second.tokens[0].key &&
        (countWords(first) === 1 || first.tokens.every((token) => token.isGivenName)) &&
        isContinuedBy(first.part.line, second.part.line, lines);
      return isSplit ? joinSpans(first, second) : [];
    }),
  );
}

/** An address holds a name only where columns were joined, which the e-mail address reveals. */
function mayHoldName(segment, mailboxes) {
  if (!segment.isAddress || !/^\d|[.,] ?\d/.test(segment.text)) return true;
  return segment.words.some(
    (word) => word.length > 3 && mailboxes.some((box) => box.includes(word)),
  );
}

export function listNameSpans(allSegments, { lines, mailboxes }) {
  const segments = allSegments.filter((segment) => mayHoldName(segment, mailboxes));
  const spans = segments.flatMap((segment) =>
    segment.parts.flatMap((part, index) => listPartSpans(segment, part, segment.parts[index + 1])),
  );
  return [...spans, ...listJoinedSpans(spans.filter(isShortSegmentSpan), lines)];
}

function isShortSegmentSpan({ sources: [{ segment }] }) {
  return segment.parts.length <= 2 && !segment.isAddress;
}
