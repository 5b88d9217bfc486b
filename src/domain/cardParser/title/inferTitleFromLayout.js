import { getRowGap, isDirectlyAbove } from '../text/layout.js';
import { isBrandWord, isKnownName } from '../text/vocabularyMatches.js';
import { CREDENTIALS } from '../vocabularies/personNames.js';

const MAX_ROW_GAP = 1;
const MAX_PROMINENCE = 0.5;
// Two to four words without digits or noise symbols. A single unknown word is usually a brand.
const TITLE_SHAPE = /^[A-ZÀ-Þ][A-Za-zÀ-ɏ-]{3,}(?: (?:& )?[A-Za-zÀ-ɏ'’-]{2,}){1,3}$/;

function mayBeTitle(segment) {
  const { text, words, places } = segment;
  const isOtherField =
    segment.isAddress ||
    segment.isSentence ||
    segment.isDepartment ||
    segment.hasOrganizationType ||
    places.length > 0 ||
    words.every(isKnownName) ||
    words.some((word) => CREDENTIALS.has(word));
  // The vocabularies cover the titles that consist of frequent English words.
  return TITLE_SHAPE.test(text) && words.some(isBrandWord) && !isOtherField;
}

/** Reads the unused line under the name as a title that no vocabulary has. Returns null without one. */
export function inferTitleFromLayout(unusedSegments, name) {
  if (!name?.isConfident) return null;
  const nameLine = name.sources.at(-1).segment.line;
  const segment = unusedSegments.find(
    ({ line, text }) =>
      isDirectlyAbove(nameLine, line) &&
      text === line.text &&
      getRowGap(nameLine, line) <= MAX_ROW_GAP &&
      line.prominence <= Math.min(nameLine.prominence, MAX_PROMINENCE),
  );
  if (!segment || !mayBeTitle(segment)) return null;
  return { value: segment.text, sources: [{ segment, text: segment.text }], isConfident: false };
}
