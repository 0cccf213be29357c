import { withCorrections } from '@recycling/core/games/memory';
import type { ItemMemory } from '@recycling/core/games/schemas';
import { desc, eq, sql } from 'drizzle-orm';

import type { Member } from '../../http/api';
import type { Db } from '../../platform/database/database';
import { scans } from '../scans/tables';
import { itemMemories } from './tables';

const SCANS_LOOKED_AT = 200;

/** What the games know of the member's sorting, with their recently corrected scans counted as mistakes. */
export async function readMemories(
  db: Db,
  member: Member
): Promise<ItemMemory[]> {
  const stored = await db
    .select()
    .from(itemMemories)
    .where(eq(itemMemories.userId, member.id));
  const recent = db
    .select()
    .from(scans)
    .where(eq(scans.userId, member.id))
    .orderBy(desc(scans.createdAt))
    .limit(SCANS_LOOKED_AT)
    .as('recent');
  const corrected = await db
    .select({
      itemId: recent.itemId,
      material: recent.materialCode,
      at: recent.createdAt,
    })
    .from(recent)
    .where(eq(recent.correctedByUser, true));
  const memories = stored.map(({ itemId, step, dueAt, answeredAt }) => ({
    itemId,
    step,
    dueAt: dueAt?.toISOString() ?? null,
    answeredAt: answeredAt.toISOString(),
  }));
  return withCorrections(memories, corrected, member.country);
}

export async function saveMemories(
  tx: Db,
  userId: string,
  changed: readonly ItemMemory[]
): Promise<void> {
  if (changed.length === 0) return;
  await tx
    .insert(itemMemories)
    .values(
      changed.map(({ itemId, step, dueAt, answeredAt }) => ({
        userId,
        itemId,
        step,
        dueAt: dueAt ? new Date(dueAt) : null,
        answeredAt: new Date(answeredAt),
      }))
    )
    .onConflictDoUpdate({
      target: [itemMemories.userId, itemMemories.itemId],
      set: {
        step: sql`excluded.step`,
        dueAt: sql`excluded.due_at`,
        answeredAt: sql`excluded.answered_at`,
      },
    });
}
