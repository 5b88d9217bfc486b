import once from 'lodash/once';

import { createSyncRemote } from '../../services/createSyncRemote';
import { subscribeToDocument } from '../../services/documents';
import { createAccountStorage } from '../../sync/accountStorage';
import { createSyncEngine } from '../../sync/createSyncEngine';
import { BACKGROUND_TASKS } from '../backgroundTasks';
import { localRecordsChanged, restoreLocalEntries } from '../localRecords';
import { replicaChanged, syncStatusChanged } from '../sync/syncSlice';
import { watchSelector } from '../watchSelector';
import {
  selectHasProfile,
  sessionFailed,
  sessionOpened,
  sessionOpening,
  userChanged,
} from './sessionSlice';
import { ACTIVE_USER_KEY, expireSession, stopSession } from './closeSession';

const startSyncEngine =
  (stored) =>
  (dispatch, getState, { adapters, firebase, session }) => {
    const { accountStorage, userId } = session;
    session.syncEngine = createSyncEngine({
      accountStorage,
      stored,
      remote: createSyncRemote(firebase, userId),
      getCurrentTime: () => adapters.clock.getCurrentTime(),
      onChange: (change) => dispatch(replicaChanged(change)),
      onStatus: (status) =>
        dispatch(
          status.errorReason === 'sessionExpired' ? expireSession() : syncStatusChanged(status),
        ),
    });
    session.syncEngine.scheduleSync();
    session.stopFunctions.push(session.syncEngine.stop, accountStorage.close);
  };

const startListeners =
  () =>
  (dispatch, getState, { firebase, session }) => {
    const { syncEngine, userId } = session;
    // A listener fails only when it is denied. The sync that follows confirms that and ends the session.
    const onError = syncEngine.scheduleSync;
    session.stopFunctions.push(
      subscribeToDocument(firebase, `users/${userId}`, {
        onData: (user) => dispatch(userChanged(user)),
        onError,
      }),
      subscribeToDocument(firebase, `users/${userId}/sync/state`, {
        onData: ({ revision }) => syncEngine.handleRemoteRevision(revision),
        onError,
      }),
    );
  };

/** Starts the background tasks once the profile is complete. */
const startBackgroundTasks =
  () =>
  (dispatch, getState, { session }) => {
    const startTasks = once(() =>
      session.stopFunctions.push(...BACKGROUND_TASKS.map((startTask) => dispatch(startTask()))),
    );
    session.stopFunctions.push(
      dispatch(watchSelector(selectHasProfile, (hasProfile) => hasProfile && startTasks())),
    );
  };

/** Shows the account from the device's storage, without waiting for the network. */
export const openSession =
  (userId) =>
  async (dispatch, getState, { adapters, session }) => {
    if (session.userId === userId) return;
    const accountStorage = createAccountStorage(adapters.storage, userId);
    Object.assign(session, { userId, accountStorage });
    dispatch(sessionOpening());
    try {
      const stored = await accountStorage.load();
      const localEntries = await dispatch(restoreLocalEntries([...stored.local]));
      if ((await adapters.storage.getItem(ACTIVE_USER_KEY)) !== userId) {
        await adapters.storage.setItem(ACTIVE_USER_KEY, userId);
      }
      const wasClosedMeanwhile =
        session.userId !== userId || session.accountStorage !== accountStorage;
      if (wasClosedMeanwhile) return;

      dispatch(localRecordsChanged(localEntries));
      dispatch(startSyncEngine(stored));
      dispatch(sessionOpened({ userId, user: stored.meta.get('user') ?? null }));
      dispatch(startListeners());
      dispatch(startBackgroundTasks());
    } catch (error) {
      if (!error.reason) console.error(error);
      dispatch(stopSession());
      dispatch(sessionFailed(error.reason ?? 'unexpected'));
    }
  };
