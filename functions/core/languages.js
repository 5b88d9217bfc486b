/** Each supported language's name in that language, by ISO 639-1 code. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  zh: '简体中文',
  ja: '日本語',
  ko: '한국어',
  hi: 'हिन्दी',
  ar: 'العربية',
  he: 'עברית',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const DEFAULT_LANGUAGE = 'en';

const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'he'];

/** Maps a language tag such as `de-AT` to a supported language, or to the default. */
export function resolveLanguage(languageTag) {
  const language = languageTag?.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE;
}

export function getTextDirection(language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}
