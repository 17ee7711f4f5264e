import type { SecretStore } from '@ronde/client';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

// An alert goes while the iPhone is locked, when the keychain would normally withhold the token.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecrets(): SecretStore {
  return {
    get: (key) => getItemAsync(key, options),
    set: (key, value) => setItemAsync(key, value, options),
    remove: (key) => deleteItemAsync(key, options),
  };
}
