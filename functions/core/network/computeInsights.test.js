import { buildNetwork } from './buildNetwork.js';
import { computeInsights, countByCompany } from './computeInsights.js';

const currentTime = '2027-02-15T12:00:00.000Z';
const network = buildNetwork({
  currentTime,
  contacts: [
    {
      id: 'amara',
      source: 'scan',
      sector: 'energy',
      company: 'Nordwind',
      eventId: 'essen',
      metAt: '2027-02-10T12:00:00Z',
    },
    {
      id: 'jonas',
      source: 'scan',
      sector: 'energy',
      company: 'Nordwind GmbH',
      eventId: 'lisbon',
      metAt: '2026-12-10T12:00:00Z',
    },
    {
      id: 'marta',
      source: 'manual',
      sector: 'finance',
      company: '',
      eventId: null,
      metAt: '2025-02-10T12:00:00Z',
    },
    {
      id: 'imported',
      source: 'import',
      sector: null,
      company: 'Fjord',
      eventId: null,
      metAt: null,
    },
  ],
  interactions: [
    { contactId: 'amara', eventId: 'essen' },
    { contactId: 'jonas', eventId: 'essen' },
    { contactId: 'deleted', eventId: 'oslo' },
  ],
  followUps: [
    { contactId: 'amara', kind: 'followUp', status: 'sent' },
    { contactId: 'amara', kind: 'reconnect', status: 'sent' },
    { contactId: 'jonas', kind: 'followUp', status: 'draft' },
    { contactId: 'marta', kind: 'introduction', status: 'sent' },
  ],
});
const insights = computeInsights(network, { currentTime });
const listValues = (groups, field = 'count') => groups.map((group) => [group.key, group[field]]);

test('counts a contact once for each event where they were met', () => {
  expect(listValues(insights.byEvent)).toEqual([
    ['essen', 2],
    ['lisbon', 1],
  ]);
});

test('counts by sector', () => {
  expect(listValues(insights.bySector)).toEqual([
    ['energy', 2],
    ['finance', 1],
  ]);
});

test('counts spellings of one company together', () => {
  expect(listValues(countByCompany(network))).toEqual([
    ['nordwind', 2],
    ['fjord', 1],
  ]);
});

test('counts the last twelve months, empty ones included', () => {
  expect(insights.byMonth).toHaveLength(12);
  expect(listValues(insights.byMonth.slice(-3))).toEqual([
    ['2026-12', 1],
    ['2027-01', 0],
    ['2027-02', 1],
  ]);
});

test('the follow-up rate counts sent follow-ups among the people met', () => {
  expect(insights.total).toMatchObject({ count: 4, expectedCount: 3, followUpRate: 1 / 3 });
});

test('gives the follow-up rate of each event', () => {
  expect(listValues(insights.byEvent, 'followUpRate')).toEqual([
    ['essen', 0.5],
    ['lisbon', 0],
  ]);
});

test('an empty network has no follow-up rate', () => {
  expect(computeInsights([], { currentTime }).total.followUpRate).toBeNull();
});

test('an event with only undated imports has no follow-up rate', () => {
  const contact = { source: 'import', eventIds: ['essen'], metAt: null, isFollowedUp: false };
  expect(computeInsights([contact], { currentTime }).byEvent[0].followUpRate).toBeNull();
});
