import { resolveLanguage } from '@metwell/core/languages';
import { AppState } from 'react-native';

import { subscribeToUserId } from '../services/authService';
import { reconnectListeners } from '../services/documents';
import { api } from './api';
import {
  connectionChanged,
  PREFERENCES_KEY,
  preferencesChanged,
  selectLanguage,
  systemLanguageDetected,
} from './deviceSlice';
import { openSession } from './session/openSession';
import { sessionClosed } from './session/sessionSlice';
import { ACTIVE_USER_KEY, expireSession, stopSession } from './session/closeSession';
import { watchSelector } from './watchSelector';

const resumeSync =
  () =>
  (dispatch, getState, { firebase, session }) => {
    if (!session.userId) return;
    session.syncEngine?.scheduleSync();
    // It rejects only if the app is stopped meanwhile.
    reconnectListeners(firebase).catch(() => {});
  };

const handleConnectionChange = (isConnected) => (dispatch, getState) => {
  if (isConnected === getState().device.isConnected) return;
  dispatch(connectionChanged(isConnected));
  if (!isConnected) return;
  dispatch(resumeSync());
  dispatch(api.internalActions.onOnline());
};

/**
 * Opens the last account from storage. Firebase is not asked first: it checks its stored user over
 * the network, which takes up to a minute on a connection that carries nothing.
 */
export const restoreSession =
  () =>
  async (dispatch, getState, { adapters }) => {
    const [[, preferences], [, userId]] = await adapters.storage.multiGet([
      PREFERENCES_KEY,
      ACTIVE_USER_KEY,
    ]);
    dispatch(preferencesChanged(JSON.parse(preferences)));
    await dispatch(userId ? openSession(userId) : sessionClosed());
  };

const handleUserChange =
  (userId) =>
  async (dispatch, getState, { session }) => {
    const hasOtherSession = session.userId && session.userId !== userId;
    if (hasOtherSession) await dispatch(expireSession());
    else if (userId) await dispatch(openSession(userId));
  };

/** Returns the function that stops the app. */
export const startApp =
  () =>
  (dispatch, getState, { adapters, firebase, i18n }) => {
    dispatch(systemLanguageDetected(resolveLanguage(adapters.deviceLocale.getLanguageTag())));
    const stopWatchingLanguage = dispatch(
      watchSelector(selectLanguage, (language) => i18n.changeLanguage(language)),
    );
    const unsubscribeFromNetwork = adapters.network.subscribe((isConnected) =>
      dispatch(handleConnectionChange(isConnected)),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      dispatch(resumeSync());
      dispatch(api.internalActions.onFocus());
    });
    const restored = dispatch(restoreSession());
    const unsubscribeFromUser = subscribeToUserId(firebase, async (userId) => {
      await restored;
      dispatch(handleUserChange(userId));
    });

    return () => {
      stopWatchingLanguage();
      unsubscribeFromUser();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      dispatch(stopSession());
    };
  };
