import { foldText } from './foldText.js';

test.each([
  ['accents', 'Íñigo Nguyễn', 'inigo nguyen'],
  ['special letters', 'Łukasz Bjørn Weiß Yıldız Ægir', 'lukasz bjorn weiss yildiz aegir'],
  ['the dotted capital I', 'İpek', 'ipek'],
  ['full-width forms', 'ＡＢＣ１２３', 'abc123'],
  ['curly apostrophes', 'O’Neil', "o'neil"],
  ['alef variants and vowel signs', 'أَحمد إبراهيم آل', 'احمد ابراهيم ال'],
  ['teh marbuta and alef maksura', 'فاطمة ليلى', 'فاطمه ليلي'],
  ['Arabic-Indic, Persian and Devanagari digits', '٠٥ ۱۲ ९८', '05 12 98'],
])('folds %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each(['김민준', 'ガス', 'प्रिया'])('keeps the marks that distinguish letters in %s', (text) => {
  expect(foldText(text)).toBe(text);
});
