// In Chromium, netinfo listens only for changes of speed, and so can miss a connection coming back.
export function watchConnection(
  report: (isConnected: boolean) => void
): () => void {
  const update = (): void => report(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', update, { signal: watching.signal });
  window.addEventListener('offline', update, { signal: watching.signal });
  update();
  return () => watching.abort();
}
