import { getCityName } from './nameKeys.js';

test.each([
  ['Munich', 'de', 'München'],
  ['München', 'en', 'Munich'],
  ['ベルリン', 'de', 'Berlin'],
  ['Oberkochen', 'ja', 'Oberkochen'],
])('%s in the locale %s is %s', (name, locale, expected) => {
  expect(getCityName(name, 'DE', locale)).toBe(expected);
});
