import { assertContactCount, assertFileSize, MAX_IMPORT_CONTACTS } from './ContactFileError.js';
import { decodeContactFile } from './decodeContactFile.js';
import { detectColumnFields } from './detectColumnFields.js';
import { skipNamelessContacts } from './parseContactEntries.js';
import { parseVcardText } from './parseVcardText.js';
import { readCsvTable } from './readCsvTable.js';
import { readTableContacts } from './readTableContacts.js';

const CARD_START = /^[ \t\ufeff]*BEGIN ?: ?VCARD[ \t]*$/gim;
// Leaves room for skipped rows, while a far larger file is refused before its contacts are read.
const MAX_ROW_COUNT = 2 * MAX_IMPORT_CONTACTS;

function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) assertContactCount(rowCount);
}

/** A card that follows a quote character is the content of a CSV cell. */
function countCards(text) {
  const firstIndex = text.search(CARD_START);
  if (firstIndex < 0 || text.lastIndexOf('"', firstIndex) >= 0) return 0;
  return text.match(CARD_START).length;
}

function parseCsvFile(text, options) {
  const table = readCsvTable(text, 2 * MAX_ROW_COUNT);
  assertRowCount(table.rows.length);
  const columnFields = options.columnFields ?? detectColumnFields(table);
  return { ...readTableContacts(table, columnFields, options), table, columnFields };
}

/**
 * Parses the bytes of a vCard or CSV file. Throws `ContactFileError` if none of it can be used.
 *
 * @param {Uint8Array | ArrayBuffer} bytes
 * @param {{ defaultCountry?: string, encoding?: string, columnFields?: string[],
 *   isDayFirst?: boolean }} options The last three override what is detected.
 * @returns `contacts` (see `createFileContact`; a CSV may add `eventName`, `groupName` and `metOn`)
 *   and `skippedRows`, each `{ rowNumber, reason, text }`. For a CSV also `table`, `columnFields`
 *   and `dateOrder`.
 */
export function parseContactFile(bytes, options = {}) {
  assertFileSize(bytes.byteLength);
  const text = decodeContactFile(new Uint8Array(bytes), options.encoding);
  const cardCount = countCards(text);
  assertRowCount(cardCount);
  const result =
    cardCount > 0
      ? skipNamelessContacts(parseVcardText(text, options))
      : parseCsvFile(text, options);
  assertContactCount(result.contacts.length);
  return result;
}
