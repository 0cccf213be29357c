import { itemById } from '@recycling/core/catalogue/items';
import { MATERIAL_NAMES } from '@recycling/core/materials/codes';
import type { ScanCorrection } from '@recycling/core/scans/schemas';
import { and, eq } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { scans } from './tables';

/** Keeps the user's own answer beside the recognised one. Returns false when they have no such scan. */
export async function correctScan(
  db: Db,
  scan: { id: string; userId: string },
  { materialCode, itemId }: ScanCorrection
): Promise<boolean> {
  const named = itemById(itemId);
  const item = named?.material === materialCode ? named : undefined;
  const corrected = await db
    .update(scans)
    .set({
      materialCode,
      itemId: item?.id ?? null,
      itemName: item?.name ?? MATERIAL_NAMES[materialCode],
      correctedByUser: true,
    })
    .where(and(eq(scans.id, scan.id), eq(scans.userId, scan.userId)))
    .returning({ id: scans.id });
  return corrected.length > 0;
}
