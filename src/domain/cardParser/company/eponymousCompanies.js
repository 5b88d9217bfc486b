/** Businesses that are named after the card's holder. */
import { capitalizeWords } from '../name/formatName.js';
import { isDirectlyAbove } from '../text/layout.js';
import { isGeneric } from '../text/vocabularyMatches.js';
import { splitWords } from '../text/words.js';
import { TRADES } from '../vocabularies/organizations.js';

const PRACTICE_PREFIX = /^law offices? of\b/i;

/** Returns the name's own segment where all of it is the business, as in "Ann Lee Design", or null. */
export function findEponymousSegment(name) {
  const segment = name?.sources[0]?.segment;
  if (!segment || segment.hasRole || (segment.parts.length > 1 && !segment.legalName)) return null;
  const nameWords = splitWords(name.value);
  const otherWords = segment.words.filter((word) => word.length > 2 && !nameWords.includes(word));
  if (otherWords.length === 0) return null;
  return isGeneric(otherWords) || PRACTICE_PREFIX.test(segment.text) ? segment : null;
}

/** Joins the name with the line under or over it: "Ann Lee" / "Photography", "Law Office of" / "Ann Lee". */
export function listTradeNames(segments, name) {
  const nameLine = name?.sources[0]?.segment.line;
  if (!nameLine) return [];
  const isTrade = ({ key, line }) => isDirectlyAbove(nameLine, line) && TRADES.has(key);
  const isPrefix = ({ text, line }) =>
    isDirectlyAbove(line, nameLine) && PRACTICE_PREFIX.test(text);
  return segments
    .filter((segment) => isTrade(segment) || isPrefix(segment))
    .map((segment) => ({
      value: isTrade(segment)
        ? `${name.value} ${capitalizeWords(segment.text)}`
        : `${segment.text} ${name.value}`,
      sources: [{ segment, text: segment.text }],
    }));
}
