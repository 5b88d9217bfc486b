import { capitalizeWords } from '../name/formatName.js';
import { selectBestCandidate } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { splitWords } from '../text/words.js';
import { TRADES } from '../vocabularies/organizations.js';
import { formatCompany, formatLabel, isLowConfidenceReading } from './formatCompany.js';
import { listCompanyPhrases } from './listCompanyPhrases.js';
import { scoreCompanyPhrase } from './scoreCompanyPhrase.js';
import { summarizeCard } from './summarizeCard.js';

const THRESHOLDS = { minScore: 1, confidentScore: 3.5, confidentMargin: 1 };
const INFERRED_NAME_SCORE = 2;

/** Returns the company that the domain suggests, unless the domain is the person's own name. */
function getDomainName(label, name) {
  if (!label) return null;
  const nameWords = splitWords(name?.value ?? '').filter((word) => word.length > 2);
  if (nameWords.length > 1 && nameWords.every((word) => label.includes(word))) return null;
  return formatLabel(label);
}

/** Joins a sole trader's name with the trade printed under it: "Ann Lee" / "Photography". */
function listTradeNames(segments, name) {
  const nameLine = name?.sources[0]?.segment.line;
  return segments
    .filter(({ key, line }) => nameLine && TRADES.has(key) && isDirectlyAbove(nameLine, line))
    .map((segment) => ({
      value: `${name.value} ${capitalizeWords(segment.text)}`,
      sources: [{ segment, text: segment.text }],
      score: INFERRED_NAME_SCORE,
    }));
}

/** Returns the best candidate for the company, or null. */
export function selectCompany(allSegments, evidence, { name, title }) {
  const { domainLabels, mainDomainLabel, isBadge } = evidence;
  // A badge repeats the given name in large letters.
  const [givenName] = splitWords(name?.value ?? '');
  const segments = allSegments.filter(({ key }) => !isBadge || key !== givenName);
  const card = summarizeCard(segments, evidence, { name, title });
  const domainName = getDomainName(mainDomainLabel, name);
  const candidates = listCompanyPhrases(segments, domainLabels).map((phrase) => ({
    content: phrase.content,
    sources: phrase.sources,
    score: scoreCompanyPhrase(phrase, card),
  }));
  if (domainName) candidates.push({ value: domainName, sources: [], score: INFERRED_NAME_SCORE });
  const best = selectBestCandidate([...candidates, ...listTradeNames(segments, name)], THRESHOLDS);
  if (!best?.content) return best;
  return {
    value: formatCompany(best.content, evidence),
    sources: best.sources,
    isConfident: best.isConfident && !isLowConfidenceReading(best.content, domainLabels),
  };
}
