import { router } from 'expo-router';

import { createAccountStore } from './persisted';

// Persisted, because fetching the code from the mail app can get this app closed.
const useDestination = createAccountStore<{ route: string | null }>(
  'after-sign-in',
  { route: null }
);

/** Where to go once sign-in and first-time set-up are both done; null for Home. */
export function continueAfterSignIn(route: string | null): void {
  useDestination.setState({ route });
}

/** Opens Sign-in, which leads on to `route`. */
export function signInThen(route: string): void {
  continueAfterSignIn(route);
  router.push('/sign-in');
}

export function takeDestination(): string | null {
  const { route } = useDestination.getState();
  continueAfterSignIn(null);
  return route;
}
