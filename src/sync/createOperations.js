import isEmpty from 'lodash/isEmpty';

import { createId, getContactKey, getRecordKey } from './changes';
import { MAX_CHANGES_PER_BATCH } from './uploader';

// Android cannot read back a stored value over 2 MB, and a UTF-16 code unit takes up to three bytes.
const MAX_OPERATION_JSON_LENGTH = 500_000;

/** The edited records as the user saw them, kept in case another device deletes their contact. */
function takeSnapshots(changes, getVisibleRecord) {
  const keys = changes
    .filter(({ type, contactId }) => contactId && type !== 'delete')
    .flatMap((change) => [getRecordKey(change), getContactKey(change.contactId)]);
  const entries = keys.map((key) => [key, getVisibleRecord(key)]);
  return Object.fromEntries(entries.filter(([, record]) => record));
}

function splitChanges(changes, getVisibleRecord) {
  const chunks = [];
  let chunkLength = Infinity;
  for (const change of changes) {
    const { length } = JSON.stringify([change, takeSnapshots([change], getVisibleRecord)]);
    if (
      chunkLength + length > MAX_OPERATION_JSON_LENGTH ||
      chunks.at(-1).length === MAX_CHANGES_PER_BATCH
    ) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1).push(change);
    chunkLength += length;
  }
  return chunks;
}

/** Packs one user action into operations that each fit a transaction and a stored value. */
export function createOperations(changes, { firstPosition, blockedReason, getVisibleRecord }) {
  const effectiveChanges = changes.filter(
    ({ type, fields }) => type !== 'update' || !isEmpty(fields),
  );
  return splitChanges(effectiveChanges, getVisibleRecord).map((operationChanges, index) => ({
    id: createId(),
    position: firstPosition + index,
    changes: operationChanges,
    snapshots: takeSnapshots(operationChanges, getVisibleRecord),
    blockedReason,
    revision: null,
  }));
}
