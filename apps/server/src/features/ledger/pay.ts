import { randomUUID } from 'node:crypto';

import type { LedgerReason } from '@recycling/core/ledger/schemas';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows, selectRows, uuids } from '../../platform/database/rows';
import { addToScores } from '../leaderboard/scores';

export type Payment = {
  userId: string;
  delta: number;
  reason: LedgerReason;
  refId: string;
  /** Set on a reversal: when the Points that it takes back were paid. */
  reversesPaymentAt?: Date;
};

/**
 * The only way that Points move. A cause (user, reason, refId) pays once and is reversed once; repeats and zeros are
 * dropped. Returns the payments that were made. Call it inside the transaction of their cause.
 */
export async function payPoints(
  tx: Db,
  payments: readonly Payment[],
  now: Date
): Promise<Payment[]> {
  const due = payments
    .filter(({ delta }) => delta !== 0)
    .map((payment) => ({ ...payment, id: randomUUID() }));
  if (due.length === 0) return [];
  const written = await selectRows<{ id: string }>(
    tx,
    sql`with paid as (
        insert into ledger (id, user_id, delta, reason, ref_id, is_reversal, created_at)
        select id, "userId", delta, reason, "refId", "reversesPaymentAt" is not null, ${now.toISOString()}::timestamptz
        from ${jsonRows(due)} as due(id uuid, "userId" uuid, delta int, reason text, "refId" uuid, "reversesPaymentAt" text)
        on conflict do nothing returning id, user_id, delta
      ), totals as (
        update users set points_total = points_total + change.delta
        from (select user_id, sum(delta) as delta from paid group by user_id) change
        where users.id = change.user_id and users.id = any(${uuids(due.map(({ userId }) => userId))})
      )
      select id from paid`
  );
  const writtenIds = new Set(written.map(({ id }) => id));
  const made = due.filter(({ id }) => writtenIds.has(id));
  const earnings = made
    .filter(({ reason }) => reason !== 'redemption')
    .map(({ userId, delta, reversesPaymentAt }) => ({
      userId,
      delta,
      paidAt: reversesPaymentAt ?? now,
    }));
  if (earnings.length > 0) await addToScores(tx, earnings);
  return made;
}
