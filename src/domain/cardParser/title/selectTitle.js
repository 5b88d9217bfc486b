import partition from 'lodash/partition.js';

import { DOMAIN_MATCH, measureDomainMatch } from '../company/measureDomainMatch.js';
import { measureSegmentProximity, SAME_LINE_PROXIMITY } from '../name/measureTitleProximity.js';
import { selectBestCandidate, sumWeights } from '../text/candidates.js';
import { MIN_LOGO_PROMINENCE } from '../text/layout.js';
import {
  isBrandWord,
  isDictionaryWord,
  isMisreadRole,
  isRoleWord,
  isTitleWord,
} from '../text/vocabularyMatches.js';
import { splitWords } from '../text/words.js';
import { LANDMARK_START } from '../vocabularies/addresses.js';
import { AMBIGUOUS_ROLES, ATTRIBUTIVE_ROLES } from '../vocabularies/jobTitles.js';
import { CONNECTORS } from '../vocabularies/organizations.js';
import { joinWrappedTitle } from './joinWrappedTitle.js';
import { readTitleText } from './readTitleText.js';

// A second title is usually a translation or another job, so it does not lower the confidence.
const THRESHOLDS = { minScore: 3.2, confidentScore: 7, confidentMargin: 0 };

const WEIGHTS = {
  hasRole: 5,
  hasAmbiguousRole: 2.2,
  jobFunctionShare: 2,
  hasOccupationEnding: 1,
  nameProximity: 3,
  isCompany: -4,
  isPlace: -2,
  hasOrganizationType: -1,
  isDepartment: -1.5,
  isAddress: -5.4,
  isSentence: -2,
  isSlogan: -5,
  hasDistantMisreadRole: -2,
  startsWithBrand: -1.2,
  isLogoSized: -1,
  extraWordCount: -0.5,
};

const OCCUPATION_ENDING =
  /.{3}(?:ist|ista|ician|eer|[a-z]er|[ts]or|eur|ant|[リニ]スト|[タナサダャ]ー)$/;

// Claims about the business that contain a role: "Your partner in print", "Orbis Gold Partner".
const SLOGAN =
  /^(?:your|our|we|all) |^specialists? in$|^(?:the|an?|world) (?:\w+ )?(?:leader|partner|member) (?:in|for|of)\b|(?:gold|platinum|certified|authori[sz]ed) partner$/;

const INSTITUTION = /^(?:academy|agency|association|club|college|institute|school|society|union)$/;

const hasAmbiguousRole = ({ words }) =>
  words.at(-1) !== 'office' && words.some((word) => AMBIGUOUS_ROLES.has(word));

function measureJobFunctionShare(words) {
  if (isTitleWord(words.join('_'))) return 1;
  return words.filter(isTitleWord).length / (words.length || 1);
}

/** "Student Health Center", but not "Executive Customer Services". */
function isOrganizationName({ words, hasOrganizationType, line }) {
  const [firstWord, ...otherWords] = words;
  return (
    ATTRIBUTIVE_ROLES.has(firstWord) &&
    otherWords.length > 0 &&
    !otherWords.some((word) => isRoleWord(word) || isTitleWord(word) || CONNECTORS.has(word)) &&
    (hasOrganizationType || line.prominence >= MIN_LOGO_PROMINENCE)
  );
}

/** "Harbor Teacher Training College", but not "Director of the Business School". */
function isInstitutionName({ words }) {
  return (
    INSTITUTION.test(words.at(-1)) &&
    !isRoleWord(words[0]) &&
    !isTitleWord(words[0]) &&
    !words.some((word) => CONNECTORS.has(word))
  );
}

function isCompany(part, brandLabels) {
  const matchesDomain =
    !part.words.every((word) => isRoleWord(word) || CONNECTORS.has(word)) &&
    measureDomainMatch(part.words, brandLabels) >= DOMAIN_MATCH.abbreviated;
  return (
    matchesDomain || part.legalName !== null || isOrganizationName(part) || isInstitutionName(part)
  );
}

function createCandidate(segment, nameProximity, brandLabels) {
  const roleIndex = Math.max(
    0,
    segment.parts.findIndex((part) => part.hasRole),
  );
  const part = segment.parts[roleIndex];
  const text = readTitleText(segment, roleIndex, brandLabels);
  const words = part.words.filter((word) => !CONNECTORS.has(word));
  const lastWord = words.at(-1) ?? '';
  const mayBeCompany =
    text.includes(part.text) || measureDomainMatch(part.words, brandLabels) > DOMAIN_MATCH.complete;
  const score = sumWeights(WEIGHTS, {
    hasRole: part.hasRole,
    hasAmbiguousRole:
      !part.hasRole && hasAmbiguousRole(part) && !(part.key === 'md' && nameProximity < 1),
    jobFunctionShare: part.hasRole ? 0 : measureJobFunctionShare(words),
    hasOccupationEnding: !part.hasRole && OCCUPATION_ENDING.test(lastWord),
    // A title on the name's own line is as near as one under it.
    nameProximity: part.hasRole && nameProximity === SAME_LINE_PROXIMITY ? 1 : nameProximity,
    isCompany: mayBeCompany && isCompany(part, brandLabels),
    isPlace: part.places.includes(words.join('_')),
    hasOrganizationType:
      part.hasOrganizationType && !isRoleWord(lastWord) && !words.every(isTitleWord)
        ? 2 - part.hasRole
        : 0,
    isDepartment: !part.hasRole && part.isDepartment,
    isAddress:
      /\d{2}/.test(text) || (segment.isAddress && nameProximity === 0) || LANDMARK_START.test(text),
    isSentence: part.isSentence && !isRoleWord(lastWord),
    isSlogan: SLOGAN.test(segment.words.join(' ')),
    hasDistantMisreadRole:
      nameProximity === 0 && words.some(isMisreadRole) && !words.some(isTitleWord),
    startsWithBrand:
      (!part.hasRole || nameProximity === 0) && isDictionaryWord(lastWord) && isBrandWord(words[0]),
    isLogoSized: segment.line.prominence > 0.7 && nameProximity !== SAME_LINE_PROXIMITY,
    extraWordCount: Math.max(0, words.length - 6),
  });
  return { value: text, score, sources: [{ segment, text }] };
}

/** In an English title, an unknown word is a misreading, a logo or the employer. */
function hasUnexpectedWord(text) {
  const [roles, otherWords] = partition(splitWords(text), isRoleWord);
  return roles.some(isDictionaryWord) && otherWords.some(isBrandWord);
}

/** Returns the best candidate for the job title, or null. */
export function selectTitle(segments, evidence, name) {
  const candidates = [];
  for (const segment of segments) {
    const nameProximity = name?.sources.length ? measureSegmentProximity(name.sources, segment) : 0;
    const isPossible = segment.parts.some(
      (part) => part.hasRole || nameProximity >= SAME_LINE_PROXIMITY,
    );
    if (isPossible) candidates.push(createCandidate(segment, nameProximity, evidence.brandLabels));
  }
  const title = selectBestCandidate(candidates, THRESHOLDS);
  if (!title) return null;
  const isConfident = title.isConfident && !hasUnexpectedWord(title.value);
  return { ...joinWrappedTitle(title, segments), isConfident };
}
