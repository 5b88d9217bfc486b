// Puts the desktop recognizer's worker, engines and language files where the web build serves them.
// Usage: node scripts/buildOcrAssets.mjs [outputDirectory]
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import { LANGUAGES_BY_SCRIPT } from '../src/domain/cardImages/recognizerLanguages.js';

const require = createRequire(import.meta.url);
const outputDirectory = process.argv[2] ?? 'public/ocr';
const languages = [...new Set(Object.values(LANGUAGES_BY_SCRIPT).flat())];

const packageFiles = [
  'zxing-wasm/reader/zxing_reader.wasm',
  'tesseract.js/dist/worker.min.js',
  // Tesseract picks one of these by the browser's WebAssembly features.
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  ...languages.map((code) => `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`),
];

await mkdir(outputDirectory, { recursive: true });
for (const packageFile of packageFiles) {
  await copyFile(
    require.resolve(packageFile),
    path.join(outputDirectory, path.basename(packageFile)),
  );
}
await build({
  entryPoints: [require.resolve('../src/adapters/ocrWorker/index.js')],
  outfile: path.join(outputDirectory, 'recognizerWorker.js'),
  bundle: true,
  minify: true,
});
