import { createMMKV, type MMKV } from 'react-native-mmkv';

/** Outlives sign-out. */
export const deviceStorage = createMMKV({ id: 'device' });

/** Emptied whenever a session ends. */
export const accountStorage = createMMKV({ id: 'account' });

export type KeyValueStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
};

/** The shape that zustand persists through. */
export function asKeyValueStorage(storage: MMKV): KeyValueStorage {
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => void storage.remove(key),
  };
}
