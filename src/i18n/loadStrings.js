import { SECTOR_NAMES } from '@metwell/core/sectorNames';

// `require` inside a function, so that only the language in use is evaluated.
const LOADERS = {
  ar: () => require('./locales/ar'),
  de: () => require('./locales/de'),
  en: () => require('./locales/en'),
  es: () => require('./locales/es'),
  fr: () => require('./locales/fr'),
  he: () => require('./locales/he'),
  hi: () => require('./locales/hi'),
  it: () => require('./locales/it'),
  ja: () => require('./locales/ja'),
  ko: () => require('./locales/ko'),
  pt: () => require('./locales/pt'),
  zh: () => require('./locales/zh'),
};

/** One language's strings, by namespace. */
export function loadStrings(language) {
  const strings = LOADERS[language]();
  return { ...strings, common: { ...strings.common, sectors: SECTOR_NAMES[language] } };
}
