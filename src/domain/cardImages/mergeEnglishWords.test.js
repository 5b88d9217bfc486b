import { mergeEnglishWords } from './mergeEnglishWords.js';

/** Returns words of equal width that fill a line of 300 by 20 pixels at `top`. */
function createWords(confidencesByText, { line, top = 0 } = {}) {
  const entries = Object.entries(confidencesByText);
  const width = 300 / entries.length;
  return entries.map(([text, confidence], index) => ({
    text,
    confidence,
    bbox: { x0: index * width, x1: (index + 1) * width, y0: top, y1: top + 20 },
    line,
  }));
}

const getTexts = (words) => words.map(({ text }) => text);

test.each([
  ['a misread "@"', { 'anneorbis.example': 88 }, { 'ann@orbis.example': 60 }],
  ['a split address', { ann: 92, O: 91, 'orbis.example': 91 }, { 'ann@orbis.example': 90 }],
  ['a number that lost digits', { '9--5550-42': 0 }, { '91-11-5550-142': 85 }],
])('an English word replaces %s', (description, scriptReading, englishReading) => {
  const words = mergeEnglishWords(createWords(scriptReading), createWords(englishReading));
  expect(getTexts(words)).toEqual(Object.keys(englishReading));
});

test.each([
  ['an accented word', { Müller: 90 }, { Miiller: 95 }],
  ['a word in another script', { 영업부장: 90 }, { HSEAM: 70 }],
  ['a word of which it is a part', { Nordwind: 80 }, { wind: 96 }],
  ['anything if its confidence is low', { Orbis: 30 }, { Orbls: 50 }],
])('an English word does not replace %s', (description, scriptReading, englishReading) => {
  const words = mergeEnglishWords(createWords(scriptReading), createWords(englishReading));
  expect(getTexts(words)).toEqual(Object.keys(scriptReading));
});

test('a replacement has the index and the line of the word that it replaces', () => {
  const words = mergeEnglishWords(
    createWords({ Saies: 50, Director: 95 }, { line: 'script' }),
    createWords({ Sales: 95, Director: 90 }, { line: 'english' }),
  );
  expect(words).toMatchObject([
    { text: 'Sales', line: 'script' },
    { text: 'Director', line: 'script' },
  ]);
});

test('an English word that overlaps no other is added', () => {
  const words = mergeEnglishWords(
    createWords({ Ann: 90 }),
    createWords({ Orbis: 90 }, { top: 15 }),
  );
  expect(getTexts(words)).toEqual(['Ann', 'Orbis']);
});
