// These models also read Latin text, so they lose nothing on a bilingual card.
const SCRIPTS_BY_COUNTRY = {
  CN: 'chinese',
  HK: 'chinese',
  MO: 'chinese',
  TW: 'chinese',
  JP: 'japanese',
  KR: 'korean',
};

// Cards in `countries` usually have a Latin side, so the script applies only to its own readers.
const SCRIPTS_BY_LANGUAGE = {
  zh: { script: 'chinese', countries: ['SG', 'MY'] },
  ja: { script: 'japanese', countries: [] },
  ko: { script: 'korean', countries: [] },
  hi: { script: 'devanagari', countries: ['IN', 'NP'] },
  he: { script: 'hebrew', countries: ['IL'] },
  ar: {
    script: 'arabic',
    countries: 'AE BH DZ EG IQ JO KW LB LY MA OM PS QA SA SD SY TN YE'.split(' '),
  },
};

/**
 * Returns the script that cards most likely use. The caller checks the result against
 * `textRecognizer.supportedScripts`: phones cannot read `arabic` or `hebrew`.
 */
export function chooseScript({ eventCountry, locale } = {}) {
  if (SCRIPTS_BY_COUNTRY[eventCountry]) return SCRIPTS_BY_COUNTRY[eventCountry];
  const language = SCRIPTS_BY_LANGUAGE[locale?.split('-')[0]];
  if (!language) return 'latin';
  return !eventCountry || language.countries.includes(eventCountry) ? language.script : 'latin';
}
