import { LineBreaker } from 'linebreak';

const graphemeSegmenter = new Intl.Segmenter();

/** Splits at Unicode line break opportunities, and before the "@" of an e-mail address. */
function splitWords(text) {
  const breaker = new LineBreaker(text);
  const words = [];
  let start = 0;
  for (let opportunity = breaker.nextBreak(); opportunity; opportunity = breaker.nextBreak()) {
    words.push(...text.slice(start, opportunity.position).split(/(?=@)/));
    start = opportunity.position;
  }
  return words;
}

/**
 * Breaks `text` into lines of at most `maxWidth`. A longer word is broken between graphemes.
 *
 * @param {(text: string) => number} measureText
 */
export function wrapText(text, maxWidth, measureText) {
  if (measureText(text) <= maxWidth) return [text];
  const segments = splitWords(text).flatMap((word) =>
    measureText(word.trimEnd()) <= maxWidth
      ? word
      : Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment),
  );

  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    if (lineWidth > 0 && lineWidth + measureText(segment.trimEnd()) > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += measureText(segment);
  }
  return lines.map((line) => line.trimEnd());
}
