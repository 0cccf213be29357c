import {
  type Box,
  boxAround,
  distanceM,
  type Position,
  splitAtAntimeridian,
} from '@recycling/core/geo/position';
import {
  type Area,
  type AreaQuery,
  NEAREST_REACH_KM,
  type NearestQuery,
  type RecyclingPoint,
} from '@recycling/core/points/schemas';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../../platform/database/database';
import { jsonRows, selectRows } from '../../platform/database/rows';
import { notFound } from '../../platform/errors';
import { mediaUrl } from '../media/photos';
import { points } from './tables';

const MAX_PINS = 500;
const MAX_CLUSTER_COUNT = 1000;
const GRID_SIDE = 6;
const SEARCH_RADII_M = [500, 2_500, 10_000, NEAREST_REACH_KM * 1000];

type Filter = Omit<AreaQuery, 'bbox'>;

export function presentPoint({
  photoId,
  ...row
}: typeof points.$inferSelect): RecyclingPoint {
  return { ...row, photoUrl: photoId && mediaUrl(photoId) };
}

function onMap({ type, material }: Filter = {}): SQL | undefined {
  return and(
    sql`status <> 'removed' and not hidden`,
    type && eq(points.type, type),
    material && sql`${material} = any(materials)`
  );
}

function inside(box: Box): SQL | undefined {
  return or(
    ...splitAtAntimeridian(box).map(
      ({ west, south, east, north }) =>
        sql`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`
    )
  );
}

export async function pointOnMap(db: Db, id: string): Promise<RecyclingPoint> {
  const [row] = await db
    .select()
    .from(points)
    .where(and(eq(points.id, id), onMap()));
  if (!row) throw notFound('The point');
  return presentPoint(row);
}

export async function nearestWithin(
  db: Db,
  search: Position & Filter & { limit: number },
  radiusM: number
): Promise<RecyclingPoint[]> {
  // The haversine, which grows with the great-circle distance.
  const remoteness = sql`sind((lat - ${search.lat}) / 2) ^ 2
    + cosd(lat) * cosd(${search.lat}) * sind((lng - ${search.lng}) / 2) ^ 2`;
  const rows = await db
    .select()
    .from(points)
    .where(and(onMap(search), inside(boxAround(search, radiusM))))
    .orderBy(remoteness, points.id)
    .limit(search.limit);
  return rows
    .filter((row) => distanceM(search, row) <= radiusM)
    .map(presentPoint);
}

/** Widens the search step by step, so that a dense city never sorts more than its own streets. */
export async function nearestPoints(
  db: Db,
  query: NearestQuery
): Promise<RecyclingPoint[]> {
  let found: RecyclingPoint[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    found = await nearestWithin(db, query, radiusM);
    if (found.length === query.limit) break;
  }
  return found;
}

/** Cells own their west and south edges, and those on the rim own the rim too. */
function gridOver({ west, south, east, north }: Box): object[] {
  const steps = (
    from: number,
    to: number
  ): { from: number; to: number; isRim: boolean }[] => {
    const edge = (step: number): number =>
      step === GRID_SIDE ? to : from + ((to - from) * step) / GRID_SIDE;
    return Array.from({ length: GRID_SIDE }, (_, step) => ({
      from: edge(step),
      to: edge(step + 1),
      isRim: step === GRID_SIDE - 1,
    }));
  };
  return steps(west, east).flatMap((column) =>
    steps(south, north).map((row) => ({
      west: column.from,
      east: column.to,
      east_rim: column.isRim,
      south: row.from,
      north: row.to,
      north_rim: row.isRim,
    }))
  );
}

export async function pointsInArea(db: Db, query: AreaQuery): Promise<Area> {
  const rows = await db
    .select()
    .from(points)
    .where(and(onMap(query), inside(query.bbox)))
    .limit(MAX_PINS + 1);
  if (rows.length <= MAX_PINS)
    return { items: rows.map(presentPoint), clusters: [] };
  const clusters = await selectRows<Area['clusters'][number]>(
    db,
    sql`select cluster.* from ${jsonRows(splitAtAntimeridian(query.bbox).flatMap(gridOver))}
        as cell(west float8, east float8, east_rim bool, south float8, north float8, north_rim bool),
      lateral (
        select avg(lat) as lat, avg(lng) as lng, count(*)::int as count, count(*) = ${MAX_CLUSTER_COUNT} as "isCapped"
        from (
          select lat, lng from points
          where ${onMap(query)} and point(lng, lat) <@ box(point(west, south), point(east, north))
            and (lng < east or east_rim) and (lat < north or north_rim)
          limit ${MAX_CLUSTER_COUNT}
        ) sample
      ) cluster where cluster.count > 0`
  );
  return { items: [], clusters };
}
