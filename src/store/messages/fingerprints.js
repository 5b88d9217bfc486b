/** Key changes are detected on the device, against the last fingerprint that it saw. */
import { createSelector } from '@reduxjs/toolkit';

import { computeFingerprint } from '../../domain/encryption/fingerprint';
import { subscribeToDevices } from '../../services/messageService';
import { saveLocalRecords, selectLocalRecord } from '../localRecords';
import { selectUserId } from '../session/sessionSlice';
import { startWorkerTask } from '../startWorkerTask';
import { cacheMemberDevices, selectMemberDevices } from './deviceThunks';
import { loadLocalDevice } from './localDevice';

const INITIAL_HISTORY = { fingerprint: null, verifiedFingerprint: null, changeTimes: [] };

/** `fingerprint` is null until both members' keys are on this device. */
export const selectFingerprintHistory = (state, peerId) =>
  selectLocalRecord(state, 'fingerprints', peerId) ?? INITIAL_HISTORY;

const selectDevicesByUserId = createSelector(
  [
    selectUserId,
    (state, peerId) => peerId,
    (state) => selectMemberDevices(state, selectUserId(state)),
    selectMemberDevices,
  ],
  (userId, peerId, ownDevices, peerDevices) =>
    ownDevices && peerDevices ? { [userId]: ownDevices, [peerId]: peerDevices } : null,
);

const updateHistory = (peerId, fields) => (dispatch, getState) => {
  const history = { ...selectFingerprintHistory(getState(), peerId), ...fields, id: peerId };
  return dispatch(saveLocalRecords('fingerprints', [history]));
};

/** Pass null to withdraw the verification. It also lapses when the fingerprint changes. */
export const saveVerifiedFingerprint = (peerId, verifiedFingerprint) =>
  updateHistory(peerId, { verifiedFingerprint });

/** Stores the fingerprint of the downloaded keys, and the time if it has changed. */
export const recordFingerprint =
  (peerId) =>
  async (dispatch, getState, { adapters }) => {
    const { publicKey } = await dispatch(loadLocalDevice());
    const devicesByUserId = selectDevicesByUserId(getState(), peerId);
    if (!devicesByUserId) return;
    const localKey = { userId: selectUserId(getState()), publicKey };
    const fingerprint = computeFingerprint(devicesByUserId, localKey);
    const history = selectFingerprintHistory(getState(), peerId);
    if (fingerprint === history.fingerprint) return;

    const changeTime = adapters.clock.getCurrentTime().toISOString();
    const changeTimes = history.fingerprint ? [...history.changeTimes, changeTime] : [];
    await dispatch(updateHistory(peerId, { fingerprint, changeTimes }));
  };

/** Follows both members' keys and records each change. Returns the function that stops it. */
export const watchFingerprint =
  (peerId) =>
  (dispatch, getState, { firebase, session }) => {
    const subscribeToMember = (userId) =>
      subscribeToDevices(firebase, userId, {
        onData: (devices) => dispatch(cacheMemberDevices(userId, devices)).catch(console.error),
        // Only an ended session is denied these keys, and the sync then closes it.
        onError: session.syncEngine.scheduleSync,
      });
    const stopFunctions = [
      subscribeToMember(selectUserId(getState())),
      subscribeToMember(peerId),
      dispatch(
        startWorkerTask(
          (state) => selectDevicesByUserId(state, peerId),
          () => recordFingerprint(peerId),
        ),
      ),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  };
