import { callFunction } from '../../services/callFunction';
import { signInWithCustomToken } from '../session/sessionThunks';

export const requestEmailChange =
  (email) =>
  (dispatch, getState, { firebase }) =>
    callFunction(firebase, 'requestEmailChange', { email });

export const confirmEmailChange =
  ({ email, code }) =>
  async (dispatch, getState, { firebase }) => {
    const { customToken } = await callFunction(firebase, 'confirmEmailChange', { email, code });
    await dispatch(signInWithCustomToken(customToken));
  };
