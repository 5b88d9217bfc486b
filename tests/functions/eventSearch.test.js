import { randomUUID } from 'node:crypto';

import times from 'lodash/times.js';

import catalogue from '../../data/events.json';
import { ServiceError } from '../../functions/src/services/ServiceError.js';
import { saveEvents } from '../../functions/src/services/events/catalogue.js';
import { countDocumentReads } from '../support/countDocumentReads.js';
import { createTestServer, matchRefusal } from '../support/functions.js';
import { seedMutualContacts } from '../support/members.js';
import { buildContact } from '../support/records.js';

let currentTime;
let user;
const server = createTestServer({ getCurrentTime: () => currentTime });

beforeAll(() => saveEvents(server.firestore, catalogue));

beforeEach(async () => {
  currentTime = new Date('2027-01-08T09:00:00Z');
  user = await server.createUser({ timeZone: 'Pacific/Auckland' });
});

function searchEvents(input) {
  return server.callFunction(
    'searchEvents',
    { searchId: randomUUID(), region: 'Germany', sector: 'energy', ...input },
    user,
  );
}

async function readSearchCount() {
  const [usage] = await server.readRecords(user, 'usage');
  return usage?.searches ?? 0;
}

function seedSearchCount(searches) {
  return server.seedRecords(user, {
    usage: [{ id: 'searches', weekStart: '2027-01-04', searches, searchKeys: [] }],
  });
}

test('a search lists the upcoming events of the region and sector, soonest first', async () => {
  const { events } = await searchEvents({ region: 'Deutschland' });

  const expected = catalogue.filter(
    ({ country, sector, endDate }) =>
      country === 'DE' && sector === 'energy' && endDate >= '2027-01-08',
  );
  expect(events.map((event) => event.startDate)).toEqual(expected.map((event) => event.startDate));
});

test('an area lists the events of all its countries', async () => {
  const { events } = await searchEvents({ region: 'Benelux', sector: null });
  expect(new Set(events.map(({ country }) => country))).toEqual(new Set(['BE', 'NL']));
});

test('an event is listed until its last day ends at the venue', async () => {
  const listFirstId = async () => (await searchEvents({ region: 'Essen' })).events[0]?.id;

  currentTime = new Date('2027-02-18T22:59:00Z');
  expect(await listFirstId()).toBe('e-world-energy-and-water-2027');
  currentTime = new Date('2027-02-18T23:00:00Z');
  expect(await listFirstId()).toBeUndefined();
});

test('15 concurrent searches by a free user give exactly 10 results', async () => {
  const outcomes = await Promise.allSettled(times(15, () => searchEvents()));

  const refusals = outcomes.flatMap((outcome) => outcome.reason ?? []);
  expect(refusals).toEqual(times(5, () => matchRefusal('searchLimitReached')));
  expect(await readSearchCount()).toBe(10);
});

test("the allowance returns on Monday 00:00 in the user's time zone", async () => {
  await seedSearchCount(10);

  currentTime = new Date('2027-01-10T10:59:59Z');
  await expect(searchEvents()).rejects.toEqual(matchRefusal('searchLimitReached'));
  currentTime = new Date('2027-01-10T11:00:00Z');
  expect((await searchEvents()).usage).toEqual({ weekStart: '2027-01-11', searches: 1 });
});

test('a professional user can search an eleventh time', async () => {
  user = await server.createUser({ tier: 'professional' });
  await seedSearchCount(10);

  expect((await searchEvents()).usage.searches).toBe(11);
});

test('an unknown region costs nothing', async () => {
  await expect(searchEvents({ region: 'Atlantisburg' })).rejects.toEqual(
    matchRefusal('unknownRegion'),
  );
  expect(await readSearchCount()).toBe(0);
});

test('a small town is found through its events', async () => {
  expect((await searchEvents({ region: 'Husum' })).events).toMatchObject([
    { id: 'husum-wind-2027' },
  ]);
});

test('an empty result costs nothing', async () => {
  expect((await searchEvents({ region: 'Iceland' })).events).toEqual([]);
  expect(await readSearchCount()).toBe(0);
});

test('a retry of the last allowed search succeeds and costs nothing', async () => {
  await seedSearchCount(9);
  await searchEvents({ searchId: 'retried' });

  expect((await searchEvents({ searchId: 'retried' })).usage.searches).toBe(10);
});

test('reusing a searchId for another region is counted', async () => {
  await searchEvents({ searchId: 'reused' });
  await searchEvents({ searchId: 'reused', region: 'USA' });

  expect(await readSearchCount()).toBe(2);
});

test('paging lists each event once and costs one search', async () => {
  const eventIds = [];
  let cursor = null;
  do {
    const page = await searchEvents({ searchId: 'paged', sector: null, cursor });
    eventIds.push(...page.events.map((event) => event.id));
    cursor = page.nextCursor;
  } while (cursor);

  const expected = catalogue.filter(
    ({ country, endDate }) => country === 'DE' && endDate >= '2027-01-08',
  );
  expect(eventIds.sort()).toEqual(expected.map((event) => event.id).sort());
  expect(await readSearchCount()).toBe(1);
});

test('a search that fails in the database costs nothing', async () => {
  const { firestore } = server;
  const getCollection = firestore.collection.bind(firestore);
  const collectionSpy = jest.spyOn(firestore, 'collection').mockImplementation((name) => {
    if (name === 'events') throw new ServiceError('unavailable', 'unreachable', 'Simulated outage');
    return getCollection(name);
  });

  await expect(searchEvents().finally(() => collectionSpy.mockRestore())).rejects.toEqual(
    matchRefusal('unreachable'),
  );
  expect(await readSearchCount()).toBe(0);
});

test('a search’s reads grow with the member contacts only', async () => {
  const initialReadCount = await countDocumentReads(searchEvents);
  await seedMutualContacts(server, user, await server.createUser());
  const memberReadCount = await countDocumentReads(searchEvents);

  const unlinkedContact = { ...buildContact(), memberUserId: null };
  await server.seedRecords(user, {
    contacts: [unlinkedContact, ...times(200, () => buildContact())],
  });

  expect(memberReadCount).toBeGreaterThan(initialReadCount);
  expect(await countDocumentReads(searchEvents)).toBe(memberReadCount);
});
