import { selectLanguage } from '../deviceSlice';
import { startWorkerTask } from '../startWorkerTask';
import { selectUser } from './sessionSlice';
import { updateUser } from './sessionThunks';

const storeUser =
  () =>
  (dispatch, getState, { session }) =>
    session.accountStorage.write([{ section: 'meta', key: 'user', value: selectUser(getState()) }]);

/** Mails and weekly limits follow the language and time zone of the device that was used last. */
const uploadDeviceSettings =
  () =>
  async (dispatch, getState, { adapters }) => {
    const user = selectUser(getState());
    const locale = selectLanguage(getState());
    const timeZone = adapters.deviceLocale.getTimeZone();
    if (user.locale !== locale || user.timeZone !== timeZone)
      await dispatch(updateUser({ locale, timeZone }));
  };

export const sessionTasks = [
  () => startWorkerTask(selectUser, storeUser),
  () => startWorkerTask(selectLanguage, uploadDeviceSettings),
];
