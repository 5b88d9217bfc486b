import times from 'lodash/times.js';

import { generateNetworkRecords } from '../../../../dev/demo/generateNetworkRecords.js';
import { buildNetwork } from '../buildNetwork.js';
import { computeMapLayout } from './computeMapLayout.js';

const currentTime = '2027-01-01T00:00:00.000Z';
const network = buildNetwork({
  ...generateNetworkRecords({ contactCount: 600, currentTime }),
  currentTime,
});

const createContacts = (sector, count) =>
  times(count, (index) => ({
    id: `${sector}${index}`,
    sector,
    strength: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
  }));
const createNewContact = (sector) => ({ id: 'added', sector, strength: 1, createdAt: currentTime });

function getPositions(contacts) {
  const { nodes } = computeMapLayout(contacts, 'sector');
  return Object.fromEntries(nodes.map(({ contact, x, y }) => [contact.id, { x, y }]));
}

describe.each(['sector', 'company'])('clustered by %s', (clusterBy) => {
  const { clusters, nodes } = computeMapLayout(network, clusterBy);

  test('every contact has one node', () => {
    expect(nodes.map(({ contact }) => contact.id).sort()).toEqual(
      network.map(({ id }) => id).sort(),
    );
  });

  test('no cluster overlaps another or the origin', () => {
    const circles = [{ x: 0, y: 0, radius: 1 }, ...clusters];
    const overlapping = circles.filter((first, index) =>
      circles
        .slice(index + 1)
        .some(
          (second) =>
            Math.hypot(first.x - second.x, first.y - second.y) < first.radius + second.radius,
        ),
    );
    expect(overlapping).toHaveLength(0);
  });
});

test('positions do not depend on the order of the input', () => {
  expect(getPositions([...network].reverse())).toEqual(getPositions(network));
});

test.each(['energy', 'aerospace'])('adding a contact in %s moves nobody', (sector) => {
  const contacts = [...createContacts('energy', 40), ...createContacts('finance', 25)];
  expect(getPositions([createNewContact(sector), ...contacts])).toMatchObject(
    getPositions(contacts),
  );
});

test('a cluster that outgrows its capacity keeps its direction', () => {
  const contacts = [...createContacts('energy', 48), ...createContacts('finance', 25)];
  const listAngles = (members) =>
    computeMapLayout(members, 'sector').clusters.map(({ x, y }) => Math.atan2(y, x));

  expect(listAngles([...contacts, createNewContact('energy')])).toEqual(
    listAngles(contacts).map((angle) => expect.closeTo(angle, 1)),
  );
});
