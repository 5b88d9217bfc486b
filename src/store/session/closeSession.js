import { clearCredentials } from '../../services/authService';
import { callFunction } from '../../services/callFunction';
import { api } from '../api';
import { deleteDeviceKey } from '../messages/deviceThunks';
import { deleteRecordSecret } from '../recordSecret';
import { sessionClosed, sessionClosing } from './sessionSlice';

export const ACTIVE_USER_KEY = 'metwell/activeUserId';

/** Stops everything that runs for the account, and leaves its stored data as it is. */
export const stopSession =
  () =>
  (dispatch, getState, { session }) => {
    session.userId = null;
    session.stopFunctions.splice(0).forEach((stop) => stop());
  };

async function cancelNotifications(notifications) {
  const ids = await notifications.listScheduledIds();
  await Promise.all(ids.map((id) => notifications.cancelNotification(id)));
}

/** Removes what the account left outside the app's storage. One failure does not stop the others. */
function clearSystemData({ files, notifications, reportFiles, watchConnectivity }, userId) {
  return Promise.allSettled([
    cancelNotifications(notifications),
    files.deleteSharedFiles(),
    reportFiles.deleteAll(userId),
    watchConnectivity.clearCard(),
  ]);
}

/** Without an answer the account is taken to exist, because erasing its queue cannot be undone. */
function checkIsAccountDeleted(firebase) {
  return callFunction(firebase, 'checkAccountStatus').then(
    ({ isDeleted }) => isDeleted,
    () => false,
  );
}

const closeSession =
  ({ hasExpired }) =>
  async (dispatch, getState, { adapters, firebase, session }) => {
    const { accountStorage, userId } = session;
    if (!userId) return;
    dispatch(stopSession());
    dispatch(sessionClosing());
    const isAccountDeleted = hasExpired && (await checkIsAccountDeleted(firebase));
    const canResume = hasExpired && !isAccountDeleted;
    try {
      await clearCredentials(firebase);
      await accountStorage.eraseDownloads();
      if (!canResume) await accountStorage.eraseAll();
      if (isAccountDeleted) await dispatch(deleteDeviceKey(userId));
      await adapters.storage.removeItem(ACTIVE_USER_KEY);
      await clearSystemData(adapters, userId);
      if (!canResume) await dispatch(deleteRecordSecret(userId));
    } finally {
      dispatch(api.util.resetApiState());
      dispatch(sessionClosed(canResume ? 'sessionExpired' : null));
    }
  };

/** Erases the account's data from this device, pending operations included. */
export const signOut = () => closeSession({ hasExpired: false });

/** The server ended the session. Unless the account is deleted, the queue uploads after the next sign-in. */
export const expireSession = () => closeSession({ hasExpired: true });
