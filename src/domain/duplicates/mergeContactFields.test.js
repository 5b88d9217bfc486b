import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import times from 'lodash/times.js';

import { buildContact } from '../../../tests/support/records.js';
import { mergeContactFields } from './mergeContactFields.js';

test('empty fields are filled without a note', () => {
  expect(mergeContactFields(buildContact(), { title: 'CTO' })).toMatchObject({
    title: 'CTO',
    notes: '',
  });
});

test('a different incoming value goes into the notes', () => {
  const merged = mergeContactFields(buildContact({ title: 'CTO' }), { title: 'Engineer' });

  expect(merged).toMatchObject({ title: 'CTO', notes: 'Engineer' });
});

test('a newer card replaces the old values, which go into the notes', () => {
  const existing = buildContact({ title: 'CTO', company: 'Solvia', notes: 'Likes sailing' });

  const merged = mergeContactFields(
    existing,
    { title: 'CEO', company: 'Nordwind' },
    { isIncomingNewer: true },
  );

  expect(merged).toMatchObject({
    title: 'CEO',
    company: 'Nordwind',
    notes: 'Likes sailing\nCTO · Solvia',
  });
});

describe('two spellings of one name and company', () => {
  const CARD = { fullName: 'Zoë Brückner', company: 'Nordwind Energie' };
  const BADGE = { fullName: 'Zoe Brueckner', company: 'NORDWIND ENERGIE GMBH' };

  test.each([
    ['badge', CARD, BADGE],
    ['card', BADGE, CARD],
  ])('keep their accents and case when the %s is scanned second', (kind, first, second) => {
    const merged = mergeContactFields(buildContact(first), second, { isIncomingNewer: true });

    expect(merged).toMatchObject({ ...CARD, notes: '' });
  });
});

test('e-mail addresses are joined without duplicates', () => {
  const merged = mergeContactFields(buildContact({ emails: ['a@x.example'] }), {
    emails: ['b@x.example', 'a@x.example'],
  });

  expect(merged.emails).toEqual(['a@x.example', 'b@x.example']);
});

test('merging the same values twice changes nothing more', () => {
  const incoming = { title: 'Engineer', notes: 'Booth 12' };
  const existing = buildContact({ title: 'CTO' });
  const merged = mergeContactFields(existing, incoming);

  expect(mergeContactFields({ ...existing, ...merged }, incoming)).toEqual(merged);
});

test('an address beyond the limit goes into the notes', () => {
  const emails = times(CONTACT_LIMITS.emailCount, (index) => `ann${index}@a.example`);

  const merged = mergeContactFields(buildContact({ emails }), { emails: ['ann@b.example'] });

  expect(merged).toMatchObject({ emails, notes: 'ann@b.example' });
});

test('merged notes are cut at their limit', () => {
  const notes = 'x'.repeat(CONTACT_LIMITS.notes);

  expect(mergeContactFields(buildContact({ notes }), { notes: 'More' }).notes).toBe(notes);
});
