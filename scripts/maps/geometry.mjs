import simplify from 'simplify-js';

/** Douglas-Peucker simplification of `[x, y]` points. */
export function simplifyPoints(points, tolerance) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  return simplify(vertices, tolerance, true).map(({ x, y }) => [x, y]);
}

/** `[minX, minY, maxX, maxY]` of `[x, y]` points. */
export function getBounds(points) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}
