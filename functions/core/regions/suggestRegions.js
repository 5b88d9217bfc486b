import { getCountryName } from '../countries.js';
import { resolveLanguage } from '../languages.js';
import { CONTINENT_NAMES } from './continentNames.js';
import { toNameKey } from './nameKeys.js';
import { getCityEntries, getContinentEntries, getCountryEntries } from './regionIndex.js';

/** The text that shows `region` to a user. `resolveRegion` reads it back as the same region. */
export function formatRegion(region, locale) {
  if (region.kind === 'continent') return CONTINENT_NAMES[resolveLanguage(locale)][region.code];
  if (region.kind === 'country') return getCountryName(region.code, locale);
  return `${region.name}, ${getCountryName(region.country, locale)}`;
}

/** Exact names come first, then prefixes of the displayed name, then prefixes of other names. */
function findMatches(entrySources, text, { locale, limit }) {
  const prefix = toNameKey(text.split(',')[0]);
  if (prefix === '') return [];
  const matches = entrySources.flatMap((getEntries) =>
    getEntries().filter(({ key }) => key.startsWith(prefix)),
  );
  const rankedMatches = [
    ...matches.filter(({ key }) => key === prefix),
    ...matches.filter(({ region }) =>
      toNameKey(region.name ?? formatRegion(region, locale)).startsWith(prefix),
    ),
    ...matches,
  ];
  return [...new Set(rankedMatches.map((entry) => entry.region))].slice(0, limit);
}

/** @param {{ locale: string, limit: number }} options */
export function suggestRegions(text, options) {
  return findMatches([getContinentEntries, getCountryEntries, getCityEntries], text, options);
}

export function suggestCities(text, options) {
  return findMatches([getCityEntries], text, options);
}
