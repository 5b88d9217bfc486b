import clamp from 'lodash/clamp.js';

import { estimateTextWidth } from '../../globe/estimateTextWidth.js';

export const LABEL_LINE_HEIGHT_EM = 1.25;
export const KINDS_WITH_BACKGROUND = ['cluster', 'bridge'];

const PADDING_EM = 0.4;
const MAX_WIDTH_EM = 14;
const ANCHOR_GAP = 1;
const SIDE_MARGIN = 4;

/** The box that a label is drawn in. Text is truncated to it, so an estimate is safe. */
function measureLabel({ lines, fontSize }, frame) {
  const lineWidths = lines.map((line) => estimateTextWidth(line, 1));
  const widthEm = Math.min(MAX_WIDTH_EM, Math.max(...lineWidths) + PADDING_EM);
  return {
    width: Math.min(frame.width - 2 * SIDE_MARGIN, widthEm * fontSize),
    height: lines.length * LABEL_LINE_HEIGHT_EM * fontSize,
  };
}

/** The box that touches the circle `anchor` at `bearing`, in degrees clockwise from the top. */
function getLabelBox(anchor, bearing, { width, height }, frame) {
  const getOffset = (direction, size) =>
    direction * (anchor.radius + ANCHOR_GAP) + ((clamp(2 * direction, -1, 1) - 1) * size) / 2;
  const angle = (bearing * Math.PI) / 180;
  const x = clamp(
    anchor.x + getOffset(Math.sin(angle), width),
    SIDE_MARGIN,
    frame.width - width - SIDE_MARGIN,
  );
  return { x, y: anchor.y + getOffset(-Math.cos(angle), height), width, height };
}

export function doBoxesOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function doesBoxOverlapCircle(box, { x, y, radius }) {
  const distanceX = Math.max(box.x - x, 0, x - box.x - box.width);
  const distanceY = Math.max(box.y - y, 0, y - box.y - box.height);
  return distanceX * distanceX + distanceY * distanceY < radius * radius;
}

function isInsideFrame({ x, y, width = 0, height = 0 }, frame) {
  return x >= 0 && y >= 0 && x <= frame.width - width && y <= frame.height - height;
}

/**
 * Gives each candidate, in order of priority, the first of its `bearings` that is inside the frame
 * and clear of earlier labels, of `reservedBoxes` and of its `obstacles` (circles). Omits the rest.
 * Candidates with one `key` are alternatives.
 *
 * @param {object[]} candidates each with `key`, `lines`, `fontSize`, `anchor`, `bearings`, `obstacles`
 * @returns {object[]} the candidates' other fields with `x`, `y`, `width` and `height`
 */
export function positionLabels(candidates, { frame, maxCount, reservedBoxes = [] }) {
  const labels = [];
  const occupiedBoxes = [...reservedBoxes];

  for (const { anchor, bearings, obstacles, ...label } of candidates) {
    if (labels.length === maxCount) break;
    if (!isInsideFrame(anchor, frame) || labels.some(({ key }) => key === label.key)) continue;
    const size = measureLabel(label, frame);
    const freeBox = bearings
      .map((bearing) => getLabelBox(anchor, bearing, size, frame))
      .find(
        (box) =>
          isInsideFrame(box, frame) &&
          !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox)) &&
          !obstacles.some((circle) => doesBoxOverlapCircle(box, circle)),
      );
    if (!freeBox) continue;
    occupiedBoxes.push(freeBox);
    labels.push({ ...label, ...freeBox });
  }
  return labels;
}
