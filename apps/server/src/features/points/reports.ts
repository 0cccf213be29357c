import { REPORTS_TO_HIDE } from '@recycling/core/points/schemas';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { pointOnMap } from './find';

export async function reportPoint(
  db: Db,
  {
    pointId,
    userId,
    reason,
  }: { pointId: string; userId: string; reason: string | null }
): Promise<void> {
  await pointOnMap(db, pointId);
  await db.execute(
    sql`with vote as (
        insert into point_votes (point_id, user_id, kind, reason) values (${pointId}, ${userId}, 'report', ${reason})
        on conflict do nothing returning point_id
      )
      update points set reports = reports + 1, hidden = hidden or reports + 1 >= ${REPORTS_TO_HIDE}
      from vote where id = point_id`
  );
}
