import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Left alone, netinfo polls a Google address to judge reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) =>
    setOnline(isConnected !== false)
  )
);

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
