import fc from 'fast-check';

import { generateNetworkRecords } from '../../../../dev/demo/generateNetworkRecords.js';
import { buildNetwork } from '../buildNetwork.js';
import { findBridges } from '../findBridges.js';
import { addBridgesToLayout } from './addBridgesToLayout.js';
import { buildMapScene } from './buildMapScene.js';
import { computeMapLayout } from './computeMapLayout.js';
import { findTapTarget } from './findTapTarget.js';
import { doBoxesOverlap, doesBoxOverlapCircle } from './positionLabels.js';
import { getClusterViewport, getFittedViewport, getMapExtent, MAX_SCALE } from './viewport.js';

const currentTime = '2027-01-01T00:00:00.000Z';
const frame = { width: 390, height: 350 };

async function createLayout(contactCount, clusterBy = 'sector') {
  const network = buildNetwork({
    ...generateNetworkRecords({ contactCount, currentTime }),
    currentTime,
  });
  return addBridgesToLayout(computeMapLayout(network, clusterBy), await findBridges(network));
}

function createScene(layout, viewport = getFittedViewport(layout, frame), fontSize = 12) {
  const labelOptions = { fontSize, getClusterName: ({ key }) => key, formatCount: String };
  return buildMapScene(layout, { viewport, frame, overscan: 60, ...labelOptions });
}

const getNodeViewport = ({ x, y }, scale) => ({ x: -x * scale, y: -y * scale, scale });

function countElements({ ringRadii, spokes, bridgeLines, clusters, badges, nodes, ...scene }) {
  const initials = scene.hasInitials ? nodes : [];
  return [ringRadii, spokes, bridgeLines, clusters, badges, nodes, initials, scene.labels].flat()
    .length;
}

function listCoveredNodes({ nodes, labels }) {
  return nodes.filter((node) => labels.some((label) => doesBoxOverlapCircle(label, node)));
}

describe.each(['sector', 'company'])('5,000 contacts by %s', (clusterBy) => {
  let layout;
  beforeAll(async () => {
    layout = await createLayout(5000, clusterBy);
  });

  function checkRandomScenes(assertScene) {
    const inputs = [
      fc.nat(4999),
      fc.integer({ min: 1, max: MAX_SCALE }),
      fc.integer({ min: 10, max: 40 }),
    ];
    const property = fc.property(...inputs, (nodeIndex, scale, fontSize) => {
      assertScene(createScene(layout, getNodeViewport(layout.nodes[nodeIndex], scale), fontSize));
    });
    fc.assert(property, { seed: 6, numRuns: 80 });
  }

  test('a scene has at most 300 elements', () => {
    checkRandomScenes((scene) => expect(countElements(scene)).toBeLessThanOrEqual(300));
  });

  test('labels do not overlap at any scale or text size', () => {
    checkRandomScenes(({ labels }) => {
      const overlapping = labels.filter((label, index) =>
        labels.slice(index + 1).some((other) => doBoxesOverlap(label, other)),
      );
      expect(overlapping).toHaveLength(0);
    });
  });

  test('no label covers a contact at any scale or text size', () => {
    checkRandomScenes((scene) => expect(listCoveredNodes(scene)).toHaveLength(0));
  });

  test('every named cluster is drawn', () => {
    checkRandomScenes(({ clusters, labels }) => {
      const listKeys = (items) => items.flatMap(({ cluster }) => cluster?.key ?? []);
      expect(listKeys(clusters)).toEqual(expect.arrayContaining(listKeys(labels)));
    });
  });

  test('the whole map shows labelled clusters and no contacts', () => {
    const { nodes, labels } = createScene(layout);

    expect(nodes).toHaveLength(0);
    expect(labels.length).toBeGreaterThan(3);
  });

  test('zooming to the largest cluster shows its contacts', () => {
    const [cluster] = layout.clusters;
    const { nodes } = createScene(layout, getClusterViewport(cluster, frame));
    expect(nodes.map(({ clusterKey }) => clusterKey)).toContain(cluster.key);
  });

  test('every contact lies within the extent that can be panned to', () => {
    const extent = getMapExtent(layout);
    const isOutside = ({ x, y }) => Math.abs(x) > extent || Math.abs(y) > extent;

    expect([...layout.nodes, ...layout.bridges].some(isOutside)).toBe(false);
  });

  test('the weakest contact is named at the largest scale', () => {
    const node = layout.nodes.at(-1);
    const { labels } = createScene(layout, getNodeViewport(node, MAX_SCALE));
    expect(labels.map(({ contactId }) => contactId)).toContain(node.contact.id);
  });
});

test('three contacts are all named without zooming', async () => {
  const { labels } = createScene(await createLayout(3));
  expect(labels.filter(({ kind }) => kind === 'name')).toHaveLength(3);
});

describe('150 contacts by sector, without zooming', () => {
  let scene;
  beforeAll(async () => {
    scene = createScene(await createLayout(150));
  });

  test('every contact is drawn', () => {
    expect(scene.nodes).toHaveLength(150);
  });

  test('every cluster is named', () => {
    expect(scene.labels.filter(({ cluster }) => cluster)).toHaveLength(scene.clusters.length);
  });
});

test('a phone names at least three quarters of the companies of 60 contacts', async () => {
  const { clusters, labels } = createScene(await createLayout(60, 'company'));
  expect(labels.filter(({ cluster }) => cluster).length).toBeGreaterThanOrEqual(
    0.75 * clusters.length,
  );
});

test("at 200% text no label covers a cluster's icon and count", async () => {
  const layout = await createLayout(800);
  const { badges, labels } = createScene(layout, getFittedViewport(layout, frame), 24);

  expect(badges).not.toHaveLength(0);
  expect(listCoveredNodes({ nodes: badges, labels })).toHaveLength(0);
});

test('marks the bridges', async () => {
  const { nodes } = createScene(await createLayout(100));
  const companies = nodes.filter(({ isBridge }) => isBridge).map(({ contact }) => contact.company);
  expect(companies).toEqual(expect.arrayContaining(['Studio 1', 'Studio 2']));
});

describe('findTapTarget', () => {
  let scene;
  beforeAll(async () => {
    scene = createScene(await createLayout(30));
  });

  test('a tap on a node selects its contact', () => {
    const [{ x, y, contact }] = scene.nodes;
    expect(findTapTarget(scene, { x: x + 2, y })).toEqual({ contactId: contact.id });
  });

  test('a tap on a cluster label selects the cluster', () => {
    const { x, y, cluster } = scene.labels.find(({ kind }) => kind === 'cluster');
    expect(findTapTarget(scene, { x: x + 2, y: y + 2 }).cluster).toBe(cluster);
  });

  test('a tap on empty space selects nothing', () => {
    expect(findTapTarget(scene, { x: -50, y: -50 })).toBeNull();
  });
});

test.each([
  [150, 'sector'],
  [150, 'company'],
  [5000, 'sector'],
])(
  "zooming to a cluster of %i contacts by %s shows the cluster's bridges",
  async (contactCount, clusterBy) => {
    const { clusters, bridges } = await createLayout(contactCount, clusterBy);

    function isInFrame(bridge) {
      const cluster = clusters.find(({ key }) => key === bridge.clusterKey);
      const { x, y, scale } = getClusterViewport(cluster, frame, bridges);
      return (
        Math.abs(x + bridge.x * scale) < frame.width / 2 &&
        Math.abs(y + bridge.y * scale) < frame.height / 2
      );
    }

    expect(new Set(bridges.map(isInFrame))).toEqual(new Set([true]));
  },
);
