import { COUNTRY_NAMES } from './countryNames.js';
import { DEFAULT_LANGUAGE, resolveLanguage } from './languages.js';

/** ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES[DEFAULT_LANGUAGE]);

export function getCountryName(countryCode, locale) {
  return COUNTRY_NAMES[resolveLanguage(locale)][countryCode] ?? countryCode;
}
