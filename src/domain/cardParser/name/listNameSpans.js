/**
 * A span is a run of tokens that could be a name:
 * `{ tokens, before, after, part, nextPart, sources }`, where `before` and `after` are the other
 * tokens of its part.
 */
import { isDictionaryWord, isKnownName } from '../text/vocabularyMatches.js';
import { listJoinedSpans } from './listJoinedSpans.js';
import { createNameTokens, isNamePrefix } from './nameTokens.js';

const MAX_NAME_TOKEN_COUNT = 6;
const MAX_PART_TOKEN_COUNT = 12;
// The degree in "PhD Student" belongs to the title.
const ACADEMIC_ROLE = /^(?:student|candidate|researcher|scholar|fellow)$/;

function canStartName(token) {
  const isUnknownWord = token.isBusinessWord && !token.isName;
  const isHonorific = token.isHonorific && (!token.isGivenName || token.text.endsWith('.'));
  return token.isNameShaped && !isUnknownWord && !isHonorific;
}

const isNameLike = (token) =>
  token.isName || !(token.isCommonWord || token.isBusinessWord || token.isNoise);

/** One word is not a whole name beside another word of a name in the same casing. */
function isPossibleMononym(token, partTokens) {
  const isSecondWord = (other) =>
    other !== token &&
    other.casing === token.casing &&
    other.key.length > 3 &&
    other.isNameShaped &&
    !other.isBusinessWord &&
    !other.isHonorific &&
    !other.isCredential &&
    isNameLike(other);
  return (partTokens.length <= 2 || token.isGivenName) && !partTokens.some(isSecondWord);
}

/** Skips single words and runs of ordinary words inside a longer text, to save scoring them. */
function isPlausibleSpan(tokens, partTokens, { legalName }) {
  if (tokens.every((token) => token.isNoise)) return false;
  if (tokens.length === 1) return !legalName && isPossibleMononym(tokens[0], partTokens);
  return partTokens.length - tokens.length <= 1 || tokens.some(isNameLike);
}

/** Ordinary words alone are a name only when an e-mail address spells one of them. */
function mayHaveName({ words, key, isCjk }, mailboxes) {
  if (isCjk && !/[a-z]{3}/.test(key)) return false;
  return words.some(
    (word) =>
      word.length > 1 &&
      (isKnownName(word) ||
        (word.length > 2 &&
          (!isDictionaryWord(word) || mailboxes.some((box) => box.includes(word))))),
  );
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
      if (!isPlausibleSpan(spanTokens, tokens, part)) continue;
      const before = tokens.slice(0, start);
      const usedTokens = tokens.slice(
        before.every(isNamePrefix) ? 0 : start,
        tokens[end]?.isCredential && !ACADEMIC_ROLE.test(tokens[end + 1]?.key) ? end + 1 : end,
      );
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

export function listNameSpans(segments, mailboxes) {
  const spans = [];
  for (const segment of segments) {
    segment.parts.forEach((part, index, parts) => {
      if (mayHaveName(part, mailboxes))
        spans.push(...listPartSpans(segment, part, parts[index + 1]));
    });
  }
  return spans.concat(listJoinedSpans(spans));
}
