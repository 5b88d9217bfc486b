import { wrapText } from './wrapText.js';

test.each([
  ['between words', 'Head of Grid Storage', ['Head of Grid', 'Storage']],
  ['before the @ of an address', 'amara@wind.test', ['amara', '@wind.test']],
  [
    'inside a word that is wider than a line',
    'Donaudampfschifffahrt',
    ['Donaudampfsc', 'hifffahrt'],
  ],
  [
    'Chinese, but not before a full stop',
    '一二三四五六七八九十百千。',
    ['一二三四五六七八九十百', '千。'],
  ],
])('breaks %s', (name, text, expected) => {
  expect(wrapText(text, 12, ({ length }) => length)).toEqual(expected);
});
