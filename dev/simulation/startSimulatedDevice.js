import { createAccountStorage } from '../../src/sync/accountStorage';
import { createSyncEngine } from '../../src/sync/createSyncEngine';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createRemoteError } from './createFakeSyncServer';

const REMOTE_METHODS = ['readState', 'readPage', 'runTransaction', 'recordScans'];

/**
 * A sync engine on fake storage. `device.network` is 'connected', 'disconnected', or 'losingReplies',
 * where the server carries each request out and the device sees it fail.
 */
export async function startSimulatedDevice(server, storage = createFakeStorage()) {
  const device = { storage, network: 'connected', currentTime: new Date('2027-02-16T09:00:00Z') };

  const createMethod =
    (name) =>
    async (...args) => {
      if (device.network === 'disconnected') throw createRemoteError('unreachable');
      const result = await server[name](...args);
      if (device.network !== 'connected') throw createRemoteError('unreachable');
      return result;
    };

  async function start() {
    const records = new Map();
    const view = { records, operations: [] };
    const accountStorage = createAccountStorage(storage, 'user');
    const engine = createSyncEngine({
      accountStorage,
      stored: await accountStorage.load(),
      remote: Object.fromEntries(REMOTE_METHODS.map((name) => [name, createMethod(name)])),
      getCurrentTime: () => device.currentTime,
      onStatus() {},
      onChange(change) {
        view.operations = change.operations;
        change.records.forEach(([key, record]) => records.set(key, record));
      },
    });

    Object.assign(device, engine, {
      getOperations: () => view.operations,
      listRecords: (collection) =>
        [...records]
          .filter(([key, record]) => record && key.startsWith(`${collection}/`))
          .map(([, record]) => record),
      stop() {
        engine.stop();
        return accountStorage.close();
      },
      async restart() {
        await device.stop();
        await start();
      },
    });
  }

  await start();
  return device;
}
