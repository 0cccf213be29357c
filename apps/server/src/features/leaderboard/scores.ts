import type { User } from '@recycling/core/accounts/schemas';
import { utcDate, utcWeekStart } from '@recycling/core/time/periods';
import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { scores } from './tables';

/** `paidAt` decides the week; for a reversal it is when the Points were first paid. A user may appear several times. */
export type Earning = { userId: string; delta: number; paidAt: Date };

export async function addToScores(
  tx: Db,
  earnings: readonly Earning[]
): Promise<void> {
  for (const { userId, delta, paidAt } of earnings) {
    const week = utcDate(utcWeekStart(paidAt));
    await tx
      .update(scores)
      .set({
        allTime: sql`${scores.allTime} + ${delta}`,
        weekly: sql`case when ${scores.weekStart} = ${week} then ${scores.weekly} + ${delta} when ${scores.weekStart} > ${week} then ${scores.weekly} else ${delta} end`,
        weekStart: sql`greatest(${scores.weekStart}, ${week})`,
      })
      .where(eq(scores.userId, userId));
  }
}

/** Called at first-time set-up and at every change of country. */
export async function setScoreCountry(
  tx: Db,
  userId: string,
  country: string
): Promise<void> {
  await tx
    .insert(scores)
    .values({ userId, country })
    .onConflictDoUpdate({ target: scores.userId, set: { country } });
}

export async function readScore(
  db: Db,
  userId: string,
  now: Date
): Promise<Pick<User, 'pointsEarned' | 'pointsThisWeek'>> {
  const [score] = await db
    .select()
    .from(scores)
    .where(eq(scores.userId, userId));
  return {
    pointsEarned: score?.allTime ?? 0,
    pointsThisWeek:
      score?.weekStart === utcDate(utcWeekStart(now)) ? score.weekly : 0,
  };
}
