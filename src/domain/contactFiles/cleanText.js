const CONTROL_CHARACTERS = /[\u0000-\u0008\u000c-\u001f\u007f\u200b\ufeff]/g;
const COMBINING_MARKS = /[\u0300-\u036f\u1160-\u11ff\u3099\u309a]/;

/** Converts CRLF, CR and the CR CR LF of some iPhone exports to LF. */
export function normalizeLineEndings(text) {
  return text.replace(/\r\r?\n|\r/g, '\n');
}

/** Trims `text`, removes control characters and composes accents. Line breaks are kept. */
export function cleanText(text) {
  if (text === '') return text;
  const cleanedText = normalizeLineEndings(text).replace(CONTROL_CHARACTERS, '').trim();
  // NFC also replaces the variant kanji of some Japanese names, so it runs only when needed.
  return COMBINING_MARKS.test(cleanedText) ? cleanedText.normalize('NFC') : cleanedText;
}

/** Like `cleanText`, for a single-line field. */
export function cleanLine(text) {
  return cleanText(text)
    .split(/[\n\t\v\u00a0]/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}
