import { getKeyPairStorageKey } from '../../src/domain/encryption/deviceKeys';
import { DEMO_USER_ID_PREFIX, deriveDemoKeyPair } from '../demo/demoKeyPairs';

/** Gives demo accounts the key pair that their seeded messages are encrypted for. */
export function withDemoDeviceKeys(secureStorage) {
  return {
    ...secureStorage,
    async getItem(key) {
      const stored = await secureStorage.getItem(key);
      if (stored || !key.startsWith(getKeyPairStorageKey(DEMO_USER_ID_PREFIX))) return stored;
      return JSON.stringify(deriveDemoKeyPair(key));
    },
  };
}
