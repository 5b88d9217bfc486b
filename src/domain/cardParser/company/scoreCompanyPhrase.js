import { sumWeights } from '../text/candidates.js';
import { isDirectlyAbove, MIN_LOGO_PROMINENCE } from '../text/layout.js';
import { NOISE_SYMBOL } from '../text/trimNoise.js';
import { isDictionaryWord, isKnownName, isLabelWord } from '../text/vocabularyMatches.js';
import { getSimilarity } from '../text/words.js';
import { ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { IDENTIFIER_LABELS } from '../vocabularies/labels.js';
import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_SUFFIXES,
  TRADES,
} from '../vocabularies/organizations.js';
import { CREDENTIALS, HONORIFICS } from '../vocabularies/personNames.js';
import { findLegalName } from './findLegalName.js';
import { isGeneric } from './listCompanyPhrases.js';
import { measureDomainMatch } from './measureDomainMatch.js';

// Small print that names a parent or a partner, not the employer.
const AFFILIATION =
  /\b(?:(?:division|member|subsidiary|unit|part|affiliate|franchisee?) of|(?:operated|owned|supported|powered) by|offered through|authori[sz]ed|^an? .+ company$)/i;

const CAPITALIZED_NAME = /^[A-Z][A-Za-z'’-]{3,}(?: (?:& )?[A-Z][A-Za-z'’-]{2,})*\.?$/;

const WEIGHTS = {
  hasLegalForm: 7,
  hasAmbiguousLegalForm: -2.5,
  isIncomplete: -5,
  hasOrganizationType: 3,
  hasTrade: 1.6,
  domainMatch: 5,
  mailboxMatch: 3,
  prominence: 1.6,
  continuation: 1.5,
  isRepeated: 0.8,
  isCapitalized: 0.6,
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
  return (!isAcronym && words.every((word) => word.length < 4)) || NOISE_SYMBOL.test(text);
}

/** Matches the remains of other fields: labels, handles, degrees and damaged addresses. */
function isDetail({ text, key, words }) {
  return (
    /@\S|www|http|\S ?: |\baddress$/i.test(text) ||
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
function describeContent({ content, sources }, { hasLegalForm, domainMatch, isConfirmed }) {
  const { text, words, hasOrganizationType } = content;
  const lastWord = words.at(-1);
  const hasAmbiguousLegalForm =
    hasLegalForm &&
    domainMatch === 0 &&
    AMBIGUOUS_COMPANY_SUFFIXES.has(lastWord) &&
    !lastWord.startsWith('co');
  const isGenericName = isGeneric(content);
  const isPlace = content.places.join('').replace(/_/g, '').includes(content.key);
  const isOrganizationInPlace =
    hasOrganizationType && content.places.length > 0 && !/\d/.test(text);
  return {
    hasAmbiguousLegalForm,
    isIncomplete:
      /^(?:of|and|for|the)$/.test(lastWord) ||
      COMPANY_SUFFIXES.has(content.key) ||
      words.every((word) => COMPANY_SUFFIXES.has(word)),
    hasOrganizationType: !hasLegalForm && hasOrganizationType,
    hasTrade: !hasOrganizationType && words.some((word) => TRADES.has(word)),
    isGeneric: domainMatch < 0.8 && isGenericName,
    isSingleGenericWord: domainMatch < 1 && words.length === 1 && isGenericName,
    isCapitalized: !isGenericName && CAPITALIZED_NAME.test(text),
    isAbbreviation: /^[A-Z]{2,4}$/.test(text),
    isAddress:
      (isPlace && domainMatch < 1) || (content.isAddress && !isConfirmed && !isOrganizationInPlace),
    isDepartment: !isConfirmed && content.isDepartment,
    isSentence: domainMatch < 0.8 && (hasLegalForm ? 0.5 : 1) * isSlogan(content),
    hasRole: !isConfirmed && content.hasRole && !hasOrganizationType,
    isNoise: (!hasLegalForm || hasAmbiguousLegalForm) && domainMatch < 0.6 && isNoise(content),
    isDetail: !hasLegalForm && isDetail(content),
    extraWordCount: Math.max(
      0,
      words.filter((word) => word.length > 3).length - 3 - sources.length,
    ),
  };
}

/** Describes the line that the phrase was taken from. */
function describeOrigin(
  { content, sources, continuation = 0, isPart, isExcerpt },
  { isConfirmed },
) {
  const [{ segment }] = sources;
  return {
    prominence: content.line.prominence,
    continuation: continuation * (sources.length - 1),
    isFirstLine: segment.line.index === 0,
    isPart: Boolean(isPart),
    isExcerpt: Boolean(isExcerpt),
    isInAddress:
      (!isConfirmed || /^\d+ /.test(segment.text)) && segment.isAddress && /\d/.test(segment.text),
    isInList: !isConfirmed && segment.parts.length > 2,
    isAffiliation: AFFILIATION.test(segment.text),
  };
}

/** Describes how the phrase relates to the rest of the card. */
function describeContext({ content, sources }, { isConfirmed, domainMatch }, card) {
  const { key, words } = content;
  const { line } = sources[0].segment;
  const followsPerson = card.personLines.some(
    (other) => other.index === line.index || isDirectlyAbove(other, line),
  );
  const isMisspellingOf = (label) =>
    !key.includes(label) && (label.startsWith(key) || getSimilarity(key, label) >= 0.75);
  return {
    isRepeated: key.length > 3 && words.every((word) => card.repeatedWords.has(word)),
    followsPerson,
    followsBadgeName: followsPerson && card.isBadge,
    isOnlyTextLeft: card.plainSegments.every((other) =>
      sources.some(({ segment }) => segment === other),
    ),
    isUnderLogo: !isConfirmed && card.captionIndexes.has(line.index),
    contradictsDomain:
      card.domainLabels.length > 0 &&
      domainMatch === 0 &&
      !isConfirmed &&
      !content.hasOrganizationType,
    isMisspelled: card.printedLabels.some(isMisspellingOf),
    // A small business often has its name before the "@" of a mail provider.
    mailboxMatch: card.domainLabels.length > 0 ? 0 : measureDomainMatch(words, card.mailboxes),
  };
}

/** Scores a phrase as the company's name. `card` is the result of `summarizeCard`. */
export function scoreCompanyPhrase(phrase, card) {
  const { content, sources } = phrase;
  const hasLegalForm = findLegalName(content) !== null;
  const domainMatch = Math.max(
    measureDomainMatch(content.words, card.domainLabels),
    sources.length > 1 ? 0.9 * measureDomainMatch(sources[0].segment.words, card.domainLabels) : 0,
  );
  const support = { hasLegalForm, domainMatch, isConfirmed: hasLegalForm || domainMatch >= 0.8 };
  return (
    sumWeights(WEIGHTS, { hasLegalForm, domainMatch }) +
    sumWeights(WEIGHTS, describeContent(phrase, support)) +
    sumWeights(WEIGHTS, describeOrigin(phrase, support)) +
    sumWeights(WEIGHTS, describeContext(phrase, support, card))
  );
}
