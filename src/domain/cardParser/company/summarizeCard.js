function findRepeatedWords(segments) {
  const seenWords = new Set();
  const repeatedWords = new Set();
  for (const word of segments.flatMap(({ words }) => words)) {
    (seenWords.has(word) ? repeatedWords : seenWords).add(word);
  }
  return repeatedWords;
}

/** Computes once what the scores of all company phrases need to know about the whole card. */
export function summarizeCard(segments, evidence, { name, title }) {
  const { domainLabels, mailboxes, isBadge } = evidence;
  return {
    domainLabels,
    mailboxes,
    isBadge,
    personLines: [name, title]
      .flatMap((field) => field?.sources ?? [])
      .map(({ segment }) => segment.line),
    printedLabels: domainLabels.filter((label) => segments.some(({ key }) => key.includes(label))),
    repeatedWords: findRepeatedWords(segments),
  };
}
