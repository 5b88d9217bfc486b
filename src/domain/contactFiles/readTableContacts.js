import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { mapInSlices } from '../scheduling/mapInSlices.js';
import { addCallingCode } from './contactValues.js';
import { createFileContact } from './createFileContact.js';
import { COLUMN_FIELDS } from './detectColumnFields.js';
import { CALLING_CODE_HEADER, FAX_LABEL } from './headerNames.js';
import { joinNameParts } from './joinNameParts.js';
import { detectDateOrder, parseDateCell } from './parseDateCell.js';

// Google separates the values of one cell with this.
const VALUE_SEPARATOR = ' ::: ';
// What Outlook and Google write into columns that the user never filled.
const EXPORTER_DEFAULT = /^(0[./]0[./]00|Normal|Unspecified|Keine Angabe|\* my ?Contacts)$/i;
const TOTAL_LABEL =
  /^((grand |sub)?total[es]?|sum|summe|gesamt|合计|合計|합계|कुल|المجموع)(:.*|[\s\d]*)$/i;
const FOOTER_TEXT = /^[#`]|[:©]|\d{2}|^\d+ |^confidential /i;

/** Google exports each phone's type, such as "Work Fax", in a column of its own. */
function findLabelIndex(headers, header) {
  const stem = /^(.+ - )Value$/i.exec(header)?.[1].toLowerCase();
  return headers.findIndex((other) =>
    [`${stem}label`, `${stem}type`].includes(other.toLowerCase()),
  );
}

/** "E-mail 1" is the primary address, also where "E-mail 2" stands before it. */
function groupColumnsByField(headers, columnFields) {
  const columns = sortBy(
    headers.map((header, index) => ({
      header,
      index,
      labelIndex: findLabelIndex(headers, header),
    })),
    ({ header, index }) =>
      columnFields[index] === 'unmapped' ? 1 : Number(/\d+/.exec(header)?.[0] ?? 1),
  );
  return Object.fromEntries(
    COLUMN_FIELDS.map((field) => [
      field,
      columns.filter(({ index }) => columnFields[index] === field),
    ]),
  );
}

function listCells(cells, columns) {
  return columns.map(({ index }) => cells[index]).filter(Boolean);
}

function listValues(cells, columns) {
  return listCells(cells, columns).flatMap((cell) => cell.split(VALUE_SEPARATOR));
}

/** A display name such as "Berg, Anna" or an e-mail address gives way to the name's parts. */
function getFullName(cells, columns) {
  const [displayName, givenName, middleName, familyName] = [
    columns.fullName,
    columns.givenName,
    columns.middleName,
    columns.familyName,
  ].map((nameColumns) => uniq(listCells(cells, nameColumns)).join(' '));
  const prefersParts = givenName && familyName && /[,@]/.test(displayName);
  if (displayName && !prefersParts) return displayName;
  return joinNameParts({ givenName, middleName, familyName });
}

function listUnmappedValues(cells, columns) {
  return columns
    .filter(({ index }) => cells[index])
    .map(({ header, index }) => ({
      label: header,
      value: cells[index]
        .split(VALUE_SEPARATOR)
        .filter((value) => !EXPORTER_DEFAULT.test(value))
        .join(', '),
    }));
}

function readRowContact(
  cells,
  columns,
  { defaultCountry, isDayFirst, columnCount, callingCodeIndex },
) {
  const faxColumns = columns.phone.filter(({ labelIndex }) =>
    FAX_LABEL.test(cells[labelIndex] ?? ''),
  );
  const phoneColumns = columns.phone.filter((column) => !faxColumns.includes(column));
  const [dateCell = ''] = listCells(cells, columns.metOn);
  const metOn = parseDateCell(dateCell, isDayFirst);
  const texts = {
    fullName: getFullName(cells, columns),
    titles: listValues(cells, columns.title),
    companies: listValues(cells, columns.company),
    emails: listCells(cells, columns.email),
    phones: listCells(cells, phoneColumns).map((phone) =>
      addCallingCode(phone, cells[callingCodeIndex]),
    ),
    websites: listValues(cells, columns.website),
    notes: listCells(cells, columns.notes),
    unmappedValues: [
      ...listCells(cells, faxColumns).map((value) => ({ kind: 'fax', value })),
      { kind: 'date', value: metOn ? '' : dateCell, isInvalid: true },
      {
        kind: 'extraCells',
        value: cells.slice(columnCount).filter(Boolean).join(', '),
        isInvalid: true,
      },
      ...listUnmappedValues(cells, columns.unmapped),
    ],
  };
  const [eventName] = listCells(cells, columns.event);
  const [groupName] = listCells(cells, columns.group);
  return {
    ...createFileContact(texts, { defaultCountry }),
    ...(eventName && { eventName }),
    ...(groupName && { groupName }),
    ...(metOn && { metOn }),
  };
}

function getSkipReason({ cells, hasUnclosedQuote }, contact, columnCount) {
  if (hasUnclosedQuote && cells.length !== columnCount) return 'unclosedQuote';
  const hasDetails =
    contact.company || contact.emails.length > 0 || contact.phones[0]?.startsWith('+');
  const isTotal = !hasDetails && TOTAL_LABEL.test(contact.fullName || cells[0]);
  const isFooter = cells.length === 1 && columnCount > 1 && FOOTER_TEXT.test(cells[0]);
  if (isTotal || isFooter) return 'notContact';
  return contact.fullName ? null : 'missingName';
}

/**
 * Reads the contacts of a table from `readCsvTable`, given one of `COLUMN_FIELDS` per column.
 * Returns `{ contacts, skippedRows, dateOrder }`. `isDayFirst` overrides the detected date order.
 */
export async function readTableContacts(
  { headers, rows },
  columnFields,
  { defaultCountry, isDayFirst, yieldControl },
) {
  const columns = groupColumnsByField(headers, columnFields);
  const dateCells = rows.flatMap(({ cells }) => listCells(cells, columns.metOn));
  const detectedOrder = detectDateOrder(dateCells, defaultCountry);
  const dateOrder = { ...detectedOrder, isDayFirst: isDayFirst ?? detectedOrder.isDayFirst };
  const options = {
    defaultCountry,
    isDayFirst: dateOrder.isDayFirst,
    columnCount: headers.length,
    callingCodeIndex: headers.findIndex((header) => CALLING_CODE_HEADER.test(header)),
  };

  const contacts = [];
  const skippedRows = [];
  function addRow(row) {
    const contact = readRowContact(row.cells, columns, options);
    const reason = getSkipReason(row, contact, headers.length);
    if (reason) {
      const text = row.cells.filter(Boolean).join(', ');
      skippedRows.push({ rowNumber: row.rowNumber, reason, text });
    } else {
      contacts.push(contact);
    }
  }
  await mapInSlices(rows, addRow, yieldControl);
  return { contacts, skippedRows, dateOrder };
}
