import fc from 'fast-check';

import { COUNTRY_CODES } from '../countries.js';
import { LANGUAGES } from '../languages.js';
import { listCities } from './cities.js';
import { CITY_NAMES } from './cityNames.js';
import { formatCity, formatRegion } from './formatRegion.js';
import { listCityNames } from './nameKeys.js';
import { listRegions } from './regionIndex.js';
import { listRegionKeys, resolveRegion } from './resolveRegion.js';
import { suggestRegions } from './suggestRegions.js';

const isMatch = (text, event) =>
  resolveRegion(text).regionKeys.some((key) => listRegionKeys(event).includes(key));
const listSuggestions = (text, locale = 'en') =>
  suggestRegions(listRegions(), text, { locale, limit: 5 }).map((region) =>
    formatRegion(region, locale),
  );

test.each([
  'Germany',
  ' germany ',
  'Deutschland',
  'DE',
  'ألمانيا',
  'Europe',
  'ヨーロッパ',
  'Munich',
  'München',
  'Muenchen',
  'munchen',
  '慕尼黑',
  'Munich, Germany',
  'München, DE',
  'Munich, Bavaria',
  'Munich Germany',
  'München (Deutschland)',
  'Germany, Munich',
  'ドイツ ミュンヘン',
])('"%s" matches an event in Munich', (text) =>
  expect(isMatch(text, { city: 'Munich', country: 'DE' })).toBe(true),
);

test.each([
  ['USA', 'Las Vegas', 'US'],
  ['U.S.A.', 'Las Vegas', 'US'],
  ['the UK', 'London', 'GB'],
  ['NYC', 'New York', 'US'],
  ['San Diego, CA', 'San Diego', 'US'],
  ['Frankfurt', 'Frankfurt am Main', 'DE'],
  ['Nuremberg', 'Nürnberg', 'DE'],
  ['Europe', 'Istanbul', 'TR'],
  ['Asia', 'Dubai', 'AE'],
  ['Husum', 'Husum', 'DE'],
  ['Husum, Germany', 'Husum', 'DE'],
  ['las vegas nv', 'Las Vegas', 'US'],
  ['the Middle East', 'Dubai', 'AE'],
  ['الشرق الأوسط', 'Riyadh', 'SA'],
  ['LatAm', 'Mexico City', 'MX'],
  ['South-East Asia', 'Bangkok', 'TH'],
  ['D-A-CH', 'Zurich', 'CH'],
  ['北米', 'Las Vegas', 'US'],
])('"%s" matches an event in %s', (text, city, country) => {
  expect(isMatch(text, { city, country })).toBe(true);
});

test.each([
  ['London, Canada', 'London'],
  ['London ON', 'London'],
  ['Birmingham, AL', 'Birmingham'],
])('"%s" excludes the %s in Britain', (text, city) => {
  expect(isMatch(text, { city, country: 'GB' })).toBe(false);
});

test('a name that is not bundled is reported as unknown', () => {
  expect(resolveRegion('Atlantisburg').isKnown).toBe(false);
});

test('every country name in every language reads back as that country', () => {
  const misreadNames = LANGUAGES.flatMap((locale) =>
    COUNTRY_CODES.flatMap((code) => {
      const name = formatRegion({ kind: 'country', code }, locale);
      return isMatch(name, { city: 'Any', country: code }) ? [] : [name];
    }),
  );
  expect(misreadNames).toEqual([]);
});

test('every name of a city finds it', () => {
  const misreadNames = Object.entries(CITY_NAMES).flatMap(([country, cities]) =>
    cities.flatMap((entry) => {
      const names = listCityNames(entry.split('|')[0], country);
      return names.filter((name) => !isMatch(name, { city: names[0], country }));
    }),
  );
  expect(misreadNames).toEqual([]);
});

test.each([
  ['Munich', 'de-AT', 'München, Deutschland'],
  ['München', 'ja', 'ミュンヘン、ドイツ'],
  ['Frankfurt am Main', 'ar', 'فرانكفورت، ألمانيا'],
  ['Frankfurt am Main', 'de', 'Frankfurt am Main, Deutschland'],
  ['Husum', 'fr', 'Husum, Allemagne'],
])('%s in %s is "%s"', (city, locale, expected) => {
  expect(formatCity({ city, country: 'DE' }, locale)).toBe(expected);
});

test.each(LANGUAGES)('a suggested city in %s reads back with its country', (locale) => {
  const text = formatCity({ city: 'London', country: 'GB' }, locale);
  expect(resolveRegion(text).regionKeys).toEqual(['city:london:GB']);
});

test('any text resolves to a region key', () => {
  const hasRegionKey = (text) =>
    /^(continent|country|city):/.test(resolveRegion(text).regionKeys[0]);
  expect(
    fc.check(fc.property(fc.string({ unit: 'binary' }), hasRegionKey), { seed: 5 }).counterexample,
  ).toBeNull();
});

test.each([
  ['ger', 'en', 'Germany'],
  ['deutschl', 'en', 'Germany'],
  ['münc', 'en', 'Munich, Germany'],
  ['munic', 'de', 'München, Deutschland'],
  ['eur', 'de', 'Europa'],
  ['middle e', 'de', 'Naher Osten'],
  ['emea', 'ja', 'EMEA'],
  ['usa', 'fr', 'États-Unis'],
])('the first suggestion for "%s" in %s is %s', (text, locale, expected) => {
  expect(listSuggestions(text, locale)[0]).toBe(expected);
});

test('a city suggestion has coordinates', () => {
  expect(suggestRegions(listCities(), 'Lisboa', { locale: 'en', limit: 1 })).toMatchObject([
    { name: 'Lisbon', lat: 38.72, lng: -9.13 },
  ]);
});
