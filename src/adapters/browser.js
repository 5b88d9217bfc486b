import { createURL } from 'expo-linking';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

// On desktop, a sign-in window that returns to the app hands over its result and closes.
maybeCompleteAuthSession();

function rethrowSessionError(error) {
  throw error.code === 'ERR_WEB_BROWSER_BLOCKED'
    ? Object.assign(error, { reason: 'popupBlocked' })
    : error;
}

export const browser = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  shareText: (message) => Share.share({ message }),

  /** A URL that opens `path` in this app. */
  createAppUrl: (path) => createURL(path),

  /** Resolves to the URL at which the session returned to `returnUrl`, or null if it was cancelled. */
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl).catch(rethrowSessionError);
    return result.type === 'success' ? result.url : null;
  },
};
