import { distanceM, type Position } from '@recycling/core/geo/position';
import type { MaterialCode } from '@recycling/core/materials/codes';
import {
  NEAREST_REACH_KM,
  type RecyclingPoint,
} from '@recycling/core/points/schemas';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createAccountStore } from '@/store/persisted';

import { api } from '../client';

export type NearbyPoint = RecyclingPoint & { distanceM: number };

type NearestPoints = Pick<UseQueryResult, 'error' | 'fetchStatus'> & {
  data: NearbyPoint[] | undefined;
  refetch: () => Promise<unknown>;
};

// Kept by material, not by position, so that they still serve after a walk with no connection.
const useLastFetched = createAccountStore<
  Partial<Record<MaterialCode | 'any', RecyclingPoint[]>>
>('nearest-points', {});

/** Points by distance from `position`. Until the server answers, those last fetched stand in. */
export function useNearestPoints({
  position,
  material,
}: {
  position: Position;
  material?: MaterialCode;
}): NearestPoints {
  // About 10 m: a wavering fix does not fetch again.
  const params = {
    lat: position.lat.toFixed(4),
    lng: position.lng.toFixed(4),
    material,
  };
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: ['points', 'nearest', params],
    queryFn: async () => {
      const { items } = (
        await api.get<{ items: RecyclingPoint[] }>('/points/nearest', {
          params,
        })
      ).data;
      useLastFetched.setState({ [params.material ?? 'any']: items });
      return items;
    },
    meta: { persist: false },
  });
  const lastFetched = useLastFetched();
  const kept = new Map(
    Object.values(lastFetched)
      .flat()
      .map((point) => [point.id, point])
  );
  const nearby = (data ?? [...kept.values()])
    .filter((point) => !material || point.materials.includes(material))
    .map((point) => ({ ...point, distanceM: distanceM(position, point) }))
    .filter((point) => point.distanceM <= NEAREST_REACH_KM * 1000)
    .sort((one, other) => one.distanceM - other.distanceM);
  return {
    data: data || nearby.length > 0 ? nearby : undefined,
    error,
    fetchStatus,
    refetch,
  };
}
