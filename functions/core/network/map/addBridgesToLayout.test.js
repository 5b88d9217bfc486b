import times from 'lodash/times.js';

import { addBridgesToLayout } from './addBridgesToLayout.js';
import { computeMapLayout } from './computeMapLayout.js';

const createContacts = (sector, count) =>
  times(count, (index) => ({ id: `${sector}${index}`, sector, strength: 0, createdAt: '' }));
const layout = computeMapLayout(
  [...createContacts('energy', 20), ...createContacts('finance', 1), ...createContacts('legal', 9)],
  'sector',
);

const getDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

function createBridgeNode(contactId, contactIdsBySide) {
  const sides = contactIdsBySide.map((contactIds) => ({ contactIds }));
  return addBridgesToLayout(layout, [{ contactId, sides }]).bridges[0];
}

test('a bridge lies outside every cluster', () => {
  const bridge = createBridgeNode('energy0', [['energy1'], ['legal0']]);

  expect(
    layout.clusters.filter((cluster) => getDistance(bridge, cluster) < cluster.radius),
  ).toEqual([]);
});

test('a bridge lies between the two clusters that it links', () => {
  const bridge = createBridgeNode('energy0', [['energy1'], ['legal0']]);

  const distances = bridge.linkedClusters.map((cluster) => getDistance(bridge, cluster));
  expect(Math.max(...distances)).toBeLessThan(getDistance(...bridge.linkedClusters));
});

test('a bridge is linked to its own cluster and to those of both sides', () => {
  const { linkedClusters } = createBridgeNode('finance0', [['energy1'], ['legal0']]);

  expect(linkedClusters.map(({ key }) => key)).toEqual(['finance', 'energy', 'legal']);
});

test('a bridge that is alone in its cluster stays there', () => {
  const bridge = createBridgeNode('finance0', [['energy1'], ['legal0']]);

  expect(getDistance(bridge, bridge.linkedClusters[0])).toBe(0);
});
