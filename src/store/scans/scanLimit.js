/** The device's own count of the daily limit, which works offline. The server counts again. */
import { getTierLimits } from '@metwell/core/tiers';
import { createSelector } from '@reduxjs/toolkit';
import difference from 'lodash/difference';

import { flagDuplicateScans } from '../../domain/scans/flagDuplicateScans';
import { findScanCreation, replaceScanDay } from '../../sync/scanOperations';
import { selectContacts, selectRecord } from '../recordSelectors';
import { selectUser } from '../session/sessionSlice';
import { createBlockedOperationsSelector, selectOperations } from '../sync/syncSelectors';
import { getToday } from './scanSettings';

/** Scans over the limit. Each is the blocked operation that would save it. */
export const selectUnsavedScans = createBlockedOperationsSelector('scanLimit');

/** Infinity on a paid tier. */
export function selectRemainingScanCount(state, today, currentTime) {
  const countedIds = selectRecord(state, 'usage', today)?.scanIds ?? [];
  const queuedIds = selectOperations(state)
    .filter(({ blockedReason }) => blockedReason !== 'scanLimit')
    .map(findScanCreation)
    .filter((creation) => creation?.fields.scanDay === today)
    .map(({ id }) => id);
  const { scansPerDay } = getTierLimits(selectUser(state), currentTime);
  return Math.max(0, scansPerDay - new Set([...countedIds, ...queuedIds]).size);
}

export const getRemainingScanCount =
  () =>
  (dispatch, getState, { adapters }) =>
    selectRemainingScanCount(getState(), getToday(adapters), adapters.clock.getCurrentTime());

/** The unsaved scans that match a contact or an earlier unsaved scan. */
export const selectDuplicateUnsavedScans = createSelector(
  [selectUnsavedScans, selectContacts],
  (operations, contacts) => {
    const scannedContacts = operations.map((operation) => findScanCreation(operation).fields);
    const duplicateFlags = flagDuplicateScans(scannedContacts, contacts);
    return operations.filter((operation, index) => duplicateFlags[index]);
  },
);

const selectDistinctUnsavedScans = (state) =>
  difference(selectUnsavedScans(state), selectDuplicateUnsavedScans(state));

/**
 * Saves as many of `operations` as today's limit allows, and resolves to the number left over.
 * The default is every unsaved scan that is not a duplicate.
 */
export const saveUnsavedScans =
  (operations) =>
  async (dispatch, getState, { adapters, session }) => {
    const candidates = operations ?? selectDistinctUnsavedScans(getState());
    const saved = candidates.slice(0, dispatch(getRemainingScanCount())).map((operation) => ({
      ...replaceScanDay(operation, getToday(adapters)),
      blockedReason: null,
    }));
    await session.syncEngine.writeOperations({ saved });
    return candidates.length - saved.length;
  };
