import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { watchConnection } from './connection';

onlineManager.setEventListener(watchConnection);

AppState.addEventListener('change', (state) =>
  focusManager.setFocused(state === 'active')
);

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onConnectionChange(
  listener: (isConnected: boolean) => void
): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}

export function onReturnToApp(listener: () => void): () => void {
  return focusManager.subscribe((isFocused) => isFocused && listener());
}
