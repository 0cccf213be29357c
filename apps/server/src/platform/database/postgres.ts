import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { OperatorError, rootCause } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

const START_UP_LOCK = 4_100_001;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function openPostgres(
  url: string,
  poolSize: number,
  log: Logger
): Promise<Database> {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // Our queries are short index lookups, which compiling only slows.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
  };
  const pool = new pg.Pool({ ...config, max: poolSize });
  pool.on('error', (err) =>
    log.warn({ err }, 'An idle database connection was lost')
  );
  // A connection lost in mid-transaction fails its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('select 1').catch((error: unknown) => {
    const { message, code } = rootCause(error);
    throw new OperatorError(
      `Cannot reach the database at DATABASE_URL: ${message || code}`
    );
  });
  const db = drizzle({ client: pool, casing: 'snake_case' });

  async function exclusively(work: () => Promise<void>): Promise<void> {
    const holder = await pool.connect();
    try {
      await holder.query('select pg_advisory_lock($1)', [START_UP_LOCK]);
      await work();
    } finally {
      holder.release(true);
    }
  }

  return {
    engine: 'postgres',
    db,
    query: (text, values) => pool.query(text, values),
    exclusively,
    migrate: () =>
      exclusively(() => migrate(db, { migrationsFolder: MIGRATIONS_DIR })),
    close: () => pool.end(),
  };
}
