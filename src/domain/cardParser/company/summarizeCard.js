const MIN_LOGO_SIZE_DIFFERENCE = 0.7;

function findRepeatedWords(segments) {
  const seenWords = new Set();
  const repeatedWords = new Set();
  for (const word of segments.flatMap(({ words }) => words)) {
    (seenWords.has(word) ? repeatedWords : seenWords).add(word);
  }
  return repeatedWords;
}

/** Returns the indexes of the lines that are printed under much larger text. */
function findCaptionIndexes(segments, lines) {
  const logos = segments.filter(
    ({ key, line }) =>
      key.length > 3 &&
      line.prominence > lines[line.belowIndex]?.prominence + MIN_LOGO_SIZE_DIFFERENCE,
  );
  return new Set(logos.map(({ line }) => line.belowIndex));
}

/** Computes once what the scores of all company phrases need to know about the whole card. */
export function summarizeCard(segments, evidence, { name, title }) {
  const { lines, domainLabels, mailboxes, isBadge } = evidence;
  return {
    domainLabels,
    mailboxes,
    isBadge,
    personLines: [name, title]
      .flatMap((field) => field?.sources ?? [])
      .map(({ segment }) => segment.line),
    plainSegments: segments.filter(
      ({ key, isAddress, isSentence }) => key.length > 3 && !isAddress && !isSentence,
    ),
    printedLabels: domainLabels.filter((label) => segments.some(({ key }) => key.includes(label))),
    repeatedWords: findRepeatedWords(segments),
    captionIndexes: findCaptionIndexes(segments, lines),
  };
}
