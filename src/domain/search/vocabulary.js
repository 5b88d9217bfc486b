/**
 * Tokens joined into one text, each between spaces, so that `indexOf` scans them all natively.
 * A token's id is its index in `tokens`, and its offset is that of the space before it.
 */
export function createVocabulary() {
  return { tokens: [], text: ' ', offsets: [0], tokenIdsByOffset: new Uint32Array(0) };
}

export function appendTokens(vocabulary, newTokens) {
  if (newTokens.length === 0) return;
  vocabulary.text += `${newTokens.join(' ')} `;
  if (vocabulary.text.length > vocabulary.tokenIdsByOffset.length) {
    const largerArray = new Uint32Array(2 * vocabulary.text.length);
    largerArray.set(vocabulary.tokenIdsByOffset);
    vocabulary.tokenIdsByOffset = largerArray;
  }
  const { tokens, offsets, tokenIdsByOffset } = vocabulary;
  for (const token of newTokens) {
    const tokenId = tokens.push(token) - 1;
    offsets.push(offsets[tokenId] + token.length + 1);
    tokenIdsByOffset.fill(tokenId, offsets[tokenId], offsets[tokenId + 1]);
  }
}

/**
 * Returns the ids of the tokens that contain `fragment` at an index of at most `maxIndex`.
 * A space before or after `fragment` anchors it to a token's start or end.
 */
export function findTokenIds({ text, offsets, tokenIdsByOffset }, fragment, maxIndex = Infinity) {
  const tokenIds = [];
  let offset = text.indexOf(fragment);
  while (offset >= 0) {
    const tokenId = tokenIdsByOffset[offset];
    if (offset - offsets[tokenId] - 1 <= maxIndex) tokenIds.push(tokenId);
    offset = text.indexOf(fragment, offsets[tokenId + 1]);
  }
  return tokenIds;
}
