/** A segment is the text between the contact details of a line. Its parts lie between its separators. */
import { ROLES } from '../vocabularies/jobTitles.js';
import { CJK_LABEL } from '../vocabularies/labels.js';
import { createSegment } from './createSegment.js';
import { splitColumns } from './splitColumns.js';
import { isDictionaryWord, isKnownName, isLabelWord, isRoleWord } from './vocabularyMatches.js';
import { CJK_CHARACTER, getTextKey } from './words.js';

/** Replaces the text that a field has used in a line. */
export const FIELD_GAP = '\t';

const TRAILING_LABEL =
  /\b(?:(?:e-?mail|tel|phone|mob|cell|fax|url)\b[ .:-]*|[a-z]{1,9}\.? ?-?: ?)$/i;
const WORD_PAIR = /\b([A-Za-z]+) (?=([A-Za-z]+))/g;
// "Ann B, Lee"
const MISREAD_INITIAL = /^((?:[A-Z][A-Za-z.]+ ){1,2}[A-Z]), (?=[A-Z][A-Za-z]{2})/;
// Punctuation, and "at" except in "Attorney at Law" and "Editor at Large".
const PART_SEPARATOR =
  /( ?[|•·¦;] ?|, ?| ?: (?!\d)| [-/*~=@«»] | (?:at(?! [Ll]a(?:w|rge))|AT(?! LA(?:W|RGE))|bei|chez) )/;

export function isLabelOnly({ words }) {
  const isCjkLabel = (word) => CJK_CHARACTER.test(word) && CJK_LABEL.test(word);
  const key = words.join('');
  return (
    words.every((word) => isLabelWord(word) || isCjkLabel(word)) ||
    (key.length <= 4 && isCjkLabel(key))
  );
}

function removeTrailingLabel(text) {
  return text.replace(TRAILING_LABEL, (label) => {
    const key = getTextKey(label);
    return isKnownName(key) || isRoleWord(key) ? label : '';
  });
}

/** Removes the space that a recognizer puts inside a role: "Mana ger". */
function joinSplitRole(match, firstWord, secondWord) {
  const words = [firstWord.toLowerCase(), secondWord.toLowerCase()];
  const role = words.join('');
  const isSplit = role.length > 5 && ROLES.has(role) && !words.some(isRoleWord);
  return isSplit && !words.every(isDictionaryWord) ? firstWord : match;
}

/** Returns the segments between the field gaps of `text`, without those that are only a label. */
export function splitSegments(text, line) {
  return text
    .replace(WORD_PAIR, joinSplitRole)
    .replace(MISREAD_INITIAL, '$1. ')
    .split(FIELD_GAP)
    .map((piece, index, pieces) => (index < pieces.length - 1 ? removeTrailingLabel(piece) : piece))
    .flatMap(splitColumns)
    .filter((piece) => piece.trim().length > 1)
    .map((piece) => createSegment(piece, line))
    .filter((segment) => segment.hasRole || !isLabelOnly(segment));
}

/** Returns `segment` with its `parts`. Each part is a segment that has the `separator` before it. */
export function addParts(segment) {
  const pieces = segment.text.split(PART_SEPARATOR);
  if (pieces.length === 1) return { ...segment, parts: [segment] };
  const parts = [];
  for (let index = 0; index < pieces.length; index += 2) {
    parts.push(createSegment(pieces[index], segment.line, pieces[index - 1]));
  }
  return { ...segment, parts: parts.filter((part) => part.key) };
}

/** Returns `segments` without the text that `candidate` has used. */
export function removeUsedText(segments, candidate) {
  return segments.flatMap((segment) => {
    const usedText = candidate?.sources.find((source) => source.segment === segment)?.text;
    if (usedText === undefined) return segment;
    if (!segment.text.includes(usedText)) return [];
    return splitSegments(segment.text.replace(usedText, FIELD_GAP), segment.line).map(addParts);
  });
}
