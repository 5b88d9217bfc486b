import Papa from 'papaparse';

import { readCell } from './csvCells.js';

/** Removes the spaces around quoted cells, as in `Ann, "Acme, Inc."`. */
function trimQuotedCells(text, delimiter) {
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replace(quotedCell, '$1$2');
}

/** Such a quote makes the parser read all following lines as one cell. */
function hasUnclosedQuote({ data, errors }) {
  if (errors.some(({ code }) => code === 'MissingQuotes')) return true;
  return errors.length > 0 && data.some((cell) => cell.includes('\n'));
}

/** Parses up to the first row with an unclosed quote, and returns the text from that row on. */
function parseWellFormedRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowStart = 0;
  let remainingText = '';
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    step(result, parser) {
      if (hasUnclosedQuote(result)) {
        remainingText = text.slice(rowStart);
        parser.abort();
        return;
      }
      rows.push({ cells: result.data.map(readCell), hasUnclosedQuote: false });
      rowStart = result.meta.cursor;
    },
  });
  return { rows, remainingText };
}

/**
 * Returns the non-empty rows of `text` as `{ rowNumber, cells, hasUnclosedQuote }`.
 * A row with an unclosed quote ends at its line break, so the rows after it are not lost.
 */
export function readCsvRows(text, delimiter, maxRowCount = Infinity) {
  const rows = [];
  let unparsedText = trimQuotedCells(text, delimiter);
  while (unparsedText && rows.length < maxRowCount) {
    const result = parseWellFormedRows(unparsedText, delimiter, maxRowCount - rows.length);
    result.rows.forEach((row) => rows.push(row));
    const [line] = result.remainingText.split('\n', 1);
    const cells = line.replace(/"/g, '').split(delimiter).map(readCell);
    if (line) rows.push({ cells, hasUnclosedQuote: true });
    unparsedText = result.remainingText.slice(line.length + 1);
  }
  return rows
    .map((row, index) => ({ ...row, rowNumber: index + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
}
