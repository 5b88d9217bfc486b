// A card's small print is then 20 to 35 pixels high, which suits Tesseract.
const LONG_SIDE_PIXELS = 1600;
const MASK_MARGIN_PIXELS = 8;

/** Decodes an image file into `ImageData` of a fixed size, on white where it is transparent. */
export async function decodeImage(blob) {
  const bitmap = await createImageBitmap(blob);
  const scale = LONG_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height);
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.ceil(side * scale));
  const context = createWhiteCanvas(width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

function createWhiteCanvas(width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

function erasePolygon(context, corners) {
  context.beginPath();
  corners.forEach(({ x, y }) => context.lineTo(x, y));
  context.closePath();
  context.strokeStyle = 'white';
  context.lineWidth = 2 * MASK_MARGIN_PIXELS;
  context.fill();
  context.stroke();
}

/** Returns a canvas with the pixels rotated clockwise and the polygons in `masks` erased. */
export function drawPixels({ data, width, height }, { masks = [], rotationDegrees }) {
  const source = createWhiteCanvas(width, height);
  source.putImageData(new ImageData(data, width, height), 0, 0);
  masks.forEach((corners) => erasePolygon(source, corners));

  const radians = (rotationDegrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)].map(Math.abs);
  const target = createWhiteCanvas(
    Math.round(width * cosine + height * sine),
    Math.round(width * sine + height * cosine),
  );
  target.translate(target.canvas.width / 2, target.canvas.height / 2);
  target.rotate(radians);
  target.drawImage(source.canvas, -width / 2, -height / 2);
  return target.canvas;
}
