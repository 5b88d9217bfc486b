import { combineSlices, isAnyOf } from '@reduxjs/toolkit';

import { api } from './api';
import { deviceSlice } from './deviceSlice';
import { localRecordsReducer } from './localRecords';
import { sessionClosed, sessionOpening, sessionSlice } from './session/sessionSlice';
import { operationsReducer, recordsReducer, syncSlice } from './sync/syncSlice';

/** An area adds a slice of its own with `slice.injectInto(combinedReducer)`. */
export const combinedReducer = combineSlices(api, deviceSlice, sessionSlice, syncSlice, {
  records: recordsReducer,
  operations: operationsReducer,
  localRecords: localRecordsReducer,
});

const isSessionBoundary = isAnyOf(sessionOpening, sessionClosed);

/** Nothing that belongs to an account outlasts its session. */
export function rootReducer(state, action) {
  return combinedReducer(
    isSessionBoundary(action) ? { device: state.device, api: state.api } : state,
    action,
  );
}
