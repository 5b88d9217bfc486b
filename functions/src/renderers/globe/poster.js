/** The drawing steps that the picture, the story and the video share, on a 360-unit-wide grid. */
import { drawScene } from '@metwell/core/globe/drawScene';
import { GLOBE_COLORS } from '@metwell/core/globe/style';
import { getTextDirection } from '@metwell/core/languages';
import { Path2D, createCanvas } from '@napi-rs/canvas';

import { getFontFamilies } from '../fonts/fontFamilies.js';
import { getCanvasFont } from '../fonts/registerCanvasFonts.js';

const GRID_WIDTH = 360;
const MARGIN = 20;
const CONTENT_WIDTH = GRID_WIDTH - 2 * MARGIN;
const PANEL_COLOR = '#232E57';

const PANEL_HEIGHT = 56;

function truncateText(context, text, maxWidth) {
  if (context.measureText(text).width <= maxWidth) return text;
  const characters = [...text];
  while (context.measureText(`${characters.join('')}…`).width > maxWidth) characters.pop();
  return `${characters.join('').trimEnd()}…`;
}

/** `globe` is the result of `describeGlobe`; `width` and `height` are in pixels. */
export function createPoster(globe, { width, height }) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.scale(width / GRID_WIDTH, width / GRID_WIDTH);
  context.direction = getTextDirection(globe.language);
  context.textAlign = 'center';
  return { canvas, context, globe, gridHeight: (height * GRID_WIDTH) / width };
}

export function drawText({ context, globe }, text, options) {
  const { x = GRID_WIDTH / 2, y, size, isBold, color, maxWidth = CONTENT_WIDTH - MARGIN } = options;
  context.font = getCanvasFont({ size, isBold, locale: globe.language });
  context.fillStyle = color ?? (isBold ? GLOBE_COLORS.label : GLOBE_COLORS.labelSecondary);
  context.fillText(truncateText(context, text, maxWidth), x, y);
}

/** Clears the poster, and draws the owner's name and the title from `y` down. */
export function drawHeader(poster, y) {
  const { context, globe, gridHeight } = poster;
  context.fillStyle = GLOBE_COLORS.background;
  context.fillRect(0, 0, GRID_WIDTH, gridHeight);
  drawText(poster, globe.ownerName, { y, size: 12, isBold: true, color: GLOBE_COLORS.marker });
  drawText(poster, globe.title, { y: y + 24, size: 19, isBold: true, maxWidth: CONTENT_WIDTH });
}

export function drawBrand(poster, y) {
  drawText(poster, 'Metwell', { y, size: 10, isBold: true, color: GLOBE_COLORS.labelSecondary });
}

export function drawGlobe({ context, globe }, scene, y) {
  const fontFamily = getFontFamilies(globe.language)
    .map(({ name }) => name)
    .join(', ');
  context.save();
  context.translate(GRID_WIDTH / 2, y + scene.size / 2);
  drawScene(context, scene, { Path2D, fontFamily });
  context.restore();
}

export function drawPanel({ context }, y) {
  context.beginPath();
  context.roundRect(MARGIN, y, CONTENT_WIDTH, PANEL_HEIGHT, 14);
  context.fillStyle = PANEL_COLOR;
  context.fill();
}

export function drawStatistics(poster, y) {
  const { statistics } = poster.globe;
  const columns = poster.context.direction === 'rtl' ? statistics.toReversed() : statistics;
  const maxWidth = CONTENT_WIDTH / columns.length;
  drawPanel(poster, y);
  columns.forEach(({ value, label }, index) => {
    const x = MARGIN + (index + 0.5) * maxWidth;
    drawText(poster, value, { x, y: y + 28, size: 20, isBold: true, maxWidth });
    drawText(poster, label, { x, y: y + 44, size: 10, maxWidth });
  });
}

/** Draws the event's name on the baseline `y`, and its location and dates below. */
export function drawEventCaption(poster, { name, location, dates, status }, y) {
  drawText(poster, name, { y, size: 13, isBold: true });
  drawText(poster, [status, dates, location].filter(Boolean).join(' · '), { y: y + 16, size: 10 });
}
