import { sumWeights } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { getSimilarity } from '../text/words.js';
import { describeContent } from './describeContent.js';
import { DOMAIN_MATCH, measureDomainMatch } from './measureDomainMatch.js';

// Small print that names a parent or a partner, not the employer.
const AFFILIATION =
  /\b(?:(?:division|member|subsidiary|unit|part|affiliate|franchisee?) of|(?:operated|owned|supported|powered) by|offered through|authori[sz]ed|^an? .+ company$)/;

const WEIGHTS = {
  hasLegalForm: 7,
  hasAmbiguousLegalForm: -3,
  isIncomplete: -5,
  hasOrganizationType: 3.4,
  hasTrade: 1.8,
  domainMatch: 5.5,
  mailboxMatch: 4,
  prominence: 2,
  continuation: 1.5,
  isRepeated: 0.5,
  isCapitalized: 0.8,
  isFirstLine: 0.9,
  followsPerson: 0.7,
  followsBadgeName: 2.5,
  isGeneric: -1,
  contradictsDomain: -1,
  isSingleGenericWord: -1.5,
  isMisspelled: -4.5,
  isAbbreviation: -1.3,
  isPart: -0.7,
  isExcerpt: -2,
  isInAddress: -2,
  isInList: -2,
  isAddress: -6,
  isDepartment: -3,
  isSentence: -3.5,
  isAffiliation: -4,
  hasRole: -2,
  isNoise: -3.5,
  hasInnerNoise: -2.5,
  isShortAmidNoise: -2.5,
  isDetail: -6,
  extraWordCount: -0.6,
};

/** Describes the line that the phrase was taken from. */
function describeOrigin({ content, sources, continuation, origin }, { isConfirmed }) {
  const [{ segment }] = sources;
  return {
    prominence: content.line.prominence,
    continuation: continuation * (sources.length - 1),
    isFirstLine: segment.line.index === 0,
    isPart: origin === 'part',
    isExcerpt: origin === 'excerpt',
    isInAddress:
      (!isConfirmed || /^\d+ /.test(segment.text)) && segment.isAddress && /\d/.test(segment.text),
    isInList: !isConfirmed && segment.parts.length > 2,
    isAffiliation: segment.words.length > 2 && AFFILIATION.test(segment.words.join(' ')),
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
  const hasLegalForm = content.legalName !== null;
  const domainMatch = Math.max(
    measureDomainMatch(content.words, card.domainLabels),
    sources.length > 1 ? 0.9 * measureDomainMatch(sources[0].segment.words, card.domainLabels) : 0,
  );
  const support = {
    hasLegalForm,
    domainMatch,
    isConfirmed: hasLegalForm || domainMatch >= DOMAIN_MATCH.complete,
  };
  return (
    sumWeights(WEIGHTS, { hasLegalForm, domainMatch }) +
    sumWeights(WEIGHTS, describeContent(phrase, support)) +
    sumWeights(WEIGHTS, describeOrigin(phrase, support)) +
    sumWeights(WEIGHTS, describeContext(phrase, support, card))
  );
}
