import {
  router,
  useRootNavigationState,
  useUnstableGlobalHref,
} from 'expo-router';
import { useEffect } from 'react';

import { useMe } from '@/api/me/use-me';
import { continueAfterSignIn } from '@/store/after-sign-in';
import { onSessionEvent } from '@/store/session';

/** Sends the user to Sign-in after a 401, and to set-up while their account has no name. Both lead back. */
export function SessionGate(): null {
  const route = useUnstableGlobalHref();
  const canNavigate = Boolean(useRootNavigationState()?.key);
  const isSigningIn = /^\/(sign-in|welcome)\b/.test(route);
  const needsSetUp = useMe().data?.displayName === null;

  useEffect(
    () =>
      onSessionEvent((event) => {
        if (event !== 'expired' || isSigningIn) return;
        continueAfterSignIn(route);
        router.push('/sign-in?expired=1');
      }),
    [isSigningIn, route]
  );

  useEffect(() => {
    if (!canNavigate || !needsSetUp || isSigningIn) return;
    continueAfterSignIn(route);
    router.push('/welcome');
  }, [canNavigate, isSigningIn, needsSetUp, route]);

  return null;
}
