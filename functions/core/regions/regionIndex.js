/**
 * Every known name of every region, as `{ key, region }` entries. A region is
 * `{ kind: 'continent' | 'country', code }` or `{ kind: 'city', name, country, lat, lng }`.
 */
import { countries } from 'countries-list';
import once from 'lodash/once.js';

import { COUNTRY_CODES, getCountryName } from '../countries.js';
import { LANGUAGES } from '../languages.js';
import { listCities } from './cities.js';
import { CONTINENT_NAMES } from './continentNames.js';
import { listCityNames, toNameKey } from './nameKeys.js';

const COUNTRY_ALIASES = {
  AE: ['VAE', 'EAU', 'الإمارات', '阿联酋'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Großbritannien', 'بريطانيا'],
  KR: ['Korea', '한국'],
  SA: ['KSA', 'السعودية'],
  US: ['EE. UU.', 'EUA', 'アメリカ', 'أمريكا', 'अमेरिका', 'ארה״ב'],
};

function createEntries(region, names) {
  return [...new Set(names)].filter(Boolean).map((name) => ({ key: toNameKey(name), region }));
}

export const getContinentEntries = once(() =>
  Object.keys(CONTINENT_NAMES.en).flatMap((code) =>
    createEntries(
      { kind: 'continent', code },
      LANGUAGES.map((language) => CONTINENT_NAMES[language][code]),
    ),
  ),
);

export const getCountryEntries = once(() =>
  COUNTRY_CODES.flatMap((code) => {
    const { name, native, alias = [] } = countries[code] ?? {};
    return createEntries({ kind: 'country', code }, [
      ...LANGUAGES.map((language) => getCountryName(code, language)),
      ...(COUNTRY_ALIASES[code] ?? []),
      ...alias,
      name,
      native,
      code,
    ]);
  }),
);

export const getCityEntries = once(() =>
  listCities().flatMap((city) =>
    createEntries({ kind: 'city', ...city }, listCityNames(city.name, city.country)),
  ),
);
