import type { Move } from '@recycling/core/games/schemas';
import { useEffect, useState } from 'react';

type PacedMoves = {
  moves: Move[];
  isReady: boolean;
  answer: (choice: number) => void;
};

/** Answers given one after another. Each waits `gapMs`, so that a double tap neither answers twice nor looks like a bot. */
export function usePacedMoves(gapMs: number): PacedMoves {
  const [startedAt] = useState(() => performance.now());
  const [moves, setMoves] = useState<Move[]>([]);
  const [readyFor, setReadyFor] = useState(-1);
  useEffect(() => {
    const timer = setTimeout(() => setReadyFor(moves.length), gapMs);
    return () => clearTimeout(timer);
  }, [gapMs, moves.length]);
  const isReady = readyFor === moves.length;
  const answer = (choice: number): void => {
    const atMs = Math.max(
      Math.round(performance.now() - startedAt),
      (moves.at(-1)?.atMs ?? 0) + gapMs
    );
    if (isReady) setMoves([...moves, { index: moves.length, choice, atMs }]);
  };
  return { moves, isReady, answer };
}
