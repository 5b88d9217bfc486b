import { createDuplicateIndex } from './createDuplicateIndex.js';
import { findDuplicateContacts } from './findDuplicateContacts.js';

const createContact = (fullName, company, emails = []) => ({ fullName, company, emails });
const isDuplicate = (first, second) =>
  findDuplicateContacts(createContact(...first), [createContact(...second)]).length === 1;

test.each([
  [
    ['Kate', '', ['K@Orbis.example']],
    ['Katherine', '', ['a@b.example', 'k@orbis.example']],
  ],
  [
    ['NADIA  FAIRWEATHER', 'copperline systems inc'],
    ['Nadia Fairweather', 'Copperline Systems'],
  ],
  [
    ['Jürgen Müller', 'Kühne GmbH & Co. KG'],
    ['Juergen Mueller', 'Kuehne'],
  ],
  [
    ['Jürgen Müller', 'Orbis'],
    ['Dr. Jurgen Muller', 'Orbis'],
  ],
  [
    ['Jürgen Müller', 'Orbis'],
    ['Juergen Muller', 'Orbis'],
  ],
  [
    ['Asha Rao', 'Deccan Tools (P) Ltd.'],
    ['Asha Rao', 'Deccan Tools Private Limited'],
  ],
  [
    ['Okafor, Amara', 'Nord-Wind'],
    ['Amara Okafor', 'Nordwind'],
  ],
  [
    ['山田 太郎', '株式会社青葉'],
    ['山田太郎', '青葉(株)'],
  ],
  [
    ['أحمد حسن', 'شركة النور'],
    ['احمد حسن', 'النور'],
  ],
  [
    ['Иван Петров', 'ООО «Вектор»'],
    ['иван петров', 'Вектор'],
  ],
])('%j duplicates %j, and the reverse', (first, second) => {
  expect([isDuplicate(first, second), isDuplicate(second, first)]).toEqual([true, true]);
});

test.each([
  [
    ['Ann Lee', 'Orbis Inc'],
    ['Ann Lee', 'Halden Inc'],
  ],
  [
    ['Ann Lee', 'Orbis', ['']],
    ['Bo Lee', 'Orbis', ['']],
  ],
  [
    ['Ann Lee', ''],
    ['Ann Lee', ''],
  ],
  [
    ['Ann Lee', 'N/A'],
    ['Ann Lee', 'n/a'],
  ],
  [
    ['', 'Orbis'],
    ['', 'Orbis'],
  ],
  [
    ['Mr Lee', 'Orbis'],
    ['Mrs Lee', 'Orbis'],
  ],
  [
    ['Sue Li', 'Orbis'],
    ['Su Li', 'Orbis'],
  ],
  [
    ['王小明', '青葉'],
    ['王小红', '青葉'],
  ],
  [
    ['राम', 'Orbis'],
    ['रमा', 'Orbis'],
  ],
])('%j does not duplicate %j', (first, second) => {
  expect(isDuplicate(first, second)).toBe(false);
});

test('a contact is not its own duplicate', () => {
  const contact = { id: 'a', ...createContact('Ann Lee', 'Orbis') };
  expect(findDuplicateContacts(contact, [contact])).toEqual([]);
});

test('an index finds a contact that was added later', () => {
  const contact = createContact('Ann Lee', 'Orbis');
  const index = createDuplicateIndex();
  index.addContact(contact);
  expect(index.findMatches({ ...contact })).toEqual([contact]);
});

test('a contact that replaced another in the same array is found', () => {
  const candidate = createContact('Ann Lee', 'Orbis');
  const contacts = [createContact('Bo Ek', 'Orbis')];
  findDuplicateContacts(candidate, contacts);
  contacts[0] = { ...candidate };
  expect(findDuplicateContacts(candidate, contacts)).toEqual([candidate]);
});
