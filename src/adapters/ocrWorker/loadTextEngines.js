import noop from 'lodash/noop.js';
import { createWorker, OEM, PSM } from 'tesseract.js';

import { convertTesseractBlocks } from '../../domain/cardImages/convertTesseractBlocks';
import { LANGUAGES_BY_SCRIPT } from '../../domain/cardImages/recognizerLanguages';

const ASSET_URL = new URL('.', self.location.href).href;
const TESSERACT_CONFIG = {
  // Chinese and Japanese would request a vertical model, after which English can fail to load.
  tessedit_load_sublangs: '',
};
const RECOGNITION_PARAMETERS = { tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' };

let englishEngine = null;
let scriptEngine = null;
let loadedScript = null;

async function createEngine(languages) {
  let reportProgress;
  const tesseract = await new Promise((resolve, reject) => {
    // Tesseract loads from a CDN any path that is left out.
    const options = {
      workerPath: `${ASSET_URL}worker.min.js`,
      corePath: ASSET_URL,
      langPath: ASSET_URL,
      workerBlobURL: false,
      logger: ({ status, progress }) => status === 'recognizing text' && reportProgress(progress),
      // A language file that fails to load is reported only here.
      errorHandler: (message) => reject(new Error(message)),
    };
    createWorker(languages, OEM.LSTM_ONLY, options, TESSERACT_CONFIG).then(resolve, reject);
  });
  await tesseract.setParameters(RECOGNITION_PARAMETERS);
  return {
    async readWords(canvas, onProgress = noop) {
      reportProgress = onProgress;
      const { data } = await tesseract.recognize(canvas, {}, { blocks: true, text: false });
      return convertTesseractBlocks(data.blocks ?? []);
    },
    terminate: tesseract.terminate,
  };
}

/** Returns two Tesseract engines, each with its own thread. A failure keeps the loaded ones. */
export async function loadTextEngines(script) {
  englishEngine ??= await createEngine(['eng']);
  if (script !== loadedScript) {
    const engine = await createEngine(LANGUAGES_BY_SCRIPT[script]);
    await scriptEngine?.terminate();
    [scriptEngine, loadedScript] = [engine, script];
  }
  return { englishEngine, scriptEngine };
}
