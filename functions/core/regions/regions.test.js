import fc from 'fast-check';

import { COUNTRY_CODES } from '../countries.js';
import { LANGUAGES } from '../languages.js';
import { CITY_ALIASES } from './cityAliases.js';
import { listRegionKeys, resolveRegion } from './resolveRegion.js';
import { formatRegion, suggestCities, suggestRegions } from './suggestRegions.js';

const isMatch = (text, event) => listRegionKeys(event).includes(resolveRegion(text).regionKey);
const listSuggestions = (text, locale = 'en') =>
  suggestRegions(text, { locale, limit: 5 }).map((region) => formatRegion(region, locale));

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
])('"%s" matches an event in %s', (text, city, country) => {
  expect(isMatch(text, { city, country })).toBe(true);
});

test('a country after a city excludes cities of that name elsewhere', () => {
  expect(isMatch('London, Canada', { city: 'London', country: 'GB' })).toBe(false);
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

test('every city alias finds its city', () => {
  const misreadNames = Object.entries(CITY_ALIASES).flatMap(([country, cities]) =>
    cities.flatMap((entry) => {
      const names = entry.split('|');
      return names.filter((name) => !isMatch(name, { city: names[0], country }));
    }),
  );
  expect(misreadNames).toEqual([]);
});

test('any text resolves to a region key', () => {
  const hasRegionKey = (text) => /^(continent|country|city):/.test(resolveRegion(text).regionKey);
  expect(
    fc.check(fc.property(fc.string({ unit: 'binary' }), hasRegionKey), { seed: 5 }).counterexample,
  ).toBeNull();
});

test.each([
  ['ger', 'en', 'Germany'],
  ['deutschl', 'en', 'Germany'],
  ['münc', 'en', 'Munich, Germany'],
  ['eur', 'de', 'Europa'],
  ['usa', 'fr', 'États-Unis'],
])('the first suggestion for "%s" in %s is %s', (text, locale, expected) => {
  expect(listSuggestions(text, locale)[0]).toBe(expected);
});

test('a city suggestion has coordinates', () => {
  expect(suggestCities('Lisboa', { locale: 'en', limit: 1 })).toMatchObject([
    { name: 'Lisbon', lat: 38.72, lng: -9.13 },
  ]);
});
