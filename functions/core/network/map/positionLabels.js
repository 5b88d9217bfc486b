import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

export const LABEL_LINE_HEIGHT_EM = 1.4;

const PADDING_EM = 0.9;
const MAX_WIDTH_EM = 14;
const ANCHOR_GAP = 2;
const WIDE_CHARACTER = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffefMWmw]/;
const CAPITAL_LETTER = /[A-Z&\u0391-\u042f]/;
const NARROW_CHARACTER = /[ .,'·fijlrt1]/;

function estimateCharacterWidth(character) {
  if (WIDE_CHARACTER.test(character)) return 1.08;
  if (CAPITAL_LETTER.test(character)) return 0.78;
  return NARROW_CHARACTER.test(character) ? 0.37 : 0.66;
}

/** The box that a label is drawn in. Text is truncated to it, so an estimate is safe. */
function measureLabel(text, fontSize, frame) {
  const lineWidths = text.split('\n').map((line) => sumBy([...line], estimateCharacterWidth));
  const widthEm = Math.min(MAX_WIDTH_EM, Math.max(...lineWidths) + PADDING_EM);
  return {
    width: Math.min(frame.width, widthEm * fontSize),
    height: lineWidths.length * LABEL_LINE_HEIGHT_EM * fontSize,
  };
}

function getLabelBox(anchor, side, { width, height }, frame) {
  const offset = anchor.radius + ANCHOR_GAP;
  const centeredX = clamp(anchor.x - width / 2, 0, frame.width - width);
  const centeredY = anchor.y - height / 2;
  switch (side) {
    case 'top':
      return { x: centeredX, y: anchor.y - offset - height, width, height };
    case 'bottom':
      return { x: centeredX, y: anchor.y + offset, width, height };
    case 'topEdge':
      return { x: centeredX, y: centeredY - anchor.radius, width, height };
    case 'bottomEdge':
      return { x: centeredX, y: centeredY + anchor.radius, width, height };
    case 'left':
      return { x: anchor.x - offset - width, y: centeredY, width, height };
    case 'right':
      return { x: anchor.x + offset, y: centeredY, width, height };
    default:
      return { x: anchor.x - width / 2, y: centeredY, width, height };
  }
}

export function doBoxesOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function doesBoxOverlapCircle(box, { x, y, radius }) {
  const distanceX = Math.max(box.x - x, 0, x - box.x - box.width);
  const distanceY = Math.max(box.y - y, 0, y - box.y - box.height);
  return distanceX * distanceX + distanceY * distanceY < radius * radius;
}

function isClearOfCircles(box, circles) {
  return !circles.some((circle) => doesBoxOverlapCircle(box, circle));
}

function isInsideFrame({ x, y, width = 0, height = 0 }, frame) {
  return x >= 0 && y >= 0 && x <= frame.width - width && y <= frame.height - height;
}

/**
 * Gives each candidate, in order of priority, the first of its `sides` that is inside the frame and
 * clear of earlier labels, of `reservedBoxes` and of its `obstacles` (circles). Omits the rest.
 * `softObstacles` are avoided where a side allows it. Candidates with one `key` are alternatives.
 *
 * @param {{ text: string, anchor: object, sides: string[], obstacles: object[] }[]} candidates
 * @returns {object[]} the candidates' other fields with `x`, `y`, `width` and `height`
 */
export function positionLabels(candidates, { frame, fontSize, maxCount, reservedBoxes = [] }) {
  const labels = [];
  const occupiedBoxes = [...reservedBoxes];

  for (const { anchor, sides, obstacles, softObstacles = [], ...label } of candidates) {
    if (labels.length === maxCount) break;
    if (!isInsideFrame(anchor, frame) || labels.some(({ key }) => key === label.key)) continue;
    const size = measureLabel(label.text, fontSize, frame);
    const freeBoxes = sides
      .map((side) => getLabelBox(anchor, side, size, frame))
      .filter(
        (box) =>
          isInsideFrame(box, frame) &&
          !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox)) &&
          isClearOfCircles(box, obstacles),
      );
    const freeBox = minBy(
      freeBoxes,
      (box) => softObstacles.filter((circle) => doesBoxOverlapCircle(box, circle)).length,
    );
    if (!freeBox) continue;
    occupiedBoxes.push(freeBox);
    labels.push({ ...label, ...freeBox });
  }
  return labels;
}
