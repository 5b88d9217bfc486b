import { sumWeights } from '../text/candidates.js';
import { isDirectlyAbove, MIN_LOGO_PROMINENCE } from '../text/layout.js';
import { isDictionaryWord, isKnownName, isLabelWord } from '../text/vocabularyMatches.js';
import { getSimilarity } from '../text/words.js';
import { ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { IDENTIFIER_LABELS } from '../vocabularies/labels.js';
import { TRADES } from '../vocabularies/organizations.js';
import { CREDENTIALS, HONORIFICS } from '../vocabularies/personNames.js';
import { findLegalName } from './findLegalName.js';
import { isGeneric } from './listCompanyPhrases.js';
import { measureDomainEcho } from './measureDomainEcho.js';

// Small print that names a parent or a partner, not the employer.
const AFFILIATION =
  /\b(?:(?:division|member|subsidiary|unit|part|affiliate|franchisee?) of|(?:operated|owned|supported|powered) by|offered through|authori[sz]ed|^an? .+ company$)/i;

const WEIGHTS = {
  hasLegalForm: 7,
  hasOrganizationType: 3,
  hasTrade: 1.6,
  domainEcho: 5,
  prominence: 1.6,
  continuation: 1.5,
  isRepeated: 0.8,
  isFirstLine: 0.6,
  followsPerson: 0.7,
  followsBadgeName: 2.5,
  isOnlyTextLeft: 1,
  isGeneric: -1,
  isUnderLogo: -1,
  contradictsDomain: -0.8,
  isSingleGenericWord: -1.5,
  isMisspelled: -4.5,
  isAbbreviation: -1,
  isPart: -0.7,
  isExcerpt: -2,
  isInAddress: -2,
  isInList: -2,
  isAddress: -6,
  isDepartment: -3,
  isSentence: -3.5,
  isAffiliation: -4,
  hasRole: -2.5,
  isNoise: -3.5,
  isDetail: -6,
  extraWordCount: -0.6,
};

function isNoise({ text, key, words, isCjk }) {
  if (isCjk) return key.length < 2;
  const hasRealWord = words.some(
    (word) => word.length > 2 && (isDictionaryWord(word) || isKnownName(word)),
  );
  if (hasRealWord) return key.length < 4;
  if (words.length > 1 && /\b[a-z]{3}/.test(text) && words.some((word) => word.length === 1))
    return true;
  const isAcronym = /^[A-Z&]{3,}$/.test(text);
  return (!isAcronym && words.every((word) => word.length < 4)) || /[=~^\\{}<>[\]¥£¢§%]/.test(text);
}

/** Matches the remains of other fields: labels, handles, degrees and damaged addresses. */
function isDetail({ text, key, words }) {
  return (
    /@\S|www|http|\S ?: /i.test(text) ||
    CREDENTIALS.has(key) ||
    words.every((word) => CREDENTIALS.has(word) || HONORIFICS.has(word)) ||
    (/\d{3}/.test(text) && words.some((word) => isLabelWord(word) || IDENTIFIER_LABELS.has(word)))
  );
}

/** A slogan has lower-case English words after its first word: "Diagnostics made simple". */
function isSlogan({ text, words, line, isSentence }) {
  if (isSentence) return words.length > 3 || line.prominence < MIN_LOGO_PROMINENCE;
  const lowerCaseWords = text.match(/ [a-z]{4,}/g) ?? [];
  const isEnglish = words.every((word) => word.length < 3 || ENGLISH_WORDS.has(word));
  return isEnglish && words.length > 2 && lowerCaseWords.length > 0;
}

/** Describes the phrase's own words. A legal form or the domain outweighs most signs against it. */
function describeContent({ content, sources }, { hasLegalForm, domainEcho, isAttested }) {
  const { text, words, hasOrganizationType } = content;
  const isGenericName = isGeneric(content);
  const isOrganizationInPlace =
    hasOrganizationType && content.places.length > 0 && !/\d/.test(text);
  return {
    hasOrganizationType: !hasLegalForm && hasOrganizationType,
    hasTrade: !hasOrganizationType && words.some((word) => TRADES.has(word)),
    isGeneric: domainEcho < 0.8 && isGenericName,
    isSingleGenericWord: domainEcho < 1 && words.length === 1 && isGenericName,
    isAbbreviation: /^[A-Z]{2,4}$/.test(text),
    isAddress:
      (content.isPlace && domainEcho < 1) ||
      (content.isAddress && !isAttested && !isOrganizationInPlace),
    isDepartment: !isAttested && content.isDepartment,
    isSentence: domainEcho < 0.8 && (hasLegalForm ? 0.5 : 1) * isSlogan(content),
    hasRole: !isAttested && content.hasRole && !hasOrganizationType,
    isNoise: !hasLegalForm && domainEcho < 0.6 && isNoise(content),
    isDetail: !hasLegalForm && isDetail(content),
    extraWordCount: Math.max(
      0,
      words.filter((word) => word.length > 3).length - 3 - sources.length,
    ),
  };
}

/** Describes the line that the phrase was taken from. */
function describeOrigin({ content, sources, continuation = 0, isPart, isExcerpt }, { isAttested }) {
  const [{ segment }] = sources;
  return {
    prominence: content.line.prominence,
    continuation: continuation * (sources.length - 1),
    isFirstLine: segment.line.index === 0,
    isPart: Boolean(isPart),
    isExcerpt: Boolean(isExcerpt),
    isInAddress: !isAttested && segment.isAddress && /\d/.test(segment.text),
    isInList: !isAttested && segment.parts.length > 2,
    isAffiliation: AFFILIATION.test(segment.text),
  };
}

/** Describes how the phrase relates to the rest of the card. */
function describeContext({ content, sources }, { isAttested, domainEcho }, card) {
  const { segments, domainLabels, personLines } = card;
  const { line } = sources[0].segment;
  const others = segments.filter((other) => !sources.some(({ segment }) => segment === other));
  const followsPerson = personLines.some(
    (other) => other.index === line.index || isDirectlyAbove(other, line),
  );
  const isRepeatedIn = (other) =>
    other.key === content.key || content.words.every((word) => other.words.includes(word));
  const isLogoAbove = (other) =>
    other.key.length > 3 &&
    other.line.prominence > line.prominence + 0.7 &&
    isDirectlyAbove(other.line, line);
  const isMisspellingOf = (label) =>
    !content.key.includes(label) &&
    segments.some((other) => other.key.includes(label)) &&
    (label.startsWith(content.key) || getSimilarity(content.key, label) >= 0.75);
  return {
    isRepeated: content.key.length > 3 && others.some(isRepeatedIn),
    followsPerson,
    followsBadgeName: followsPerson && card.isBadge,
    isOnlyTextLeft:
      personLines.length > 0 &&
      others.every((other) => other.isAddress || other.isSentence || other.key.length < 4),
    isUnderLogo: !isAttested && others.some(isLogoAbove),
    contradictsDomain:
      domainLabels.length > 0 && domainEcho === 0 && !isAttested && !content.hasOrganizationType,
    isMisspelled: domainLabels.some(isMisspellingOf),
  };
}

/** Scores a phrase as the company's name. `card` is `{ segments, domainLabels, personLines, isBadge }`. */
export function scoreCompanyPhrase(phrase, card) {
  const { content, sources } = phrase;
  const hasLegalForm = findLegalName(content) !== null;
  const domainEcho = Math.max(
    measureDomainEcho(content.words, card.domainLabels),
    sources.length > 1 ? 0.9 * measureDomainEcho(sources[0].segment.words, card.domainLabels) : 0,
  );
  const support = { hasLegalForm, domainEcho, isAttested: hasLegalForm || domainEcho >= 0.8 };
  return (
    sumWeights(WEIGHTS, { hasLegalForm, domainEcho }) +
    sumWeights(WEIGHTS, describeContent(phrase, support)) +
    sumWeights(WEIGHTS, describeOrigin(phrase, support)) +
    sumWeights(WEIGHTS, describeContext(phrase, support, card))
  );
}
