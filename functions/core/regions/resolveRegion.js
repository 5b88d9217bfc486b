/** Region keys join what a user types to the `regionKeys` that the catalogue stores per event. */
import { countries } from 'countries-list';

import { toCityKey, toNameKey } from './nameKeys.js';
import { getCityEntries, getContinentEntries, getCountryEntries } from './regionIndex.js';

// Countries whose event cities people look for under two continents.
const CONTINENT_OVERRIDES = { CY: ['AS', 'EU'], RU: ['AS', 'EU'], TR: ['AS', 'EU'] };

function findRegions(entries, name) {
  const key = toNameKey(name);
  return entries.filter((entry) => entry.key === key).map((entry) => entry.region);
}

/** The ISO code for a country's code, name or common alias in any supported language. */
export function findCountryCode(name) {
  return findRegions(getCountryEntries(), name.replace(/^\s*the\s+/i, ''))[0]?.code;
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

function resolveCity(text) {
  const [name, ...qualifiers] = text.split(/[,،，、]/);
  const country = qualifiers.length > 0 ? findCountryCode(qualifiers.at(-1)) : undefined;
  const cities = findRegions(getCityEntries(), name);
  const cityInCountry = cities.find((city) => city.country === country);
  const cityKey = toNameKey((cityInCountry ?? cities[0])?.name ?? name);

  // A two-letter qualifier can also be a state, as in "San Diego, CA".
  const isQualified =
    Boolean(cityInCountry) || (country && toNameKey(qualifiers.at(-1)).length > 2);
  return {
    regionKey: isQualified ? `city:${cityKey}:${country}` : `city:${cityKey}`,
    isKnown: cities.length > 0,
  };
}

/**
 * Reads `text` as a continent, a country or "city[, country]". `isKnown` is false for a name that
 * is not bundled; it can still be a small town in the catalogue.
 * @returns {{ regionKey: string, isKnown: boolean }}
 */
export function resolveRegion(text) {
  const [continent] = findRegions(getContinentEntries(), text);
  if (continent) return { regionKey: `continent:${continent.code}`, isKnown: true };
  const country = findCountryCode(text);
  return country ? { regionKey: `country:${country}`, isKnown: true } : resolveCity(text);
}
