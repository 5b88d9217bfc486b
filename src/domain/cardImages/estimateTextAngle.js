import maxBy from 'lodash/maxBy.js';
import range from 'lodash/range.js';

const CELL_SIZE = 4;
const INK_LEVEL = 128;
const PAPER_LEVEL = 240;
const EDGE_WIDTH = 2;
// Nearest to upright first, so that a blank image is left as it is.
const ANGLES_DEGREES = range(-89, 91).sort((first, second) => Math.abs(first) - Math.abs(second));

/** Print has sharp edges. Shadows and whatever is out of focus behind the card do not. */
function isSharpEdge({ data, width }, x, y) {
  const getLevel = (offset) => data[4 * (y * width + x + EDGE_WIDTH * offset)];
  return (
    getLevel(0) < INK_LEVEL && [-1, 1, -width, width].some((step) => getLevel(step) > PAPER_LEVEL)
  );
}

/** Samples one pixel of each cell, at varying offsets: a regular grid would favour its own axes. */
function sampleInkPoints(ink) {
  const { width, height } = ink;
  const points = [];
  let sampleIndex = 0;
  for (let top = 0; top <= height - CELL_SIZE; top += CELL_SIZE) {
    for (let left = 0; left <= width - CELL_SIZE; left += CELL_SIZE) {
      sampleIndex += 1;
      const x = left + ((sampleIndex * Math.SQRT2) % 1) * CELL_SIZE;
      const y = top + ((sampleIndex * Math.E) % 1) * CELL_SIZE;
      if (isSharpEdge(ink, Math.floor(x), Math.floor(y))) points.push({ x, y });
    }
  }
  return points;
}

/** Projects the points along `angle`. Lines of text at that angle give a profile with sharp steps. */
function measureProfileSharpness(points, angle, diagonal) {
  const radians = (angle * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  const profile = new Int32Array(Math.ceil((2 * diagonal) / CELL_SIZE) + 1);
  for (const { x, y } of points) {
    profile[Math.floor((y * cosine - x * sine + diagonal) / CELL_SIZE)] += 1;
  }
  return profile.reduce((sum, count, index) => sum + (count - (profile[index - 2] ?? 0)) ** 2, 0);
}

/** Returns the clockwise angle of the text lines in dark-on-white RGBA pixels, from -89 to 90. */
export function estimateTextAngle(ink) {
  const points = sampleInkPoints(ink);
  const diagonal = Math.hypot(ink.width, ink.height);
  return maxBy(ANGLES_DEGREES, (angle) => measureProfileSharpness(points, angle, diagonal));
}
