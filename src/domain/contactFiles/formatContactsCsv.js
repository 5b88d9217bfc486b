import Papa from 'papaparse';

import { escapeCell } from './csvCells.js';

// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\ufeff';

const OPTIONAL_HEADERS = {
  eventName: 'Event',
  groupName: 'Group',
  metOn: 'Date Met',
  topic: 'Topic',
  nextStep: 'Next Step',
};

function createColumn(header, field) {
  return { header, getValue: (contact) => contact[field] };
}

function createListColumns(header, field, contacts) {
  const length = contacts.reduce((max, contact) => Math.max(max, contact[field]?.length ?? 0), 1);
  return Array.from({ length }, (_, index) => ({
    header: index === 0 ? header : `${header} ${index + 1}`,
    getValue: (contact) => contact[field]?.[index],
  }));
}

/** Formats contacts as CSV. A field of `OPTIONAL_HEADERS` gets a column if any contact has it. */
export function formatContactsCsv(contacts) {
  const columns = [
    createColumn('Name', 'fullName'),
    createColumn('Job Title', 'title'),
    createColumn('Company', 'company'),
    ...createListColumns('Email', 'emails', contacts),
    ...createListColumns('Phone', 'phones', contacts),
    createColumn('Website', 'website'),
    createColumn('Notes', 'notes'),
    ...Object.entries(OPTIONAL_HEADERS)
      .filter(([field]) => contacts.some((contact) => contact[field]))
      .map(([field, header]) => createColumn(header, field)),
  ];
  const rows = contacts.map((contact) =>
    columns.map(({ getValue }) => escapeCell(getValue(contact) ?? '')),
  );
  // Some locales split cells at semicolons or tabs, which would let a formula start mid-cell.
  const csv = Papa.unparse([columns.map(({ header }) => header), ...rows], {
    quotes: (cell) => /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
