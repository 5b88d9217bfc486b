import { parsePersonName } from './parsePersonName.js';

test.each([
  ['Amara Okafor, PhD', { givenName: 'Amara', familyName: 'Okafor', honorific: '' }],
  ['Prof. Dr. Hans Müller', { familyName: 'Müller', honorific: 'Prof.' }],
  ['Frau Dr. Julia Becker', { familyName: 'Becker', honorific: 'Frau Dr.' }],
  ['Sir James Dyer', { givenName: 'James', honorific: 'Sir' }],
  ['Rev. Tim Lovell', { familyName: 'Lovell', honorific: 'Rev.' }],
  ['م. أحمد الخطيب', { givenName: 'أحمد', honorific: 'م.' }],
  ['ד"ר מיכל אברהם', { givenName: 'מיכל', honorific: 'ד"ר' }],
  ["MARK O'BRIEN", { fullName: "Mark O'Brien" }],
  ['Okafor, Amara', { fullName: 'Amara Okafor' }],
  ['TANAKA Kenji', { givenName: 'Kenji', familyName: 'Tanaka' }],
  ['J. Robert Smith', { givenName: 'Robert' }],
  ['J. van der Berg', { givenName: 'J. van der Berg', familyName: 'van der Berg' }],
  ['Juan Carlos Ruiz', { givenName: 'Juan Carlos' }],
  ['Tanaka Hiroshi', { givenName: 'Tanaka Hiroshi' }],
  ['Mei Ling Tan', { givenName: 'Mei Ling' }],
  ['Fr. Michael Byrne', { givenName: 'Michael' }],
  ['Wang Wei', { givenName: 'Wang Wei' }],
  ['田中 健二', { givenName: '田中 健二', familyName: '田中' }],
  ['amara@nordwind.example', { fullName: '' }],
])('%s', (printedName, expectedName) => {
  expect(parsePersonName(printedName)).toMatchObject(expectedName);
});
