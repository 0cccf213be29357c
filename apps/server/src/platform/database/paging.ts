import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@recycling/core/http/envelopes';
import { desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { ApiError } from '../errors';

const cursorSchema = z.tuple([instantSchema, idSchema]);

type Dated = { createdAt: Date; id: string };

export type NewestFirst = {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  toPage<Row extends Dated, Item>(
    rows: Row[],
    present: (row: Row) => Item
  ): Page<Item>;
};

/** Keyset paging over `(createdAt, id)`: a page costs the same however deep it lies. */
export function newestFirst(
  table: { createdAt: PgColumn; id: PgColumn },
  { cursor, limit }: PageQuery
): NewestFirst {
  const after = cursor
    ? cursorSchema.safeParse(
        Buffer.from(cursor, 'base64url').toString().split(' ')
      )
    : undefined;
  if (after?.error)
    throw new ApiError(400, {
      code: 'invalid_cursor',
      message: 'The cursor is not one that this list gave.',
    });
  return {
    where:
      after &&
      sql`(${table.createdAt}, ${table.id}) < (${new Date(after.data[0]).toISOString()}::timestamptz, ${after.data[1]}::uuid)`,
    orderBy: [desc(table.createdAt), desc(table.id)],
    limit: limit + 1,
    toPage(rows, present) {
      const last = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit).map((row) => present(row)),
        nextCursor:
          last &&
          Buffer.from(`${last.createdAt.toISOString()} ${last.id}`).toString(
            'base64url'
          ),
      };
    },
  };
}
