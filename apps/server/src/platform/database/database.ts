import { setTimeout } from 'node:timers/promises';

import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

import { rootCause } from '../errors';

/** The database, or a transaction on it. Inside a transaction use only its own handle: the embedded engine would deadlock. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type Database = {
  engine: 'embedded' | 'postgres';
  db: Db;
  /** Plain SQL; without values it may hold several statements. */
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs start-up work on one instance at a time. */
  exclusively(work: () => Promise<void>): Promise<void>;
  migrate(): Promise<void>;
  close(): Promise<void>;
};

const DEADLOCK = '40P01';
const MAX_TRIES = 5;

/** Use this rather than `db.transaction`. `work` runs again if PostgreSQL picks it to break a deadlock. */
export async function transaction<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>
): Promise<Result> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.transaction(work);
    } catch (error) {
      if (tries === MAX_TRIES || rootCause(error).code !== DEADLOCK)
        throw error;
      await setTimeout(Math.random() * 20 * tries);
    }
  }
}
