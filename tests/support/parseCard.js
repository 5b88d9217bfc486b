import { parseCardLines } from '../../src/domain/cardParser/parseCardLines.js';

/** Parses lines stacked in one column. A line is its text, or `[text, text height]`. */
export function parseCard(entries, options = { defaultCountry: 'US' }) {
  let top = 0;
  const lines = entries.map((entry) => {
    const [text, height = 28] = [entry].flat();
    top += height + 12;
    return {
      text,
      frame: { left: 40, top: top - height, width: (text.length * height) / 2, height },
    };
  });
  return parseCardLines(lines, options);
}
