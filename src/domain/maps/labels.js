import { estimateTextWidth } from '@metwell/core/globe/estimateTextWidth';

export const MAP_LABEL_FONT_SIZE = 10;

const CELL_SIZE = 10;
const MAX_SEGMENT_OVERHANG = 1.7;
const NEIGHBOR_OFFSETS = [-1, 0, 1];
/** A city's name goes above its dot, or else below it. */
const CITY_OFFSETS_EM = [-1, 1];
/** The pin above the origin and its caption below, reserved like labels. */
const PIN_FOOTPRINTS = [
  { x: 0, y: -16, angle: 90, width: 36 },
  { x: 0, y: 18, angle: 0, width: 72 },
];

/** The grid cells along a label's centre line, in pixels. */
function listCells({ x, y, angle, width }) {
  const radians = (angle * Math.PI) / 180;
  const stepCount = Math.ceil(width / CELL_SIZE);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const offset = (step / stepCount - 0.5) * width;
    return [x + offset * Math.cos(radians), y + offset * Math.sin(radians)].map((position) =>
      Math.round(position / CELL_SIZE),
    );
  });
}

/**
 * The `labels`, in priority order, that fit their `length` and overlap neither each other nor the
 * pin, at `scale` pixels per map unit and `textScale` times `MAP_LABEL_FONT_SIZE`. Each gains
 * `offsetEm`, the distance from its position down to its text.
 */
export function selectMapLabels(labels, scale, textScale = 1) {
  const gridScale = scale / textScale;
  const reservedCells = new Set();
  const isReserved = (cell) => reservedCells.has(cell.join());
  function reserveCells(cells) {
    for (const [column, row] of cells) {
      for (const dx of NEIGHBOR_OFFSETS) {
        NEIGHBOR_OFFSETS.forEach((dy) => reservedCells.add(`${column + dx},${row + dy}`));
      }
    }
  }

  reserveCells(PIN_FOOTPRINTS.flatMap(listCells));
  return labels.flatMap((label) => {
    const { kind, text, angle = 0, length = Infinity } = label;
    const width = estimateTextWidth(text, MAP_LABEL_FONT_SIZE);
    if (width > length * gridScale * MAX_SEGMENT_OVERHANG) return [];

    const [x, y] = [label.x * gridScale, label.y * gridScale];
    for (const offsetEm of kind === 'city' ? CITY_OFFSETS_EM : [0]) {
      const cells = [
        ...listCells({ x, y, angle, width: 1 }),
        ...listCells({ x, y: y + offsetEm * MAP_LABEL_FONT_SIZE, angle, width }),
      ];
      if (cells.some(isReserved)) continue;
      reserveCells(cells);
      return { ...label, offsetEm };
    }
    return [];
  });
}

function getHalfExtents({ text, fontSize, angle = 0 }) {
  const radians = (angle * Math.PI) / 180;
  const halfLength = estimateTextWidth(text, fontSize) / 2;
  return [Math.cos(radians), Math.sin(radians)].map((projection) =>
    Math.max(Math.abs(projection) * halfLength, fontSize),
  );
}

/**
 * Whether all of `label`, positioned in points from the centre of `viewport`, is inside it and
 * outside `controlArea`: a `width` by `height` corner on the sides `signX` and `signY` (-1 or 1).
 */
export function isLabelVisible(label, viewport, controlArea) {
  const [halfWidth, halfHeight] = getHalfExtents(label);
  const getMarginX = (sign) => viewport.width / 2 - sign * label.x - halfWidth;
  const getMarginY = (sign) => viewport.height / 2 - sign * label.y - halfHeight;
  const isInside = [-1, 1].every((sign) => getMarginX(sign) > 0 && getMarginY(sign) > 0);
  const isCovered =
    getMarginX(controlArea.signX) < controlArea.width &&
    getMarginY(controlArea.signY) < controlArea.height;
  return isInside && !isCovered;
}
