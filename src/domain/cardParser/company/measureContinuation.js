import { isBusinessWord, isDictionaryWord, isGeneric } from '../text/vocabularyMatches.js';
import { getCasing } from '../text/words.js';
import { COMPANY_SUFFIXES, CONNECTORS } from '../vocabularies/organizations.js';
import { DOMAIN_MATCH, measureDomainMatch } from './measureDomainMatch.js';

const MIN_BRAND_PROMINENCE = 0.15;
const MIN_HEADING_PROMINENCE = 0.45;

/** "Bank of" / "Elmira", or "Acme" / "Tools Ltd" */
function isWrappedName(upper, lower) {
  const lastWord = upper.words.at(-1);
  const longWords = lower.words.filter(
    (word, index) => (index === 0 || word.length > 3) && !lower.places.includes(word),
  );
  const isLegalEnding =
    (lower.legalName !== null || COMPANY_SUFFIXES.has(lower.words[0])) && isGeneric(longWords);
  return (
    isLegalEnding ||
    (CONNECTORS.has(lastWord) && lastWord.length > 1) ||
    upper.line.text.endsWith('&') ||
    /^(?:&|of |and |for )/i.test(lower.line.text)
  );
}

/** "HARBOR" / "Family Dental Care" */
function isCaption(upper, lower) {
  if (upper.hasOrganizationType || lower.parts.length > 1) return false;
  // "sales service rentals" is a list.
  if (lower.words.length > 2 && getCasing(lower.text) === 'lower') return false;
  const isTrade = lower.words.every(isDictionaryWord) && isBusinessWord(lower.words.at(-1));
  return isGeneric(lower.words) || (isTrade && upper.line.prominence > MIN_BRAND_PROMINENCE);
}

/** Returns from 0 to 1 how likely it is that `lower` continues the company name in `upper`. */
export function measureContinuation(upper, lower, domainLabels) {
  if (COMPANY_SUFFIXES.has(upper.words.at(-1)) && !COMPANY_SUFFIXES.has(lower.words[0])) return 0;
  if (upper.hasRole || (upper.words.length > 2 && upper.words.every((word) => word.length < 4)))
    return 0;
  if (isWrappedName(upper, lower)) return 1;
  if (lower.isSentence || lower.isDepartment || upper.isDepartment) return 0;

  const upperMatch = measureDomainMatch(upper.words, domainLabels);
  const lowerMatch = measureDomainMatch(lower.words, domainLabels);
  const joinedMatch = measureDomainMatch([...upper.words, ...lower.words], domainLabels);
  if (joinedMatch >= DOMAIN_MATCH.abbreviated && joinedMatch > Math.max(upperMatch, lowerMatch))
    return 1;
  if (upper.words.length > 3 || lower.words.length > 3 || lower.key.includes(upper.key)) return 0;
  if (lowerMatch >= DOMAIN_MATCH.abbreviated || upper.isCjk !== lower.isCjk) return 0;
  if (upper.legalName || lower.legalName) return 0;
  if (isCaption(upper, lower) && (upperMatch < DOMAIN_MATCH.complete || isGeneric(lower.words)))
    return 0.6;
  const isLogo = Math.min(upper.line.prominence, lower.line.prominence) >= MIN_HEADING_PROMINENCE;
  return isLogo ? 0.5 : 0;
}
