import fc from 'fast-check';

import { parseVcardText } from './parseVcardText.js';

function parseCard(...lines) {
  const text = ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');
  return parseVcardText(text, { defaultCountry: 'GB' })[0];
}

const listNames = (text) => parseVcardText(text).map(({ fullName }) => fullName);

test.each([
  ['FN', ['N:Berg;Anna', 'FN:Anna M. Berg'], 'Anna M. Berg'],
  ['N when FN is empty', ['N:Berg;Anna;Maria;Dr.;', 'FN:'], 'Anna Maria Berg'],
  ['a Japanese N', ['N:山田;太郎;;;'], '山田太郎'],
  ['a folded line', ['FN:Anna', '  Berg'], 'Anna Berg'],
  ['indented properties', ['  VERSION:3.0', '  FN:Anna Berg'], 'Anna Berg'],
  ['a lower-case property', ['fn:Anna Berg'], 'Anna Berg'],
  ['a soft break inside a character', ['FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=', '=AB'], 'Zoë'],
  ['a soft break before spaces', ['FN;QUOTED-PRINTABLE:Zo=C3=  ', '=AB'], 'Zoë'],
  ['Shift_JIS', ['FN;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c'], '山田'],
])('reads the name from %s', (_, lines, expected) => {
  expect(parseCard(...lines).fullName).toBe(expected);
});

test.each([
  ['an unescaped line break', ['NOTE:Hall 4', 'Stand 12'], 'Hall 4\nStand 12'],
  ['a fold before END:VCARD', ['NOTE:Ends in ', ' END:VCARD'], 'Ends in END:VCARD'],
])('reads a note with %s', (_, lines, expected) => {
  expect(parseCard(...lines).notes).toBe(expected);
});

test('separates the company from its department', () => {
  expect(parseCard('ORG:Berg\\; Lund\\, Inc.;Sales')).toMatchObject({
    company: 'Berg; Lund, Inc.',
    unmappedValues: [{ kind: 'department', value: 'Sales' }],
  });
});

test.each([
  [['TEL;WORK;FAX:020 7946 0999']],
  [['TEL;VALUE=uri;TYPE="work,fax":tel:020 7946 0999']],
  [['item1.TEL:020 7946 0999', 'item1.X-ABLabel:Office fax']],
])('keeps the fax number in %j out of the phones', (lines) => {
  expect(parseCard('TEL:020 7946 0458', ...lines)).toMatchObject({
    phones: ['+442079460458'],
    unmappedValues: [{ kind: 'fax', value: '020 7946 0999' }],
  });
});

test('puts the preferred address first', () => {
  const { emails } = parseCard('EMAIL:home@berg.example', 'EMAIL;PREF=1:Work@Berg.example');
  expect(emails).toEqual(['work@berg.example', 'home@berg.example']);
});

test('reads a value after a quoted parameter with a colon', () => {
  expect(parseCard('ADR;GEO="geo:1,2":;;1 High St;Leeds;;;').unmappedValues).toEqual([
    { kind: 'address', value: '1 High St, Leeds' },
  ]);
});

test('reads the property after a photo with base64 padding', () => {
  expect(parseCard('PHOTO;ENCODING=b:AAAA', ' AA==', 'TITLE:CTO').title).toBe('CTO');
});

test.each([
  ['CR CR LF line endings', 'BEGIN:VCARD\r\r\nFN:A\r\r\nEND:VCARD\r\r\nBEGIN:VCARD\r\r\nFN:B'],
  ['a missing END', 'BEGIN:VCARD\nFN:A\nBEGIN:VCARD\nFN:B'],
  ['no line break between cards', 'BEGIN:VCARD\nFN:A\nEND:VCARDBEGIN:VCARD\nFN:B\nEND:VCARD'],
  ['indented lines', '  BEGIN:VCARD\n  FN:A\n  END:VCARD\n  BEGIN:VCARD\n  FN:B\n  END:VCARD'],
  [
    'a nested agent',
    'BEGIN:VCARD\nAGENT:\nBEGIN:VCARD\nFN:X\nEND:VCARD\nFN:A\nEND:VCARD\nBEGIN:VCARD\nFN:B',
  ],
])('reads both cards of a file with %s', (_, text) => {
  expect(listNames(text)).toEqual(['A', 'B']);
});

test('leaves out a mailing list', () => {
  expect(listNames('BEGIN:VCARD\nKIND:group\nFN:Team\nEND:VCARD')).toEqual([]);
});

test('returns one contact for any card content', () => {
  const fragment = fc.constantFrom(
    '\n',
    ' ',
    ';',
    ':',
    '\\',
    '=',
    '"',
    'N',
    'FN',
    'ORG',
    'TEL',
    '=C3',
    ';QUOTED-PRINTABLE',
    ';CHARSET=x',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40 }), (content) => {
      expect(parseVcardText(`BEGIN:VCARD\n${content}`)).toHaveLength(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});
