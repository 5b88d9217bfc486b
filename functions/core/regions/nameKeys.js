import memoize from 'lodash/memoize.js';

import { resolveLanguage } from '../languages.js';
import { foldText } from '../text/foldText.js';
import { CITY_NAMES } from './cityNames.js';

const SEPARATORS = /[\s.,'"׳״()&+/:!|·–—_-]+/g;

/** The comparison form of a name: "St. Louis" and "st louis" are both `stlouis`. */
export function toNameKey(name) {
  return foldText(name).replace(SEPARATORS, '');
}

function parseCityName(text) {
  const [name, languages = ''] = text.split(':').reverse();
  return { name, languages: languages.split(',') };
}

/** Maps the key of each city name in `country` to all `{ name, languages }` of that city. */
const getCityNameIndex = memoize((country) => {
  const cities = (CITY_NAMES[country] ?? []).map((entry) => entry.split('|').map(parseCityName));
  return new Map(cities.flatMap((names) => names.map(({ name }) => [toNameKey(name), names])));
});

const findCityNames = (name, country) => getCityNameIndex(country).get(toNameKey(name));

/** All known names of the city that is called `name` in `country`, the English name first. */
export function listCityNames(name, country) {
  return findCityNames(name, country)?.map((cityName) => cityName.name) ?? [name];
}

/** The city's name in the language of `locale`. Without one, a translated `name` becomes English. */
export function getCityName(name, country, locale) {
  const language = resolveLanguage(locale);
  const cityNames = findCityNames(name, country) ?? [];
  const translation = cityNames.find(({ languages }) => languages.includes(language));
  if (translation) return translation.name;
  const isTranslated = cityNames.some((other) => other.name === name && other.languages[0] !== '');
  return isTranslated ? cityNames[0].name : name;
}

/** A key that is equal for all names of one city: München and Munich are both `munich`. */
export function toCityKey(name, country) {
  return toNameKey(listCityNames(name, country)[0]);
}
