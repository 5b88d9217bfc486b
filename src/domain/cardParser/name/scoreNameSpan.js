import { measureDomainEcho } from '../company/measureDomainEcho.js';
import { findLegalName } from '../company/findLegalName.js';
import { sumWeights } from '../text/candidates.js';
import { isDirectlyAbove } from '../text/layout.js';
import { isBusinessWord } from '../text/vocabularyMatches.js';
import { TRADES } from '../vocabularies/organizations.js';
import { CREDENTIALS } from '../vocabularies/personNames.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';
import { measureMailboxEcho } from './measureMailboxEcho.js';
import { measureTitleProximity } from './measureTitleProximity.js';

const SCORES_BY_WORD_COUNT = [-9, -2, 1, 1, 0.3, -1, -2];

const PATRONYMIC = /[ое]в(?:ич|на)$/;
const MIN_LOGO_PROMINENCE = 0.9;

const WEIGHTS = {
  // The words themselves
  startsWithGivenName: 2.5,
  hasLaterGivenName: 1.3,
  hasFamilyName: 1.2,
  hasInitial: 1.2,
  hasNoCommonWord: 0.5,
  hasOnlyCommonWords: -1,
  commonWordCount: -1.3,
  businessWordCount: -3.5,
  ambiguousWordCount: -1,
  noiseWordCount: -2.2,
  hasMixedCasing: -3,
  lacksFamilyName: -3.5,
  isLowerCase: -0.8,
  hasDanglingEnd: -2.5,
  isPlace: -4,
  // The rest of the line
  hasHonorific: 3,
  hasCredential: 3,
  cutWordCount: -2.2,
  otherWordCount: -0.3,
  isInCompanyName: -3.5,
  isInAddress: -4,
  isInSentence: -1.5,
  isInTitle: -3,
  // The rest of the card
  mailboxEcho: 5.5,
  domainEcho: -3.5,
  titleProximity: 2,
  prominence: 1.5,
  captionStrength: -4.5,
  isLogoSized: -1,
  unsupportedEdge: -0.9,
  hasConfirmedInitial: 2.5,
  isJoined: -0.9,
  joinedSizeDifference: -1.5,
};

const countTokens = (tokens, predicate) => tokens.filter(predicate).length;
const isBareInitial = (token) => token.isInitial && token.text.length === 1;
const isFullWord = (token) =>
  !token.isInitial && !token.isParticle && !token.isNickname && !token.isGenerationSuffix;

function isNoise({ key, casing, isName }) {
  if (casing === 'mixed') return true;
  if (isName || casing === 'none') return false;
  return key.length <= 2 || /^[^aeiouy\u0370-\u1fff]+$|^[aeiou]+$|(.)\1\1/.test(key);
}

function describeWords(tokens) {
  // "Al", "Ben" and "Le" are particles only between other words.
  const fullWords = tokens.filter(
    (token, index) =>
      isFullWord(token) ||
      (token.isParticle &&
        token.isName &&
        token.casing !== 'lower' &&
        index % (tokens.length - 1) === 0),
  );
  const [firstWord, ...laterWords] = fullWords;
  const lastToken = tokens[tokens.length - 1];
  const initials = tokens.filter((token) => token.isInitial);
  const hasInitial = initials.some(
    (token) => token.text.includes('.') || (token !== tokens[0] && token !== lastToken),
  );
  const lowerCaseCount = countTokens(fullWords, (token) => token.casing === 'lower');
  const startsWithGivenName = Boolean(firstWord?.isGivenName);
  const scriptCount = new Set(fullWords.map(({ key }) => key < '\u0370')).size;
  return {
    wordCount: fullWords.length === 1 && initials.length > 0 ? 2 : fullWords.length,
    features: {
      startsWithGivenName,
      hasLaterGivenName: !startsWithGivenName && laterWords.some((token) => token.isGivenName),
      hasFamilyName: startsWithGivenName
        ? laterWords.some((token) => token.isFamilyName)
        : fullWords.some(
            (token) => token.isFamilyName && (token === lastToken || !token.isCommonWord),
          ),
      hasInitial,
      hasNoCommonWord: !fullWords.some((token) => token.isCommonWord),
      hasOnlyCommonWords: fullWords.every((token) => token.isCommonWord),
      commonWordCount: countTokens(fullWords, (token) => token.isCommonWord && !token.isName),
      businessWordCount: countTokens(fullWords, (token) => token.isBusinessWord && !token.isName),
      ambiguousWordCount: countTokens(fullWords, (token) => token.isBusinessWord && token.isName),
      noiseWordCount: countTokens(fullWords, isNoise) + 0.4 * isBareInitial(tokens[0]),
      hasMixedCasing: scriptCount > 1 || (lowerCaseCount > 0 && lowerCaseCount < fullWords.length),
      lacksFamilyName: fullWords.length === 2 && PATRONYMIC.test(lastToken.key),
      isLowerCase: tokens[0].casing === 'lower',
      hasDanglingEnd:
        isBareInitial(lastToken) || (lastToken.isParticle && !fullWords.includes(lastToken)),
      isPlace: COUNTRIES_BY_PLACE.has(tokens.map((token) => token.key).join('_')),
    },
  };
}

/** Decides whether the token beside a span looks like one more word of the same name. */
function isCutWord(neighbor, edgeToken) {
  if (!neighbor?.isNameShaped || neighbor.isHonorific || neighbor.isCredential) return false;
  if (neighbor.isInitial) return neighbor.text.includes('.');
  if (neighbor.isBusinessWord || isNoise(neighbor)) return false;
  return neighbor.casing === edgeToken.casing || edgeToken.isInitial || neighbor.isName;
}

function describeLine({ tokens, before, after, part, nextPart, sources }) {
  const otherTokens = [...before, ...after].filter((t) => !t.isHonorific && !t.isCredential);
  const hasRoleBeside = otherTokens.some((token) => token.isRole);
  const previousToken = before[before.length - 1];
  const followingKey = after[0]?.key ?? nextPart?.key;
  const { isAddress } = sources[0].segment;
  return {
    hasHonorific: Boolean(previousToken?.isHonorific) && before[0].isHonorific,
    hasCredential:
      !isAddress && (after[0]?.isCredential ?? CREDENTIALS.has(followingKey)) && tokens.length > 1,
    cutWordCount:
      isCutWord(previousToken, tokens[0]) + isCutWord(after[0], tokens[tokens.length - 1]),
    otherWordCount: otherTokens.length,
    isInCompanyName:
      !hasRoleBeside &&
      (otherTokens.some(
        (token) => (token.isBusinessWord && token.key.length > 2) || token.text === '&',
      ) ||
        (part.separator === '' &&
          !nextPart?.hasRole &&
          findLegalName(sources[0].segment) !== null)),
    isInAddress: part.isAddress ? 1 : 0.7 * isAddress,
    isInSentence: part.isSentence,
    isInTitle: hasRoleBeside && !tokens.some((token) => token.isName),
  };
}

/** Returns from 0 to 1 how much the next line reads like the caption of a logo: "Salon & Spa". */
function measureCaption(line, segments) {
  const caption = segments.find((segment) => isDirectlyAbove(line, segment.line));
  if (line.prominence < MIN_LOGO_PROMINENCE || !caption || caption.hasRole || caption.isAddress)
    return 0;
  if (caption.hasOrganizationType) return isBusinessWord(caption.words[0]) ? 1 : 0;
  return caption.words.some((word) => TRADES.has(word)) ? 0.5 : 0;
}

/** Weighs a third word at either end that may belong to a logo beside the name. */
function measureUnsupportedEdge(tokens, { mailboxes, domainLabels }) {
  const fullWords = tokens.filter(isFullWord);
  if (fullWords.length < 3) return 0;
  const isIn = (texts, { key }) => texts.some((text) => text.includes(key));
  const measureEdge = (token, mayBeFamilyName) => {
    if (isIn(mailboxes, token) || token.isName) return 0;
    return domainLabels.includes(token.key) ? 4 : Number(!mayBeFamilyName || token.isCommonWord);
  };
  const secondLastWord = fullWords.at(-2);
  return (
    measureEdge(fullWords[0], false) + measureEdge(fullWords.at(-1), secondLastWord.isGivenName)
  );
}

/** A letter without a dot is an initial, and not noise, when the e-mail address has it too. */
function hasConfirmedInitial(tokens, mailboxes) {
  if (tokens.length < 2 || ![tokens[0], tokens.at(-1)].some(isBareInitial)) return false;
  const key = tokens.map((token) => token.key).join('');
  const start = tokens[0].key + tokens[1].key;
  return mailboxes.some(
    (box) => box === key || (isBareInitial(tokens[0]) && box.startsWith(start)),
  );
}

/** Scores a span of tokens as the card holder's name. */
export function scoreNameSpan(span, { mailboxes, domainLabels, segments, roleSegments }) {
  const { wordCount, features } = describeWords(span.tokens);
  const words = span.tokens.flatMap((token) => token.words);
  const firstLine = span.sources[0].segment.line;
  const lastLine = span.sources[span.sources.length - 1].segment.line;
  const mailboxEcho = Math.max(0, ...mailboxes.map((box) => measureMailboxEcho(words, box)));
  const captionStrength = measureCaption(lastLine, segments);
  // Freelancers and founders have their own name as the domain.
  const isPersonal =
    wordCount > 1 && captionStrength < 1 && (mailboxEcho > 0.7 || features.startsWithGivenName);
  const cardFeatures = {
    mailboxEcho,
    captionStrength: isPersonal ? 0.5 * captionStrength : captionStrength,
    isLogoSized: !isPersonal && firstLine.prominence > 1.4,
    unsupportedEdge: measureUnsupportedEdge(span.tokens, { mailboxes, domainLabels }),
    hasConfirmedInitial: hasConfirmedInitial(span.tokens, mailboxes),
    domainEcho: (isPersonal ? 0.3 : 1) * measureDomainEcho(words, domainLabels),
    titleProximity: measureTitleProximity(span.sources, roleSegments),
    prominence: Math.min(firstLine.prominence, lastLine.prominence, 1),
    isJoined: span.sources.length > 1 ? wordCount - 1 : 0,
    joinedSizeDifference: Math.abs(firstLine.prominence - lastLine.prominence),
  };
  return (
    SCORES_BY_WORD_COUNT[wordCount] +
    sumWeights(WEIGHTS, features) +
    sumWeights(WEIGHTS, describeLine(span)) +
    sumWeights(WEIGHTS, cardFeatures)
  );
}
