import { changedMemories } from '@recycling/core/games/memory';
import type { MoveFault } from '@recycling/core/games/outcome';
import { payout } from '@recycling/core/games/payout';
import {
  type Game,
  isPass,
  itemAnswers,
  replayRound,
  roundFault,
} from '@recycling/core/games/round';
import type { GamePlay, PlayRequest } from '@recycling/core/games/schemas';
import { utcDate } from '@recycling/core/time/periods';
import { and, eq } from 'drizzle-orm';

import type { Member } from '../../http/api';
import type { Db } from '../../platform/database/database';
import { ApiError, notFound } from '../../platform/errors';
import { payPoints } from '../ledger/pay';
import { readMemories, saveMemories } from './memories';
import { ROUND_LIFE_MS } from './rounds';
import { gamePlays, gameRecords, gameRounds } from './tables';

export type Submission = PlayRequest & { member: Member; game: Game };

const FAULT_MESSAGES: Record<MoveFault, string> = {
  illegal_move: 'These moves are not possible in this round.',
  too_fast: 'These moves are faster than anyone can play.',
};

/** Deleting the round is what scores it once: a simultaneous copy waits here, and then finds the play instead. */
async function takeRound(
  tx: Db,
  { roundId, member, game, moves }: Submission,
  now: Date
): Promise<typeof gameRounds.$inferSelect> {
  const [round] = await tx
    .delete(gameRounds)
    .where(
      and(
        eq(gameRounds.id, roundId),
        eq(gameRounds.userId, member.id),
        eq(gameRounds.gameId, game.id)
      )
    )
    .returning();
  if (!round) {
    const [play] = await tx
      .select()
      .from(gamePlays)
      .where(
        and(
          eq(gamePlays.id, roundId),
          eq(gamePlays.userId, member.id),
          eq(gamePlays.gameId, game.id)
        )
      );
    if (!play) throw notFound('The round');
    throw new ApiError(409, {
      code: 'already_scored',
      message: 'This round has already been scored.',
      play,
    });
  }
  const elapsedMs = now.getTime() - round.dealtAt.getTime();
  if (elapsedMs >= ROUND_LIFE_MS)
    throw new ApiError(410, {
      code: 'round_expired',
      message: 'This round was dealt over a day ago. Play a new one.',
    });
  const fault = roundFault(round.deal, moves, elapsedMs);
  if (fault)
    throw new ApiError(422, { code: fault, message: FAULT_MESSAGES[fault] });
  return round;
}

/** Holds the row until the commit, so that two rounds of one game cannot both be the day's first. */
async function lockRecord(
  tx: Db,
  userId: string,
  gameId: string
): Promise<typeof gameRecords.$inferSelect> {
  const [record] = await tx
    .insert(gameRecords)
    .values({ userId, gameId })
    .onConflictDoUpdate({
      target: [gameRecords.userId, gameRecords.gameId],
      set: { gameId },
    })
    .returning();
  if (!record) throw new Error('The upsert returned no row.');
  return record;
}

/** Scores a round from its moves. A refusal rolls the transaction back, which leaves the round in play. */
export async function scorePlay(
  tx: Db,
  submission: Submission,
  now: Date
): Promise<GamePlay> {
  const { member, game, moves } = submission;
  const userId = member.id;
  const { id, deal, isPractice } = await takeRound(tx, submission, now);
  const record = await lockRecord(tx, userId, game.id);

  const outcome = replayRound(deal, moves);
  const { score, correct, total } = outcome;
  const passed = isPass(deal, outcome);
  const today = utcDate(now);
  const { points, reason } = payout(
    { kind: game.kind, lastPaidOn: record.lastPaidOn, today },
    { correct, total, passed, practice: isPractice }
  );
  const play = {
    id,
    userId,
    gameId: game.id,
    score,
    points,
    reason,
    correct,
    total,
    isBest: score > record.bestScore,
    playedOn: today,
  };

  await tx.insert(gamePlays).values(play);
  await tx
    .update(gameRecords)
    .set({
      bestScore: Math.max(score, record.bestScore),
      passed: passed || record.passed,
      lastPaidOn: points > 0 ? today : record.lastPaidOn,
    })
    .where(
      and(eq(gameRecords.userId, userId), eq(gameRecords.gameId, game.id))
    );
  await saveMemories(
    tx,
    userId,
    changedMemories(
      await readMemories(tx, member),
      itemAnswers(deal, outcome),
      now
    )
  );
  await payPoints(
    tx,
    [{ userId, delta: points, reason: 'game', refId: id }],
    now
  );

  return play;
}
