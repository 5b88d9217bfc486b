import { createRequire } from 'node:module';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

function defineFamily(packageName, name, regularStyle = '400Regular') {
  const getPath = (style) =>
    resolveModulePath(`@expo-google-fonts/${packageName}/${style}/${name}_${style}.ttf`);
  return { name, regularPath: getPath(regularStyle), boldPath: getPath('700Bold') };
}

const NOTO_SCRIPTS = [
  'Hebrew',
  'Devanagari',
  'Thai',
  'Armenian',
  'Bengali',
  'Ethiopic',
  'Georgian',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Khmer',
  'Malayalam',
  'Sinhala',
  'Tamil',
  'Telugu',
];
const ALPHABETIC_FAMILIES = [
  defineFamily('montserrat', 'Montserrat', '500Medium'),
  defineFamily('ibm-plex-sans-arabic', 'IBMPlexSansArabic'),
  ...NOTO_SCRIPTS.map((script) =>
    defineFamily(`noto-sans-${script.toLowerCase()}`, `NotoSans${script}`),
  ),
  defineFamily('noto-sans', 'NotoSans'),
];
const CHINESE = defineFamily('noto-sans-sc', 'NotoSansSC');
const JAPANESE = defineFamily('noto-sans-jp', 'NotoSansJP');
const KOREAN = defineFamily('noto-sans-kr', 'NotoSansKR');

/**
 * Bundled font families in fallback order. Chinese and Japanese share code points but not glyph
 * shapes, so `locale` decides which of the two comes first.
 */
export function getFontFamilies(locale) {
  const hanFamilies = locale === 'ja' ? [JAPANESE, CHINESE] : [CHINESE, JAPANESE];
  return [...ALPHABETIC_FAMILIES, ...hanFamilies, KOREAN];
}
