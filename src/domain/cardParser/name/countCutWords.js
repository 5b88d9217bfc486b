import { isBareInitial, isFullWord } from './nameTokens.js';

/** An unknown word may start a company ("Orbis Marine Ltd"), or be noise beside a complete name. */
function isOtherText([neighbor, nextNeighbor], lastToken) {
  const isComplete = lastToken.key.length > 4 && (lastToken.isFamilyName || !lastToken.isGivenName);
  return Boolean(nextNeighbor?.isBusinessWord) || (isComplete && neighbor.key.length <= 3);
}

/** Decides whether the nearest of `neighbors` looks like one more word of the same name. */
function isCutWord(neighbors, edgeToken, tokens) {
  const neighbor = neighbors[0];
  if (!neighbor?.isNameShaped || neighbor.isHonorific || neighbor.isCredential) return false;
  if (neighbor.isGenerationSuffix) return true;
  if (neighbor.isInitial) return !isBareInitial(neighbor);
  if (neighbor.isParticle && neighbors[1]?.isNameShaped && !neighbors[1].isBusinessWord)
    return neighbors[1].isParticle || !neighbors[1].isNoise;
  if (neighbor.isNoise) return false;
  const hasSameCasing = neighbor.casing === edgeToken.casing || edgeToken.isInitial;
  const isSingleWord = tokens.filter(isFullWord).length < 2;
  if (!neighbor.isBusinessWord) {
    if (neighbor.isName) return hasSameCasing || neighbor.key.length > 3 || neighbor.isFamilyName;
    if (isSingleWord) return hasSameCasing || neighbor.casing === 'upper';
    return hasSameCasing && !isOtherText(neighbors, tokens.at(-1));
  }
  // "Ann Singer" is one name, but "Ann Lee Singer" is a name and a title.
  const isIncomplete = isSingleWord && tokens[0].isGivenName;
  return (
    hasSameCasing &&
    neighbors.length === 1 &&
    (isIncomplete || (neighbor.isName && !neighbor.isRole))
  );
}

/** Counts the ends of a span at which it leaves out a word of the name. */
export function countCutWords({ tokens, before, after }) {
  return (
    isCutWord([...before].reverse(), tokens[0], tokens) + isCutWord(after, tokens.at(-1), tokens)
  );
}
