import { chooseScript } from './chooseScript.js';
import { mergeCardSides } from './mergeCardSides.js';
import { parseScan } from './parseScan.js';

const createScan = (texts, codes = []) => ({ lines: texts.map((text) => ({ text })), codes });

describe('parseScan', () => {
  test('the print fills in what the code lacks', () => {
    const scan = createScan(
      ['Ann Lee', 'Buyer', '+1 415 555 0134'],
      ['MECARD:N:Lee,Ann;ORG:Orbis;;'],
    );
    expect(parseScan(scan).contact).toEqual({
      fullName: 'Ann Lee',
      title: 'Buyer',
      company: 'Orbis',
      emails: [],
      phones: ['+14155550134'],
      website: '',
    });
  });

  test("the code's address replaces its misread print", () => {
    const scan = createScan(['ann@orbls.example'], ['mailto:ann@orbis.example']);
    expect(parseScan(scan).contact.emails).toEqual(['ann@orbis.example']);
  });

  test('a printed value that the code replaces stays available', () => {
    const scan = createScan(['Orbis Trading Ltd'], ['MECARD:N:Lee,Ann;ORG:Orbis;;']);
    expect(parseScan(scan).unusedLines).toEqual(['Orbis Trading Ltd']);
  });

  test('a badge whose code is only an id is read from its print', () => {
    const scan = createScan(['VISITOR', 'Ann Lee', 'Orbis'], ['4821937']);
    expect(parseScan(scan).contact).toMatchObject({ fullName: 'Ann Lee', company: 'Orbis' });
  });

  test('a link is listed and is not taken as the website', () => {
    const result = parseScan(createScan(['Ann Lee'], ['https://badges.example/4821']));
    expect(result).toMatchObject({
      urls: ['https://badges.example/4821'],
      contact: { website: '' },
    });
  });

  test('a link alone is readable', () => {
    expect(parseScan(createScan([], ['https://network.example/in/ann'])).isReadable).toBe(true);
  });

  test('recognizer noise is not readable', () => {
    expect(parseScan(createScan(['~ ee', 'rr 1'])).isReadable).toBe(false);
  });

  test('both sides of a card are kept as its text', () => {
    const scan = mergeCardSides(createScan(['Ann Lee']), createScan(['Orbis Ltd']));
    expect(parseScan(scan).cardText).toBe('Ann Lee\nOrbis Ltd');
  });
});

test.each([
  ['JP', 'en', 'japanese'],
  ['DE', 'ja', 'latin'],
  [undefined, 'ko-KR', 'korean'],
  ['IN', 'en', 'latin'],
  ['IN', 'hi', 'devanagari'],
  ['AE', 'ar', 'arabic'],
  [undefined, undefined, 'latin'],
])('chooseScript at an event in %s for the locale %s is %s', (eventCountry, locale, expected) => {
  expect(chooseScript({ eventCountry, locale })).toBe(expected);
});
