import { parentPort, workerData } from 'node:worker_threads';

import { loadReportRenderer } from './loadReportRenderer.js';

const { model, options } = workerData;
const renderFile = await loadReportRenderer(options.format);
parentPort.postMessage(await renderFile(model, options));
