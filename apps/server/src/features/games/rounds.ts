import { randomInt, randomUUID } from 'node:crypto';

import { dealRound } from '@recycling/core/games/round';
import type { Round, RoundOptions } from '@recycling/core/games/schemas';
import { DAY_MS } from '@recycling/core/time/periods';
import { lte } from 'drizzle-orm';

import type { Member } from '../../http/api';
import type { Services } from '../feature';
import { listGames } from './listing';
import { readMemories } from './memories';
import { gameRounds } from './tables';

export const ROUND_LIFE_MS = DAY_MS;

export async function openRound(
  { db, clock }: Services,
  member: Member,
  { gameId, practice, untimed }: RoundOptions & { gameId: string }
): Promise<Round> {
  const now = clock.now();
  const memories = await readMemories(db, member);
  const listing = (await listGames(db, member.id, now)).find(
    ({ id }) => id === gameId
  );
  const deal = dealRound(gameId, {
    seed: randomInt(2 ** 32),
    country: member.country,
    memories,
    now,
    untimed,
  });
  const id = randomUUID();
  await db
    .insert(gameRounds)
    .values({
      id,
      userId: member.id,
      gameId,
      isPractice: practice,
      deal,
      dealtAt: now,
    });
  return {
    id,
    gameId,
    deal,
    pointsAvailable: practice ? 0 : (listing?.pointsAvailable ?? 0),
    expiresAt: new Date(now.getTime() + ROUND_LIFE_MS).toISOString(),
  };
}

export async function discardExpiredRounds({
  db,
  clock,
}: Services): Promise<void> {
  await db
    .delete(gameRounds)
    .where(
      lte(gameRounds.dealtAt, new Date(clock.now().getTime() - ROUND_LIFE_MS))
    );
}
