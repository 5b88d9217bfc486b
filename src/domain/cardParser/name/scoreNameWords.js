import { sumWeights } from '../text/candidates.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';
import { isBareInitial, isFullWord } from './nameTokens.js';

const SCORES_BY_WORD_COUNT = [-9, -1.4, 1, 1.2, 1.2, -0.5, -1.5];
const SYLLABLE = /^(?:[B-DF-HJ-NP-TV-Z][aeiouy]|[AEIOU][^aeiouA-Z])$/;
const PATRONYMIC = /[ое]в(?:ич|на)$/;

const WEIGHTS = {
  startsWithGivenName: 2,
  hasLaterGivenName: 0.9,
  hasFamilyName: 1.2,
  hasInitial: 1.2,
  hasNoCommonWord: 1.4,
  hasOnlyCommonWords: -1.5,
  commonWordCount: -2.2,
  businessWordCount: -3,
  ambiguousWordCount: -2,
  roleCount: -1.5,
  noiseWordCount: -3.4,
  hasMixedCasing: -3.5,
  lacksFamilyName: -4.5,
  shortness: -3,
  strayEdgeCount: -3,
  isLowerCase: -1.5,
  hasDanglingEnd: -2.5,
  isPlace: -4,
};

const countTokens = (tokens, predicate) => tokens.filter(predicate).length;

/** "Al", "Ben" and "Le" are particles only between other words. */
function listFullWords(tokens) {
  const isOuterName = (token) =>
    token.isName && token.casing !== 'lower' && (token === tokens[0] || token === tokens.at(-1));
  return tokens.filter((token) => isFullWord(token) || (token.isParticle && isOuterName(token)));
}

function describeVocabulary(words) {
  const startsWithGivenName = Boolean(words[0]?.isGivenName);
  const isFamilyName = (token, index) =>
    token.isFamilyName &&
    (startsWithGivenName ? index > 0 : index === words.length - 1 || !token.isCommonWord);
  return {
    startsWithGivenName,
    hasLaterGivenName: !startsWithGivenName && words.some((token) => token.isGivenName),
    hasFamilyName: words.some(isFamilyName),
    hasNoCommonWord: !words.some(
      (token) => token.isCommonWord || (token.isBusinessWord && !token.isRole),
    ),
    hasOnlyCommonWords: words.every((token) => token.isCommonWord),
    // After a given name, an ordinary word is often a family name.
    commonWordCount:
      (startsWithGivenName && words.length === 2 ? 0.5 : 1) *
      countTokens(words, (token) => token.isCommonWord && !token.isName),
    // Many family names are occupations.
    businessWordCount: countTokens(
      words,
      (token) => token.isBusinessWord && !token.isName && !(startsWithGivenName && token.isRole),
    ),
    ambiguousWordCount: countTokens(words, (token) => token.isBusinessWord && token.isName),
    roleCount: countTokens(words, (token) => token.isRole && !token.isName),
    lacksFamilyName: words.length === 2 && PATRONYMIC.test(words[1].key),
  };
}

/** Returns from 0 to 1 how likely noise is to spell `tokens` by chance, as it does "Li C". */
function measureShortness(tokens) {
  if (tokens.every(({ key }) => key.length <= 2)) return 1;
  const isShort = tokens.every(({ key, casing }) => key.length <= 3 && casing !== 'none');
  return isShort && !tokens.every((token) => token.isName) ? 0.6 : 0;
}

/** Counts the short outer words that no other word matches in casing: "fay Ann Lee". */
function countStrayEdges(words) {
  const isStray = (edge) =>
    edge.key.length <= 3 &&
    (edge.casing === 'lower' ||
      !edge.isFamilyName ||
      (edge.key.length === 2 && edge !== words[0])) &&
    words.every((word) => word === edge || word.casing !== edge.casing);
  return countTokens([words[0], words.at(-1)], isStray);
}

/** An unknown syllable counts less where the name would otherwise have one word: "Ty Rasmus". */
function countNoiseWords(words) {
  const noiseWords = words.filter((token) => token.isNoise);
  const isSyllable =
    words.length === 2 && noiseWords.length === 1 && SYLLABLE.test(noiseWords[0].text);
  return isSyllable ? 0.4 : noiseWords.length;
}

/** "New York", "Atlanta GA" */
function isPlace(tokens) {
  const { text, isName } = tokens.at(-1);
  const hasStateCode = /^[A-Z]{2}$/.test(text) && !isName && tokens[0].casing === 'title';
  const placeTokens = hasStateCode ? tokens.slice(0, -1) : tokens;
  return COUNTRIES_BY_PLACE.has(placeTokens.map((token) => token.key).join('_'));
}

function describeShape(tokens, words) {
  const [firstToken, lastToken] = [tokens[0], tokens.at(-1)];
  const isOuterLetter = (token) =>
    isBareInitial(token) && (token === firstToken || token === lastToken);
  const isPartly = (predicate) => words.some(predicate) && !words.every(predicate);
  return {
    hasInitial: tokens.some((token) => token.isInitial && !isOuterLetter(token)),
    noiseWordCount: countNoiseWords(words) + (isBareInitial(firstToken) ? 0.4 : 0),
    hasMixedCasing:
      isPartly((token) => token.casing === 'lower') || isPartly((token) => /[a-z]/.test(token.key)),
    shortness: measureShortness(tokens),
    strayEdgeCount: words.length > 2 ? countStrayEdges(words) : 0,
    isLowerCase: firstToken.casing === 'lower',
    hasDanglingEnd:
      isBareInitial(lastToken) || (lastToken.isParticle && !words.includes(lastToken)),
    isPlace: isPlace(tokens),
  };
}

/** Scores how much `tokens` look like a person's name, whatever surrounds them. */
export function scoreNameWords(tokens) {
  const words = listFullWords(tokens);
  const isInitialAndWord = words.length === 1 && tokens.some((token) => token.isInitial);
  return (
    SCORES_BY_WORD_COUNT[isInitialAndWord ? 2 : words.length] +
    sumWeights(WEIGHTS, describeVocabulary(words)) +
    sumWeights(WEIGHTS, describeShape(tokens, words))
  );
}
