import { proxy, wrap } from 'comlink';

import { LANGUAGES_BY_SCRIPT } from '../domain/cardImages/recognizerLanguages';

// Built from ./ocrWorker by `npm run ocr:build`.
const WORKER_PATH = '/ocr/recognizerWorker.js';

let connection = null;

function connectWorker() {
  const worker = new Worker(WORKER_PATH);
  const failure = new Promise((resolve, reject) => {
    const disconnect = () => {
      worker.terminate();
      connection = null;
      reject(new Error(`Worker ${WORKER_PATH} failed`));
    };
    worker.addEventListener('error', disconnect, { once: true });
  });
  return { failure, remote: wrap(worker) };
}

function callWorker(call) {
  connection ??= connectWorker();
  return Promise.race([call(connection.remote), connection.failure]);
}

/** Desktop recognition with Tesseract and ZXing, in a worker that loads only the app's own files. */
export const textRecognizer = {
  supportedScripts: Object.keys(LANGUAGES_BY_SCRIPT),

  /** Downloads and starts the engines for `script`, so that `recognize` needs no connection. */
  loadEngines: (script) => callWorker((remote) => remote.loadEngines(script)),

  /** `imageUri` is a `blob:` or `data:` URI. Resolves to `{ lines: [{ text, frame }], codes }`. */
  async recognize(imageUri, { script = 'latin', onProgress } = {}) {
    const image = await (await fetch(imageUri)).blob();
    const reportProgress = proxy((fraction) => {
      onProgress?.(fraction);
    });
    return callWorker((remote) => remote.recognizeImage(image, script, reportProgress));
  },
};
