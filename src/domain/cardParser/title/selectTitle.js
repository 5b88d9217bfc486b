import partition from 'lodash/partition.js';

import { findLegalName } from '../company/findLegalName.js';
import { DOMAIN_MATCH, measureDomainMatch } from '../company/measureDomainMatch.js';
import { measureSegmentProximity, SAME_LINE_PROXIMITY } from '../name/measureTitleProximity.js';
import { selectBestCandidate, sumWeights } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import {
  isBrandWord,
  isDictionaryWord,
  isRoleWord,
  isTitleWord,
} from '../text/vocabularyMatches.js';
import { splitWords } from '../text/words.js';
import { AMBIGUOUS_ROLES, ROLE_MODIFIERS } from '../vocabularies/jobTitles.js';
import { CONNECTORS } from '../vocabularies/organizations.js';
import { readTitleText } from './readTitleText.js';

// A second title is usually a translation or another job, so it does not lower the confidence.
const THRESHOLDS = { minScore: 3.2, confidentScore: 6, confidentMargin: 0 };

const WEIGHTS = {
  hasRole: 5,
  hasAmbiguousRole: 2.2,
  jobFunctionShare: 2,
  hasOccupationEnding: 1,
  nameProximity: 3,
  isCompany: -4,
  hasOrganizationType: -1,
  isDepartment: -1.5,
  isAddress: -4,
  isSentence: -2,
  isLogoSized: -1,
  extraWordCount: -0.5,
};

const OCCUPATION_ENDING =
  /.{3}(?:ist|ista|ician|eer|[a-z]er|[ts]or|eur|ant|[リニ]スト|[タナサダャ]ー)$/;

const ADJECTIVE_ENDING = /(?:al|ic|ive|ate)$/;

const hasAmbiguousRole = ({ words }) =>
  words.at(-1) !== 'office' && words.some((word) => AMBIGUOUS_ROLES.has(word));

function createCandidate(segment, { domainLabels }, name) {
  const roleIndex = Math.max(
    0,
    segment.parts.findIndex((part) => part.hasRole),
  );
  const part = segment.parts[roleIndex];
  const nameProximity = name?.sources.length ? measureSegmentProximity(name.sources, segment) : 0;
  if (!part || (!part.hasRole && nameProximity < SAME_LINE_PROXIMITY)) return [];

  const text = readTitleText(segment, roleIndex, domainLabels);
  const words = part.words.filter((word) => !CONNECTORS.has(word));
  const lastWord = words.at(-1) ?? '';
  const isWholePart = text.includes(part.text);
  const score = sumWeights(WEIGHTS, {
    hasRole: part.hasRole,
    hasAmbiguousRole:
      !part.hasRole && hasAmbiguousRole(part) && !(part.key === 'md' && nameProximity < 1),
    jobFunctionShare: part.hasRole ? 0 : words.filter(isTitleWord).length / (words.length || 1),
    hasOccupationEnding: !part.hasRole && OCCUPATION_ENDING.test(lastWord),
    // A title on the name's own line is as near as one under it.
    nameProximity: part.hasRole && nameProximity === SAME_LINE_PROXIMITY ? 1 : nameProximity,
    isCompany:
      isWholePart &&
      (findLegalName(part) !== null ||
        (!words.every(isRoleWord) &&
          measureDomainMatch(part.words, domainLabels) >= DOMAIN_MATCH.abbreviated)),
    hasOrganizationType:
      part.hasOrganizationType && !isRoleWord(lastWord) && !words.every(isTitleWord)
        ? 2 - part.hasRole
        : 0,
    isDepartment: !part.hasRole && part.isDepartment,
    isAddress: /\d{2}/.test(text) || (segment.isAddress && nameProximity === 0),
    isSentence: part.isSentence && !isRoleWord(lastWord),
    isLogoSized: segment.line.prominence > 0.7 && nameProximity !== SAME_LINE_PROXIMITY,
    extraWordCount: Math.max(0, words.length - 6),
  });
  return { value: text, score, sources: [{ segment, text }] };
}

/** Decides whether a title wraps from `upper` to `lower`: "Head of" / "Grid Storage". */
function isWrapped(upper, lower) {
  if (!isDirectlyAbove(upper.line, lower.line) || /\d{2}/.test(upper.text + lower.text))
    return false;
  if (upper.isCjk || findLegalName(lower) || findLegalName(upper)) return false;
  const lastWord = upper.words.at(-1);
  const isRolePrefix =
    upper.words.every(isTitleWord) &&
    (ROLE_MODIFIERS.has(upper.words[0]) || (lower.words.length === 1 && upper.words.length > 1));
  return (
    (CONNECTORS.has(lastWord) && lastWord.length > 1) ||
    (/[&,/-]$/.test(upper.line.text) && (lower.hasRole || lower.words.some(isTitleWord))) ||
    /^(?:of|and|for|de|für|ds\.?) /i.test(lower.text) ||
    (lower.line.text.startsWith('& ') && (lower.hasRole || lower.words.some(isTitleWord))) ||
    (upper.words.includes('of') && ADJECTIVE_ENDING.test(lastWord) && lower.isDepartment) ||
    (isRolePrefix && !upper.hasRole && lower.hasRole)
  );
}

function joinWrappedLines(title, segments) {
  const [{ segment }] = title.sources;
  const upper = segments.find((other) => isWrapped(other, segment));
  const lower = segments.find((other) => isWrapped(segment, other));
  if (!upper && !lower) return title;
  const wrappedSegments = [upper, segment, lower].filter(Boolean);
  const texts = wrappedSegments.map(({ text, line }, index) => {
    const prefix = index > 0 && line.text.startsWith('& ') ? '& ' : '';
    const suffix = index < wrappedSegments.length - 1 ? / ?[&,/-]$/.exec(line.text)?.[0] : '';
    return prefix + text + (suffix ?? '');
  });
  const sources = wrappedSegments.map((wrapped) => ({ segment: wrapped, text: wrapped.text }));
  return { ...title, value: texts.join(' '), sources };
}

/** In an English title, an unknown word is a misreading, a logo or the employer. */
function hasUnexpectedWord(text) {
  const [roles, otherWords] = partition(splitWords(text), isRoleWord);
  return roles.some(isDictionaryWord) && otherWords.some(isBrandWord);
}

/** Returns the best candidate for the job title, or null. */
export function selectTitle(segments, evidence, name) {
  const candidates = segments.flatMap((segment) => createCandidate(segment, evidence, name));
  const title = selectBestCandidate(candidates, THRESHOLDS);
  if (!title) return null;
  const isConfident = title.isConfident && !hasUnexpectedWord(title.value);
  return { ...joinWrappedLines(title, segments), isConfident };
}
