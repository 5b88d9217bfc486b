import { groupWordsIntoLines } from './groupWordsIntoLines.js';

/** Returns a word that is 20 pixels high. */
function createWord(text, { confidence = 90, x0 = 0, x1 = 50, line = 0 } = {}) {
  return { text, confidence, bbox: { x0, x1, y0: 0, y1: 20 }, hasLeadingSpace: true, line };
}

const getLineTexts = (words) => groupWordsIntoLines(words).map(({ text }) => text);

test("a line's frame encloses its words", () => {
  expect(groupWordsIntoLines([createWord('Ann'), createWord('Lee', { x0: 60, x1: 100 })])).toEqual([
    { text: 'Ann Lee', frame: { left: 0, top: 0, width: 100, height: 20 } },
  ]);
});

test.each([
  [1, ['NordWind']],
  [10, ['Nord Wind']],
  [60, ['Nord', 'Wind']],
])('two pieces of a row that are %i pixels apart become %j', (gap, expected) => {
  const words = [createWord('Wind', { x0: 50 + gap, x1: 200, line: 1 }), createWord('Nord')];
  expect(getLineTexts(words)).toEqual(expected);
});

test('a line of symbols is dropped', () => {
  expect(getLineTexts([createWord('—'), createWord('|')])).toEqual([]);
});

test.each([
  ['(e Nordwind wc', ['(e', 'wc'], ['Nordwind']],
  ['ny ae', ['ny', 'ae'], []],
  ['Head of Sales', ['of'], ['Head of Sales']],
  ['+ 49 201 55501 42', ['+', '42'], ['+ 49 201 55501 42']],
  ['ann .lee@orbis.example', ['ann'], ['ann .lee@orbis.example']],
])('%j with a low confidence in %j becomes %j', (lineText, lowConfidenceTexts, expected) => {
  const words = lineText
    .split(' ')
    .map((text) => createWord(text, { confidence: lowConfidenceTexts.includes(text) ? 40 : 90 }));
  expect(getLineTexts(words)).toEqual(expected);
});
