/** Clips rotated lines and rings at the horizon and formats them as SVG paths around (0, 0). */

// Visible land covers 0 to 70% of the disc; the margin absorbs rounding just below zero.
const DISC_COUNT_MARGIN = 0.1;

const isVisible = (point) => point.z > 0;
const getCrossProduct = (start, end) => start.x * end.y - start.y * end.x;
const formatPoint = ({ x, y }, radius) => `${Math.round(x * radius)} ${Math.round(y * radius)}`;

function findHorizonCrossing(start, end) {
  const fraction = start.z / (start.z - end.z);
  const x = start.x + (end.x - start.x) * fraction;
  const y = start.y + (end.y - start.y) * fraction;
  const length = Math.hypot(x, y);
  return { x: x / length, y: y / length };
}

/** Splits a polyline into its visible segments, each extended to the horizon. */
function clipPolyline(points) {
  const segments = isVisible(points[0]) ? [[points[0]]] : [];
  for (let index = 1; index < points.length; index += 1) {
    const previous = points[index - 1];
    const point = points[index];
    if (previous.z > 0) {
      segments[segments.length - 1].push(
        point.z > 0 ? point : findHorizonCrossing(previous, point),
      );
    } else if (point.z > 0) {
      segments.push([findHorizonCrossing(previous, point), point]);
    }
  }
  return segments;
}

function formatSegment(segment, radius) {
  return segment.map((point) => formatPoint(point, radius)).join('L');
}

function getSegmentArea(segment) {
  let area = 0;
  for (let index = 1; index < segment.length; index += 1) {
    area += getCrossProduct(segment[index - 1], segment[index]) / 2;
  }
  return area;
}

/** Joins a closed ring's visible segments by the shorter horizon arcs. `area` is signed. */
function formatRing(ring, radius) {
  const segments = clipPolyline(ring);
  let path = '';
  let area = 0;
  segments.forEach((segment, index) => {
    const exit = segment[segment.length - 1];
    const entry = segments[(index + 1) % segments.length][0];
    const arcAngle = Math.atan2(getCrossProduct(exit, entry), exit.x * entry.x + exit.y * entry.y);
    path += `${index === 0 ? 'M' : 'L'}${formatSegment(segment, radius)}`;
    if (arcAngle !== 0) {
      path += `A${radius} ${radius} 0 0 ${arcAngle > 0 ? 1 : 0} ${formatPoint(entry, radius)}`;
    }
    area += getSegmentArea(segment) + arcAngle / 2;
  });
  return { path, area };
}

function formatDisc(radius) {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${radius} 0${arc} ${-radius} 0${arc} ${radius} 0`;
}

export function formatLinesPath(lines, radius) {
  return lines
    .flatMap(clipPolyline)
    .map((segment) => `M${formatSegment(segment, radius)}`)
    .join('');
}

/** Formats closed, clockwise `rings` as one path, to be filled with the even-odd rule. */
export function formatRingsPath(rings, radius) {
  const formattedRings = rings.map((ring) => formatRing(ring, radius));
  const path = formattedRings.map((ring) => ring.path).join('');

  // Each ring that needed the longer horizon arc inverts the fill and shifts the signed area by a
  // whole disc. After an odd number of inversions, one more disc restores the fill.
  const area = formattedRings.reduce((sum, ring) => sum + ring.area, 0);
  const discCount = Math.floor(area / Math.PI + DISC_COUNT_MARGIN);
  return discCount % 2 === 0 ? path : path + formatDisc(radius);
}
