import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';

import { createId, getContactKey, getRecordKey } from './changes';
import { MAX_CHANGES_PER_BATCH } from './uploader';

/** The edited records as the user saw them, kept in case another device deletes their contact. */
function takeSnapshots(changes, getVisibleRecord) {
  const keys = changes
    .filter(({ type, contactId }) => contactId && type !== 'delete')
    .flatMap((change) => [getRecordKey(change), getContactKey(change.contactId)]);
  const entries = keys.map((key) => [key, getVisibleRecord(key)]);
  return Object.fromEntries(entries.filter(([, record]) => record));
}

/** Packs one user action into operations that each fit a transaction. */
export function createOperations(changes, { firstPosition, blockedReason, getVisibleRecord }) {
  const effectiveChanges = changes.filter(
    ({ type, fields }) => type !== 'update' || !isEmpty(fields),
  );
  return chunk(effectiveChanges, MAX_CHANGES_PER_BATCH).map((operationChanges, index) => ({
    id: createId(),
    position: firstPosition + index,
    changes: operationChanges,
    snapshots: takeSnapshots(operationChanges, getVisibleRecord),
    blockedReason,
    revision: null,
  }));
}
