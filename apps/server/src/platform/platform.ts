import type { Logger } from 'pino';

import { type Clock, systemClock } from './clock';
import type { Database, Db } from './database/database';
import { openDatabase } from './database/open';
import { type FileStore, openFileStore } from './file-store';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail';
import type { Settings } from './settings';

export type Platform = {
  settings: Settings;
  clock: Clock;
  log: Logger;
  /** Writes a line for the operator on the terminal. */
  print(line: string): void;
  database: Database;
  db: Db;
  files: FileStore;
  mailer: Mailer;
};

export type PlatformOptions = Partial<
  Pick<Platform, 'clock' | 'log' | 'print'>
>;

export async function openPlatform(
  settings: Settings,
  options: PlatformOptions = {}
): Promise<Platform> {
  const {
    clock = systemClock,
    log = createLog(settings),
    print = (line) => void process.stdout.write(`${line}\n`),
  } = options;
  const files = await openFileStore(settings);
  const database = await openDatabase(settings, log);
  return {
    settings,
    clock,
    log,
    print,
    database,
    db: database.db,
    files,
    mailer: createMailer(settings, print),
  };
}
