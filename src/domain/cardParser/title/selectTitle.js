import { findLegalName } from '../company/findLegalName.js';
import { measureDomainEcho } from '../company/measureDomainEcho.js';
import { measureSegmentProximity } from '../name/measureTitleProximity.js';
import { selectBestCandidate, sumWeights } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { isRoleWord } from '../text/vocabularyMatches.js';
import { AMBIGUOUS_ROLES, JOB_FUNCTIONS, ROLE_MODIFIERS } from '../vocabularies/jobTitles.js';
import { CONNECTORS } from '../vocabularies/organizations.js';
import { readTitleText } from './readTitleText.js';

const THRESHOLDS = { minScore: 3.2, confidentScore: 6 };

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

const hasAmbiguousRole = ({ words }) => words.some((word) => AMBIGUOUS_ROLES.has(word));
const isTitleWord = (word) => JOB_FUNCTIONS.has(word) || ROLE_MODIFIERS.has(word);

function createCandidate(segment, { domainLabels }, name) {
  const roleIndex = Math.max(
    0,
    segment.parts.findIndex((part) => part.hasRole),
  );
  const part = segment.parts[roleIndex];
  const nameProximity = name?.sources.length ? measureSegmentProximity(name.sources, segment) : 0;
  if (!part || (!part.hasRole && nameProximity < 0.8)) return [];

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
    nameProximity: part.hasRole && nameProximity === 0.8 ? 1 : nameProximity,
    isCompany:
      isWholePart &&
      (findLegalName(part) !== null ||
        (!words.every(isRoleWord) && measureDomainEcho(part.words, domainLabels) >= 0.75)),
    hasOrganizationType:
      part.hasOrganizationType && !isRoleWord(lastWord) && !words.every(isTitleWord)
        ? 2 - part.hasRole
        : 0,
    isDepartment: !part.hasRole && part.isDepartment,
    isAddress: /\d{2}/.test(text) || (segment.isAddress && nameProximity === 0),
    isSentence: part.isSentence && !isRoleWord(lastWord),
    isLogoSized: segment.line.prominence > 0.7 && nameProximity !== 0.8,
    extraWordCount: Math.max(0, words.length - 6),
  });
  return { value: text, score, sources: [{ segment, text }] };
}

/** Decides whether a title wraps from `upper` to `lower`: "Head of" / "Grid Storage". */
function isWrapped(upper, lower) {
  if (!isDirectlyAbove(upper.line, lower.line) || /\d{2}/.test(lower.text)) return false;
  if (findLegalName(lower) || findLegalName(upper)) return false;
  const lastWord = upper.words.at(-1);
  const isRolePrefix =
    upper.words.every(isTitleWord) &&
    (ROLE_MODIFIERS.has(upper.words[0]) || (lower.words.length === 1 && upper.words.length > 1));
  return (
    (CONNECTORS.has(lastWord) && lastWord.length > 1) ||
    (/[&,/-]$/.test(upper.line.text) && (lower.hasRole || lower.words.some(isTitleWord))) ||
    /^(?:of|and|for|de|für|ds\.?) /i.test(lower.text) ||
    (lower.line.text.startsWith('& ') && (lower.hasRole || lower.words.some(isTitleWord))) ||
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

/** Returns the best candidate for the job title, or null. */
export function selectTitle(segments, evidence, name) {
  const candidates = segments.flatMap((segment) => createCandidate(segment, evidence, name));
  const title = selectBestCandidate(candidates, THRESHOLDS);
  return title && joinWrappedLines(title, segments);
}
