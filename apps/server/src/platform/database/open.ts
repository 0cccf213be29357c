import type { Logger } from 'pino';

import type { Settings } from '../settings';
import type { Database } from './database';

/** Opens the database that the settings name and brings its tables up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger
): Promise<Database> {
  const database = settings.DATABASE_URL
    ? await (
        await import('./postgres')
      ).openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
    : await (await import('./embedded')).openEmbedded(settings.DATA_DIR);
  await database.migrate();
  return database;
}
