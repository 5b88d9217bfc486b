import { cleanText } from './cleanText.js';

// What spreadsheets, databases and people write for "no value".
const PLACEHOLDER = /^([-–—]+|[nN]\/[aA]|NULL|null|NaN|#N\/A|#(REF|VALUE|DIV\/0)!|\(No value\))$/;
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

function needsEscaping(text) {
  const unprefixedText = text.replace(/^'+/, '');
  return FORMULA_START.test(unprefixedText) || PLACEHOLDER.test(unprefixedText);
}

/** Prefixes an apostrophe where `text` would be read as a formula or as a placeholder. */
export function escapeCell(text) {
  return needsEscaping(text) ? `'${text}` : text;
}

/** Returns the text of a raw CSV cell. Reverses `escapeCell` and the `="0123"` text wrapper. */
export function readCell(rawCell) {
  const text = cleanText(rawCell);
  if (text === '' || PLACEHOLDER.test(text)) return '';
  if (text[0] === "'" && needsEscaping(text)) return text.slice(1);
  return text.replace(/^="([^"]*)"$/, '$1');
}
