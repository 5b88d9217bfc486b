import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';

import sumBy from 'lodash/sumBy.js';

import { loadReportRenderer } from './loadReportRenderer.js';

export const MIN_WORKER_ROW_COUNT = 1000;

const WORKER_PATH = fileURLToPath(new URL('./reportWorker.js', import.meta.url));
/** Leaves space for the main thread within the function's 2 GiB. */
const WORKER_LIMITS = { maxOldGenerationSizeMb: 1200, maxYoungGenerationSizeMb: 16 };

/**
 * With its default limits, V8 lets a heap grow to four times its live data and keeps that memory
 * for the next request. A worker's heap is collected sooner, and released when the worker ends.
 */
async function renderInWorker(model, options) {
  const worker = new Worker(WORKER_PATH, {
    workerData: { model, options },
    resourceLimits: WORKER_LIMITS,
  });
  const [[bytes]] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
  return Buffer.from(bytes);
}

/** Renders a report model to a Buffer. A small report reuses this thread's loaded fonts. */
export async function renderReport(model, options) {
  const rowCount = sumBy(model.tables, 'rows.length');
  if (rowCount >= MIN_WORKER_ROW_COUNT) return renderInWorker(model, options);
  const renderFile = await loadReportRenderer(options.format);
  return renderFile(model, options);
}
