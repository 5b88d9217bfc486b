import { proxy, wrap } from 'comlink';

import { LANGUAGES_BY_SCRIPT } from '../domain/cardImages/recognizerLanguages';

// Built from ./ocrWorker by `npm run ocr:build`.
const WORKER_PATH = '/ocr/recognizerWorker.js';

let connection = null;

function connectWorker() {
  const worker = new Worker(WORKER_PATH);
  const failure = new Promise((resolve, reject) => {
    worker.addEventListener('error', () => {
      worker.terminate();
      connection = null;
      reject(new Error(`Worker ${WORKER_PATH} failed`));
    });
  });
  return { failure, remote: wrap(worker) };
}

/** Desktop recognition with Tesseract and ZXing, in a worker that loads only the app's own files. */
export const textRecognizer = {
  supportedScripts: Object.keys(LANGUAGES_BY_SCRIPT),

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
