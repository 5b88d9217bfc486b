/** Formats `[x, y]` points as an SVG subpath with relative integer coordinates. */
export function formatPath(points, { isClosed = false } = {}) {
  const roundedPoints = points.map((point) => point.map(Math.round));
  const offsets = roundedPoints
    .slice(1)
    .map(([x, y], index) => [x - roundedPoints[index][0], y - roundedPoints[index][1]])
    .filter(([x, y]) => x !== 0 || y !== 0);
  if (offsets.length === 0) return '';
  const path = `M${roundedPoints[0].join(' ')}l${offsets.flat().join(' ')}${isClosed ? 'z' : ''}`;
  return path.replaceAll(' -', '-');
}
