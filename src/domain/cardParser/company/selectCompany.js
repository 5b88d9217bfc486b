import { capitalizeWords } from '../name/formatName.js';
import { selectBestCandidate } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { getSimilarity, getTextKey, splitWords } from '../text/words.js';
import { TRADES } from '../vocabularies/organizations.js';
import { listCompanyPhrases } from './listCompanyPhrases.js';
import { scoreCompanyPhrase } from './scoreCompanyPhrase.js';

const THRESHOLDS = { minScore: 1.2, confidentScore: 4 };
const INFERRED_NAME_SCORE = 2;

/** Repairs the misread legal forms "Itd", "lnc" and "z 0.0.". */
function repairLegalForm(text) {
  return text
    .replace(/\b[I1]td\b/, 'Ltd')
    .replace(/\b[l1]nc\b/, 'Inc')
    .replace(/\b([zd][ .]?)[0o]\. ?[0o]\b/, '$1o.o')
    .replace(/\bA\.\$/, 'A.Ş');
}

/** Prefers the domain's spelling to a logo that was read with a stray symbol in it. */
function formatCompany({ text, key }, domainName) {
  const isGarbled = /\w[¥£¢§€%^~=\\]\w/.test(text);
  if (isGarbled && domainName && getSimilarity(key, getTextKey(domainName)) >= 0.7)
    return domainName;
  return repairLegalForm(text);
}

/** Returns the company that the domain suggests, unless the domain is the person's own name. */
function getDomainName(label, name) {
  if (!label) return null;
  const nameWords = splitWords(name?.value ?? '').filter((word) => word.length > 2);
  if (nameWords.length > 1 && nameWords.every((word) => label.includes(word))) return null;
  return label.length <= 3 ? label.toUpperCase() : capitalizeWords(label);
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
export function selectCompany(
  allSegments,
  { domainLabels, mainDomainLabel, isBadge },
  { name, title },
) {
  // A badge repeats the given name in large letters.
  const [givenName] = splitWords(name?.value ?? '');
  const segments = allSegments.filter(({ key }) => !isBadge || key !== givenName);
  const personLines = [name, title]
    .flatMap((field) => field?.sources ?? [])
    .map(({ segment }) => segment.line);
  const domainName = getDomainName(mainDomainLabel, name);
  const candidates = listCompanyPhrases(segments, domainLabels).map((phrase) => ({
    value: formatCompany(phrase.content, domainName),
    sources: phrase.sources,
    score: scoreCompanyPhrase(phrase, { segments, domainLabels, personLines, isBadge }),
  }));
  if (domainName) candidates.push({ value: domainName, sources: [], score: INFERRED_NAME_SCORE });
  return selectBestCandidate([...candidates, ...listTradeNames(segments, name)], THRESHOLDS);
}
