const NON_ASCII = /[\u0080-\uffff]/;

// Latin accents, Hebrew points, Arabic vowel signs, hamza and tatweel, and the Devanagari nukta.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c\u0640]/g;

// Soft hyphen, zero-width characters and bidirectional controls.
const FORMAT_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// Arabic-Indic, Persian and Devanagari.
const DIGIT_SETS = ['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '०१२३४५६७८९'];

// Characters that Unicode decomposition leaves unchanged.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ŋ: 'n',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
  ʻ: "'",
  '\u0671': '\u0627', // alef wasla to alef
  '\u0649': '\u064a', // alef maksura to yeh
  '\u06cc': '\u064a', // Persian yeh to yeh
  '\u06a9': '\u0643', // keheh to kaf
  '\u0629': '\u0647', // teh marbuta to heh
  ...Object.fromEntries(
    DIGIT_SETS.flatMap((digits) => [...digits].map((digit, value) => [digit, String(value)])),
  ),
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the comparison form of `text`: lower case, without accents, and with special letters,
 * Arabic letter variants, full-width forms and digits unified. Spaces and punctuation are kept.
 */
export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(FORMAT_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character])
    .normalize('NFC');
}
