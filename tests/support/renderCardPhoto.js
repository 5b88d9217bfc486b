import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import QRCode from 'qrcode';
import seedrandom from 'seedrandom';

const PHOTO = { width: 1280, height: 1024 };
const CARD = { width: 875, height: 500, padding: 50 };
const CODE_SIZE = 200;

const { resolve: resolvePackageFile } = createRequire(import.meta.url);
GlobalFonts.registerFromPath(
  resolvePackageFile('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
  'Card',
);

function drawCode(context, payload) {
  const { modules } = QRCode.create(payload);
  const moduleSize = Math.floor(CODE_SIZE / modules.size);
  context.translate(CARD.width - CARD.padding - CODE_SIZE, CARD.padding);
  context.scale(moduleSize, moduleSize);
  modules.data.forEach((isDark, index) => {
    if (isDark) context.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  context.fill();
}

/** Dims the photo towards its right edge and adds sensor noise. */
function applyLighting(context, brightness) {
  const random = seedrandom('sensor');
  const pixels = context.getImageData(0, 0, PHOTO.width, PHOTO.height);
  const { data } = pixels;
  for (let index = 0; index < data.length; index += 4) {
    const gain = brightness * (1 - (0.5 * ((index / 4) % PHOTO.width)) / PHOTO.width);
    const noise = 8 * (random() - 0.5);
    for (let channel = index; channel < index + 3; channel += 1) {
      data[channel] = data[channel] * gain + noise;
    }
  }
  context.putImageData(pixels, 0, 0);
}

/** Returns a JPEG of a card on a desk. Each of `lines` is `[text, text height in pixels]`. */
export function renderCardPhoto(lines, options = {}) {
  const { rotationDegrees = 0, brightness = 1, code, fontFamily = 'Card' } = options;
  const { paperColor = '#f7f5ef', inkColor = '#1f2437' } = options;
  const canvas = createCanvas(PHOTO.width, PHOTO.height);
  const context = canvas.getContext('2d');
  context.fillStyle = '#7a6652';
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);

  context.translate(PHOTO.width / 2, PHOTO.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.translate(-CARD.width / 2, -CARD.height / 2);
  context.fillStyle = paperColor;
  context.fillRect(0, 0, CARD.width, CARD.height);

  context.fillStyle = inkColor;
  let baseline = CARD.padding / 2;
  for (const [text, height] of lines) {
    baseline += height * 1.5;
    context.font = `${height}px ${fontFamily}`;
    context.fillText(text, CARD.padding, baseline);
  }
  if (code) drawCode(context, code);

  context.resetTransform();
  applyLighting(context, brightness);
  return canvas.toBuffer('image/jpeg', 85);
}
