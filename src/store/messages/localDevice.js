/** This device's key pair. It outlasts sign-out, so that earlier messages stay readable. */
import {
  createLocalDevice,
  generateKeyPair,
  getKeyPairStorageKey,
} from '../../domain/encryption/deviceKeys';

async function createKeyPair({ secureRandom, secureStorage }, userId) {
  const keyPair = generateKeyPair(secureRandom);
  await secureStorage.setItem(getKeyPairStorageKey(userId), JSON.stringify(keyPair));
  return keyPair;
}

async function readOrCreateKeyPair(adapters, userId) {
  const stored = await adapters.secureStorage.getItem(getKeyPairStorageKey(userId));
  return stored ? JSON.parse(stored) : createKeyPair(adapters, userId);
}

/** Keyed by the session's `accountStorage`, so that concurrent callers share one key pair. */
const devicePromises = new WeakMap();

function cacheDevice({ accountStorage }, keyPairPromise) {
  const devicePromise = keyPairPromise.then(createLocalDevice);
  devicePromises.set(accountStorage, devicePromise);
  devicePromise.catch(() => devicePromises.delete(accountStorage));
  return devicePromise;
}

/** Resolves to the `localDevice` of the cipher. Without a stored key pair, one is generated. */
export const loadLocalDevice =
  () =>
  (dispatch, getState, { adapters, session }) =>
    devicePromises.get(session.accountStorage) ??
    cacheDevice(session, readOrCreateKeyPair(adapters, session.userId));

export const replaceLocalDevice =
  () =>
  (dispatch, getState, { adapters, session }) =>
    cacheDevice(session, createKeyPair(adapters, session.userId));
