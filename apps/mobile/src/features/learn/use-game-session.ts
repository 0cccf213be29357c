import { dealRound } from '@recycling/core/games/round';
import type { Deal, Move, RoundOptions } from '@recycling/core/games/schemas';
import { useState } from 'react';

import { useDealRound, useSendPlay } from '@/api/games/use-rounds';
import { useCountry } from '@/api/me/use-country';
import { useWorkInHand } from '@/store/work-in-hand';

import { recordGuestPlay } from './local-progress';
import { type Progress, useProgress } from './use-progress';

export type RoundInHand = {
  /** Null for a round dealt on the phone, which pays nothing. */
  roundId: string | null;
  deal: Deal;
  /** Set once the round is over. */
  moves?: Move[];
};

export type GameSession = {
  progress: Progress;
  pointsAvailable: number;
  bestScore: number;
  round: RoundInHand | null;
  dealing: ReturnType<typeof useDealRound>;
  scoring: ReturnType<typeof useSendPlay>;
  start: (options: RoundOptions) => void;
  finish: (moves: Move[]) => void;
  leave: () => void;
};

export function useGameSession(gameId: string): GameSession {
  const progress = useProgress();
  const country = useCountry();
  const [round, setRound] = useState<RoundInHand | null>(null);
  const dealing = useDealRound(gameId, ({ id, deal }) =>
    setRound((current) => current ?? { roundId: id, deal })
  );
  const scoring = useSendPlay(gameId);
  useWorkInHand(round !== null && !round.moves);
  const listing = progress.listings.find(({ id }) => id === gameId);

  return {
    progress,
    pointsAvailable: listing?.pointsAvailable ?? 0,
    bestScore: listing?.bestScore ?? 0,
    round,
    dealing,
    scoring,
    start(options) {
      const needsNoServer =
        progress.access !== 'member' || (options.practice && dealing.isError);
      if (!needsNoServer) return dealing.mutate(options);
      const player = {
        seed: Math.floor(Math.random() * 2 ** 32),
        country,
        memories: progress.memories,
        now: new Date(),
        untimed: options.untimed,
      };
      setRound({ roundId: null, deal: dealRound(gameId, player) });
    },
    finish(moves) {
      if (!round || round.moves) return;
      setRound({ ...round, moves });
      if (round.roundId) scoring.mutate({ roundId: round.roundId, moves });
      else if (progress.access === 'guest')
        recordGuestPlay(gameId, round.deal, moves);
    },
    leave() {
      setRound(null);
      scoring.reset();
    },
  };
}
