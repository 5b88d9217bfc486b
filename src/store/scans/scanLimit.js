/** The device's own count of the daily limit, which works offline. The server counts again. */
import { getTierLimits } from '@metwell/core/tiers';

import { findScanCreation, replaceScanDay } from '../../sync/scanOperations';
import { selectRecord } from '../recordSelectors';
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

/** Saves the oldest unsaved scans that today's limit allows. Resolves to the number left over. */
export const saveUnsavedScans =
  () =>
  async (dispatch, getState, { adapters, session }) => {
    const unsavedScans = selectUnsavedScans(getState());
    const saved = unsavedScans.slice(0, dispatch(getRemainingScanCount())).map((operation) => ({
      ...replaceScanDay(operation, getToday(adapters)),
      blockedReason: null,
    }));
    await session.syncEngine.writeOperations({ saved });
    return unsavedScans.length - saved.length;
  };
