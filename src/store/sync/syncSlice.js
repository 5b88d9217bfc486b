import { createAction, createSlice } from '@reduxjs/toolkit';

import { SYNCED_COLLECTIONS } from '../../sync/collections';
import { updateCollections } from '../updateCollections';

export const replicaChanged = createAction('sync/replicaChanged');

const NO_RECORDS = Object.fromEntries(SYNCED_COLLECTIONS.map((collection) => [collection, {}]));

export function recordsReducer(records = NO_RECORDS, action) {
  return replicaChanged.match(action)
    ? updateCollections(records, action.payload.records)
    : records;
}

export function operationsReducer(operations = [], action) {
  return replicaChanged.match(action) ? action.payload.operations : operations;
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { hasDownloaded: false, errorReason: null },
  reducers: { syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { syncStatusChanged } = syncSlice.actions;
