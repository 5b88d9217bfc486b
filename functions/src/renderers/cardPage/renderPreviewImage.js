import { CARD_GRADIENTS } from '@metwell/core/card/cardStyles';
import { createCanvas } from '@napi-rs/canvas';
import truncate from 'lodash/truncate.js';

import { getCanvasFont } from '../fonts/registerCanvasFonts.js';

const WIDTH = 1200;
const HEIGHT = 630;
const MARGIN = 88;
const MAX_LINE_LENGTH = 60;

/** Draws `text` on one line, at a smaller size if it would cross the margins. */
function drawLine(context, text, { y, size, isBold }) {
  const line = truncate(text.replace(/\s+/g, ' '), { length: MAX_LINE_LENGTH, omission: '…' });
  context.font = getCanvasFont({ size, isBold });
  const scale = Math.min(1, (WIDTH - 2 * MARGIN) / context.measureText(line).width);
  context.font = getCanvasFont({ size: Math.floor(size * scale), isBold });
  context.fillText(line, WIDTH / 2, y);
}

/** Returns the PNG that messaging apps show as the link's preview. */
export function renderPreviewImage(card) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  context.fillStyle = CARD_GRADIENTS[card.color][0];
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = '#FFFFFF';
  context.textAlign = 'center';
  drawLine(context, card.name, { y: 260, size: 92, isBold: true });
  [card.title, card.company].filter(Boolean).forEach((text, index) => {
    drawLine(context, text, { y: 345 + index * 62, size: 44 });
  });
  drawLine(context, 'Metwell', { y: 560, size: 32, isBold: true });
  return canvas.encode('png');
}
