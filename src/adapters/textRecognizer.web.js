import { proxy, wrap } from 'comlink';
import once from 'lodash/once';

import { LANGUAGES_BY_SCRIPT } from '../domain/cardImages/recognizerLanguages';

// Built from ./ocrWorker by `npm run ocr:build`.
const WORKER_PATH = '/ocr/recognizerWorker.js';

let connection = null;

function connectWorker() {
  const worker = new Worker(WORKER_PATH);
  let disconnect;
  const failure = new Promise((resolve, reject) => {
    disconnect = once(() => {
      worker.terminate();
      connection = null;
      reject(new Error(`Worker ${WORKER_PATH} failed`));
    });
  });
  worker.addEventListener('error', disconnect);
  return { disconnect, failure, remote: wrap(worker) };
}

/** Desktop recognition with Tesseract and ZXing, in a worker that loads only the app's own files. */
export const textRecognizer = {
  supportedScripts: Object.keys(LANGUAGES_BY_SCRIPT),

  /** Downloads and starts the engines for `script`, so that `recognize` needs no connection. */
  async loadEngines(script) {
    connection ??= connectWorker();
    const { disconnect, failure, remote } = connection;
    try {
      await Promise.race([remote.loadEngines(script), failure]);
    } catch (error) {
      // An engine that failed to load does not try again in the same worker.
      disconnect();
      throw error;
    }
  },

  /** `imageUri` is a `blob:` or `data:` URI. Resolves to `{ lines: [{ text, frame }], codes }`. */
  async recognize(imageUri, { script = 'latin', onProgress } = {}) {
    const image = await (await fetch(imageUri)).blob();
    connection ??= connectWorker();
    const { failure, remote } = connection;
    const reportProgress = proxy((fraction) => {
      onProgress?.(fraction);
    });
    return Promise.race([remote.recognizeImage(image, script, reportProgress), failure]);
  },
};
