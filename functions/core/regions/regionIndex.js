/**
 * A region is `{ kind: 'continent' | 'area' | 'country', code }` or
 * `{ kind: 'city', name, country, lat, lng }`.
 */
import { countries } from 'countries-list';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

import { COUNTRY_CODES, getCountryName } from '../countries.js';
import { LANGUAGES } from '../languages.js';
import { AREAS } from './areas.js';
import { listCities } from './cities.js';
import { CONTINENT_NAMES } from './continentNames.js';
import { listCityNames, toNameKey } from './nameKeys.js';

const CONTINENT_ALIASES = {
  EU: ['EU', '欧州'],
  NA: ['Norteamérica', 'America del Nord', '北美', '北米', '北アメリカ', '북미'],
  SA: ['América del Sur', 'Suramérica', '南美', '南米', '남미'],
};
const COUNTRY_ALIASES = {
  AE: ['VAE', 'EAU', 'الإمارات', '阿联酋'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Großbritannien', 'بريطانيا'],
  KR: ['Korea', '한국'],
  SA: ['KSA', 'Saudi', 'السعودية'],
  US: ['EE. UU.', 'EUA', 'アメリカ', 'أمريكا', 'अमेरिका', 'ארה״ב'],
};

export const CONTINENTS = Object.keys(CONTINENT_NAMES.en).map((code) => ({
  kind: 'continent',
  code,
}));
export const AREA_REGIONS = Object.keys(AREAS).map((code) => ({ kind: 'area', code }));
export const COUNTRIES = COUNTRY_CODES.map((code) => ({ kind: 'country', code }));
export const listRegions = once(() => [
  ...CONTINENTS,
  ...COUNTRIES,
  ...AREA_REGIONS,
  ...listCities(),
]);

function listNames({ kind, code, name, country }) {
  if (kind === 'city') return listCityNames(name, country);
  if (kind === 'area') return [...Object.values(AREAS[code].names), AREAS[code].alias];
  if (kind === 'continent') {
    const names = LANGUAGES.map((language) => CONTINENT_NAMES[language][code]);
    return [...names, ...(CONTINENT_ALIASES[code] ?? [])];
  }
  const { name: englishName, native, alias = [] } = countries[code] ?? {};
  const names = LANGUAGES.map((language) => getCountryName(code, language));
  return [...names, ...(COUNTRY_ALIASES[code] ?? []), ...alias, englishName, native, code];
}

/** The keys of all known names of `region`. */
export const getNameKeys = memoize((region) => listNames(region).filter(Boolean).map(toNameKey));
