import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database';

/** Runs hand-written SQL. On both engines bigint comes back as a number, and times, dates and numeric as strings. */
export async function selectRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

function jsonParam(value: unknown): SQL {
  return sql`${JSON.stringify(value)}::text::json`;
}

/** Many rows as one parameter: `from ${jsonRows(rows)} as given("userId" uuid, delta int)`. */
export function jsonRows(rows: readonly object[]): SQL {
  return sql`json_to_recordset(${jsonParam(rows)})`;
}

/** An array as one parameter: `id = any(${uuids(ids)})`. */
export function uuids(ids: readonly string[]): SQL {
  return sql`${sql.param(ids)}::uuid[]`;
}

const columnNames = new Map<PgTable, [field: string, column: string][]>();

/** An INSERT of whole rows through one parameter, which is many times cheaper to build than Drizzle's. */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][]
): SQL {
  const names =
    columnNames.get(table) ??
    Object.keys(getTableColumns(table)).map((field): [string, string] => [
      field,
      toSnakeCase(field),
    ]);
  columnNames.set(table, names);
  const records = rows.map((row: Record<string, unknown>) => {
    const record: Record<string, unknown> = {};
    for (const [field, column] of names) record[column] = row[field];
    return record;
  });
  return sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${jsonParam(records)})`;
}
