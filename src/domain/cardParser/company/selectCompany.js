import { capitalizeWords } from '../name/formatName.js';
import { selectBestCandidate, sumWeights } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { isDictionaryWord, isKnownName, isLabelWord } from '../text/vocabularyMatches.js';
import { getSimilarity, getTextKey } from '../text/words.js';
import { ENGLISH_WORDS } from '../vocabularies/englishWords.js';
import { IDENTIFIER_LABELS } from '../vocabularies/labels.js';
import { TRADES } from '../vocabularies/organizations.js';
import { CREDENTIALS, HONORIFICS } from '../vocabularies/personNames.js';
import { findLegalName } from './findLegalName.js';
import { isGeneric, listCompanyPhrases } from './listCompanyPhrases.js';
import { measureDomainEcho } from './measureDomainEcho.js';

const THRESHOLDS = { minScore: 1.2, confidentScore: 4 };
const INFERRED_NAME_SCORE = 2;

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
  isOnlyTextLeft: 1,
  isGeneric: -1,
  isUnderLogo: -1,
  contradictsDomain: -0.8,
  isSingleGenericWord: -1.5,
  isMisspelled: -4.5,
  isAbbreviation: -0.7,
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
function isSlogan({ text, words, isSentence }) {
  if (isSentence) return true;
  const lowerCaseWords = text.match(/ [a-z]{4,}/g) ?? [];
  const isEnglish = words.every((word) => word.length < 3 || ENGLISH_WORDS.has(word));
  return isEnglish && words.length > 2 && lowerCaseWords.length > 0;
}

function scorePhrase(phrase, { segments, domainLabels, personLines }) {
  const { content, sources } = phrase;
  const [{ segment }] = sources;
  const hasLegalForm = findLegalName(content) !== null;
  const domainEcho = Math.max(
    measureDomainEcho(content.words, domainLabels),
    phrase.continuation ? 0.9 * measureDomainEcho(segment.words, domainLabels) : 0,
  );
  const isAttested = hasLegalForm || domainEcho >= 0.8;
  const isElsewhere = (other) =>
    (other.key === content.key || content.words.every((word) => other.words.includes(word))) &&
    !sources.some((source) => source.segment === other);
  return sumWeights(WEIGHTS, {
    hasLegalForm,
    hasOrganizationType: !hasLegalForm && content.hasOrganizationType,
    hasTrade: !content.hasOrganizationType && content.words.some((word) => TRADES.has(word)),
    domainEcho,
    prominence: content.line.prominence,
    continuation: (phrase.continuation ?? 0) * (sources.length - 1),
    isRepeated: content.key.length > 3 && segments.some(isElsewhere),
    isFirstLine: segment.line.index === 0,
    followsPerson: personLines.some(
      (line) => line.index === segment.line.index || isDirectlyAbove(line, segment.line),
    ),
    isOnlyTextLeft:
      personLines.length > 0 &&
      segments.every(
        (other) =>
          other.isAddress || other.key.length < 4 || sources.some((s) => s.segment === other),
      ),
    isGeneric: domainEcho < 0.8 && isGeneric(content),
    isUnderLogo:
      !isAttested &&
      segments.some(
        ({ line, key }) =>
          key.length > 3 &&
          line.prominence > segment.line.prominence + 0.7 &&
          isDirectlyAbove(line, segment.line),
      ),
    contradictsDomain:
      domainLabels.length > 0 && domainEcho === 0 && !hasLegalForm && !content.hasOrganizationType,
    isSingleGenericWord: domainEcho < 1 && content.words.length === 1 && isGeneric(content),
    isMisspelled: domainLabels.some(
      (label) =>
        !content.key.includes(label) &&
        (getSimilarity(content.key, label) >= 0.75 || label.startsWith(content.key)) &&
        segments.some((other) => other.key.includes(label)),
    ),
    isAbbreviation: /^[A-Z]{2,4}$/.test(content.text),
    isPart: Boolean(phrase.isPart),
    isExcerpt: Boolean(phrase.isExcerpt),
    isInAddress: !isAttested && segment.isAddress && /\d/.test(segment.text),
    isInList: !isAttested && segment.parts.length > 2,
    isAddress:
      (content.isPlace && domainEcho < 1) ||
      (content.isAddress &&
        !isAttested &&
        (/\d/.test(content.text) || !content.hasOrganizationType || content.places.length === 0)),
    isDepartment: !isAttested && content.isDepartment,
    isSentence: domainEcho < 0.8 && (hasLegalForm ? 0.5 : 1) * isSlogan(content),
    isAffiliation: AFFILIATION.test(segment.text),
    hasRole: !isAttested && content.hasRole && !content.hasOrganizationType,
    isNoise: !hasLegalForm && domainEcho < 0.6 && isNoise(content),
    isDetail: !hasLegalForm && isDetail(content),
    extraWordCount: Math.max(
      0,
      content.words.filter((word) => word.length > 3).length - 3 - sources.length,
    ),
  });
}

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
  const nameWords = (name?.value ?? '')
    .split(' ')
    .map(getTextKey)
    .filter((word) => word.length > 2);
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
export function selectCompany(segments, { domainLabels, mainDomainLabel }, { name, title }) {
  const personLines = [name, title]
    .flatMap((field) => field?.sources ?? [])
    .map(({ segment }) => segment.line);
  const domainName = getDomainName(mainDomainLabel, name);
  const candidates = listCompanyPhrases(segments, domainLabels).map((phrase) => ({
    value: formatCompany(phrase.content, domainName),
    sources: phrase.sources,
    score: scorePhrase(phrase, { segments, domainLabels, personLines }),
  }));
  if (domainName) candidates.push({ value: domainName, sources: [], score: INFERRED_NAME_SCORE });
  return selectBestCandidate([...candidates, ...listTradeNames(segments, name)], THRESHOLDS);
}
