import { getClusterColor } from '@metwell/core/network/map/clusterColors';
import { getDiamondPath } from '@metwell/core/network/map/getDiamondPath';
import { KINDS_WITH_BACKGROUND } from '@metwell/core/network/map/positionLabels';
import { createCanvas, Path2D } from '@napi-rs/canvas';

import { hasMissingLetters } from '../fonts/missingLetters.js';
import { getCanvasFont } from '../fonts/registerCanvasFonts.js';
import { truncateCanvasText } from '../fonts/truncateCanvasText.js';
import { createArc, paintPath } from './canvasPaths.js';
import { COLORS } from './reportTheme.js';

/** About 300 dots per inch at the width of a page. */
const PIXEL_RATIO = 3;
const JPEG_QUALITY = 92;
/** A label's width is an estimate, so slightly wider text is condensed instead of truncated. */
const MAX_CONDENSE_RATIO = 1.15;

function drawNode(context, node) {
  const color = getClusterColor(node.colorIndex);
  if (node.isBridge) {
    paintPath(context, new Path2D(getDiamondPath(node)), {
      fill: COLORS.white,
      stroke: COLORS.primary,
      lineWidth: 2,
    });
  } else if (node.contact.isQuiet) {
    const lineWidth = Math.min(1.5, node.radius / 2);
    paintPath(context, createArc(node), { fill: COLORS.white, stroke: color, lineWidth });
  } else {
    paintPath(context, createArc(node), { fill: color });
  }
}

function drawAuthor(context, { x, y, radius }) {
  paintPath(context, createArc({ x, y, radius }), { fill: COLORS.primary });
  paintPath(context, createArc({ x, y: y - 6, radius: 5.5 }), { fill: COLORS.white });
  paintPath(context, createArc({ x, y: y + 11, radius: 10 }, Math.PI), { fill: COLORS.white });
}

function drawText(context, text, { x, y, maxWidth }, { color = COLORS.text, ...font }) {
  Object.assign(context, {
    font: getCanvasFont(font),
    fillStyle: color,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  context.fillText(
    truncateCanvasText(context, text, MAX_CONDENSE_RATIO * maxWidth),
    x,
    y,
    maxWidth,
  );
}

function drawLabel(context, { x, y, width, height, lines, kind, fontSize, cluster }, locale) {
  const lineHeight = height / lines.length;
  const background = new Path2D();
  background.roundRect(x, y, width, height, lineHeight / 2);
  if (KINDS_WITH_BACKGROUND.includes(kind))
    paintPath(context, background, { fill: COLORS.white, opacity: 0.85 });
  const color = kind === 'compact' ? getClusterColor(cluster.colorIndex) : COLORS.text;
  lines.forEach((line, index) => {
    const position = { x: x + width / 2, y: y + (index + 0.5) * lineHeight, maxWidth: width };
    drawText(context, line, position, { size: fontSize, isBold: kind !== 'name', color, locale });
  });
}

/** Draws a scene from `buildMapScene` as a JPEG. */
export function renderOrbitImage(scene, { frame, locale }) {
  const canvas = createCanvas(frame.width * PIXEL_RATIO, frame.height * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';
  context.fillStyle = COLORS.white;
  context.fillRect(0, 0, frame.width, frame.height);

  for (const radius of scene.ringRadii) {
    paintPath(context, createArc({ ...scene.center, radius }), {
      stroke: COLORS.divider,
      dash: [3, 5],
    });
  }
  for (const spoke of scene.spokes) {
    paintPath(context, new Path2D(spoke.path), {
      stroke: getClusterColor(spoke.colorIndex),
      opacity: 0.25,
    });
  }
  for (const { path } of scene.bridgeLines) {
    paintPath(context, new Path2D(path), { stroke: COLORS.primary, opacity: 0.55 });
  }
  for (const cluster of scene.clusters) {
    const arc = createArc(cluster);
    paintPath(context, arc, { fill: COLORS.white });
    paintPath(context, arc, { fill: getClusterColor(cluster.colorIndex), opacity: 0.12 });
  }
  for (const { x, y, radius, cluster } of scene.badges) {
    const count = cluster.nodes.length.toLocaleString(locale);
    drawText(context, count, { x, y, maxWidth: 3 * radius }, { size: 0.85 * radius, locale });
  }
  scene.nodes.forEach((node) => drawNode(context, node));
  drawAuthor(context, scene.center);
  scene.labels
    .filter(({ lines }) => !lines.some(hasMissingLetters))
    .forEach((label) => drawLabel(context, label, locale));
  return canvas.toBuffer('image/jpeg', JPEG_QUALITY);
}
