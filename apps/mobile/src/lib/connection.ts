import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo polls a Google address to judge reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(
  report: (isConnected: boolean) => void
): () => void {
  return NetInfo.addEventListener(({ isConnected }) =>
    report(isConnected !== false)
  );
}
