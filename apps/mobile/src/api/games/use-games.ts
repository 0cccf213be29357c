import type { GameList, ItemMemory } from '@recycling/core/games/schemas';
import type { Page } from '@recycling/core/http/envelopes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsSignedIn } from '@/store/session';

import { api } from '../client';

export function useGames(): UseQueryResult<GameList> {
  return useQuery({
    queryKey: ['games'],
    queryFn: async () => (await api.get<GameList>('/games')).data,
    enabled: useIsSignedIn(),
    // Picks up the daily reset on a screen that stays open.
    refetchInterval: ({ state }) =>
      state.data
        ? Math.max(60_000, Date.parse(state.data.resetsAt) - Date.now())
        : false,
  });
}

export function useItemMemories(): UseQueryResult<ItemMemory[]> {
  return useQuery({
    queryKey: ['games', 'memories'],
    queryFn: async () =>
      (await api.get<Page<ItemMemory>>('/games/memories')).data.items,
    enabled: useIsSignedIn(),
  });
}
