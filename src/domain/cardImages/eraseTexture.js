import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

const CELL_SIZE = 40;
const PATCH_SIZE = 8;
const PATCH_OFFSETS = range(0, CELL_SIZE, PATCH_SIZE);
const PAPER_LEVEL = 240;
// A margin or a gap between lines that crosses a cell leaves a whole row of patches blank.
const MAX_BLANK_PATCH_COUNT = PATCH_OFFSETS.length - 1;
// A smaller area at the photo's edge is more likely print.
const MIN_TEXTURE_SHARE = 0.15;

function isBlankPatch({ data, width }, left, top) {
  for (let y = top; y < top + PATCH_SIZE; y += 1) {
    for (let x = left; x < left + PATCH_SIZE; x += 1) {
      if (data[4 * (y * width + x)] < PAPER_LEVEL) return false;
    }
  }
  return true;
}

function isTextureCell(ink, [column, row]) {
  const left = Math.min(column * CELL_SIZE, ink.width - CELL_SIZE);
  const top = Math.min(row * CELL_SIZE, ink.height - CELL_SIZE);
  const blankCount = sumBy(
    PATCH_OFFSETS,
    (y) => PATCH_OFFSETS.filter((x) => isBlankPatch(ink, left + x, top + y)).length,
  );
  return blankCount <= MAX_BLANK_PATCH_COUNT;
}

/** Returns the `[column, row]` of each texture cell that is connected to the photo's edge. */
function findOuterTexture(ink) {
  const [columnCount, rowCount] = [ink.width, ink.height].map((side) =>
    Math.ceil(side / CELL_SIZE),
  );
  const pendingCells = [
    ...range(columnCount).flatMap((column) => [
      [column, 0],
      [column, rowCount - 1],
    ]),
    ...range(rowCount).flatMap((row) => [
      [0, row],
      [columnCount - 1, row],
    ]),
  ];
  const unvisitedColumns = range(rowCount).map(() => new Set(range(columnCount)));
  const textureCells = [];
  while (pendingCells.length > 0) {
    const [column, row] = pendingCells.pop();
    if (!unvisitedColumns[row]?.delete(column) || !isTextureCell(ink, [column, row])) continue;
    textureCells.push([column, row]);
    pendingCells.push([column - 1, row], [column + 1, row], [column, row - 1], [column, row + 1]);
  }
  return textureCells;
}

/**
 * Returns `ink` without the cloth, leather or stone around the card, in whose specks Tesseract
 * would search for text for up to a minute.
 */
export function eraseTexture(ink) {
  const { width, height } = ink;
  const cells = findOuterTexture(ink);
  if (cells.length * CELL_SIZE ** 2 < MIN_TEXTURE_SHARE * width * height) return ink;
  const data = ink.data.slice();
  for (const [column, row] of cells) {
    const [left, right] = [column * CELL_SIZE, Math.min(width, (column + 1) * CELL_SIZE)];
    for (let y = row * CELL_SIZE; y < (row + 1) * CELL_SIZE; y += 1) {
      data.fill(255, 4 * (y * width + left), 4 * (y * width + right));
    }
  }
  return { data, width, height };
}
