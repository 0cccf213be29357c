import {
  boxAround,
  distanceM,
  type Position,
  splitAtAntimeridian,
} from '@recycling/core/geo/position';
import type { MaterialCode } from '@recycling/core/materials/codes';
import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows, selectRows } from '../../platform/database/rows';

export type PointSearch = {
  position: Position;
  material: MaterialCode;
  radiusM: number;
};
export type NearbyPoint = {
  id: string;
  isUnconfirmed: boolean;
  addedBy: string | null;
  distanceM: number;
};

/** For each search, the points on the map that take its material within its radius, nearest first. One statement. */
export async function pointsWithin(
  db: Db,
  searches: readonly PointSearch[]
): Promise<NearbyPoint[][]> {
  if (searches.length === 0) return [];
  const boxes = searches.flatMap(({ position, material, radiusM }, search) =>
    splitAtAntimeridian(boxAround(position, radiusM)).map((box) => ({
      ...box,
      material,
      search,
    }))
  );
  const rows = await selectRows<
    Omit<NearbyPoint, 'distanceM'> & Position & { search: number }
  >(
    db,
    sql`select search, id, lat, lng, status = 'unconfirmed' as "isUnconfirmed", added_by as "addedBy"
      from ${jsonRows(boxes)} as area(search int, material text, west float8, south float8, east float8, north float8)
      join points on point(lng, lat) <@ box(point(west, south), point(east, north))
      where status <> 'removed' and not hidden and material = any(materials)`
  );
  return searches.map(({ position, radiusM }, index) =>
    rows
      .filter(({ search }) => search === index)
      .map(({ id, isUnconfirmed, addedBy, ...place }) => ({
        id,
        isUnconfirmed,
        addedBy,
        distanceM: distanceM(position, place),
      }))
      .filter((point) => point.distanceM <= radiusM)
      .sort((one, other) => one.distanceM - other.distanceM)
  );
}

/** Metres to the nearest point that takes the material, or null when none is within reach. */
export async function nearestDistanceM(
  db: Db,
  position: Position,
  material: MaterialCode
): Promise<number | null> {
  for (const radiusM of [500, 5_000, 50_000]) {
    const nearest = (
      await pointsWithin(db, [{ position, material, radiusM }])
    )[0]?.[0];
    if (nearest) return nearest.distanceM;
  }
  return null;
}
