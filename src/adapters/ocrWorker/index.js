/** Entry point of the desktop recognizer's worker. */
import { expose } from 'comlink';

import { eraseTexture } from '../../domain/cardImages/eraseTexture';
import { estimateTextAngle } from '../../domain/cardImages/estimateTextAngle';
import { isolateInk } from '../../domain/cardImages/isolateInk';
import { decodeImage, drawInk } from './canvases';
import { readCodes } from './readCodes';
import { getTesseract, readText } from './readText';

const ROTATIONS_DEGREES = [0, 180, 90, 270];
// Text in a wrong orientation rarely has this many characters in confidently read words.
const SUFFICIENT_CHARACTER_COUNT = 24;
const PREPARED_PROGRESS = 0.2;

/** Reads `ink` in each orientation until one gives enough text, and returns the best reading. */
async function readUprightText({ ink, masks, script, onProgress }) {
  const textAngle = estimateTextAngle(ink);
  let bestReading = { confidentCharacterCount: -1 };
  let progress = PREPARED_PROGRESS;
  for (const rotation of ROTATIONS_DEGREES) {
    // The number of passes is unknown, so each takes a share of the progress that remains.
    const [start, share] = [progress, (1 - progress) * 0.7];
    const canvas = drawInk(ink, { masks, rotationDegrees: rotation - textAngle });
    const reading = await readText(canvas, script, (part) => onProgress(start + share * part));
    progress += share;
    if (reading.confidentCharacterCount > bestReading.confidentCharacterCount)
      bestReading = reading;
    if (reading.confidentCharacterCount >= SUFFICIENT_CHARACTER_COUNT) break;
  }
  return bestReading;
}

async function recognizeImage(image, script, onProgress) {
  const pixels = await decodeImage(image);
  const codes = await readCodes(pixels);
  const ink = eraseTexture(isolateInk(pixels));
  onProgress(PREPARED_PROGRESS);
  const masks = codes.map(({ corners }) => corners);
  const { lines } = await readUprightText({ ink, masks, script, onProgress });
  await onProgress(1);
  return { lines, codes: codes.map(({ text }) => text) };
}

async function loadEngines(script) {
  await Promise.all([getTesseract(script), readCodes(new ImageData(1, 1))]);
}

// There is one Tesseract instance, so calls run one at a time.
let queue = Promise.resolve();

function serializeCalls(operation) {
  return (...parameters) => {
    const result = queue.then(() => operation(...parameters));
    queue = Promise.allSettled([result]);
    return result;
  };
}

expose({
  loadEngines: serializeCalls(loadEngines),
  recognizeImage: serializeCalls(recognizeImage),
});
