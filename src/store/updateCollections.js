import { parseRecordKey } from '../sync/changes';

/**
 * Applies `[recordKey, record | null]` entries to `{ [collection]: { [id]: record } }`. It copies each
 * changed collection once; Immer would also visit and freeze all of its thousands of records.
 */
export function updateCollections(collections, entries) {
  const changed = {};
  for (const [recordKey, record] of entries) {
    const { collection, id } = parseRecordKey(recordKey);
    changed[collection] ??= { ...collections[collection] };
    if (record) changed[collection][id] = record;
    else delete changed[collection][id];
  }
  return { ...collections, ...changed };
}
