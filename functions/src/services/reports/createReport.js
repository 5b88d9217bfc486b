import { randomUUID } from 'node:crypto';

import { REPORT_FORMATS } from '@metwell/core/reports/reportOptions';
import { DateTime } from 'luxon';

import { loadReportRenderer } from '../../renderers/reports/loadReportRenderer.js';
import { renderReport } from '../../renderers/reports/renderReport.js';
import { consumeRateLimit } from '../rateLimits.js';
import { writeRecords } from '../records.js';
import { ServiceError } from '../ServiceError.js';
import { getUserTimeZone } from '../users.js';
import { buildReportModel } from './model/buildReportModel.js';
import { readReportData } from './readReportData.js';

const RATE_LIMIT = { name: 'reports', maxCount: 30, windowSeconds: 3600 };
/** With base64 and the model, this stays below the 32 MB limit of a response. */
const MAX_FILE_BYTES = 12_000_000;
const MAX_FILE_TITLE_LENGTH = 50;

function formatFileName(title, format, localTime) {
  const words = [...title]
    .slice(0, MAX_FILE_TITLE_LENGTH)
    .join('')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  const baseName = ['Metwell', ...(words ?? []), localTime.toISODate()].join('-');
  return `${baseName}.${REPORT_FORMATS[format].extension}`;
}

/**
 * Builds a report and adds it to the user's list. The file is returned and never stored.
 *
 * @param {object} options validated by `reportOptionsSchema`
 * @returns {Promise<{ report: object, model: object, base64: string }>}
 */
export async function createReport(dependencies, user, options) {
  await consumeRateLimit(dependencies, RATE_LIMIT, user.id);
  const currentTime = dependencies.getCurrentTime();
  const timeZone = getUserTimeZone(user);
  // On a cold instance, the renderer loads while the reads are in flight.
  const [data] = await Promise.all([
    readReportData(dependencies, user.id, options.scope),
    loadReportRenderer(options.format),
  ]);
  const model = await buildReportModel(data, { ...options, author: user, currentTime, timeZone });
  const file = await renderReport(model, options);
  if (file.length > MAX_FILE_BYTES) {
    throw new ServiceError(
      'failed-precondition',
      'reportTooLarge',
      `The file has ${file.length} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }

  const id = randomUUID();
  const localTime = DateTime.fromJSDate(currentTime, { zone: timeZone });
  const fields = {
    ...options,
    title: model.cover.title,
    contactCount: data.contacts.length,
    fileName: formatFileName(model.cover.title, options.format, localTime),
    mimeType: REPORT_FORMATS[options.format].mimeType,
    createdAt: currentTime.toISOString(),
  };
  await writeRecords(dependencies, user.id, [{ collection: 'reports', id, fields }]);
  return { report: { ...fields, id }, model, base64: file.toString('base64') };
}
