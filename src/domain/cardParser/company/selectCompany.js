import { measureMailboxMatch } from '../name/measureMailboxMatch.js';
import { selectBestCandidate } from '../text/candidates.js';
import { splitWords } from '../text/words.js';
import { findEponymousSegment, listTradeNames } from './eponymousCompanies.js';
import { formatCompany, formatLabel, isLowConfidenceReading } from './formatCompany.js';
import { listCompanyPhrases } from './listCompanyPhrases.js';
import { DOMAIN_MATCH, measureDomainMatch } from './measureDomainMatch.js';
import { scoreCompanyPhrase } from './scoreCompanyPhrase.js';
import { summarizeCard } from './summarizeCard.js';

const THRESHOLDS = { minScore: 1.4, confidentScore: 5.2, confidentMargin: 1 };
const INFERRED_NAME_SCORE = 2.8;

/** Returns the company that the domain suggests, unless the domain is the person's own name. */
function getDomainName(label, name) {
  if (!label) return null;
  const nameWords = splitWords(name?.value ?? '').filter((word) => word.length > 2);
  const isPersonal =
    nameWords.every((word) => label.includes(word)) || measureMailboxMatch(nameWords, label) > 0.9;
  return nameWords.length > 1 && isPersonal ? null : formatLabel(label);
}

/** A legal name that the domain confirms outscores any text without a legal form. */
function selectPossibleSegments(segments, domainLabels) {
  const legalSegments = segments.filter(({ legalName }) => legalName);
  const isConfirmed = ({ words }) =>
    measureDomainMatch(words, domainLabels) >= DOMAIN_MATCH.abbreviated;
  return legalSegments.some(isConfirmed) ? legalSegments : segments;
}

/** Returns the best candidate for the company, or null. */
export function selectCompany(allSegments, evidence, { name, title }) {
  const { domainLabels, mainDomainLabel, isBadge } = evidence;
  const nameWords = splitWords(name?.value ?? '');
  // A badge repeats the given name in large letters, and a social profile the whole name.
  const isRepeatedName = ({ words }) =>
    words.every((word) => nameWords.includes(word)) &&
    (words.length > 1 ? words[0] !== nameWords[0] : isBadge && words[0] === nameWords[0]);
  const eponymousSegment = findEponymousSegment(name);
  const segments = allSegments
    .filter((segment) => !isRepeatedName(segment))
    .map((segment) => (segment.line === eponymousSegment?.line ? eponymousSegment : segment));
  const card = summarizeCard(segments, evidence, { name, title });
  const domainName = getDomainName(mainDomainLabel, name);
  const possibleSegments = selectPossibleSegments(segments, domainLabels);
  const phrases = listCompanyPhrases(possibleSegments, evidence.brandLabels);
  const candidates = phrases.map((phrase) => ({
    content: phrase.content,
    sources: phrase.sources,
    score: scoreCompanyPhrase(phrase, card),
  }));
  if (domainName) candidates.push({ value: domainName, sources: [], score: INFERRED_NAME_SCORE });
  for (const { value, sources } of listTradeNames(segments, name)) {
    candidates.push({ value, sources, score: INFERRED_NAME_SCORE });
  }
  const best = selectBestCandidate(candidates, THRESHOLDS);
  if (!best?.content) return best;
  return {
    value: formatCompany(best.content, evidence),
    sources: best.sources,
    isConfident: best.isConfident && !isLowConfidenceReading(best.content, domainLabels),
  };
}
