import camelCase from 'lodash/camelCase.js';
import difference from 'lodash/difference.js';
import zipObject from 'lodash/zipObject.js';
import Papa from 'papaparse';

const REQUIRED_FIELDS = ['name', 'startDate', 'city', 'country', 'sector', 'sourceUrl'];
const FIELD_ALIASES = {
  enddate: 'endDate',
  latitude: 'lat',
  lon: 'lng',
  longitude: 'lng',
  sourceurl: 'sourceUrl',
  startdate: 'startDate',
  timezone: 'timeZone',
  url: 'sourceUrl',
  venue: 'venueName',
  venuename: 'venueName',
};
const HEADER_PATTERN = /start.?date/i;

function toFieldName(header) {
  const name = camelCase(header);
  return FIELD_ALIASES[name] ?? name;
}

/**
 * Reads the rows under the header line as `{ rowNumber, row }`, or as `{ rowNumber, error }` if a
 * row's cell count is wrong. `rowNumber` is the one that a spreadsheet shows.
 */
export function parseCsvRows(text) {
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) => HEADER_PATTERN.test(line));
  if (headerIndex < 0) throw new Error(`expected a header line with ${REQUIRED_FIELDS.join(', ')}`);

  const { delimiter } = Papa.parse(lines[headerIndex]).meta;
  const [headers, ...rows] = Papa.parse(lines.slice(headerIndex).join('\n'), { delimiter }).data;
  const fields = headers.map(toFieldName);
  const missingFields = difference(REQUIRED_FIELDS, fields);
  if (missingFields.length > 0) throw new Error(`the header lacks ${missingFields.join(', ')}`);

  return rows.flatMap((cells, index) => {
    const rowNumber = headerIndex + index + 2;
    if (cells.join('').trim() === '') return [];
    return cells.length === fields.length
      ? { rowNumber, row: zipObject(fields, cells) }
      : { rowNumber, error: `expected ${fields.length} cells, found ${cells.length}` };
  });
}
