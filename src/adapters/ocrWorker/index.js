/** Entry point of the desktop recognizer's worker. */
import { expose } from 'comlink';
import maxBy from 'lodash/maxBy.js';

import { eraseTexture } from '../../domain/cardImages/eraseTexture';
import { estimateTextAngle } from '../../domain/cardImages/estimateTextAngle';
import { groupWordsIntoLines } from '../../domain/cardImages/groupWordsIntoLines';
import { isolateInk } from '../../domain/cardImages/isolateInk';
import { mergeEnglishWords } from '../../domain/cardImages/mergeEnglishWords';
import {
  countConfidentCharacters,
  isUprightReading,
  listRotations,
} from '../../domain/cardImages/orientation';
import { decodeImage, drawPixels } from './canvases';
import { loadTextEngines } from './loadTextEngines';
import { loadCodeEngine, readCodes } from './readCodes';

const PREPARED_PROGRESS = 0.2;

/** Reads each orientation with both engines until one is upright, and returns the best words. */
async function readUprightWords({ ink, englishPixels, masks, script, onProgress }) {
  const { scriptEngine, englishEngine } = await loadTextEngines(script);
  const readings = [];
  let progress = PREPARED_PROGRESS;
  for (const rotationDegrees of listRotations(estimateTextAngle(ink))) {
    // The number of passes is unknown, so each takes a share of the progress that remains.
    const [start, share] = [progress, (1 - progress) * 0.7];
    const reportProgress = (fraction) => onProgress(start + share * fraction);
    const [scriptWords, englishWords] = await Promise.all([
      scriptEngine.readWords(drawPixels(ink, { masks, rotationDegrees }), reportProgress),
      englishEngine.readWords(drawPixels(englishPixels, { rotationDegrees })),
    ]);
    const words = mergeEnglishWords(scriptWords, englishWords);
    if (isUprightReading(words)) return words;
    readings.push(words);
    progress += share;
  }
  return maxBy(readings, countConfidentCharacters);
}

async function loadEngines(script) {
  await loadCodeEngine();
  await loadTextEngines(script);
}

async function recognizeImage(image, script, onProgress) {
  const photo = await decodeImage(image);
  const codes = await readCodes(photo);
  const isolatedInk = isolateInk(photo);
  const ink = eraseTexture(isolatedInk);
  // `photo` keeps the bold print that `isolateInk` damages, but a texture makes it slow to read.
  const englishPixels = ink === isolatedInk ? photo : ink;
  onProgress(PREPARED_PROGRESS);
  const masks = codes.map(({ corners }) => corners);
  const words = await readUprightWords({ ink, englishPixels, masks, script, onProgress });
  await onProgress(1);
  return { lines: groupWordsIntoLines(words), codes: codes.map(({ text }) => text) };
}

// Calls share the engines, so they run one at a time.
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
