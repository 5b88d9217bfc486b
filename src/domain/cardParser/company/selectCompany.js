import { capitalizeWords } from '../name/formatName.js';
import { selectBestCandidate } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { NOISE_SYMBOL } from '../text/trimNoise.js';
import { getSimilarity, splitWords } from '../text/words.js';
import { COMPANY_PREFIXES, TRADES } from '../vocabularies/organizations.js';
import { isGeneric, listCompanyPhrases } from './listCompanyPhrases.js';
import { scoreCompanyPhrase } from './scoreCompanyPhrase.js';
import { summarizeCard } from './summarizeCard.js';

const THRESHOLDS = { minScore: 1.2, confidentScore: 4, confidentMargin: 1 };
const INFERRED_NAME_SCORE = 2;

const formatLabel = (label) => (label.length <= 3 ? label.toUpperCase() : capitalizeWords(label));

/** Repairs the misread legal forms "Itd", "lnc" and "z 0.0.". */
function repairLegalForm(text) {
  return text
    .replace(/\b[I1]td\b/, 'Ltd')
    .replace(/\b[l1]nc\b/, 'Inc')
    .replace(/\b([zd][ .]?)[0o]\. ?[0o]\b/, '$1o.o')
    .replace(/\bA\.\$/, 'A.Ş');
}

/** Returns the "Acme" of acmetools.com for "Tools Ltd", which is what an unreadable logo leaves. */
function findMissingBrand(content, domainLabels) {
  const [firstWord] = content.words;
  const label = isGeneric(content) && domainLabels.find((text) => text.indexOf(firstWord) > 1);
  return label ? formatLabel(label.slice(0, label.indexOf(firstWord))) : '';
}

/** Repairs the printed name with a domain's spelling, where a logo was garbled or not read. */
function formatCompany(content, domainLabels) {
  const isGarbled = /\w[¥£¢§€%^~=\\]\w/.test(content.text);
  const label = isGarbled && domainLabels.find((text) => getSimilarity(content.key, text) >= 0.7);
  if (label) return formatLabel(label);
  return `${findMissingBrand(content, domainLabels)} ${repairLegalForm(content.text)}`.trim();
}

/** Decides whether the right line may still have been read wrongly or in part. */
function isDoubtfulReading(content, domainLabels) {
  const { text, words, isCjk } = content;
  const isUnconfirmedShortWord =
    /^\w{1,2}\.? /.test(text) &&
    !COMPANY_PREFIXES.has(words[0]) &&
    !domainLabels.some((label) => label.startsWith(words[0]));
  const isMisspelled = (label) =>
    !label.includes(words[0]) && getSimilarity(words[0], label.slice(0, words[0].length)) >= 0.7;
  return (
    isGeneric(content) ||
    NOISE_SYMBOL.test(text) ||
    (isCjk ? words[0].length === 1 : isUnconfirmedShortWord) ||
    (domainLabels.length > 0 && domainLabels.every(isMisspelled))
  );
}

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
    value: formatCompany(best.content, domainLabels),
    sources: best.sources,
    isConfident: best.isConfident && !isDoubtfulReading(best.content, domainLabels),
  };
}
