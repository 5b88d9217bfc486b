/** Tesseract splits Korean words into syllables, so only the line's text shows where spaces are. */
function listLineWords(line) {
  let offset = 0;
  return line.words.map(({ text, confidence, bbox }) => {
    const start = line.text.indexOf(text, offset);
    const hasLeadingSpace = start > offset;
    offset = start + text.length;
    return { text, confidence, bbox, hasLeadingSpace, line };
  });
}

/**
 * Converts Tesseract's layout tree to `[{ text, confidence, bbox, hasLeadingSpace, line }]`, one
 * item per word. `confidence` runs from 0 to 100, and the words of a line share `line`.
 */
export function convertTesseractBlocks(blocks) {
  return blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap(listLineWords);
}
