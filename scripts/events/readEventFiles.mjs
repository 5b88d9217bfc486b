import { readFile, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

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

function parseCsv(text) {
  const { data, errors } = Papa.parse(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim(),
    transform: (value) => value.trim(),
  });
  const errorsByRow = new Map(errors.map(({ row, message }) => [row, { error: message }]));
  return data.map((row, index) => errorsByRow.get(index) ?? parseEventRow(row));
}

function parseJson(text) {
  const rows = JSON.parse(text);
  if (!Array.isArray(rows)) throw new Error('expected an array of events');
  return rows.map(parseEventRow);
}

async function parseEventFile(filePath) {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    const results = /\.csv$/i.test(filePath) ? parseCsv(text) : parseJson(text);
    return results.map((result, index) => ({ ...result, source: `${filePath}, row ${index + 1}` }));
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
