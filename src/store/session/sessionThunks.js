import { signInWithToken } from '../../services/authService';
import { callFunction } from '../../services/callFunction';
import { writeUserFields } from '../../services/userService';
import { savePreferences, selectLanguage } from '../deviceSlice';
import { selectUser, userChanged } from './sessionSlice';

export const requestSignInCode =
  (email) =>
  (dispatch, getState, { firebase }) =>
    callFunction(firebase, 'requestSignInCode', { email, locale: selectLanguage(getState()) });

/** The session then opens by itself, when Firebase reports the user. */
export const signInWithCustomToken =
  (customToken) =>
  (dispatch, getState, { firebase }) =>
    signInWithToken(firebase, customToken);

export const signInWithCode =
  ({ email, code }) =>
  async (dispatch, getState, { firebase }) => {
    const { customToken } = await callFunction(firebase, 'verifySignInCode', { email, code });
    await dispatch(signInWithCustomToken(customToken));
  };

/** Writes profile, card or settings fields of the user document. It needs a connection. */
export const updateUser =
  (fields) =>
  async (dispatch, getState, { firebase }) => {
    const user = selectUser(getState());
    await writeUserFields(firebase, user, fields);
    if (selectUser(getState())?.id === user.id) dispatch(userChanged(fields));
  };

/** Takes effect at once, offline too. A background task copies it to the profile. */
export const setLanguage = (language) => savePreferences({ language });

export const setAppearance = (appearance) => savePreferences({ appearance });
