/** Records that stay on this device, such as outboxes and caches. Sign-out erases them. */
import { createAction, createSelector } from '@reduxjs/toolkit';

import { getRecordKey } from '../sync/changes';
import { updateCollections } from './updateCollections';

const NO_RECORDS = {};

export const localRecordsChanged = createAction('localRecords/changed');

export function localRecordsReducer(collections = {}, action) {
  return localRecordsChanged.match(action)
    ? updateCollections(collections, action.payload)
    : collections;
}

const writeEntries =
  (entries) =>
  async (dispatch, getState, { session }) => {
    await session.accountStorage.write(
      entries.map(([key, value]) => ({ section: 'local', key, value })),
    );
    dispatch(localRecordsChanged(entries));
  };

/** Adds or replaces records. Each has an `id` without a slash. Resolves once they are stored. */
export const saveLocalRecords = (collection, records) =>
  writeEntries(records.map((record) => [getRecordKey({ collection, id: record.id }), record]));

export const removeLocalRecords = (collection, ids) =>
  writeEntries(ids.map((id) => [getRecordKey({ collection, id }), null]));

export const selectLocalRecordsById = (state, collection) =>
  state.localRecords[collection] ?? NO_RECORDS;
export const selectLocalRecord = (state, collection, id) =>
  selectLocalRecordsById(state, collection)[id];
export const selectLocalRecords = createSelector([selectLocalRecordsById], Object.values);
