import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useMe } from '@/api/me/use-me';
import { takeDestination } from '@/store/after-sign-in';

import { rememberSentCode } from './sent-code';

/** Leaves Sign-in or set-up, for where the user was heading, as soon as they have a finished account. */
export function useOnwardJourney(): void {
  const isSetUp = Boolean(useMe().data?.displayName);
  useFocusEffect(
    useCallback(() => {
      if (!isSetUp) return;
      router.dismissTo(takeDestination() ?? '/');
      return () => rememberSentCode(null);
    }, [isSetUp])
  );
}
