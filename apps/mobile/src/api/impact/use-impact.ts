import type { Impact } from '@recycling/core/impact/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '../client';

export function useImpact(): UseQueryResult<Impact> {
  return useQuery({
    queryKey: ['impact'],
    queryFn: async () => (await api.get<Impact>('/impact')).data,
  });
}
