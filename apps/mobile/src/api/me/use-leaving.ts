import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { discardQueue } from '@/store/queue';
import { endSession } from '@/store/session';

import { api } from '../client';

/** Signing out must work offline too; the server then lets the session expire. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    networkMode: 'always',
    mutationFn: async () => {
      await api.post('/auth/sign-out', {}, { timeout: 3000 }).catch(() => {});
      endSession();
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  return useMutation({
    networkMode: 'always',
    mutationFn: async (userId: string) => {
      await api.delete('/me');
      await discardQueue(userId);
      endSession();
    },
  });
}
