/** Positions on the network map. The user is at the origin; neighboring contacts are 1 unit apart. */
import max from 'lodash/max.js';
import meanBy from 'lodash/meanBy.js';

import { compareText } from '../../text/compareText.js';
import { appendToList } from '../appendToList.js';
import { GOLDEN_ANGLE, positionClusters } from './positionClusters.js';

const SPIRAL_SCALE = 0.6;
const CLUSTER_PADDING = 0.75;
const CLUSTER_MARGIN = 0.35;
const MIN_CAPACITY = 4;
const CAPACITY_GROWTH = 1.5;

const CLUSTER_FIELDS = { sector: 'sector', company: 'companyKey' };

/** Rounds a count up in steps. Space is reserved by capacity, so most additions move nothing. */
function getCapacity(count) {
  let capacity = MIN_CAPACITY;
  while (capacity < count) capacity = Math.ceil(capacity * CAPACITY_GROWTH);
  return capacity;
}

function getReservedRadius(count) {
  return SPIRAL_SCALE * Math.sqrt(getCapacity(count)) + CLUSTER_PADDING + CLUSTER_MARGIN;
}

/** Free space for the user's node, which keeps its size on screen however large the map is. */
function getInnerRadius(reservedRadii) {
  return Math.max(0.55 * max(reservedRadii), 0.45 * Math.sqrt(getCapacity(reservedRadii.length)));
}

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
    const angle = (index + colorIndex) * GOLDEN_ANGLE;
    const x = center.x + distance * Math.cos(angle);
    const y = center.y + distance * Math.sin(angle);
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
 * @returns {{ clusters: object[], nodes: object[], halfWidth: number, halfHeight: number }}
 *   `clusters` are ordered largest first and `nodes` strongest relationship first.
 */
export function computeMapLayout(network, clusterBy) {
  const groups = groupContacts(network, CLUSTER_FIELDS[clusterBy]);
  const reservedRadii = groups.map(({ contacts }) => getReservedRadius(contacts.length));
  const centers = positionClusters(reservedRadii, getInnerRadius(reservedRadii));
  const clusters = groups
    .map(({ key, contacts }, index) => createCluster(key, contacts, centers[index], index))
    .sort((first, second) => second.nodes.length - first.nodes.length);

  return {
    clusters,
    nodes: clusters
      .flatMap(({ nodes }) => nodes)
      .sort((first, second) => second.contact.strength - first.contact.strength),
    halfWidth: max(clusters.map(({ x, radius }) => Math.abs(x) + radius)) ?? 1,
    halfHeight: max(clusters.map(({ y, radius }) => Math.abs(y) + radius)) ?? 1,
  };
}
