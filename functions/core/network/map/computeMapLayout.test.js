import max from 'lodash/max.js';
import range from 'lodash/range.js';
import times from 'lodash/times.js';

import { generateNetworkRecords } from '../../../../dev/demo/generateNetworkRecords.js';
import { buildNetwork } from '../buildNetwork.js';
import { computeMapLayout } from './computeMapLayout.js';
import { getFittedViewport } from './viewport.js';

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

/** Positions by contact id, in points, when the whole map is shown on a phone. */
function getPositions(contacts, clusterBy = 'sector') {
  const layout = computeMapLayout(contacts, clusterBy);
  const { scale } = getFittedViewport(layout, { width: 390, height: 354 });
  return Object.fromEntries(
    layout.nodes.map(({ contact, x, y }) => [contact.id, { x: x * scale, y: y * scale }]),
  );
}

function getMaxDisplacement(before, after) {
  return max(
    Object.entries(before).map(([id, { x, y }]) => Math.hypot(after[id].x - x, after[id].y - y)),
  );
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

test.each(['finance', 'aerospace'])('adding a contact in %s moves nobody', (sector) => {
  const contacts = [...createContacts('energy', 40), ...createContacts('finance', 25)];
  expect(getPositions([createNewContact(sector), ...contacts])).toMatchObject(
    getPositions(contacts),
  );
});

test('each contact added to the largest cluster moves the others by under 2 points', () => {
  const others = ['finance', 'food', 'legal', 'media', 'retail'].flatMap((sector) =>
    createContacts(sector, 15),
  );

  const displacements = range(15, 200).map((count) => {
    const contacts = [...createContacts('energy', count), ...others];
    const grownContacts = [...contacts, createNewContact('energy')];
    return getMaxDisplacement(getPositions(contacts), getPositions(grownContacts));
  });

  expect(max(displacements)).toBeLessThan(2);
});

test('from 20 companies to 200, each new one moves the others by under 6 points', () => {
  const contacts = times(200, (index) => {
    const id = String(index).padStart(3, '0');
    return { id, companyKey: id, strength: 0, createdAt: currentTime };
  });

  const steps = range(20, 200).map((count) => getPositions(contacts.slice(0, count), 'company'));

  const displacements = steps
    .slice(1)
    .map((after, index) => getMaxDisplacement(steps[index], after));
  expect(max(displacements)).toBeLessThan(6);
});
