import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { openEmbedded } from '../src/platform/database/embedded';
import { REPO_ROOT } from './needs';

declare module 'vitest' {
  interface ProvidedContext {
    engine: 'embedded' | 'postgres';
    embeddedTemplate: string;
  }
}

/** Builds the command and its workers, and one migrated embedded database for the tests to copy. */
export default async function setup(project: TestProject): Promise<() => void> {
  execFileSync(
    process.execPath,
    [path.join(REPO_ROOT, 'scripts/setup.js'), 'server'],
    { stdio: 'inherit' }
  );
  const template = mkdtempSync(path.join(tmpdir(), 'recycling-template-'));
  const database = await openEmbedded(template);
  await database.migrate();
  await database.close();
  project.provide('embeddedTemplate', template);
  return () => rmSync(template, { recursive: true, force: true });
}
