import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPO_ROOT = path.resolve(import.meta.dirname, '../../..');
export const BIN = path.join(REPO_ROOT, 'bin/gamified-recycling.js');
export const SHARED_DIR = path.join(REPO_ROOT, '../shared');

/** For `describe.skipIf(lacks(…))`: says why the tests are skipped, and in CI fails instead. */
export function lacks(what: string, isPresent: boolean): boolean {
  if (isPresent) return false;
  if (process.env.CI) throw new Error(`CI needs ${what}.`);
  console.warn(`Skipped: these tests need ${what}.`);
  return true;
}

export const lacksShared = (): boolean =>
  lacks('the reference data in ../shared', existsSync(SHARED_DIR));
export const lacksPostgres = (): boolean =>
  lacks(
    'PostgreSQL at TEST_DATABASE_URL',
    Boolean(process.env.TEST_DATABASE_URL)
  );
