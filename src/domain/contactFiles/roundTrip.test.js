import { formatContactsVcard } from '@metwell/core/vcard/formatContactsVcard';
import fc from 'fast-check';

import { formatContactsCsv } from './formatContactsCsv.js';
import { parseContactFile } from './parseContactFile.js';

const FRAGMENTS = [
  ...' ,;:"\'\\=+-@|n1',
  'Zoë',
  '山田',
  'ليلى',
  '😀',
  'N/A',
  'Name',
  'BEGIN:VCARD',
  'END:VCARD',
];

function createTextArbitrary(fragments, maxLength) {
  return fc.string({ unit: fc.constantFrom(...fragments), maxLength }).map((text) => text.trim());
}

const lineArbitrary = createTextArbitrary(FRAGMENTS, 6);
const contactArbitrary = fc.record({
  fullName: lineArbitrary.filter(Boolean),
  title: lineArbitrary,
  company: lineArbitrary,
  emails: fc.subarray(['ann+expo@a.example', "o'neil@b.example", '-x@c.example']),
  phones: fc.subarray(['+442079460458', '+14155550134 ext. 12', '555-0100']),
  website: fc.constantFrom('', 'a.example', 'https://a.example/x;y,z?q=1'),
  notes: createTextArbitrary([...FRAGMENTS, '\n', '\t', '\u00a0'], 60),
});

const FORMATS = [
  ['CSV', formatContactsCsv],
  ['vCard', formatContactsVcard],
];

test.each(FORMATS)(
  '%s export treats null and missing fields as empty',
  async (_, formatContacts) => {
    const text = formatContacts([{ fullName: 'Ann', title: null, emails: null, phones: [null] }]);
    expect((await parseContactFile(Buffer.from(text))).contacts).toMatchObject([
      { fullName: 'Ann', title: '', company: '', emails: [], phones: [] },
    ]);
  },
);

test.each(FORMATS)('exported %s is read back unchanged', async (_, formatContacts) => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(contactArbitrary, { minLength: 1, maxLength: 4 }),
      async (contacts) => {
        const bytes = Buffer.from(formatContacts(contacts));
        expect((await parseContactFile(bytes, { defaultCountry: 'US' })).contacts).toEqual(
          contacts.map((contact) => ({ ...contact, unmappedValues: [] })),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
