import * as SecureStore from 'expo-secure-store';

// THIS_DEVICE_ONLY items never migrate with a backup, so a restored phone gets a new key pair.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small secrets in the iOS Keychain or under an Android Keystore key. Keys match `[\w.-]+`. */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
