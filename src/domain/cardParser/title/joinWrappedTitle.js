import { isDirectlyAbove } from '../text/layout.js';
import {
  isBusinessWord,
  isDictionaryWord,
  isRoleWord,
  isTitleWord,
} from '../text/vocabularyMatches.js';
import { RANKS, ROLE_MODIFIERS } from '../vocabularies/jobTitles.js';
import { CONNECTORS } from '../vocabularies/organizations.js';

const MAX_PROMINENCE_DIFFERENCE = 0.4;
const ADJECTIVE_ENDING = /(?:al|ic|ive|ate)$/;
const TRAILING_PUNCTUATION = / ?[&,/-]$/;

const hasTitleWord = ({ hasRole, words }) => hasRole || words.some(isTitleWord);
const isFieldOfWork = ({ words, hasOrganizationType, isSentence }) =>
  !hasOrganizationType && !isSentence && words.every(isDictionaryWord);

/** "Head of" / "Grid Storage", "Founder &" / "CEO", "Manager" / "(Sales)" */
function hasConnector(upper, lower) {
  const lastWord = upper.words.at(-1);
  const hasPunctuation =
    TRAILING_PUNCTUATION.test(upper.line.text) || /^(?:& |\()/.test(lower.line.text);
  return (
    (CONNECTORS.has(lastWord) && lastWord.length > 1) ||
    /^(?:(?:of|and|for|de|für|ds\.?) |d['’][a-z])/i.test(lower.text) ||
    (upper.line.text.endsWith('&') && upper.hasRole && lower.words.length === 1) ||
    (hasPunctuation &&
      hasTitleWord(upper) &&
      (hasTitleWord(lower) || (upper.parts.length === 1 && isFieldOfWork(lower))))
  );
}

/** "Senior Software" / "Engineer", "Chief Executive" / "Officer", "Owner & Web" / "Designer" */
function isSplitRole(upper, lower) {
  if (!lower.hasRole || upper.isDepartment) return false;
  const { words } = upper;
  if (words.includes('chief') && !words.includes('officer') && lower.words.includes('officer'))
    return true;
  const isTranslation = lower.words.length > 1 && !lower.words.some(isDictionaryWord);
  if (isTranslation || isRoleWord(words.at(-1))) return false;
  if (words.every(isTitleWord))
    return ROLE_MODIFIERS.has(words[0]) || (lower.words.length === 1 && words.length > 1);
  if (upper.hasRole && lower.words.length === 1 && / (?:&|and) /i.test(upper.text)) return true;
  return RANKS.has(words.at(-1)) || (RANKS.has(words[0]) && !upper.hasRole);
}

/** "Director of Business" / "Development" */
function isSplitJobFunction(upper, lower) {
  const lastWord = upper.words.at(-1);
  if (!upper.hasRole || lower.hasRole || isRoleWord(lastWord)) return false;
  if (lower.isDepartment) return upper.words.includes('of') && ADJECTIVE_ENDING.test(lastWord);
  return (
    /(?: of|,| -) \w+$/i.test(upper.text) &&
    lower.words.length === 1 &&
    isBusinessWord(lower.key) &&
    Math.abs(upper.line.prominence - lower.line.prominence) <= MAX_PROMINENCE_DIFFERENCE
  );
}

function isWrapped(upper, lower) {
  if (!isDirectlyAbove(upper.line, lower.line) || /\d{2}/.test(upper.text + lower.text))
    return false;
  if (!upper.key || upper.isCjk || lower.legalName || upper.legalName) return false;
  return (
    hasConnector(upper, lower) || isSplitRole(upper, lower) || isSplitJobFunction(upper, lower)
  );
}

/** Extends the `title` candidate with the lines above and below that it wraps from or onto. */
export function joinWrappedTitle(title, segments) {
  const [{ segment }] = title.sources;
  const upper = segments.find((other) => isWrapped(other, segment));
  const lower = segments.find((other) => isWrapped(segment, other));
  if (!upper && !lower) return title;
  const wrappedSegments = [upper, segment, lower].filter(Boolean);
  const texts = wrappedSegments.map(({ text, line }, index) => {
    const prefix = index > 0 && line.text.startsWith('& ') ? '& ' : '';
    const isLast = index === wrappedSegments.length - 1;
    const suffix = isLast ? '' : TRAILING_PUNCTUATION.exec(line.text)?.[0];
    return prefix + text + (suffix ?? '');
  });
  const sources = wrappedSegments.map((wrapped) => ({ segment: wrapped, text: wrapped.text }));
  return { ...title, value: texts.join(' '), sources };
}
