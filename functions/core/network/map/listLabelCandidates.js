import truncate from 'lodash/truncate.js';

const SHORT_NAME_LENGTH = 6;
const MIN_SCALE_FOR_NAMES = 18;
const MAX_NAME_CANDIDATES = 60;
const MAX_CLUSTER_CANDIDATES = 24;
/** One cluster is named per this many square em of the frame, so that labels never hide the map. */
const AREA_PER_CLUSTER_NAME = 90;
const MIN_INNER_LABEL_RADIUS = 13;
const NAME_SIDES = ['bottom', 'top', 'right', 'left'];

function createContactCandidate(node, obstacles) {
  const { id, fullName } = node.contact;
  return {
    key: `name:${id}`,
    kind: 'name',
    text: fullName,
    contactId: id,
    anchor: node,
    sides: NAME_SIDES,
    obstacles,
  };
}

function createClusterCandidate(kind, mark, fields) {
  return {
    key: `cluster:${mark.cluster.key}`,
    kind,
    cluster: mark.cluster,
    anchor: mark,
    ...fields,
  };
}

/** A label stands inside a large collapsed cluster, and otherwise on the side away from the user. */
function listClusterCandidates({ center, clusters, isCollapsed }, obstacles, options) {
  const { frame, fontSize, getClusterName, formatCount } = options;
  const maxOuterCount = (frame.width * frame.height) / fontSize ** 2 / AREA_PER_CLUSTER_NAME;
  const marks = clusters.slice(0, MAX_CLUSTER_CANDIDATES);

  function createOuterCandidate(mark, text) {
    const verticalSides = mark.y < center.y ? ['top', 'bottom'] : ['bottom', 'top'];
    const softObstacles = marks.filter((otherMark) => otherMark !== mark);
    const edgeSides = mark.radius >= MIN_INNER_LABEL_RADIUS ? ['topEdge', 'bottomEdge'] : [];
    const sides = [...verticalSides, ...edgeSides, 'right', 'left'];
    return createClusterCandidate('cluster', mark, { text, sides, obstacles, softObstacles });
  }

  return marks.flatMap((mark, index) => {
    const name = getClusterName(mark.cluster);
    const count = formatCount(mark.cluster.nodes.length);
    if (!isCollapsed || mark.radius < MIN_INNER_LABEL_RADIUS) {
      return index < maxOuterCount ? createOuterCandidate(mark, `${name} · ${count}`) : [];
    }
    const shortName = truncate(name, { length: SHORT_NAME_LENGTH, omission: '…' });
    return [`${name}\n${count}`, `${shortName}\n${count}`, count].map((text) =>
      createClusterCandidate('inner', mark, { text, sides: ['center'], obstacles }),
    );
  });
}

/** Lists the labels that a scene could show, most important first. */
export function listLabelCandidates(scene, options) {
  const { center, nodes } = scene;
  const bridgeNodes = nodes.filter(({ isBridge }) => isBridge);
  const otherNodes =
    options.viewport.scale < MIN_SCALE_FOR_NAMES ? [] : nodes.filter(({ isBridge }) => !isBridge);
  const namedNodes = [...bridgeNodes, ...otherNodes];
  const obstacles = [center, ...nodes];

  return [
    ...listClusterCandidates(scene, [center, ...namedNodes], options),
    ...namedNodes
      .slice(0, MAX_NAME_CANDIDATES)
      .map((node) => createContactCandidate(node, obstacles)),
  ];
}
