import { getFontFinder } from '../../fonts/getFontFinder.js';
import { splitIntoGlyphRuns } from './splitIntoGlyphRuns.js';

const findFont = getFontFinder({ locale: 'en' });
const listRunTexts = (line, direction) =>
  splitIntoGlyphRuns(line, direction, findFont).map(({ text }) => text);

test('the first Arabic word is drawn last', () => {
  expect(listRunTexts('ليلى حداد', 'rtl')).toEqual(['حداد', ' ', 'ليلى']);
});

test('brackets around Latin text in Hebrew still enclose it', () => {
  expect(listRunTexts('דוד (CEO)', 'rtl').join('')).toBe('(CEO) דוד');
});

test('Arabic-Indic digits are reversed, because the shaper reverses them again', () => {
  expect(listRunTexts('\u0661\u0662\u0663', 'rtl')).toEqual(['\u0663\u0662\u0661']);
});

test('each script gets its own font', () => {
  const families = splitIntoGlyphRuns('A王김', 'ltr', findFont).map(
    ({ face }) => face.postscriptName,
  );
  expect(families).toEqual(['Montserrat-Medium', 'NotoSansSC-Regular', 'NotoSansKR-Regular']);
});

test('a character without a glyph is omitted', () => {
  expect(listRunTexts('Ana😀', 'ltr')).toEqual(['Ana']);
});
