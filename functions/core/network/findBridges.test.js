import fc from 'fast-check';
import computeBetweenness from 'graphology-metrics/centrality/betweenness.js';
import intersection from 'lodash/intersection.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import times from 'lodash/times.js';
import seedrandom from 'seedrandom';

import { buildPairwiseGraph } from '../../../dev/demo/buildPairwiseGraph.js';
import { generateNetworkRecords } from '../../../dev/demo/generateNetworkRecords.js';
import { buildNetwork } from './buildNetwork.js';
import { findBridges } from './findBridges.js';

const createContact = (id, fields) => ({ id, company: '', groupId: null, eventIds: [], ...fields });
const createContacts = (prefix, count, fields) =>
  times(count, (index) => createContact(`${prefix}${index}`, fields));
const listIds = (bridges) => bridges.map(({ contactId }) => contactId);

function countClustersWithout(neighborsById, removedId) {
  const visitedIds = new Set();
  return neighborsById.get(removedId).filter((startId) => {
    if (visitedIds.has(startId)) return false;
    const component = new Set([startId]);
    for (const id of component) {
      visitedIds.add(id);
      neighborsById
        .get(id)
        .forEach((neighborId) => neighborId !== removedId && component.add(neighborId));
    }
    return component.size >= 2;
  }).length;
}

/** Removes each of `candidates` in turn, and ranks the bridges by exact betweenness. */
function findBridgesByBruteForce(contacts, candidates = contacts) {
  const graph = buildPairwiseGraph(contacts);
  const scores = computeBetweenness(graph, { normalized: false, getEdgeWeight: null });
  const neighborsById = new Map(graph.mapNodes((id) => [id, graph.neighbors(id)]));
  const bridges = candidates
    .filter(({ id }) => countClustersWithout(neighborsById, id) >= 2)
    .map(({ id }) => ({ contactId: id, betweenness: scores[id] }));
  return orderBy(bridges, 'betweenness', 'desc');
}

const amara = createContact('amara', { company: 'Fjord Capital', eventIds: ['solar'] });
const attendees = createContacts('attendee', 3, { eventIds: ['solar'] });
const colleagues = createContacts('colleague', 2, { company: 'Fjord Capital' });

test('names the two affiliations that a bridge joins', async () => {
  expect(await findBridges([amara, ...attendees, ...colleagues])).toMatchObject([
    {
      contactId: 'amara',
      betweenness: 6,
      sides: [
        { kind: 'event', id: 'solar' },
        { kind: 'company', id: 'Fjord Capital', contactIds: ['colleague0', 'colleague1'] },
      ],
    },
  ]);
});

test('a single cut-off contact is not a cluster', async () => {
  expect(await findBridges([amara, ...attendees, colleagues[0]])).toEqual([]);
});

test('a second link, in another spelling of the company, leaves no bridge', async () => {
  const jonas = { ...amara, id: 'jonas', company: 'FJORD CAPITAL Ltd' };
  expect(await findBridges([amara, jonas, ...attendees, ...colleagues])).toEqual([]);
});

test('omits a dismissed bridge', async () => {
  const dismissedSuggestions = [{ id: 'bridge_amara' }];
  expect(await findBridges([amara, ...attendees, ...colleagues], { dismissedSuggestions })).toEqual(
    [],
  );
});

test('an empty network has no bridges', async () => {
  expect(await findBridges([])).toEqual([]);
});

test('the middle of a chain of 10,001 contacts ranks first', async () => {
  const chain = times(10_001, (index) =>
    createContact(`c${index}`, { eventIds: [`e${index}`, `e${index + 1}`] }),
  );
  expect((await findBridges(chain))[0].contactId).toBe('c5000');
});

test('finishes when contacts share 60 events', async () => {
  const eventIds = times(60, String);
  const contacts = [
    { ...amara, eventIds },
    ...createContacts('regular', 3, { eventIds }),
    ...colleagues,
  ];
  expect(await findBridges(contacts)).toMatchObject([{ contactId: 'amara', betweenness: 6 }]);
});

test('agrees exactly with brute force on small random networks', async () => {
  const drawName = (prefix, count) => fc.nat(count).map((index) => `${prefix}${index}`);
  const fields = fc.record({
    company: fc.option(drawName('Firm ', 20), { nil: '', freq: 2 }),
    groupId: fc.option(drawName('group', 15), { freq: 2 }),
    eventIds: fc.array(drawName('event', 15), { maxLength: 2 }),
  });
  const property = fc.asyncProperty(
    fc.array(fields, { minLength: 8, maxLength: 40 }),
    async (rows) => {
      const contacts = rows.map((row, index) => createContact(`c${index}`, row));
      const expected = findBridgesByBruteForce(contacts);

      const actual = await findBridges(contacts);

      expect(listIds(expected)).toEqual(expect.arrayContaining(listIds(actual)));
      expect(actual).toMatchObject(
        expected
          .slice(0, 5)
          .map(({ betweenness }) => ({ betweenness: expect.closeTo(betweenness) })),
      );
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 300 });
});

test('with sampled betweenness, at least four of the top five are the exact ones', async () => {
  const currentTime = '2027-01-01T00:00:00Z';
  const network = buildNetwork({
    ...generateNetworkRecords({ contactCount: 1100, currentTime }),
    currentTime,
  });
  const candidates = network.filter(({ company }) => company.startsWith('Studio'));
  const expected = findBridgesByBruteForce(network, candidates).slice(0, 5);

  const actual = await findBridges(network);

  expect(intersection(listIds(actual), listIds(expected)).length).toBeGreaterThanOrEqual(4);
});

test('sampled betweenness is within 4% where 30 bridges cut off equal clusters', async () => {
  const getFraction = seedrandom('equal clusters');
  const regulars = times(1200, (index) =>
    createContact(`c${index}`, {
      company: index < 30 ? `Studio ${index}` : '',
      eventIds: times(3, () => `event${Math.floor(getFraction() * 200)}`),
    }),
  );
  const candidates = regulars.slice(0, 30);
  const contacts = [
    ...regulars,
    ...candidates.flatMap(({ company }) => createContacts(`${company}:`, 2, { company })),
  ];
  const expected = keyBy(findBridgesByBruteForce(contacts, candidates), 'contactId');

  const actual = await findBridges(contacts);

  const errors = actual.map(({ contactId, betweenness }) =>
    Math.abs(betweenness / expected[contactId].betweenness - 1),
  );
  expect(errors).toHaveLength(5);
  expect(Math.max(...errors)).toBeLessThan(0.04);
});
