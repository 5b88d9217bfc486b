import { listKnownMembers } from './listKnownMembers.js';

const contact = { id: 'contact-1', fullName: 'Jonas', emails: [], phones: ['+492015550142'] };
const numberMatch = {
  memberId: 'jonas',
  entryId: contact.id,
  kind: 'phone',
  value: '+492015550142',
};
const emailMatch = { ...numberMatch, kind: 'email', value: 'jonas@fjord.example' };

function listMembers({ contacts = [], cardMatches = [], phoneMatches = [] }) {
  const contactsById = Object.fromEntries(contacts.map((record) => [record.id, record]));
  return listKnownMembers({ contactsById, cardMatches, phoneMatches });
}

test('a linked contact who is also in the phone is listed once, as a card', () => {
  const contacts = [{ ...contact, memberUserId: 'jonas' }];

  expect(listMembers({ contacts, phoneMatches: [emailMatch] })).toMatchObject([
    { source: 'cards', contactId: contact.id },
  ]);
});

test('a matching number is a possible match', () => {
  expect(listMembers({ contacts: [contact], cardMatches: [numberMatch] })).toMatchObject([
    { source: 'cards', isPossibleMatch: true },
  ]);
});

test('a matching address takes precedence over a matching number', () => {
  expect(listMembers({ phoneMatches: [numberMatch, emailMatch] })).toMatchObject([
    { source: 'phone', isPossibleMatch: false },
  ]);
});

test('the match of a deleted contact is dropped', () => {
  expect(listMembers({ cardMatches: [numberMatch] })).toEqual([]);
});
