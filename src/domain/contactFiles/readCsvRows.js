import Papa from 'papaparse';

import { readCell } from './csvCells.js';

const ROWS_PER_PARSE = 200;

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

/** Parses a batch of rows, or up to the first with an unclosed quote. `length` is that of their text. */
function parseWellFormedRows(text, delimiter) {
  const batch = { rawRows: [], length: 0, endsAtUnclosedQuote: false };
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text for each batch.
    fastMode: false,
    step(result, parser) {
      batch.endsAtUnclosedQuote = hasUnclosedQuote(result);
      if (!batch.endsAtUnclosedQuote) {
        batch.rawRows.push(result.data);
        batch.length = result.meta.cursor;
      }
      if (batch.endsAtUnclosedQuote || batch.rawRows.length === ROWS_PER_PARSE) parser.abort();
    },
  });
  return batch;
}

/** A row with an unclosed quote ends at its line break, so the rows after it are not lost. */
function* readRawRows(text, delimiter) {
  let unparsedText = trimQuotedCells(text, delimiter);
  while (unparsedText) {
    const { rawRows, length, endsAtUnclosedQuote } = parseWellFormedRows(unparsedText, delimiter);
    yield* rawRows.map((rawCells) => ({ rawCells, hasUnclosedQuote: false }));
    unparsedText = unparsedText.slice(length);
    if (endsAtUnclosedQuote) {
      const [line] = unparsedText.split('\n', 1);
      yield { rawCells: line.replace(/"/g, '').split(delimiter), hasUnclosedQuote: true };
      unparsedText = unparsedText.slice(line.length + 1);
    }
  }
}

/** Yields the non-empty rows among the first `maxRowCount` as `{ rowNumber, cells, hasUnclosedQuote }`. */
export function* readCsvRows(text, delimiter, maxRowCount) {
  let rowNumber = 0;
  // Papa Parse drops a leading byte order mark without counting it in its cursor.
  for (const row of readRawRows(text.replaceAll('\ufeff', ''), delimiter)) {
    rowNumber += 1;
    if (rowNumber > maxRowCount) return;
    const cells = row.rawCells.map(readCell);
    if (cells.some(Boolean)) yield { rowNumber, cells, hasUnclosedQuote: row.hasUnclosedQuote };
  }
}
