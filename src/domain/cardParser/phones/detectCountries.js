import { isSupportedCountry } from 'libphonenumber-js/max';
import uniq from 'lodash/uniq.js';

import { listPhrases } from '../text/vocabularyMatches.js';
import { splitWords } from '../text/words.js';
import { POSTAL_CODES_BY_COUNTRY } from '../vocabularies/addresses.js';
import { GENERIC_COUNTRY_DOMAINS } from '../vocabularies/domains.js';
import { COUNTRIES_BY_PLACE } from '../vocabularies/places.js';

const PATTERNS_BY_COUNTRY = Object.entries({
  ...POSTAL_CODES_BY_COUNTRY,
  JP: /〒|株式会社|[\u3041-\u30fa]{3}/,
  KR: /[\uac00-\ud7af]{2}/,
  TW: /[台臺][北中南灣]|新北|新竹|高雄|桃園|統一?編/,
  IL: /[\u05d0-\u05ea]{3}/,
  IN: /[\u0905-\u094d]{3}|\bGSTIN\b/,
  PL: /\bul\. |\bNIP\b|[łŁąę]/,
  BR: /\b(?:CEP|CNPJ)\b/,
  CN: /电话|手机|传真|邮箱|北京|上海|深圳|广州/,
});

function findPlaceCountries({ text }) {
  const words = splitWords(text);
  // Elsewhere a place is usually part of a name: "Georgia Lee", "Bank of China".
  const isPlaceLine = words.length <= 2 && COUNTRIES_BY_PLACE.has(words.at(-1));
  if (!isPlaceLine && !/[\d,]/.test(text)) return [];
  // The last place of an address is the most general one.
  return listPhrases(words)
    .map((phrase) => COUNTRIES_BY_PLACE.get(phrase))
    .filter(Boolean)
    .reverse();
}

function getDomainCountry(domain) {
  const ending = domain.slice(domain.lastIndexOf('.') + 1);
  if (GENERIC_COUNTRY_DOMAINS.has(ending)) return undefined;
  return ending === 'uk' ? 'GB' : ending.toUpperCase();
}

/** Returns the countries in which to read national numbers: the card's own, then the default. */
export function detectCountries({ lines, domains, phoneCountries, defaultCountry }) {
  const cardText = lines.map((line) => line.text).join('\n');
  const printedCountries = [
    ...PATTERNS_BY_COUNTRY.filter(([, pattern]) => pattern.test(cardText)).map(([code]) => code),
    ...phoneCountries,
    ...lines.flatMap(findPlaceCountries),
  ].filter(Boolean);
  // A foreign office has the domain of its headquarters.
  const cardCountries = printedCountries.includes(defaultCountry)
    ? printedCountries
    : [...printedCountries, ...domains.map(getDomainCountry)];
  const countries = cardCountries.includes(defaultCountry)
    ? [defaultCountry, ...cardCountries]
    : [...cardCountries, defaultCountry];
  return uniq(countries).filter((country) => country && isSupportedCountry(country));
}
