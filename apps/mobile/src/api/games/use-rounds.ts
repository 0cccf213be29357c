import type {
  GamePlay,
  PlayRequest,
  Round,
  RoundOptions,
} from '@recycling/core/games/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasStatus } from '../api-error';
import { api } from '../client';
import { refreshAfterPoints } from '../query-client';

export function useDealRound(
  gameId: string,
  onDealt: (round: Round) => void
): UseMutationResult<Round, Error, RoundOptions> {
  return useMutation({
    mutationFn: async (params: RoundOptions) =>
      (await api.post<Round>(`/games/${gameId}/rounds`, undefined, { params }))
        .data,
    onSuccess: onDealt,
  });
}

export function useSendPlay(
  gameId: string
): UseMutationResult<GamePlay, Error, PlayRequest> {
  return useMutation({
    mutationFn: async (request: PlayRequest) => {
      try {
        return (await api.post<GamePlay>(`/games/${gameId}/plays`, request))
          .data;
      } catch (error) {
        // An earlier try was scored, and its reply was lost.
        if (hasStatus(error, 409)) return error.body.play as GamePlay;
        throw error;
      }
    },
    // A round that outlasts the connection is sent when it returns.
    networkMode: 'online',
    meta: { handles: [404, 410, 422] },
    onSuccess: () => void refreshAfterPoints(),
  });
}
