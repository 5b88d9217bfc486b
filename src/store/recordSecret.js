/**
 * The secret of the encrypted local records. It is independent of the device's key pair, which is
 * replaced after a removal while the outbox is kept.
 */
import { generateRecordSecret } from '../domain/encryption/recordCipher';

const getStorageKey = (userId) => `recordSecret.${userId}`;

async function readOrCreateSecret({ secureRandom, secureStorage }, userId) {
  const storedSecret = await secureStorage.getItem(getStorageKey(userId));
  if (storedSecret) return storedSecret;
  const secret = generateRecordSecret(secureRandom);
  await secureStorage.setItem(getStorageKey(userId), secret);
  return secret;
}

/** Keyed by the session's `accountStorage`, so that concurrent callers share one secret. */
const secretPromises = new WeakMap();

export const loadRecordSecret =
  () =>
  (dispatch, getState, { adapters, session: { accountStorage, userId } }) => {
    if (!secretPromises.has(accountStorage)) {
      const secretPromise = readOrCreateSecret(adapters, userId);
      secretPromises.set(accountStorage, secretPromise);
      secretPromise.catch(() => secretPromises.delete(accountStorage));
    }
    return secretPromises.get(accountStorage);
  };

export const deleteRecordSecret =
  (userId) =>
  (dispatch, getState, { adapters }) =>
    adapters.secureStorage.removeItem(getStorageKey(userId));
