import { SECTOR_NAMES } from '@metwell/core/sectorNames';

// `require` inside a function, so that only the language in use is evaluated.
const LOADERS = {
  ar: () => require('./locales/ar'),
  en: () => require('./locales/en'),
};

/** One language's strings, by namespace. */
export function loadStrings(language) {
  const strings = { ...LOADERS[language]?.() };
  return { ...strings, common: { ...strings.common, sectors: SECTOR_NAMES[language] } };
}
