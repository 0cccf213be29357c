import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { OperatorError, rootCause } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

const START_UP_LOCK = 4_100_001;
const RECONNECT_MS = 1_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);

type Listener = { hear(payload: string | null): void; channel: string };

/** Holds a connection of its own for one LISTEN, and gets it back when the database restarts. */
async function keepListening(
  config: pg.ClientConfig,
  { channel, hear }: Listener
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on('error', () => {});
    client.on('notification', ({ payload }) => hear(payload ?? ''));
    client.once('end', () => {
      if (!stopped)
        retry = setTimeout(
          () =>
            connect().then(
              () => hear(null),
              () => client.end()
            ),
          RECONNECT_MS
        );
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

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
  const listeners: (() => Promise<void>)[] = [];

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
    listen: async (channel, hear) =>
      void listeners.push(await keepListening(config, { channel, hear })),
    exclusively,
    migrate: () =>
      exclusively(() => migrate(db, { migrationsFolder: MIGRATIONS_DIR })),
    async close() {
      await Promise.all([pool.end(), ...listeners.map((stop) => stop())]);
    },
  };
}
