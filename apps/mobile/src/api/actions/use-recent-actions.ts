import type { RecyclingAction } from '@recycling/core/actions/schemas';
import type { Page } from '@recycling/core/http/envelopes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '../client';

const params = { status: 'verified', limit: 5 };

export function useRecentActions(): UseQueryResult<RecyclingAction[]> {
  return useQuery({
    queryKey: ['actions', 'recent'],
    queryFn: async () =>
      (await api.get<Page<RecyclingAction>>('/actions', { params })).data.items,
  });
}
