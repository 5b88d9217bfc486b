/** A segment is the text between the contact details of a line. Its parts lie between its separators. */
import { CJK_ROLES, ROLES } from '../vocabularies/jobTitles.js';
import { CJK_LABEL } from '../vocabularies/labels.js';
import { FAMILY_NAMES } from '../vocabularies/personNames.js';
import { createSegment } from './createSegment.js';
import { splitColumns } from './splitColumns.js';
import { isNoiseText } from './trimNoise.js';
import { isDictionaryWord, isKnownName, isLabelWord, isRoleWord } from './vocabularyMatches.js';
import { CJK_CHARACTER, getTextKey } from './words.js';

/** Replaces the text that a field has used in a line. */
export const FIELD_GAP = '\t';

const TRAILING_LABEL =
  /\b(?:(?:e-?mail|tel|phone|mob|cell|fax|url)\b[ .:-]*|mo\.[ :-]*|[a-z]{1,9}\.? ?-?: ?)$/i;
// "Ann B, Lee"
const MISREAD_INITIAL = /^((?:[A-Z][A-Za-z.]+ ){1,2}[A-Z]), (?=[A-Z][A-Za-z]{2})/;
// "Danie! Lee"
const MISREAD_FINAL_L = /\b([A-Z][a-z]{2,})[!1|\]](?= [A-Z]|$)/g;
// "Lee- Wilson"
const HALF_SPACED_HYPHEN = /([A-Za-z]+)- ([A-Za-z]+)$/;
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
    return (isKnownName(key) && key.length > 2) || isRoleWord(key) ? label : '';
  });
}

/** A recognizer can put a space inside a role: "Mana ger". */
function isSplitRole(firstWord, secondWord) {
  const role = (firstWord + secondWord).toLowerCase();
  if (secondWord && CJK_ROLES.has(role)) return true;
  if (role.length <= 5 || !ROLES.has(role)) return false;
  const words = [firstWord.toLowerCase(), secondWord.toLowerCase()];
  return !words.some(isRoleWord) && !words.every(isDictionaryWord);
}

function restoreFinalL(word, stem) {
  const key = stem.toLowerCase();
  return isKnownName(`${key}l`) && !isDictionaryWord(key) ? `${stem}l` : word;
}

function joinDoubleName(text, firstWord, secondWord) {
  const [first, second] = [firstWord, secondWord].map(getTextKey);
  const isDoubleName = FAMILY_NAMES.has(second) && !isDictionaryWord(first) && !isRoleWord(first);
  return isDoubleName ? `${firstWord}-${secondWord}` : text;
}

function repairText(text) {
  const words = text.split(' ');
  const index = words.findIndex((word, position) => isSplitRole(word, words[position + 1] ?? ''));
  const joinedText =
    index < 0
      ? text
      : text.replace(`${words[index]} ${words[index + 1]}`, words[index] + words[index + 1]);
  return joinedText
    .replace(MISREAD_INITIAL, '$1. ')
    .replace(MISREAD_FINAL_L, restoreFinalL)
    .replace(HALF_SPACED_HYPHEN, joinDoubleName);
}

/** Returns the segments between the field gaps of `text`, without noise and lone labels. */
export function splitSegments(text, line) {
  const segments = [];
  text.split(FIELD_GAP).forEach((piece, index, pieces) => {
    if (isNoiseText(piece)) return;
    const repairedText = repairText(index < pieces.length - 1 ? removeTrailingLabel(piece) : piece);
    for (const column of splitColumns(repairedText)) {
      if (column.trim().length > 1) segments.push(createSegment(column, line));
    }
  });
  return segments.filter((segment) => segment.hasRole || !isLabelOnly(segment));
}

/** Sets the `parts` of a new `segment`: segments that each have the `separator` before them. */
export function addParts(segment) {
  const pieces = segment.text.split(PART_SEPARATOR);
  for (let index = 0; index < pieces.length; index += 2) {
    const part =
      pieces.length === 1 ? segment : createSegment(pieces[index], segment.line, pieces[index - 1]);
    if (part.key) segment.parts.push(part);
  }
  return segment;
}

/** Returns `segments` without the text that `candidate` has used. */
export function removeUsedText(segments, candidate) {
  if (!candidate) return segments;
  return segments.flatMap((segment) => {
    const usedText = candidate.sources.find((source) => source.segment === segment)?.text;
    if (usedText === undefined) return segment;
    if (!segment.text.includes(usedText)) return [];
    return splitSegments(segment.text.replace(usedText, FIELD_GAP), segment.line).map(addParts);
  });
}
