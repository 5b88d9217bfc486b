/** A phrase is text that could name the company: `{ content, sources, origin, continuation }`. */
import { getRowGap, indexByLine } from '../text/layout.js';
import { createSegment } from '../text/createSegment.js';
import { trimLeadingNoise, trimNoise } from '../text/trimNoise.js';
import { getTextKey } from '../text/words.js';
import { LEADING_DEGREE } from '../vocabularies/personNames.js';
import { measureContinuation } from './measureContinuation.js';
import { measureDomainMatch } from './measureDomainMatch.js';

// A partly read logo before the legal name: "ACM ACME Ltd".
const LEADING_LOGO_FRAGMENT = /^(\w{3,}) (?:\S{1,2} )?(?=\1)/i;
const LEGAL_NAME_BOUNDARY =
  / ?[|•·] ?|\d - |\d{4} (?=[\u3041-\ud7af])|[=~\\{}<>*] |\b(?:division|member|subsidiary|unit|part) of /i;

/** Returns the segment of `text`, reusing `segment` when the text is the same. */
function replaceText(segment, text) {
  return text === segment.text ? segment : createSegment(text, segment.line);
}

function removeLogoNoise(segment) {
  const trim = segment.legalName ? trimLeadingNoise : trimNoise;
  const text = segment.text
    .replace(
      /[®©]|^(?:at|AT|(?:[Pp]owered |[Bb]rokered )?by|BY|of|bei|chez|@) | (?:Headquarters|HEADQUARTERS)\b/g,
      '',
    )
    .replace(LEADING_DEGREE, '');
  return replaceText(segment, trim(text, segment.line));
}

/** Cuts what precedes the company in a line such as "12 High St | Acme Ltd". */
function createLegalContent(legalName, segment) {
  const text = legalName.split(LEGAL_NAME_BOUNDARY).pop().replace(LEADING_LOGO_FRAGMENT, '');
  return removeLogoNoise(replaceText(segment, text));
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

/** A recognizer reads the graphic before a brand as one or two characters. */
function followsLogoMark(spelling, { key }) {
  return key.endsWith(spelling.key) && key.length - spelling.key.length <= 2;
}

/** An item of a list or an address is a company only by its type or the domain. */
function listPossibleParts({ parts, isAddress }, domainLabels) {
  const isList = isAddress || parts.length > 2;
  return parts.filter(
    (part) =>
      !part.isAddress &&
      (!isList || part.hasOrganizationType || measureDomainMatch(part.words, domainLabels) > 0),
  );
}

function listSegmentPhrases(segment, domainLabels) {
  const createPhrase = (content, origin = 'segment') => ({
    content,
    sources: [{ segment, text: content.text }],
    origin,
    continuation: 0,
  });
  const legalName = segment.legalName;
  if (legalName) return [createPhrase(createLegalContent(legalName, segment))];

  const spelling = findDomainSpelling(segment, domainLabels);
  if (spelling && followsLogoMark(spelling, segment)) return [createPhrase(spelling)];

  const parts = segment.parts.length > 1 ? listPossibleParts(segment, domainLabels) : [];
  return [
    createPhrase(domainLabels.includes(segment.key) ? segment : removeLogoNoise(segment)),
    ...parts.map((part) => createPhrase(removeLogoNoise(part), 'part')),
    ...(spelling ? [createPhrase(spelling, 'excerpt')] : []),
  ];
}

function extendPhrase(phrase, segmentsByLine, domainLabels) {
  const upperLine = phrase.sources.at(-1).segment.line;
  const lower = segmentsByLine.get(upperLine.belowIndex);
  if (!lower || lower.isAddress) return null;
  if (phrase.content.key.length < 3 || lower.key.length < 3) return null;
  const { content } = phrase;
  const upper = content.line === upperLine ? content : { ...content, line: upperLine };
  const continuation = measureContinuation(upper, lower, domainLabels);
  const maxRowGap = continuation === 1 ? 1.5 : 1;
  if (continuation === 0 || getRowGap(upperLine, lower.line) > maxRowGap) return null;

  const hasAmpersand = upperLine.text.endsWith('&') || lower.line.text.startsWith('& ');
  const text = [upper.text, trimLeadingNoise(lower.legalName ?? lower.text, lower.line)].join(
    hasAmpersand ? ' & ' : ' ',
  );
  const largerLine =
    lower.line.prominence > upperLine.prominence ? lower.line : phrase.content.line;
  return {
    content: removeLogoNoise(createSegment(text, largerLine)),
    sources: [...phrase.sources, { segment: lower, text: lower.text }],
    origin: 'segment',
    continuation,
  };
}

/** Lists each segment, its parts, and names that continue over two or three lines. */
export function listCompanyPhrases(segments, domainLabels) {
  const segmentsByLine = indexByLine(segments);
  return segments.flatMap((segment) => {
    const phrases = listSegmentPhrases(segment, domainLabels);
    const twoLines = segment.isAddress
      ? null
      : extendPhrase(phrases[0], segmentsByLine, domainLabels);
    const threeLines = twoLines && extendPhrase(twoLines, segmentsByLine, domainLabels);
    return [...phrases, twoLines, threeLines].filter((phrase) => phrase?.content.key);
  });
}
