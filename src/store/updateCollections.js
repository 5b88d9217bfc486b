import { parseRecordKey } from '../sync/changes';

const MAX_PATCHED_ENTRY_COUNT = 50;

const listsByCollection = new WeakMap();

/** The cached values of `{ [id]: record }`. */
export function listRecords(recordsById) {
  if (!listsByCollection.has(recordsById))
    listsByCollection.set(recordsById, Object.values(recordsById));
  return listsByCollection.get(recordsById);
}

/** For a few changes, patching the cached list is far faster than `Object.values` on thousands of keys. */
function copyCollection(recordsById, entryCount) {
  const copy = { ...recordsById };
  if (listsByCollection.has(recordsById) && entryCount <= MAX_PATCHED_ENTRY_COUNT)
    listsByCollection.set(copy, listRecords(recordsById).slice());
  return copy;
}

function setRecord(recordsById, id, record) {
  const list = listsByCollection.get(recordsById);
  const index = recordsById[id] ? list?.indexOf(recordsById[id]) : Infinity;
  if (record) {
    list?.splice(index, 1, record);
    recordsById[id] = record;
  } else {
    list?.splice(index, 1);
    delete recordsById[id];
  }
}

/**
 * Applies `[recordKey, record | null]` entries to `{ [collection]: { [id]: record } }`. It copies each
 * changed collection once; Immer would also visit and freeze all of its thousands of records.
 */
export function updateCollections(collections, entries) {
  const changed = {};
  for (const [recordKey, record] of entries) {
    const { collection, id } = parseRecordKey(recordKey);
    changed[collection] ??= copyCollection(collections[collection], entries.length);
    setRecord(changed[collection], id, record);
  }
  return { ...collections, ...changed };
}
