const WORD_CHARACTERS = 'A-Za-z0-9À-ɏ';

/** Splits a comma-separated list of terms, which may span lines. */
export function splitTerms(terms) {
  return terms.split(',').map((term) => term.trim().replace(/\s+/g, ' '));
}

/** Returns a non-capturing regular expression group that matches any of the comma-separated `terms`. */
export function joinAlternatives(terms) {
  const longestFirst = splitTerms(terms).sort((left, right) => right.length - left.length);
  return `(?:${longestFirst.join('|')})`;
}

/**
 * Matches any of the comma-separated `terms`. Latin terms match whole words. Terms in other scripts
 * match anywhere, because those scripts attach affixes or use no spaces.
 */
export function createTermPattern(terms, flags = 'i') {
  const alternatives = splitTerms(terms)
    .sort((left, right) => right.length - left.length)
    .map((term) =>
      /[a-z]/i.test(term) ? `(?<![${WORD_CHARACTERS}])${term}(?![${WORD_CHARACTERS}])` : term,
    );
  return new RegExp(alternatives.join('|'), flags);
}

/** Matches any of the comma-separated `terms` at the start of a text, with the spaces after it. */
export function createPrefixPattern(terms) {
  return new RegExp(`^${joinAlternatives(terms)}(?![${WORD_CHARACTERS}-])\\s*`, 'i');
}

/** Returns the first key of `patternsByKey` whose pattern matches `text`, or null. */
export function findMatchingKey(patternsByKey, text) {
  return Object.keys(patternsByKey).find((key) => patternsByKey[key].test(text ?? '')) ?? null;
}

/** Applies each `[pattern, replacement]` pair to `text`, in order. */
export function applyRewrites(text, rewrites) {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Matches any of the comma-separated `terms` as a space-delimited word, in any script. */
export function createWordPattern(terms) {
  return new RegExp(`(?:^| )${joinAlternatives(terms)}(?=$|[ ,،])`, 'i');
}
