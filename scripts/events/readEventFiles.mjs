import { readFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { decodeText } from '../../src/domain/contactFiles/decodeText.js';
import { parseCsvRows } from './parseCsvRows.mjs';
import { parseEventRow } from './parseEventRow.mjs';

const EVENT_FILE_PATTERN = /\.(json|csv)$/i;

async function listEventFiles(inputPath) {
  const filePaths = (await stat(inputPath)).isDirectory()
    ? (await readdir(inputPath, { recursive: true })).map((name) => path.join(inputPath, name))
    : [inputPath];
  const eventFilePaths = filePaths.filter((filePath) => EVENT_FILE_PATTERN.test(filePath));
  if (eventFilePaths.length === 0) throw new Error(`${inputPath} has no .json or .csv file`);
  return eventFilePaths.sort();
}

function parseJsonRows(text) {
  const rows = JSON.parse(text);
  if (!Array.isArray(rows)) throw new Error('expected an array of events');
  return rows.map((row, index) => ({ rowNumber: index + 1, row }));
}

async function parseEventFile(filePath) {
  try {
    const bytes = await readFile(filePath);
    const rows = /\.csv$/i.test(filePath)
      ? parseCsvRows(decodeText(bytes))
      : parseJsonRows(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    return rows.map(({ rowNumber, row, error }) => ({
      source: `${filePath}, row ${rowNumber}`,
      ...(error ? { error } : parseEventRow(row)),
    }));
  } catch (error) {
    return [{ source: filePath, error: error.message }];
  }
}

/**
 * Reads a JSON or CSV file, or all such files under a directory.
 * @returns {Promise<{ events: object[], rejections: { source: string, error: string }[], onlineOnlyCount: number }>}
 */
export async function readEventFiles(inputPath) {
  const filePaths = await listEventFiles(inputPath);
  const results = (await Promise.all(filePaths.map(parseEventFile))).flat();
  return {
    events: results.flatMap((result) => result.event ?? []),
    rejections: results.filter((result) => result.error),
    onlineOnlyCount: results.filter((result) => result.isOnlineOnly).length,
  };
}
