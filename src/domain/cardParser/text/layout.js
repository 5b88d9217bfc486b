/** Geometry of prepared lines. Without frames, the recognizer's order is used. */

export const MIN_LOGO_PROMINENCE = 0.9;
const MAX_ROW_GAP = 2;
// Each line is compared with this many lines on either side in vertical order, not with all.
const NEIGHBOR_COUNT = 8;

const getBottom = (frame) => frame.top + frame.height;
const getRight = (frame) => frame.left + frame.width;
const getMiddle = (frame) => frame.top + frame.height / 2;

export function isSameRow(first, second) {
  return Math.abs(getMiddle(first) - getMiddle(second)) < Math.min(first.height, second.height) / 2;
}

function isSameColumn(first, second) {
  return second.left < getRight(first) && first.left < getRight(second);
}

/** Returns the vertical gap between two lines, in heights of the taller one. */
export function getRowGap(upperLine, lowerLine) {
  const upper = upperLine.frame;
  const lower = lowerLine.frame;
  if (!upper || !lower) return 0;
  return (lower.top - getBottom(upper)) / Math.max(upper.height, lower.height);
}

function findLineBelow(line, lowerLines) {
  const below = lowerLines.find(
    ({ frame, isNoise }) =>
      !isNoise && isSameColumn(line.frame, frame) && !isSameRow(line.frame, frame),
  );
  return below && getRowGap(line, below) <= MAX_ROW_GAP ? below : undefined;
}

function findLineBefore(line, nearLines) {
  let nearest;
  for (const other of nearLines) {
    const { frame } = other;
    if (frame.left >= line.frame.left || !isSameRow(frame, line.frame)) continue;
    if (!nearest || frame.left > nearest.frame.left) nearest = other;
  }
  return nearest;
}

/**
 * Returns `{ belowIndex, beforeIndex }` for each of `lines`: the next line of its block of text,
 * and the previous line of its row.
 */
export function findNeighbors(lines) {
  const neighbors = lines.map(({ index }) => ({ belowIndex: index + 1, beforeIndex: index - 1 }));
  const sortedLines = lines
    .filter((line) => line.frame)
    .sort((first, second) => getMiddle(first.frame) - getMiddle(second.frame));
  sortedLines.forEach((line, rank) => {
    const end = rank + 1 + NEIGHBOR_COUNT;
    const nearLines = sortedLines.slice(Math.max(0, rank - NEIGHBOR_COUNT), end);
    neighbors[line.index] = {
      belowIndex: findLineBelow(line, sortedLines.slice(rank + 1, end))?.index,
      beforeIndex: findLineBefore(line, nearLines)?.index,
    };
  });
  return neighbors;
}

export function isDirectlyAbove(upperLine, lowerLine) {
  return upperLine.belowIndex === lowerLine.index;
}

/** Returns the first of `segments` in each line, by line index. */
export function indexByLine(segments) {
  return new Map(segments.map((segment) => [segment.line.index, segment]).reverse());
}
