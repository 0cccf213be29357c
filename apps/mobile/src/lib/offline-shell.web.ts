const AFTER_START_UP_MS = 4000;

/** Loads the core job's screens and pictures ahead of need, then has a service worker keep the whole app for visits with no connection. */
export function keepAppForOffline(coreParts: (() => Promise<unknown>)[]): void {
  if (__DEV__) return;
  void Promise.allSettled(coreParts.map((load) => load()));
  // Only secure origins have service workers; without one, the app needs a connection to open.
  setTimeout(
    () => void navigator.serviceWorker?.register('/sw.js').catch(() => {}),
    AFTER_START_UP_MS
  );
}
