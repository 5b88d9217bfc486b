/** Draws a scene on a 2D canvas: the public page, the pictures and the video all use it. */
import { PATH_SCALE } from './projection.js';
import {
  GLOBE_COLORS,
  GRATICULE_WIDTH,
  MARKER_GLOW_WIDTH,
  MARKER_STROKE_WIDTH,
  ROUTE_DASH,
  ROUTE_WIDTH,
} from './style.js';

const LABEL_OUTLINE_WIDTH = 2.5;
/** The distance from the vertical centre of a label to its baseline. */
const BASELINE_OFFSET_EM = 0.36;

function fillCircle(context, { x = 0, y = 0, radius, fill }) {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = fill;
  context.fill();
}

function drawOcean(context, { size, discRadius }) {
  const offset = -0.25 * discRadius;
  const gradient = context.createRadialGradient(
    offset,
    offset,
    0,
    offset,
    offset,
    1.3 * discRadius,
  );
  gradient.addColorStop(0, GLOBE_COLORS.oceanCenter);
  gradient.addColorStop(1, GLOBE_COLORS.oceanEdge);
  fillCircle(context, { radius: size / 2, fill: GLOBE_COLORS.halo });
  fillCircle(context, { radius: discRadius, fill: gradient });
}

function drawPaths(context, scene, Path2D) {
  context.save();
  context.beginPath();
  context.arc(0, 0, scene.discRadius, 0, 2 * Math.PI);
  context.clip();
  context.scale(1 / PATH_SCALE, 1 / PATH_SCALE);

  context.strokeStyle = GLOBE_COLORS.graticule;
  context.lineWidth = GRATICULE_WIDTH * PATH_SCALE;
  context.stroke(new Path2D(scene.graticulePath));

  context.fillStyle = GLOBE_COLORS.land;
  context.fill(new Path2D(scene.landPath), 'evenodd');

  context.strokeStyle = GLOBE_COLORS.marker;
  context.lineWidth = ROUTE_WIDTH * PATH_SCALE;
  context.setLineDash(ROUTE_DASH.map((length) => length * PATH_SCALE));
  context.stroke(new Path2D(scene.routePath));
  context.restore();
}

function drawMarker(context, { cluster, x, y }, fontSize) {
  const { radius, fill, peopleCount } = cluster;
  fillCircle(context, { x, y, radius: radius + MARKER_GLOW_WIDTH, fill: GLOBE_COLORS.markerGlow });
  fillCircle(context, { x, y, radius, fill });
  context.strokeStyle = GLOBE_COLORS.marker;
  context.lineWidth = MARKER_STROKE_WIDTH;
  context.stroke();
  if (peopleCount > 0) {
    context.fillStyle = GLOBE_COLORS.background;
    context.fillText(String(peopleCount), x, y + BASELINE_OFFSET_EM * fontSize);
  }
}

function drawLabel(context, { text, x, y }, fontSize) {
  const baselineY = y + BASELINE_OFFSET_EM * fontSize;
  context.strokeStyle = GLOBE_COLORS.oceanEdge;
  context.lineWidth = LABEL_OUTLINE_WIDTH;
  context.strokeText(text, x, baselineY);
  context.fillStyle = GLOBE_COLORS.label;
  context.fillText(text, x, baselineY);
}

/** Draws `scene` around the origin of `context`. `Path2D` is that canvas implementation's class. */
export function drawScene(context, scene, { Path2D, fontFamily }) {
  context.save();
  context.font = `700 ${scene.fontSize}px ${fontFamily}`;
  context.textAlign = 'center';
  context.lineJoin = 'round';
  drawOcean(context, scene);
  drawPaths(context, scene, Path2D);
  scene.markers.forEach((marker) => drawMarker(context, marker, scene.fontSize));
  scene.labels.forEach((label) => drawLabel(context, label, scene.fontSize));
  context.restore();
}
