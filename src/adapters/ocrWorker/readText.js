import { createWorker, OEM, PSM } from 'tesseract.js';

import { convertTesseractBlocks } from '../../domain/cardImages/convertTesseractBlocks';
import { LANGUAGES_BY_SCRIPT } from '../../domain/cardImages/recognizerLanguages';

const ASSET_URL = new URL('.', self.location.href).href;

let engine = null;
let reportProgress = null;

function createTesseract(script) {
  return new Promise((resolve, reject) => {
    // Tesseract loads from a CDN any path that is left out.
    createWorker(LANGUAGES_BY_SCRIPT[script], OEM.LSTM_ONLY, {
      workerPath: `${ASSET_URL}worker.min.js`,
      corePath: ASSET_URL,
      langPath: ASSET_URL,
      workerBlobURL: false,
      logger: ({ status, progress }) => status === 'recognizing text' && reportProgress(progress),
      // A language file that fails to load is reported only here.
      errorHandler: (message) => reject(new Error(message)),
    }).then(resolve, reject);
  });
}

export async function getTesseract(script) {
  if (engine?.script !== script) {
    const tesseract = await createTesseract(script);
    await tesseract.setParameters({
      tessedit_pageseg_mode: PSM.SPARSE_TEXT,
      user_defined_dpi: '300',
    });
    await engine?.tesseract.terminate();
    engine = { script, tesseract };
  }
  return engine.tesseract;
}

/** Returns `{ lines, confidentCharacterCount }` for the upright text on `canvas`. */
export async function readText(canvas, script, onProgress) {
  reportProgress = onProgress;
  const tesseract = await getTesseract(script);
  const { data } = await tesseract.recognize(canvas, {}, { blocks: true, text: false });
  return convertTesseractBlocks(data.blocks ?? []);
}
