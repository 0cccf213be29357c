import {
  DUPLICATE_RADIUS_M,
  type NewPoint,
  type RecyclingPoint,
} from '@recycling/core/points/schemas';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import { publishPhoto } from '../media/photos';
import { nearestWithin, presentPoint } from './find';
import { points } from './tables';

const DEFAULT_NAMES = {
  bin: 'Recycling bin',
  sorting_centre: 'Sorting centre',
  drop_off: 'Drop-off point',
};

/** Call inside a transaction: its lock keeps two people from adding the same point at once. */
export async function addPoint(
  tx: Db,
  { photoUrl, ...point }: NewPoint,
  author: { addedBy: string; createdAt: Date }
): Promise<RecyclingPoint> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${`add-point:${point.type}`}))`
  );
  const [existing] = await nearestWithin(
    tx,
    { ...point, limit: 1 },
    DUPLICATE_RADIUS_M
  );
  if (existing)
    throw new ApiError(409, {
      code: 'duplicate_point',
      message: `A point of this type is already within ${DUPLICATE_RADIUS_M} m. Confirm it instead.`,
      pointId: existing.id,
    });
  const [row] = await tx
    .insert(points)
    .values({
      ...point,
      ...author,
      name: point.name || DEFAULT_NAMES[point.type],
      materials: [...new Set(point.materials)],
      source: 'community',
      status: 'unconfirmed',
      photoId: photoUrl
        ? await publishPhoto(tx, author.addedBy, photoUrl)
        : null,
    })
    .returning();
  if (!row) throw new Error('The insert returned no point.');
  return presentPoint(row);
}
