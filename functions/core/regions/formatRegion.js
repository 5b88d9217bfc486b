import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

import { getCountryName } from '../countries.js';
import { resolveLanguage } from '../languages.js';
import { AREAS } from './areas.js';
import { CONTINENT_NAMES } from './continentNames.js';
import { getCityName } from './nameKeys.js';

const COMMAS = { ar: '، ', ja: '、', zh: '，' };

export const COMMA_PATTERN = /[,،、，]/;

/** Joins the distinct, non-empty `names` with the comma of `locale`. */
export function joinLocationNames(names, locale) {
  return uniq(compact(names)).join(COMMAS[resolveLanguage(locale)] ?? ', ');
}

/** "Munich, Germany" in the language of `locale`. */
export function formatCity({ city, country }, locale) {
  const names = [getCityName(city, country, locale), getCountryName(country, locale)];
  return joinLocationNames(names, locale);
}

/** The text that shows `region` to a user. `resolveRegion` reads it back as the same region. */
export function formatRegion({ kind, code, name, country }, locale) {
  const language = resolveLanguage(locale);
  if (kind === 'continent') return CONTINENT_NAMES[language][code];
  if (kind === 'area') return AREAS[code].names[language] ?? AREAS[code].names.en;
  if (kind === 'country') return getCountryName(code, locale);
  return formatCity({ city: name, country }, locale);
}
