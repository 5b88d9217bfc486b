import { createStore } from '../src/store/createStore';
import { sessionOpened } from '../src/store/session/sessionSlice';
import { replicaChanged } from '../src/store/sync/syncSlice';
import { createAccountStorage } from '../src/sync/accountStorage';
import { createSyncEngine } from '../src/sync/createSyncEngine';
import { createFakeStorage } from './fakes/createFakeStorage';

const USER = {
  id: 'user',
  name: 'Lena Fischer',
  title: '',
  company: '',
  region: 'DE',
  locale: 'en',
};

/** A signed-in store on the real queue and in-memory storage, whose sync workers never run. */
export async function createOfflineStore(currentTime, storage = createFakeStorage()) {
  const clock = { getCurrentTime: () => new Date(currentTime) };
  const store = createStore({ adapters: { clock, deviceLocale: { getTimeZone: () => 'UTC' } } });
  const accountStorage = createAccountStorage(storage, USER.id);
  const stored = await accountStorage.load();
  const onChange = (change) => store.dispatch(replicaChanged(change));
  const syncEngine = createSyncEngine({
    ...clock,
    accountStorage,
    stored,
    onChange,
    onStatus: () => {},
  });
  syncEngine.stop();

  store.dispatch((dispatch, getState, { session }) =>
    Object.assign(session, { accountStorage, syncEngine }),
  );
  store.dispatch(sessionOpened({ userId: USER.id, user: USER }));
  return store;
}
