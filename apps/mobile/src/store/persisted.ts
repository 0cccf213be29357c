import type { MMKV } from 'react-native-mmkv';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
  accountStorage,
  asKeyValueStorage,
  deviceStorage,
} from '@/lib/storage';

import { onSessionEvent } from './session';

type Store<State> = UseBoundStore<StoreApi<State>>;

function createStoreIn<State>(
  storage: MMKV,
  name: string,
  initial: State
): Store<State> {
  return create<State>()(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => asKeyValueStorage(storage)),
    })
  );
}

/** State that belongs to the phone and outlives sign-out. */
export function createDeviceStore<State extends object>(
  name: string,
  initial: State
): Store<State> {
  return createStoreIn(deviceStorage, name, initial);
}

/** State that returns to `initial` when a session ends. What a guest puts in it carries into their session. */
export function createAccountStore<State extends object>(
  name: string,
  initial: State
): Store<State> {
  const store = createStoreIn(accountStorage, name, initial);
  onSessionEvent((event) => {
    if (event !== 'signed_in') store.setState(initial, true);
  });
  return store;
}
