/** Geometry of prepared lines. Without frames, the recognizer's order is used. */

export const MIN_LOGO_PROMINENCE = 0.9;
const MAX_ROW_GAP = 2;

const getBottom = (frame) => frame.top + frame.height;
const getRight = (frame) => frame.left + frame.width;
const getMiddle = (frame) => frame.top + frame.height / 2;

export function isSameRow(first, second) {
  return Math.abs(getMiddle(first) - getMiddle(second)) < Math.min(first.height, second.height) / 2;
}

function isUnder(upper, lower) {
  const isOverlapping = lower.left < getRight(upper) && upper.left < getRight(lower);
  return isOverlapping && getMiddle(lower) > getMiddle(upper) && !isSameRow(upper, lower);
}

/** Returns the vertical gap between two lines, in heights of the taller one. */
export function getRowGap(upperLine, lowerLine) {
  const [upper, lower] = [upperLine.frame, lowerLine.frame];
  if (!upper || !lower) return 0;
  return (lower.top - getBottom(upper)) / Math.max(upper.height, lower.height);
}

/** Returns the nearest line under `line` in the same block of text. */
export function findLineBelow(line, lines) {
  if (!line.frame) return lines[line.index + 1];
  let nearest;
  for (const other of lines) {
    if (!other.frame || !isUnder(line.frame, other.frame)) continue;
    if (!nearest || getMiddle(other.frame) < getMiddle(nearest.frame)) nearest = other;
  }
  return nearest && getRowGap(line, nearest) <= MAX_ROW_GAP ? nearest : undefined;
}

/** Returns the nearest line that precedes `line` in its row. */
export function findLineBefore(line, lines) {
  if (!line.frame) return lines[line.index - 1];
  let nearest;
  for (const other of lines) {
    const { frame } = other;
    if (!frame || frame.left >= line.frame.left || !isSameRow(frame, line.frame)) continue;
    if (!nearest || frame.left > nearest.frame.left) nearest = other;
  }
  return nearest;
}

export function isDirectlyAbove(upperLine, lowerLine) {
  return upperLine.belowIndex === lowerLine.index;
}
