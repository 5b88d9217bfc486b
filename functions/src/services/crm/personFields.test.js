import { matchesByName, selectChangedFields } from './personFields.js';

const person = {
  name: 'Dr. Amara Okafor',
  title: 'Engineer',
  company: 'Nordwind AG',
  emails: ['a@nordwind.example'],
  phones: [],
};
const fields = {
  name: 'Amara Okafor',
  title: 'Director',
  company: 'Nordwind',
  email: '',
  phone: '+492015550142',
};

test('a first export fills empty fields and replaces only the title', () => {
  expect(selectChangedFields(person, fields, null)).toEqual({
    title: 'Director',
    phone: '+492015550142',
  });
});

test('the title of a differently named person is kept', () => {
  expect(selectChangedFields({ ...person, name: 'Jonas Berg' }, fields, null)).not.toHaveProperty(
    'title',
  );
});

test('a later export keeps an edit made in the CRM', () => {
  expect(selectChangedFields(person, fields, fields)).not.toHaveProperty('title');
});

test('a later export writes an edit made in Metwell', () => {
  expect(selectChangedFields(person, { ...fields, company: 'Kraftnet' }, fields).company).toBe(
    'Kraftnet',
  );
});

test.each([
  ['the same phone in national form', { name: 'Jose Ruiz', phones: ['0201 555 0142'] }, true],
  ['another name with the same phone', { name: 'Josefa Ruiz', phones: ['+492015550142'] }, false],
  ['only the name in common', { name: 'José Ruiz', phones: [] }, false],
])('matchesByName with %s', (description, personFields, expected) => {
  const contact = { fullName: 'Dr. José Ruiz', company: '', emails: [], phones: ['+492015550142'] };

  expect(matchesByName(contact, { company: '', emails: [], ...personFields })).toBe(expected);
});
