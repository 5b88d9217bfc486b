import { Path2D } from '@napi-rs/canvas';

export function paintPath(context, path, { fill, stroke, lineWidth = 1, opacity = 1, dash = [] }) {
  context.save();
  Object.assign(context, { globalAlpha: opacity, lineWidth });
  context.setLineDash(dash);
  if (fill) {
    context.fillStyle = fill;
    context.fill(path);
  }
  if (stroke) {
    context.strokeStyle = stroke;
    context.stroke(path);
  }
  context.restore();
}

export function createArc({ x, y, radius }, startAngle = 0) {
  const path = new Path2D();
  path.arc(x, y, radius, startAngle, 2 * Math.PI);
  return path;
}
