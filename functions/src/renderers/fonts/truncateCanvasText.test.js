import { truncateCanvasText } from './truncateCanvasText.js';

const context = { measureText: (text) => ({ width: 10 * text.length }) };

test.each([
  [80, 'Nordwind'],
  [50, 'Nord…'],
  [5, '…'],
])('a maxWidth of %i gives "%s"', (maxWidth, expectedText) => {
  expect(truncateCanvasText(context, 'Nordwind', maxWidth)).toBe(expectedText);
});
