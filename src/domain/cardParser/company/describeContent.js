import { MIN_LOGO_PROMINENCE } from '../text/layout.js';
import { NOISE_SYMBOL } from '../text/trimNoise.js';
import {
  isDictionaryWord,
  isGeneric,
  isKnownName,
  isLabelWord,
} from '../text/vocabularyMatches.js';
import { ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { IDENTIFIER_LABELS } from '../vocabularies/labels.js';
import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_SUFFIXES,
  TRADES,
} from '../vocabularies/organizations.js';
import { CREDENTIALS, HONORIFICS } from '../vocabularies/personNames.js';
import { DOMAIN_MATCH } from './measureDomainMatch.js';

const CAPITALIZED_NAME = /^[A-Z][A-Za-z'’-]{3,}(?: (?:& )?[A-Z][A-Za-z'’-]{2,})*\.?$/;
const MAX_LOWER_CASE_WORD_COUNT = 3;
const INNER_NOISE = new RegExp(`${NOISE_SYMBOL.source}|:| [b-df-hj-z] `);

function isNoise({ text, key, words, isCjk }) {
  if (isCjk) return key.length < 2;
  const hasRealWord = words.some(
    (word) => word.length > 2 && (isDictionaryWord(word) || isKnownName(word)),
  );
  if (hasRealWord) return key.length < 4;
  if (words.length > 1 && /\b[a-z]{3}/.test(text) && words.some((word) => word.length === 1))
    return true;
  const isAcronym = /^[A-Z&]{3,}(?: [A-Z.]{2,4})?$/.test(text);
  return (!isAcronym && words.every((word) => word.length < 4)) || NOISE_SYMBOL.test(text);
}

/** Matches the remains of other fields: labels, handles, degrees and damaged addresses. */
function isDetail({ text, key, words }) {
  return (
    /@\S|(?:^| )\/[a-z]|www|http|\S ?: |\baddress$/i.test(text) ||
    CREDENTIALS.has(key) ||
    words.every((word) => CREDENTIALS.has(word) || HONORIFICS.has(word)) ||
    (/\d{3}/.test(text) && words.some((word) => isLabelWord(word) || IDENTIFIER_LABELS.has(word)))
  );
}

/** A slogan has lower-case English words after its first word: "Diagnostics made simple". */
function isSlogan({ text, words, line, isSentence }) {
  if (isSentence) return words.length > 3 || line.prominence < MIN_LOGO_PROMINENCE;
  const lowerCaseWordCount = text.match(/ [a-z]{4}/g)?.length ?? 0;
  if (lowerCaseWordCount > MAX_LOWER_CASE_WORD_COUNT) return true;
  return (
    words.length > 2 &&
    lowerCaseWordCount > 0 &&
    words.every((word) => word.length < 3 || ENGLISH_WORDS.has(word))
  );
}

/** Describes the phrase's own words. A legal form or the domain outweighs most signs against it. */
export function describeContent({ content, sources }, { hasLegalForm, domainMatch, isConfirmed }) {
  const { text, words, hasOrganizationType } = content;
  const lastWord = words.at(-1);
  const hasAmbiguousLegalForm =
    hasLegalForm &&
    domainMatch === 0 &&
    AMBIGUOUS_COMPANY_SUFFIXES.has(lastWord) &&
    !lastWord.startsWith('co');
  const isGenericName = isGeneric(words);
  const isPlace =
    content.places.length > 0 && content.places.join('').replace(/_/g, '').includes(content.key);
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
    isGeneric: domainMatch < DOMAIN_MATCH.complete && isGenericName,
    isSingleGenericWord: domainMatch < 1 && words.length === 1 && isGenericName,
    isCapitalized: !isGenericName && CAPITALIZED_NAME.test(text),
    isAbbreviation: /^[A-Z]{2,4}$/.test(text),
    isAddress:
      (isPlace && domainMatch < 1) || (content.isAddress && !isConfirmed && !isOrganizationInPlace),
    isDepartment: !isConfirmed && content.isDepartment,
    isSentence: domainMatch < DOMAIN_MATCH.complete && (hasLegalForm ? 0.5 : 1) * isSlogan(content),
    hasRole: !isConfirmed && content.hasRole && !hasOrganizationType,
    isNoise: (!hasLegalForm || hasAmbiguousLegalForm) && domainMatch < 0.6 && isNoise(content),
    hasInnerNoise: content.line.isOnNoisyCard && INNER_NOISE.test(text),
    isShortAmidNoise:
      content.line.isOnNoisyCard &&
      !isConfirmed &&
      !content.isCjk &&
      words.every((word) => word.length <= 4),
    isDetail: !hasLegalForm && isDetail(content),
    extraWordCount: Math.max(
      0,
      words.filter((word) => word.length > 3).length - 3 - sources.length,
    ),
  };
}
