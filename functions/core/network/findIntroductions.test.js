import times from 'lodash/times.js';

import { buildNetwork } from './buildNetwork.js';
import { findIntroductions } from './findIntroductions.js';

const currentTime = '2027-06-30T12:00:00.000Z';
const EXACTLY_180_DAYS_AGO = '2027-01-01T12:00:00.000Z';
const OVER_180_DAYS_AGO = '2027-01-01T11:59:59.999Z';

function createContact(id, fields) {
  return { id, sector: 'energy', company: `Firm ${id}`, lastInteractionAt: currentTime, ...fields };
}

function findPairs(contacts, records) {
  const data = { contacts, interactions: [], followUps: [], currentTime, ...records };
  return findIntroductions(buildNetwork(data), data).map(({ contact, otherContact }) =>
    [contact.id, otherContact.id].sort(),
  );
}

const amara = createContact('amara', { company: 'Nordwind', eventId: 'essen' });
const jonas = createContact('jonas');

test('pairs contacts whose last interaction was exactly 180 days ago', () => {
  expect(findPairs([amara, { ...jonas, lastInteractionAt: EXACTLY_180_DAYS_AGO }])).toEqual([
    ['amara', 'jonas'],
  ]);
});

test.each([
  ['an interaction over 180 days ago', { lastInteractionAt: OVER_180_DAYS_AGO }],
  ['no interaction', { lastInteractionAt: null }],
  ['another sector', { sector: 'finance' }],
  ['the same company in another spelling', { company: 'NORDWIND GmbH' }],
  ['no company', { company: '' }],
  ['the same event', { eventId: 'essen' }],
])('does not pair a contact with %s', (name, fields) => {
  expect(findPairs([amara, { ...jonas, ...fields }])).toEqual([]);
});

test.each([null, 'other'])('the sector %s is not a shared sector', (sector) => {
  expect(
    findPairs([
      { ...amara, sector },
      { ...jonas, sector },
    ]),
  ).toEqual([]);
});

test('a later meeting at the same event links two contacts', () => {
  expect(
    findPairs([amara, jonas], { interactions: [{ contactId: 'jonas', eventId: 'essen' }] }),
  ).toEqual([]);
});

test.each([
  ['sent', 0],
  ['draft', 1],
])('an introduction with status %s leaves %i suggestions', (status, expectedCount) => {
  const followUps = [{ kind: 'introduction', status, contactId: 'jonas', otherContactId: 'amara' }];
  expect(findPairs([amara, jonas], { followUps })).toHaveLength(expectedCount);
});

test('a dismissed pair gives way to the next partner', () => {
  const dismissedSuggestions = [{ id: 'introduction_amara_jonas' }];
  expect(findPairs([amara, jonas, createContact('marta')], { dismissedSuggestions })).toEqual([
    ['amara', 'marta'],
  ]);
});

test('suggests five pairs at most, with no contact twice', () => {
  const contactIds = findPairs(times(40, (index) => createContact(`c${index}`))).flat();

  expect(contactIds).toHaveLength(10);
  expect(new Set(contactIds).size).toBe(10);
});

test('ranks priority contacts first', () => {
  const priorityContacts = ['yara', 'zoe'].map((id) =>
    createContact(id, { sector: 'travel', priority: true }),
  );
  expect(findPairs([amara, jonas, ...priorityContacts])[0]).toEqual(['yara', 'zoe']);
});

test('finds the one partner outside a large event', () => {
  const attendees = times(500, (index) =>
    createContact(`c${index}`, { eventId: 'essen', priority: true }),
  );
  expect(findPairs([...attendees, jonas])).toEqual([['c0', 'jonas']]);
});
