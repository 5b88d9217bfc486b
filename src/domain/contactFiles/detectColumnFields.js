import { foldText } from '@metwell/core/text/foldText';
import sortBy from 'lodash/sortBy.js';

import { classifyHeader } from './classifyHeader.js';
import { isEmailLike, isPhoneLike, isUrlLike } from './contactValues.js';
import { FAX_LABEL, HONORIFIC, INDIRECT_HEADER, NUMBER_HEADER } from './headerNames.js';
import { parseDateCell } from './parseDateCell.js';

/** What a column can be read as. The values of an `unmapped` column go into the notes. */
export const COLUMN_FIELDS = [
  'fullName',
  'givenName',
  'middleName',
  'familyName',
  'title',
  'company',
  'email',
  'phone',
  'website',
  'notes',
  'event',
  'group',
  'metOn',
  'unmapped',
  'ignored',
];

const SINGLE_COLUMN_FIELDS = [
  'fullName',
  'givenName',
  'title',
  'company',
  'event',
  'group',
  'metOn',
];
const SAMPLE_VALUE_COUNT = 50;
const PERSON_NAME = /^\p{L}[\p{L}\p{M}\s.,'’-]*$/u;

function sampleValues(rows, columnIndex) {
  const values = [];
  for (const { cells } of rows) {
    if (cells[columnIndex]) values.push(cells[columnIndex]);
    if (values.length === SAMPLE_VALUE_COUNT) break;
  }
  return values;
}

function isMostly(values, predicate) {
  return values.filter((value) => predicate(value)).length > values.length / 2;
}

/** Rejects a field that the values contradict, as with "Title" for Mr. or "Email opt-in". */
function fitsValues({ field, rank }, values) {
  if (values.length === 0) return true;
  if (field === 'email') return values.some((value) => /[@＠]/.test(value));
  if (field === 'phone') return values.some((value) => /\p{Nd}{2}/u.test(value));
  if (field === 'title' && rank > 0)
    return !isMostly(values, (value) => HONORIFIC.test(value.split(' ').pop()));
  if (field === 'event')
    return isMostly(values, (value) => /\p{L}/u.test(value) && !parseDateCell(value));
  return true;
}

function classifyNumberColumn(header, values) {
  const isPhoneColumn = NUMBER_HEADER.test(foldText(header)) && inferField(values) === 'phone';
  return isPhoneColumn ? { field: 'phone', rank: 0 } : undefined;
}

function createColumn(header, index, rows) {
  const values = sampleValues(rows, index);
  const match = classifyNumberColumn(header, values) ?? classifyHeader(header);
  const field = match && fitsValues(match, values) ? match.field : 'unmapped';
  return { header, index, values, field, rank: match?.rank };
}

/** Leaves each field to its best-ranked columns. A column with values beats an empty one. */
function unmapOutrankedColumns(columns) {
  for (const field of COLUMN_FIELDS) {
    const candidates = columns.filter((column) => column.field === field);
    const [best] = sortBy(candidates, ({ values }) => values.length === 0, 'rank');
    for (const column of candidates) {
      const isKept = SINGLE_COLUMN_FIELDS.includes(field)
        ? column === best
        : column.rank === best.rank;
      if (!isKept) column.field = 'unmapped';
    }
  }
}

/** "Name" is the family name beside "Vorname", and "Nombre" the given name beside "Apellidos". */
function resolveNameColumns(columns, rows) {
  const [full, given, family] = ['fullName', 'givenName', 'familyName'].map((field) =>
    columns.find((column) => column.field === field),
  );
  if (!full || (!given && !family)) return;
  if (given && family) {
    if (full.rank > given.rank && given.values.length > 0) full.field = 'unmapped';
    return;
  }
  const partIndex = (given ?? family).index;
  const namePairs = rows
    .map(({ cells }) => [cells[full.index], cells[partIndex]])
    .filter((pair) => pair.every(Boolean));
  if (isMostly(namePairs, ([name, part]) => !name.includes(part))) {
    full.field = given ? 'familyName' : 'givenName';
  }
}

function inferField(values) {
  if (isMostly(values, isEmailLike)) return 'email';
  if (isMostly(values, isUrlLike)) return 'website';
  const isPhone = (value) => isPhoneLike(value) && !parseDateCell(value);
  return isMostly(values, isPhone) ? 'phone' : 'unmapped';
}

/** Without headers, the name is the first column of words, or the first two of single words. */
function inferFieldsFromValues(columns) {
  const fields = columns.map(({ values }) => inferField(values));
  const isNameColumn = (column) => column && isMostly(column.values, (v) => PERSON_NAME.test(v));
  const first = columns.find(isNameColumn);
  if (!first || fields.every((field) => field === 'unmapped')) return fields;

  const hasSingleWords = isMostly(first.values, (value) => /^[^\s\u3000-\ud7af]+$/.test(value));
  const isSplitName = hasSingleWords && isNameColumn(columns[first.index + 1]);
  const nameFields = isSplitName ? ['givenName', 'familyName'] : ['fullName'];
  fields.splice(first.index, nameFields.length, ...nameFields);
  return fields;
}

function holdsEmails({ values }) {
  return isMostly(values, isEmailLike);
}

/** Digits alone could be a ticket number, so they need a plus sign. */
function holdsPhones({ header, values }) {
  return values[0]?.startsWith('+') && !FAX_LABEL.test(header) && inferField(values) === 'phone';
}

/** If no header names `field`, gives it to the first unmapped column that `holdsField`. */
function mapColumnByValues(columns, field, holdsField) {
  if (columns.some((column) => column.field === field)) return;
  const match = columns.find(
    (column) =>
      column.field === 'unmapped' &&
      !INDIRECT_HEADER.test(foldText(column.header)) &&
      holdsField(column),
  );
  if (match) match.field = field;
}

/** Returns one of `COLUMN_FIELDS` for each column of a table from `readCsvTable`. */
export function detectColumnFields({ headers, rows }) {
  const columns = headers.map((header, index) => createColumn(header, index, rows));
  if (!headers.some(Boolean)) return inferFieldsFromValues(columns);

  unmapOutrankedColumns(columns);
  resolveNameColumns(columns, rows);
  mapColumnByValues(columns, 'email', holdsEmails);
  mapColumnByValues(columns, 'phone', holdsPhones);
  return columns.map(({ field }) => field);
}
