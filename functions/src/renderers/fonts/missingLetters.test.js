import { hasMissingLetters, replaceMissingLetters } from './missingLetters.js';

test.each([
  'கார்த்திக்',
  'সৌরভ',
  'శ్రీనివాస్',
  'ಲಕ್ಷ್ಮಿ',
  'കൃഷ്ണൻ',
  'પ્રિયા',
  'ਸਿੰਘ',
  'පෙරේරා',
  'ნინო',
  'Արամ',
  'አበበ',
  'សុខា',
])('a bundled font has the letters of %s', (name) => {
  expect(hasMissingLetters(name)).toBe(false);
});

test('only the letters without a font are replaced', () => {
  expect(replaceMissingLetters('ᏣᎳ & Søn')).toBe('\uFFFD\uFFFD & Søn');
});
