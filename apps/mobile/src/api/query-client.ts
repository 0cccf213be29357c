import '@/lib/network';

import { DAY_MS } from '@recycling/core/time/periods';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { showRetryToast } from '@/lib/toast';
import { onSessionEvent } from '@/store/session';

import { describeError, hasStatus, isTransient } from './api-error';
import { cachePersister } from './cache-persister';

type CallMeta = {
  /** Statuses that the screen explains itself, such as a 409 beside a field. They raise no toast. */
  handles?: number[];
  /** False keeps a query's data out of the offline cache. */
  persist?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: CallMeta;
    mutationMeta: CallMeta;
  }
}

// Timers overflow beyond 24 days.
const CACHE_LIFE_MS = 21 * DAY_MS;

function offerRetry(
  error: Error,
  meta: CallMeta | undefined,
  retry: () => Promise<unknown>
): void {
  if (hasStatus(error, 401, ...(meta?.handles ?? []))) return;
  // A second failure comes back through the cache's own onError.
  showRetryToast(describeError(error), () => void retry().catch(() => {}));
}

/** A query key starts with its resource: `['actions', filter]`, `['points', id]`. */
export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, query) =>
      offerRetry(error, query.meta, () =>
        queryClient.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        })
      ),
  }),
  mutationCache: new MutationCache({
    onError: (...[error, variables, , mutation]) =>
      offerRetry(error, mutation.meta, () => mutation.execute(variables)),
  }),
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFE_MS,
      retry: (failures, error) => failures < 1 && isTransient(error),
    },
    // Offline, a save fails in plain sight instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
});

export const offlineCache: PersistQueryClientProviderProps['persistOptions'] = {
  persister: cachePersister,
  maxAge: CACHE_LIFE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    // Data is kept even when its latest refresh failed, which is when it is needed.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persist !== false,
    shouldDehydrateMutation: () => false,
  },
};

onSessionEvent(() => {
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0,
  });
  void queryClient.resetQueries();
});

const CHANGED_BY_POINTS = [
  'achievements',
  'actions',
  'challenges',
  'games',
  'impact',
  'incentives',
  'leaderboard',
  'ledger',
  'me',
  'notifications',
];

/** Call after anything that earns or spends Points. */
export function refreshAfterPoints(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      CHANGED_BY_POINTS.includes(String(queryKey[0])),
  });
}
