import { callFunction } from '../../services/callFunction';
import { deleteDeviceKey } from '../messages/deviceThunks';
import { signOut } from '../session/closeSession';
import { selectUserId } from '../session/sessionSlice';

/** Locks the account, which the server then purges, and erases its data from this device. */
export const deleteAccount =
  () =>
  async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    await callFunction(firebase, 'deleteAccount');
    await dispatch(signOut());
    await dispatch(deleteDeviceKey(userId));
  };
