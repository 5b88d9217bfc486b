import minBy from 'lodash/minBy.js';

import { doBoxesOverlap } from './positionLabels.js';

const MIN_TARGET_RADIUS = 22;

function findNearestMark(marks, point, minRadius) {
  const getDistance = ({ x, y }) => Math.hypot(x - point.x, y - point.y);
  const hitMarks = marks.filter((mark) => getDistance(mark) <= Math.max(mark.radius, minRadius));
  return minBy(hitMarks, getDistance);
}

/**
 * What a tap at `point` of a scene selects. A direct hit wins over a near miss.
 *
 * @returns {{ contactId: string } | { cluster: object } | null}
 */
export function findTapTarget(scene, point) {
  const target =
    scene.labels.find((label) => doBoxesOverlap(label, { ...point, width: 0, height: 0 })) ??
    findNearestMark(scene.nodes, point, MIN_TARGET_RADIUS) ??
    findNearestMark(scene.clusters, point, 0) ??
    findNearestMark(scene.clusters, point, MIN_TARGET_RADIUS);
  if (!target) return null;
  return target.cluster
    ? { cluster: target.cluster }
    : { contactId: target.contactId ?? target.contact.id };
}
