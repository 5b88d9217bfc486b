import { createSearchIndexCache } from './createSearchIndexCache.js';
import { searchContacts } from './searchContacts.js';

const AMARA = { id: 'amara', fullName: 'Amara Okafor', company: 'Nordwind', phones: [] };
const JONAS = { id: 'jonas', fullName: 'Jonas Berg', company: 'Nordwind', phones: [] };
const MOVED_AMARA = { ...AMARA, company: 'Solvia' };

test.each([
  ['an added contact', [AMARA, JONAS, { id: 'noor', fullName: 'Noor' }], 'noor', ['noor']],
  ['the new text of an edit', [MOVED_AMARA, JONAS], 'solvia oka', ['amara']],
  ['the old text of an edit', [MOVED_AMARA, JONAS], 'nordwind', ['jonas']],
  ['an added phone', [{ ...AMARA, phones: ['+442079460458'] }, JONAS], '0458', ['amara']],
  ['a deletion', [JONAS], 'nordwind', ['jonas']],
  [
    'an edit of no text, in order',
    [{ ...AMARA, priority: true }, JONAS],
    'nord',
    ['amara', 'jonas'],
  ],
])('the index follows %s', async (_, contacts, query, expectedIds) => {
  const cache = createSearchIndexCache();
  await cache.prepareIndex([AMARA, JONAS]);
  expect(searchContacts(cache.getIndex(contacts), query)).toEqual(expectedIds);
});

test('preparing an outdated list does not undo a later edit', async () => {
  const cache = createSearchIndexCache();
  const editedContacts = [MOVED_AMARA];

  const preparation = cache.prepareIndex([AMARA]);
  const searchIndex = cache.getIndex(editedContacts);
  await preparation;

  expect(searchContacts(searchIndex, 'solvia')).toEqual(['amara']);
});
