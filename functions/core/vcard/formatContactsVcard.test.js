import { formatContactsVcard } from './formatContactsVcard.js';

test('writes only the fields that have a value', () => {
  expect(formatContactsVcard([{ fullName: 'Anna Maria Berg', company: 'Acme, Inc.' }])).toBe(
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Berg;Anna Maria;;;\r\nFN:Anna Maria Berg\r\n' +
      'ORG:Acme\\, Inc.\r\nEND:VCARD\r\n',
  );
});

test('folds lines at 75 bytes', () => {
  const lines = formatContactsVcard([{ fullName: 'Li', notes: '电池😀'.repeat(40) }]).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

test('a line break in a value does not start a property', () => {
  const text = 'x\r\nTEL:123';
  expect(formatContactsVcard([{ fullName: text, title: text, links: [text] }])).not.toMatch(
    /^TEL/m,
  );
});
