/** Positions on the network map. The user is at the origin; neighboring contacts are 1 unit apart. */
import max from 'lodash/max.js';
import meanBy from 'lodash/meanBy.js';

import { compareText } from '../../text/compareText.js';
import { appendToList } from '../appendToList.js';
import { getPolarPoint, GOLDEN_ANGLE, positionClusters } from './positionClusters.js';

const SPIRAL_SCALE = 0.6;
const CLUSTER_PADDING = 0.75;
/** A cluster's margin grows with it, which leaves space for labels at any size of the map. */
const MARGIN_RATIO = 1.1;
/** Most companies stay within this number of contacts, so their growth needs no more space. */
const MIN_CAPACITY = 3;

const CLUSTER_FIELDS = { sector: 'sector', company: 'companyKey' };

const getSpiralRadius = (count) => SPIRAL_SCALE * Math.sqrt(count) + CLUSTER_PADDING;

function compareByCreation(first, second) {
  return compareText(first.createdAt, second.createdAt) || compareText(first.id, second.id);
}

/** Clusters and their contacts are both in order of creation, so a new one is always appended. */
function groupContacts(network, field) {
  const contactsByKey = new Map();
  network.forEach((contact) => appendToList(contactsByKey, contact[field] ?? '', contact));
  contactsByKey.forEach((contacts) => contacts.sort(compareByCreation));
  return Array.from(contactsByKey, ([key, contacts]) => ({ key, contacts })).sort((first, second) =>
    compareByCreation(first.contacts[0], second.contacts[0]),
  );
}

/** Arranges the contacts on a Fermat spiral, where a position depends only on its index. */
function createCluster(key, contacts, center, colorIndex) {
  const nodes = contacts.map((contact, index) => {
    const distance = SPIRAL_SCALE * Math.sqrt(index + 0.5);
    const { x, y } = getPolarPoint((index + colorIndex) * GOLDEN_ANGLE, distance, center);
    return { contact, x, y, clusterKey: key, colorIndex };
  });
  const x = meanBy(nodes, 'x');
  const y = meanBy(nodes, 'y');
  const radius = max(nodes.map((node) => Math.hypot(node.x - x, node.y - y))) + CLUSTER_PADDING;
  return { key, x, y, radius, colorIndex, nodes };
}

/**
 * Lays out a `buildNetwork` result. Contacts without a sector or company form the cluster `''`.
 *
 * @param {'sector' | 'company'} clusterBy
 * @returns {{ clusters: object[], nodes: object[], bridges: [], radius: number,
 *   orbitRadii: number[] }} `clusters` are ordered largest first and `nodes` strongest first.
 */
export function computeMapLayout(network, clusterBy) {
  const groups = groupContacts(network, CLUSTER_FIELDS[clusterBy]);
  const { centers, radius, orbitRadii } = positionClusters(
    groups.map(
      ({ contacts }) => MARGIN_RATIO * getSpiralRadius(Math.max(MIN_CAPACITY, contacts.length)),
    ),
  );
  const clusters = groups
    .map(({ key, contacts }, index) => createCluster(key, contacts, centers[index], index))
    .sort((first, second) => second.nodes.length - first.nodes.length);

  return {
    clusters,
    nodes: clusters
      .flatMap(({ nodes }) => nodes)
      .sort((first, second) => second.contact.strength - first.contact.strength),
    bridges: [],
    radius,
    orbitRadii,
  };
}
