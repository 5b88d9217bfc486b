import noop from 'lodash/noop';

import { callFunction } from '../../services/callFunction';
import { registerDevice } from '../messages/deviceThunks';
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
    // Binds the device to its new session. After a failure, the next app start does so.
    dispatch(registerDevice()).catch(noop);
  };
