import { pointsAvailable } from '@recycling/core/games/payout';
import { GAMES } from '@recycling/core/games/round';
import type { GameListing } from '@recycling/core/games/schemas';
import { utcDate } from '@recycling/core/time/periods';
import { eq } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { gameRecords } from './tables';

export async function listGames(
  db: Db,
  userId: string | null,
  now: Date
): Promise<GameListing[]> {
  const records = userId
    ? await db.select().from(gameRecords).where(eq(gameRecords.userId, userId))
    : [];
  return GAMES.map((game) => {
    const {
      bestScore = 0,
      passed = false,
      lastPaidOn = null,
    } = records.find(({ gameId }) => gameId === game.id) ?? {};
    return {
      ...game,
      bestScore,
      passed,
      pointsAvailable: userId
        ? pointsAvailable({ kind: game.kind, lastPaidOn, today: utcDate(now) })
        : 0,
    };
  });
}
