import { convertTesseractBlocks } from './convertTesseractBlocks.js';

/** Converts one row of pieces that are 20 pixels high. Each piece is `[text, left, right]`. */
function convertRow(pieces) {
  const lines = pieces.map(([text, x0, x1]) => ({
    text: `${text}\n`,
    confidence: 90,
    words: [],
    bbox: { x0, x1, y0: 0, y1: 20 },
  }));
  return convertTesseractBlocks([{ paragraphs: [{ lines }] }]).lines.map(({ text }) => text);
}

test.each([
  [1, ['NordWind']],
  [10, ['Nord Wind']],
  [60, ['Nord', 'Wind']],
])('two pieces of a row that are %i pixels apart become %j', (gap, expected) => {
  expect(
    convertRow([
      ['Wind', 50 + gap, 200],
      ['Nord', 0, 50],
    ]),
  ).toEqual(expected);
});

test('a line of symbols is dropped', () => {
  expect(convertRow([['— |', 0, 50]])).toEqual([]);
});
