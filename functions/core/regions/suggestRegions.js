import { COMMA_PATTERN, formatRegion } from './formatRegion.js';
import { toNameKey } from './nameKeys.js';
import { getNameKeys } from './regionIndex.js';

/**
 * The `regions` that `text` could mean: exact names first, then prefixes of the displayed or
 * English name, then prefixes of other names.
 */
export function suggestRegions(regions, text, { locale, limit }) {
  const prefix = toNameKey(text.split(COMMA_PATTERN)[0]);
  if (prefix === '') return [];
  const hasPrefix = (key) => key.startsWith(prefix);
  const matches = regions.filter((region) => getNameKeys(region).some(hasPrefix));
  const rankedMatches = [
    ...matches.filter((region) => getNameKeys(region).includes(prefix)),
    ...matches.filter((region) =>
      [formatRegion(region, locale), region.name ?? ''].map(toNameKey).some(hasPrefix),
    ),
    ...matches,
  ];
  return [...new Set(rankedMatches)].slice(0, limit);
}
