import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from './storage';

// Background checks for notifications run while the phone is locked.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItem(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, OPTIONS),
};
