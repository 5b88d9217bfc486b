const MIN_SCALE_FOR_NAMES = 22;
const MAX_CANDIDATES_PER_KIND = 60;
const NAME_SIDES = ['bottom', 'top', 'right', 'left'];

function createNameCandidate(node, obstacles) {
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

/**
 * Lists the labels that a scene could show, most important first. Cluster labels prefer the side
 * that faces away from the user.
 */
export function listLabelCandidates(scene, { scale, getClusterLabel }) {
  const { center, clusters, nodes } = scene;
  const bridgeNodes = nodes.filter(({ isBridge }) => isBridge);
  const allObstacles = [center, ...nodes];

  const clusterCandidates = clusters.slice(0, MAX_CANDIDATES_PER_KIND).map((mark) => {
    const verticalSides = mark.y < center.y ? ['top', 'bottom'] : ['bottom', 'top'];
    return {
      key: `cluster:${mark.cluster.key}`,
      kind: 'cluster',
      text: getClusterLabel(mark.cluster),
      cluster: mark.cluster,
      anchor: mark,
      sides: [...(scene.isCollapsed ? ['center'] : []), ...verticalSides, 'right', 'left'],
      obstacles: scale < MIN_SCALE_FOR_NAMES ? [center, ...bridgeNodes] : allObstacles,
    };
  });
  const namedNodes = scale < MIN_SCALE_FOR_NAMES ? [] : nodes.filter(({ isBridge }) => !isBridge);

  return [
    ...clusterCandidates,
    ...bridgeNodes.map((node) => createNameCandidate(node, allObstacles)),
    ...namedNodes
      .slice(0, MAX_CANDIDATES_PER_KIND)
      .map((node) => createNameCandidate(node, allObstacles)),
  ];
}
