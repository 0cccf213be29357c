import type { Persister } from '@tanstack/react-query-persist-client';

import { accountStorage } from '@/lib/storage';

const KEY = 'queries';
const SAVE_DELAY_MS = 250;

let nextSave: ReturnType<typeof setTimeout> | undefined;

/** Writes the query cache to MMKV once a burst of changes has passed. */
export const cachePersister: Persister = {
  persistClient(cache) {
    clearTimeout(nextSave);
    nextSave = setTimeout(
      () => accountStorage.set(KEY, JSON.stringify(cache)),
      SAVE_DELAY_MS
    );
  },
  restoreClient() {
    const saved = accountStorage.getString(KEY);
    return saved === undefined ? undefined : JSON.parse(saved);
  },
  removeClient() {
    accountStorage.remove(KEY);
  },
};
