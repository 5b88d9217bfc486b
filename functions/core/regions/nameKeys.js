import once from 'lodash/once.js';

import { foldText } from '../text/foldText.js';
import { CITY_ALIASES } from './cityAliases.js';

const SEPARATORS = /[\s.,'"׳״()&+/:!|·–—_-]+/g;

/** The comparison form of a name: "St. Louis" and "st louis" are both `stlouis`. */
export function toNameKey(name) {
  return foldText(name).replace(SEPARATORS, '');
}

const getAliasIndex = once(() => {
  const entries = Object.entries(CITY_ALIASES).flatMap(([country, cities]) =>
    cities.flatMap((city) => {
      const names = city.split('|');
      return names.map((name) => [`${country}:${toNameKey(name)}`, names]);
    }),
  );
  return new Map(entries);
});

/** All known names of the city that is called `name` in `country`, the English name first. */
export function listCityNames(name, country) {
  return getAliasIndex().get(`${country}:${toNameKey(name)}`) ?? [name];
}

/** A key that is equal for all names of one city: München and Munich are both `munich`. */
export function toCityKey(name, country) {
  return toNameKey(listCityNames(name, country)[0]);
}
