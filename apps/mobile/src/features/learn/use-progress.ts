import { GAMES } from '@recycling/core/games/round';
import type { GameListing, ItemMemory } from '@recycling/core/games/schemas';

import { useGames, useItemMemories } from '@/api/games/use-games';
import { useIsOnline } from '@/lib/network';
import { useIsSignedIn } from '@/store/session';

import { useGuestProgress } from './local-progress';

export type Progress = {
  access: 'member' | 'guest' | 'offline';
  /** False while a member's standing has not been fetched. */
  isKnown: boolean;
  listings: GameListing[];
  memories: ItemMemory[];
};

/** A member's progress from the server, or a guest's from the phone. */
export function useProgress(): Progress {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const games = useGames().data;
  const memories = useItemMemories().data;
  const guest = useGuestProgress();
  const blank = GAMES.map((game) => ({
    ...game,
    pointsAvailable: 0,
    bestScore: 0,
    passed: false,
  }));
  if (!isSignedIn) {
    return {
      access: 'guest',
      isKnown: true,
      memories: guest.memories,
      listings: blank.map((game) => ({ ...game, ...guest.records[game.id] })),
    };
  }
  return {
    access: isOnline ? 'member' : 'offline',
    isKnown: games !== undefined,
    memories: memories ?? [],
    listings: blank.map(
      (game) => games?.items.find(({ id }) => id === game.id) ?? game
    ),
  };
}
