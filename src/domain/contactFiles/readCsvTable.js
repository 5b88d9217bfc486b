import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';

import { mapInSlices } from '../scheduling/mapInSlices.js';
import { classifyHeader } from './classifyHeader.js';
import { normalizeLineEndings } from './cleanText.js';
import { isEmailLike, isPhoneLike } from './contactValues.js';
import { readCsvRows } from './readCsvRows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 40;
const SAMPLE_LENGTH = 100_000;

function hasContactValues({ cells }) {
  return cells.some((cell) => isEmailLike(cell) || isPhoneLike(cell));
}

function countNamedFields(row) {
  if (hasContactValues(row)) return 0;
  const fields = row.cells.filter(Boolean).map((cell) => classifyHeader(cell)?.field);
  return new Set(fields.filter(Boolean)).size;
}

function getUsualWidth(rows) {
  const rowCountsByWidth = countBy(rows, ({ cells }) => cells.length);
  const widestFirst = Object.keys(rowCountsByWidth).reverse();
  return Number(maxBy(widestFirst, (width) => rowCountsByWidth[width]) ?? 0);
}

/**
 * The header is the row that names the most fields, so titles and export details may precede it.
 * Unfamiliar headers are recognized by holding no address or number while the rows below do.
 */
function findHeaderRow(rows, usualWidth) {
  const bestRow = maxBy(rows, countNamedFields);
  if (!bestRow || countNamedFields(bestRow) >= 2) return bestRow;
  const firstRow = rows.find(({ cells }) => cells.filter(Boolean).length > usualWidth / 2);
  if (!firstRow || hasContactValues(firstRow)) return undefined;
  return countNamedFields(firstRow) > 0 || rows.some(hasContactValues) ? firstRow : undefined;
}

function detectLayout(text) {
  const layouts = DELIMITERS.map((delimiter) => {
    const rows = [...readCsvRows(text.slice(0, SAMPLE_LENGTH), delimiter, SAMPLE_ROW_COUNT)];
    const usualWidth = getUsualWidth(rows);
    const headerRow = findHeaderRow(rows, usualWidth);
    const fieldCount = headerRow ? countNamedFields(headerRow) : 0;
    return { delimiter, headerRow, usualWidth, fieldCount: fieldCount >= 2 ? fieldCount : 0 };
  });
  return orderBy(layouts, ['fieldCount', 'usualWidth'], ['desc', 'desc'])[0];
}

/**
 * Finds the delimiter and the header of CSV `text`. Returns `{ headers, rows }`, where `rows` are
 * the data rows (see `readCsvRows`). In a file without a header, every header is ''.
 */
export async function readCsvTable(text, maxRowCount, yieldControl) {
  const normalizedText = normalizeLineEndings(text);
  const { delimiter, headerRow } = detectLayout(normalizedText);
  const rows = await mapInSlices(
    readCsvRows(normalizedText, delimiter, maxRowCount),
    (row) => row,
    yieldControl,
  );
  if (!headerRow) {
    const widestRow = maxBy(rows, ({ cells }) => cells.length);
    return { headers: widestRow?.cells.map(() => '') ?? [], rows };
  }

  const headers = headerRow.cells;
  const isRepeatedHeader = ({ cells }) => cells.every((cell, index) => cell === headers[index]);
  return {
    headers,
    rows: rows.filter((row) => row.rowNumber > headerRow.rowNumber && !isRepeatedHeader(row)),
  };
}
