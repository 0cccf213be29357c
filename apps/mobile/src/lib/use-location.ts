import type { LocationFix } from '@recycling/core/geo/presence';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { type LocationReading, readLocation } from './location';

type UserLocation = {
  status: LocationReading['status'] | 'locating';
  fix: LocationFix | null;
  /** Reads again, asking for permission if needed. */
  locate: () => Promise<LocationReading>;
};

const queryKey = ['location'];

/** The user's position for display, shared by all screens. It never prompts until `locate` is called. */
export function useLocation(): UserLocation {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey,
    queryFn: () => readLocation({ ask: false }),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  return {
    status: data?.status ?? 'locating',
    fix: data?.status === 'found' ? data.fix : null,
    locate: async () => {
      const reading = await readLocation({ ask: true });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, reading);
      return reading;
    },
  };
}
