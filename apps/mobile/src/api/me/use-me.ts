import type { ProfileChange, User } from '@recycling/core/accounts/schemas';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { api } from '../client';
import { queryClient } from '../query-client';

export const ME_KEY = ['me'];

/** The signed-in user; a guest's `data` is undefined. */
export function useMe(): UseQueryResult<User> {
  return useQuery({
    queryKey: ME_KEY,
    queryFn: async () => (await api.get<User>('/me')).data,
    enabled: useIsSignedIn(),
    // Many components of one screen ask at once.
    staleTime: 2000,
  });
}

/** A taken name fails with 409 and raises no toast: show it beside the field. */
export function useUpdateMe(): UseMutationResult<User, Error, ProfileChange> {
  return useMutation({
    mutationFn: async (change: ProfileChange) =>
      (await api.put<User>('/me', change)).data,
    meta: { handles: [409] },
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData(ME_KEY, user);
      void queryClient.invalidateQueries({ queryKey: ['leaderboard'] });
    },
  });
}
