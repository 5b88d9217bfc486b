import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';

import { getContactKey } from '../../sync/changes';
import { WRITABLE_COLLECTIONS } from '../../sync/collections';
import { rebuildRecords } from '../../sync/deletedContacts';
import { selectRecords } from '../recordSelectors';

export const selectOperations = (state) => state.operations;

/** False until this device has downloaded the account once: show progress, not the empty state. */
export const selectHasDownloaded = (state) => state.sync.hasDownloaded;

/** Why the last upload or download failed, or null. */
export const selectSyncErrorReason = (state) => state.sync.errorReason;

/** Also true on a network that reports a connection and carries nothing. */
export const selectIsOffline = (state) =>
  !state.device.isConnected || state.sync.errorReason === 'unreachable';

export const selectPendingOperations = createSelector([selectOperations], (operations) =>
  operations.filter(({ revision }) => revision === null),
);

export const createBlockedOperationsSelector = (reason) =>
  createSelector([selectOperations], (operations) =>
    operations.filter(({ blockedReason }) => blockedReason === reason),
  );

export const selectRefusedOperations = createBlockedOperationsSelector('refused');

const selectUploadStates = createSelector([selectPendingOperations], (operations) => {
  const states = {};
  for (const { changes, blockedReason } of operations) {
    for (const { contactId } of changes.filter((change) => change.contactId)) {
      if (blockedReason === 'refused') states[contactId] = 'failed';
      else states[contactId] ??= 'local';
    }
  }
  return states;
});

/** @returns {'synced' | 'local' | 'failed' | 'conflict'} */
export function selectContactSyncState(state, contactId) {
  const uploadState = selectUploadStates(state)[contactId] ?? 'synced';
  const hasConflict = state.records.contacts[contactId]?.conflicts?.length > 0;
  return hasConflict && uploadState !== 'failed' ? 'conflict' : uploadState;
}

const createConflictsSelector = (collection) =>
  createSelector([(state) => selectRecords(state, collection)], (records) =>
    records
      .filter((record) => record.conflicts)
      .flatMap((record) => record.conflicts.map((conflict) => ({ collection, record, conflict }))),
  );

/** Every unresolved conflict, as `{ collection, record, conflict: { field, value } }`. */
export const selectConflicts = createSelector(
  Object.keys(WRITABLE_COLLECTIONS).map(createConflictsSelector),
  (...conflictLists) => conflictLists.flat(),
);

/** Contacts that were edited here and deleted on another device, as `{ contact, operations }`. */
export const selectDeletedContactEdits = createSelector(
  [createBlockedOperationsSelector('contactDeleted')],
  (blockedOperations) =>
    Object.entries(groupBy(blockedOperations, ({ changes }) => changes[0].contactId))
      .map(([contactId, operations]) => ({
        contact: rebuildRecords(operations)[getContactKey(contactId)],
        operations,
      }))
      .filter(({ contact }) => contact),
);
