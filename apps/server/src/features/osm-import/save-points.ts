import { sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows, selectRows } from '../../platform/database/rows';
import type { ImportedPoint, Progress } from './read-points';

export type Saved = {
  added: number;
  updated: number;
  unchanged: number;
  /** Taken off the map earlier, and left so. */
  removed: number;
};

const BATCH_SIZE = 5_000;

/** The final select sees the table as it was before the insert, which tells new points from known ones. */
function saveBatch(
  db: Db,
  batch: readonly ImportedPoint[]
): Promise<{ outcome: keyof Saved; count: number }[]> {
  return selectRows(
    db,
    sql`with given as (
        select * from ${jsonRows(batch)}
          as given("osmId" text, name text, type text, materials text[], lat float8, lng float8)
      ), written as (
        insert into points (osm_id, name, type, materials, lat, lng, source, status)
        select "osmId", name, type, materials, lat, lng, 'osm', 'confirmed' from given
        on conflict (osm_id) do update
          set (name, type, materials, lat, lng)
            = (excluded.name, excluded.type, excluded.materials, excluded.lat, excluded.lng)
          where points.status <> 'removed'
            and (points.name, points.type, points.materials, points.lat, points.lng)
              is distinct from (excluded.name, excluded.type, excluded.materials, excluded.lat, excluded.lng)
        returning osm_id
      )
      select case
          when known.id is null then 'added'
          when known.status = 'removed' then 'removed'
          when "osmId" in (select osm_id from written) then 'updated'
          else 'unchanged'
        end as outcome, count(*)::int as count
      from given left join points known on known.osm_id = "osmId"
      group by outcome`
  );
}

/** Adds or updates by OSM id, all or nothing. */
export function savePoints(
  db: Db,
  points: readonly ImportedPoint[],
  progress: Progress
): Promise<Saved> {
  return db.transaction(async (tx) => {
    const saved: Saved = { added: 0, updated: 0, unchanged: 0, removed: 0 };
    for (let start = 0; start < points.length; start += BATCH_SIZE) {
      const batch = points.slice(start, start + BATCH_SIZE);
      for (const { outcome, count } of await saveBatch(tx, batch))
        saved[outcome] += count;
      progress(`Saving: ${start + batch.length} of ${points.length} points`);
    }
    return saved;
  });
}
