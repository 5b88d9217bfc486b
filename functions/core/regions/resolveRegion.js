/** Region keys join what a user types to the `regionKeys` that the catalogue stores per event. */
import { countries } from 'countries-list';

import { AREAS } from './areas.js';
import { listCities } from './cities.js';
import { COMMA_PATTERN } from './formatRegion.js';
import { toCityKey, toNameKey } from './nameKeys.js';
import { AREA_REGIONS, CONTINENTS, COUNTRIES, getNameKeys } from './regionIndex.js';

// Countries whose event cities people look for under two continents.
const CONTINENT_OVERRIDES = { CY: ['AS', 'EU'], RU: ['AS', 'EU'], TR: ['AS', 'EU'] };
const WORD_PATTERN = /[^\s,،、，()/]+/g;
const ARTICLE_PATTERN = /^\s*the\s+/i;
const STATE_CODE_PATTERN = /^[a-z]{2}$/i;

function findRegions(regions, name) {
  const key = toNameKey(name);
  return regions.filter((region) => getNameKeys(region).includes(key));
}

/** The ISO code for a country's code, name or common alias in any supported language. */
export function findCountryCode(name) {
  return findRegions(COUNTRIES, name.replace(ARTICLE_PATTERN, ''))[0]?.code;
}

export function listRegionKeys({ city, country }) {
  const cityKey = toCityKey(city, country);
  const continents = CONTINENT_OVERRIDES[country] ?? [countries[country].continent];
  return [
    ...continents.map((continent) => `continent:${continent}`),
    `country:${country}`,
    `city:${cityKey}`,
    `city:${cityKey}:${country}`,
  ];
}

function findCity(name, country) {
  return country && findRegions(listCities(), name).find((city) => city.country === country);
}

/** The bundled city of "Munich Germany", "Germany, Munich" or "Austin TX". */
function findQualifiedCity(text) {
  const words = text.match(WORD_PATTERN) ?? [];
  for (let index = 1; index < words.length; index += 1) {
    const prefix = words.slice(0, index).join(' ');
    const suffix = words.slice(index).join(' ');
    const city =
      findCity(prefix, findCountryCode(suffix)) ??
      findCity(suffix, findCountryCode(prefix)) ??
      (STATE_CODE_PATTERN.test(suffix) && (findCity(prefix, 'US') ?? findCity(prefix, 'CA')));
    if (city) return city;
  }
  return undefined;
}

function resolveCity(text) {
  const qualifiedCity = findQualifiedCity(text);
  const [name, ...qualifiers] = text.split(COMMA_PATTERN).map((part) => part.trim());
  const city = qualifiedCity ?? findRegions(listCities(), name)[0];
  const countryName = qualifiers.filter((part) => !STATE_CODE_PATTERN.test(part)).at(-1);
  const country = qualifiedCity?.country ?? findCountryCode(countryName ?? '');
  return {
    regionKeys: [`city:${toNameKey(city?.name ?? name)}${country ? `:${country}` : ''}`],
    isKnown: Boolean(city),
  };
}

/**
 * Reads `text` as a continent, an area, a country, or a city with or without its country. `isKnown`
 * is false for a name that is not bundled; it can still be a small town in the catalogue.
 * @returns {{ regionKeys: string[], isKnown: boolean }} An event matches if it has any of the keys.
 */
export function resolveRegion(text) {
  const [continent] = findRegions(CONTINENTS, text);
  if (continent) return { regionKeys: [`continent:${continent.code}`], isKnown: true };
  const [area] = findRegions(AREA_REGIONS, text.replace(ARTICLE_PATTERN, ''));
  if (area) return { regionKeys: AREAS[area.code].regionKeys, isKnown: true };
  const country = findCountryCode(text);
  return country ? { regionKeys: [`country:${country}`], isKnown: true } : resolveCity(text);
}
