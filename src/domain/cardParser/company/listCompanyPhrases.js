/** A phrase is text that could name the company: `{ content, sources, ...flags }`. */
import { getRowGap, isDirectlyAbove } from '../text/layout.js';
import { createSegment } from '../text/segments.js';
import { trimNoise } from '../text/trimNoise.js';
import { isBusinessWord, isDictionaryWord } from '../text/vocabularyMatches.js';
import { getTextKey } from '../text/words.js';
import {
  AMBIGUOUS_COMPANY_SUFFIXES,
  COMPANY_SUFFIXES,
  CONNECTORS,
} from '../vocabularies/organizations.js';
import { findLegalName } from './findLegalName.js';
import { measureDomainEcho } from './measureDomainEcho.js';

// A partly read logo before the legal name: "ACM ACME Ltd".
const LEADING_LOGO_FRAGMENT = /^(\w{3,}) (?:\S{1,2} )?(?=\1)/i;
const LEGAL_NAME_BOUNDARY = / ?[|•·] ?| - |\b(?:division|member|subsidiary|unit|part) of /i;
const MIN_HEADING_PROMINENCE = 0.45;

function removeLogoNoise(segment) {
  const keepsEnd = findLegalName(segment) !== null;
  const cleanText = trimNoise(segment.text.replace(/[®©]|^(?:at|AT|bei|chez|@) /g, ''), {
    keepsEnd,
  });
  return cleanText === segment.text ? segment : createSegment(cleanText, segment.line);
}

/** Cuts what precedes the company in a line such as "12 High St | Acme Ltd". */
function createLegalContent(legalName, segment) {
  const text = legalName.split(LEGAL_NAME_BOUNDARY).pop().replace(LEADING_LOGO_FRAGMENT, '');
  return removeLogoNoise(text === segment.text ? segment : createSegment(text, segment.line));
}

/** Finds the words of a longer line that spell a domain label exactly. */
function findDomainSpelling(segment, domainLabels) {
  const label = domainLabels.find((name) => name.length > 3 && segment.key.includes(name));
  if (!label || label === segment.key) return null;
  const tokens = segment.text.split(' ');
  const keys = tokens.map(getTextKey);
  for (let start = 0; start < tokens.length; start += 1) {
    let key = '';
    for (let end = start; end < tokens.length && label.startsWith(key); end += 1) {
      key += keys[end];
      if (key === label) return createSegment(tokens.slice(start, end + 1).join(' '), segment.line);
    }
  }
  return null;
}

function listSegmentPhrases(segment, domainLabels) {
  const createPhrase = (content, flags) => ({
    content,
    sources: [{ segment, text: content.text }],
    ...flags,
  });
  const legalName = findLegalName(segment);
  if (legalName) return [createPhrase(createLegalContent(legalName, segment))];

  const spelling = findDomainSpelling(segment, domainLabels);
  const parts = segment.parts.length > 1 ? segment.parts : [];
  return [
    createPhrase(domainLabels.includes(segment.key) ? segment : removeLogoNoise(segment)),
    ...parts.map((part) => createPhrase(removeLogoNoise(part), { isPart: true })),
    ...(spelling ? [createPhrase(spelling, { isExcerpt: true })] : []),
  ];
}

/** Decides whether `segment` has no brand of its own, as in "College of Technology". */
export function isGeneric({ words }) {
  return words.every(
    (word) => isBusinessWord(word) || CONNECTORS.has(word) || AMBIGUOUS_COMPANY_SUFFIXES.has(word),
  );
}

/** Returns from 0 to 1 how likely it is that `lower` continues the company name in `upper`. */
function measureContinuation(upper, lower, domainLabels) {
  const lastWord = upper.words.at(-1);
  if (COMPANY_SUFFIXES.has(lastWord) && !COMPANY_SUFFIXES.has(lower.words[0])) return 0;
  const isUnfinished =
    (CONNECTORS.has(lastWord) && lastWord.length > 1) ||
    /&$/.test(upper.line.text) ||
    /^(?:&|of |and |for )/i.test(lower.line.text);
  const lacksBrand = isGeneric({
    words: lower.words.filter((word, index) => index === 0 || word.length > 3),
  });
  if (isUnfinished || (lacksBrand && lower.words.some((word) => COMPANY_SUFFIXES.has(word))))
    return 1;
  if (lower.isSentence || lower.isDepartment || upper.isDepartment) return 0;

  const [upperEcho, lowerEcho, joinedEcho] = [
    upper.words,
    lower.words,
    [...upper.words, ...lower.words],
  ].map((words) => measureDomainEcho(words, domainLabels));
  if (joinedEcho >= 0.75 && joinedEcho > Math.max(upperEcho, lowerEcho)) return 1;
  if (upper.words.length > 3 || lower.words.length > 3 || lower.key.includes(upper.key)) return 0;
  if (lowerEcho >= 0.75 || upper.isCjk !== lower.isCjk) return 0;
  if (findLegalName(upper) || findLegalName(lower)) return 0;
  if (isGeneric(lower) && lower.parts.length === 1 && !upper.hasOrganizationType) return 0.6;
  const isCaption =
    lower.parts.length === 1 &&
    lower.words.every(isDictionaryWord) &&
    isBusinessWord(lower.words.at(-1));
  const isBrand = upper.line.prominence >= MIN_HEADING_PROMINENCE && !upper.hasOrganizationType;
  if (isBrand && isCaption && upperEcho < 1) return 0.6;
  const isLogo = Math.min(upper.line.prominence, lower.line.prominence) >= MIN_HEADING_PROMINENCE;
  return isLogo ? 0.5 : 0;
}

function extendPhrase(phrase, segments, domainLabels) {
  const upperLine = phrase.sources.at(-1).segment.line;
  const lower = segments.find(({ line }) => isDirectlyAbove(upperLine, line));
  if (!lower || lower.isAddress || getRowGap(upperLine, lower.line) > 1) return null;
  if (phrase.content.key.length < 3 || lower.key.length < 3) return null;
  const upper = { ...phrase.content, line: upperLine };
  const continuation = measureContinuation(upper, lower, domainLabels);
  if (continuation === 0) return null;

  const hasAmpersand = upperLine.text.endsWith('&') || lower.line.text.startsWith('& ');
  const text = [upper.text, findLegalName(lower) ?? lower.text].join(hasAmpersand ? ' & ' : ' ');
  const largerLine =
    lower.line.prominence > upperLine.prominence ? lower.line : phrase.content.line;
  return {
    content: removeLogoNoise(createSegment(text, largerLine)),
    sources: [...phrase.sources, { segment: lower, text: lower.text }],
    continuation,
  };
}

/** Lists each segment, its parts, and names that continue over two or three lines. */
export function listCompanyPhrases(segments, domainLabels) {
  return segments.flatMap((segment) => {
    const phrases = listSegmentPhrases(segment, domainLabels);
    const twoLines = segment.isAddress ? null : extendPhrase(phrases[0], segments, domainLabels);
    const threeLines = twoLines && extendPhrase(twoLines, segments, domainLabels);
    return [...phrases, twoLines, threeLines].filter((phrase) => phrase?.content.key);
  });
}
