import { mapInSlices } from '../scheduling/mapInSlices.js';
import { assertContactCount, assertFileSize, MAX_IMPORT_CONTACTS } from './ContactFileError.js';
import { decodeText } from './decodeText.js';
import { detectColumnFields } from './detectColumnFields.js';
import { assertSupportedSignature, assertSupportedText } from './fileFormats.js';
import { skipNamelessContacts } from './parseContactEntries.js';
import { readVcardContacts } from './parseVcardText.js';
import { readCsvTable } from './readCsvTable.js';
import { readTableContacts } from './readTableContacts.js';
import { unfoldSplitCharacters } from './unfoldSplitCharacters.js';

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

async function parseVcardFile(text, options) {
  const contacts = readVcardContacts(text, options);
  return skipNamelessContacts(
    await mapInSlices(contacts, (contact) => contact, options.yieldControl),
  );
}

async function parseCsvFile(text, options) {
  const table = await readCsvTable(text, 2 * MAX_ROW_COUNT, options.yieldControl);
  assertRowCount(table.rows.length);
  const columnFields = options.columnFields ?? detectColumnFields(table);
  return { ...(await readTableContacts(table, columnFields, options)), table, columnFields };
}

/**
 * Parses the bytes of a vCard or CSV file. Rejects with `ContactFileError` if none of it can be used.
 *
 * @param {Uint8Array | ArrayBuffer} content
 * @param {{ defaultCountry?: string, yieldControl?: Function, encoding?: string,
 *   columnFields?: string[], isDayFirst?: boolean }} options The last three override what is detected.
 * @returns `contacts` (see `createFileContact`; a CSV may add `eventName`, `groupName` and `metOn`)
 *   and `skippedRows`, each `{ rowNumber, reason, text }`. For a CSV also `table`, `columnFields`
 *   and `dateOrder`.
 */
export async function parseContactFile(content, options = {}) {
  assertFileSize(content.byteLength);
  const bytes = new Uint8Array(content);
  assertSupportedSignature(bytes);
  const text = decodeText(unfoldSplitCharacters(bytes), options.encoding);
  assertSupportedText(text);
  await options.yieldControl?.();
  const cardCount = countCards(text);
  assertRowCount(cardCount);
  const result = await (cardCount > 0 ? parseVcardFile : parseCsvFile)(text, options);
  assertContactCount(result.contacts.length);
  return result;
}
