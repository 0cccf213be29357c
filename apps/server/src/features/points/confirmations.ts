import { distanceM } from '@recycling/core/geo/position';
import {
  checkFix,
  describeFixFault,
  type LocationFix,
  missedByM,
  PRESENCE_RADIUS_M,
} from '@recycling/core/geo/presence';
import {
  CONFIRMATIONS_NEEDED,
  NEW_POINT_REWARD,
} from '@recycling/core/points/schemas';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows, selectRows } from '../../platform/database/rows';
import { ApiError } from '../../platform/errors';
import { payPoints } from '../ledger/pay';
import { pointOnMap } from './find';

type Visit = { userId: string; pointId: string };

/** A verified action at an unconfirmed point counts as that user's confirmation. Pairs may repeat. */
export async function confirmByVisits(
  tx: Db,
  visits: readonly Visit[],
  now: Date
): Promise<void> {
  const counted = await selectRows<{
    refId: string;
    userId: string | null;
    status: string;
  }>(
    tx,
    sql`with votes as (
        insert into point_votes (point_id, user_id, kind)
        select id, "userId", 'confirmation'
        from ${jsonRows(visits)} as visit("userId" uuid, "pointId" uuid) join points on id = "pointId"
        where status = 'unconfirmed' and added_by is distinct from "userId"
        order by 1, 2 on conflict do nothing returning point_id
      )
      update points set confirmations = confirmations + added,
        status = case when status = 'unconfirmed' and confirmations + added >= ${CONFIRMATIONS_NEEDED}
          then 'confirmed' else status end
      from (select point_id, count(*) as added from votes group by 1) tally where id = point_id
      returning id as "refId", added_by as "userId", status`
  );
  await payPoints(
    tx,
    counted.flatMap(({ refId, userId, status }) =>
      userId && status === 'confirmed'
        ? {
            userId,
            refId,
            delta: NEW_POINT_REWARD,
            reason: 'add_point' as const,
          }
        : []
    ),
    now
  );
}

export async function confirmInPerson(
  tx: Db,
  { fix, ...visit }: Visit & { fix: LocationFix },
  now: Date
): Promise<void> {
  const point = await pointOnMap(tx, visit.pointId);
  if (point.addedBy === visit.userId)
    throw new ApiError(403, {
      code: 'own_point',
      message: 'Other people must confirm a point that you added.',
    });
  const reading = checkFix(fix);
  if ('fault' in reading)
    throw new ApiError(422, {
      code: reading.fault.code,
      message: describeFixFault(reading.fault),
    });
  const distance = distanceM(reading.position, point);
  if (distance > PRESENCE_RADIUS_M)
    throw new ApiError(422, {
      code: 'too_far',
      message: `You are ${missedByM(distance)} m away; within ${PRESENCE_RADIUS_M} m counts.`,
    });
  // Users before points, the order in which verifying actions locks them.
  await tx.execute(
    sql`select from users where id in (${point.addedBy}, ${visit.userId}) order by id for no key update`
  );
  await confirmByVisits(tx, [visit], now);
}
