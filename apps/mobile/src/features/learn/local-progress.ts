import { changedMemories, mergeMemories } from '@recycling/core/games/memory';
import { isPass, itemAnswers, replayRound } from '@recycling/core/games/round';
import type { Deal, ItemMemory, Move } from '@recycling/core/games/schemas';

import { createAccountStore } from '@/store/persisted';

type GuestProgress = {
  memories: ItemMemory[];
  records: Record<string, { bestScore: number; passed: boolean }>;
};

export const useGuestProgress = createAccountStore<GuestProgress>(
  'guest-learning',
  { memories: [], records: {} }
);

/** The card that each lesson was left on. */
export const useBookmarks = createAccountStore<Record<string, number>>(
  'lesson-bookmarks',
  {}
);

export function recordGuestPlay(
  gameId: string,
  deal: Deal,
  moves: readonly Move[]
): void {
  const outcome = replayRound(deal, moves);
  useGuestProgress.setState(({ memories, records }) => ({
    memories: mergeMemories(
      memories,
      changedMemories(memories, itemAnswers(deal, outcome), new Date())
    ),
    records: {
      ...records,
      [gameId]: {
        bestScore: Math.max(outcome.score, records[gameId]?.bestScore ?? 0),
        passed: isPass(deal, outcome) || records[gameId]?.passed === true,
      },
    },
  }));
}
