import fc from 'fast-check';

import { createSearchIndex } from './createSearchIndex.js';
import { searchContacts } from './searchContacts.js';

const CONTACTS = {
  amara: {
    fullName: 'Amara Okafor',
    title: 'Head of Grid Storage',
    company: 'Nordwind',
    eventName: 'Energy Week 2026',
    emails: ['a.okafor@nordwind.example'],
    phones: ['+442079460458'],
    notes: 'Hall 4. Introduced by Jonas.',
  },
  jonas: { fullName: 'Jonas Müller', company: 'AT&T', phones: ['+971501234567'] },
  lukasz: { fullName: 'Łukasz Bjørnstad', company: 'Atlas Tech', historyText: 'battery pilot' },
  sean: { fullName: 'Seán O’Brien', title: 'Co-founder' },
  blank: { fullName: null, emails: [null], phones: [null] },
  john: { fullName: 'John Smith' },
  taro: { fullName: '山田 太郎', company: '株式会社ミライAI' },
  minjun: { fullName: '김민준' },
  ahmed: { fullName: 'أحمد عبدالله', company: 'الواحة' },
};
const searchIndex = createSearchIndex(
  Object.entries(CONTACTS).map(([id, fields]) => ({ id, ...fields })),
);
const search = (query) => searchContacts(searchIndex, query);

test.each([
  ['prefixes in any order', 'nord oka', 'amara'],
  ['title', 'storage', 'amara'],
  ['event', 'energy week', 'amara'],
  ['history', 'battery', 'lukasz'],
  ['e-mail address', 'A.Okafor@nordwind.example', 'amara'],
  ['pasted address', '<a.okafor@nordwind.example>,', 'amara'],
  ['e-mail domain', '@nordwind', 'amara'],
  ['national number', '020 7946 0458', 'amara'],
  ['international number', '0044 (0)20 7946-0458', 'amara'],
  ['tel: link', 'tel:+44-20-7946-0458', 'amara'],
  ['labelled number', 'Tel: 020 7946 0458', 'amara'],
  ['mailto: link', 'mailto:a.okafor@nordwind.example', 'amara'],
  ['web link', 'https://www.nordwind.example/', 'amara'],
  ['last digits', '0458', 'amara'],
  ['Arabic-Indic digits', '٠٥٠ ١٢٣', 'jonas'],
  ['two separate numbers', 'hall 4 2026', 'amara'],
  ['special letters', 'lukasz bjornstad', 'lukasz'],
  ['transliterated umlaut', 'mueller', 'jonas'],
  ['name without its apostrophe', 'obrien', 'sean'],
  ['word without its hyphen', 'cofounder', 'sean'],
  ['word with an ampersand', 'at&t', 'jonas'],
  ['company without its space', 'atlastech', 'lukasz'],
  ['end of a word', 'wind', 'amara'],
  ['typo in a word that also starts another name', 'jon smith', 'john'],
  ['Japanese name without its space', '山田太郎', 'taro'],
  ['hiragana for katakana', 'みらい', 'taro'],
  ['Korean given name', '민준', 'minjun'],
  ['unfinished Korean syllable', '김ㅁ', 'minjun'],
  ['Arabic name without hamza', 'احمد', 'ahmed'],
  ['Arabic compound name with a space', 'عبد الله', 'ahmed'],
  ['Arabic word without its article', 'واحه', 'ahmed'],
])('finds a contact by %s', (_, query, expectedId) => {
  expect(search(query)).toEqual([expectedId]);
});

test('ranks a name above a note', () => {
  expect(search('jonas')).toEqual(['jonas', 'amara']);
});

test('tries typos only when nothing matches exactly', () => {
  expect(search('jon')).not.toContain('john');
});

test.each(['amara smith', 'okxfxr', '020 7946 0459', '(*'])('finds nothing for %s', (query) => {
  expect(search(query)).toEqual([]);
});

test.each([' ', null])('returns every contact for the empty query %j', (query) => {
  expect(search(query)).toEqual(Object.keys(CONTACTS));
});

test('finds a word through any one typo', () => {
  const edits = [
    (rest) => `x${rest}`,
    (rest) => `x${rest.slice(1)}`,
    (rest) => rest.slice(1),
    (rest) => rest.slice(1, 2) + rest[0] + rest.slice(2),
  ];
  const wordArbitrary = fc.constantFrom('grid', 'amara', 'okafor', 'nordwind');
  fc.assert(
    fc.property(wordArbitrary, fc.nat(), fc.constantFrom(...edits), (word, offset, applyEdit) => {
      const index = offset % word.length;
      expect(search(word.slice(0, index) + applyEdit(word.slice(index)))).toContain('amara');
    }),
    { seed: 1, numRuns: 400 },
  );
});
