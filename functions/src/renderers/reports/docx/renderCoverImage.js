import { createCanvas } from '@napi-rs/canvas';

import { createArc, paintPath } from '../canvasPaths.js';
import { getCoverArtwork } from '../getCoverArtwork.js';
import { COLORS } from '../reportTheme.js';

const SIZE = 900;

/** The cover's orbit emblem as a square PNG. */
export function renderCoverImage() {
  const canvas = createCanvas(SIZE, SIZE);
  const context = canvas.getContext('2d');
  context.fillStyle = COLORS.white;
  context.fillRect(0, 0, SIZE, SIZE);
  const { rings, dots } = getCoverArtwork({ x: SIZE / 2, y: SIZE / 2, radius: SIZE * 0.47 });
  for (const ring of rings) {
    paintPath(context, createArc(ring), { stroke: COLORS.primaryTint, lineWidth: 3 });
  }
  for (const dot of dots) {
    paintPath(context, createArc(dot), { fill: dot.isAccent ? COLORS.accent : COLORS.primaryTint });
  }
  return canvas.toBuffer('image/png');
}
