import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const ignoreFailure = () => null;

/**
 * JSON values in the keychain or keystore, which can fail, for example after a restore from a backup.
 * No method rejects: an unreadable value reads as null, and an unwritten one lasts until the app closes.
 */
export const secureStore = {
  readValue: (key) => SecureStore.getItemAsync(key, OPTIONS).then(JSON.parse).catch(ignoreFailure),
  writeValue: (key, value) =>
    SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS).catch(ignoreFailure),
  deleteValue: (key) => SecureStore.deleteItemAsync(key, OPTIONS).catch(ignoreFailure),
};
