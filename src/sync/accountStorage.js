/**
 * One account's data on the device: JSON values under `metwell/<userId>/<section>/<key>`.
 * The sections are `meta`, `records`, `operations` and `local`.
 */
import chunk from 'lodash/chunk';

export const STORAGE_FORMAT_VERSION = 2;

// AsyncStorage.multiGet takes time that is quadratic in its number of keys.
const KEYS_PER_READ = 500;

export class StorageError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'StorageError';
    this.reason = reason;
  }
}

export function createAccountStorage(storage, userId) {
  const prefix = `metwell/${userId}/`;
  const getStorageKey = ({ section, key }) => `${prefix}${section}/${key}`;
  let lastWrite = Promise.resolve();
  let isClosed = false;

  async function listKeys(keyPrefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  async function writeEntries(entries) {
    const stored = entries.filter(({ value }) => value !== null);
    const removed = entries.filter(({ value }) => value === null);
    try {
      if (stored.length > 0) {
        await storage.multiSet(
          stored.map((entry) => [getStorageKey(entry), JSON.stringify(entry.value)]),
        );
      }
      if (removed.length > 0) await storage.multiRemove(removed.map(getStorageKey));
    } catch (cause) {
      throw new StorageError('storageFailed', `Writing ${entries.length} entries failed`, {
        cause,
      });
    }
  }

  /** Writes `{ section, key, value }` entries after all earlier writes. A null value removes its key. */
  function write(entries) {
    if (isClosed)
      return Promise.reject(new StorageError('sessionExpired', 'The storage is closed'));
    const result = lastWrite.then(() => writeEntries(entries));
    lastWrite = result.catch(() => {});
    return result;
  }

  /** Returns every section as a Map of its values by key. */
  async function load() {
    const sections = {
      meta: new Map(),
      records: new Map(),
      operations: new Map(),
      local: new Map(),
    };
    for (const keys of chunk(await listKeys(prefix), KEYS_PER_READ)) {
      for (const [storageKey, json] of await storage.multiGet(keys)) {
        const separatorIndex = storageKey.indexOf('/', prefix.length);
        const section = sections[storageKey.slice(prefix.length, separatorIndex)];
        section?.set(storageKey.slice(separatorIndex + 1), JSON.parse(json));
      }
    }

    const formatVersion = sections.meta.get('formatVersion');
    if (formatVersion > STORAGE_FORMAT_VERSION) {
      throw new StorageError(
        'appOutdated',
        `Storage format ${formatVersion} is newer than ${STORAGE_FORMAT_VERSION}`,
      );
    }
    if (formatVersion !== STORAGE_FORMAT_VERSION) {
      await write([{ section: 'meta', key: 'formatVersion', value: STORAGE_FORMAT_VERSION }]);
    }
    return sections;
  }

  /** Refuses further writes and waits for those in progress. */
  function close() {
    isClosed = true;
    return lastWrite;
  }

  async function removeKeys(keyPrefix) {
    await close();
    const keys = await listKeys(keyPrefix);
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  /** Removes what the server can send again. The cursors go first, so an interruption is safe. */
  async function eraseDownloads() {
    await removeKeys(`${prefix}meta/download`);
    await removeKeys(`${prefix}meta/user`);
    await removeKeys(`${prefix}records/`);
  }

  return {
    load,
    write,
    close,
    isClosed: () => isClosed,
    eraseDownloads,
    eraseAll: () => removeKeys(prefix),
  };
}
