import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, inject } from 'vitest';

import { buildApp } from '../src/app';
import { users } from '../src/features/accounts/tables';
import { FEATURES } from '../src/features/all';
import type { Services } from '../src/features/feature';
import { readSettings } from '../src/platform/settings';
import { closeServices, openServices } from '../src/services';
import {
  type Client,
  createClient,
  signUp,
  type SignUpOptions,
  type TestUser,
} from './client';
import { createScratchDatabase } from './databases';

export type TestClock = {
  now(): Date;
  set(time: Date | string): void;
  advance(ms: number): void;
};

export type TestServer = {
  origin: string;
  dataDir: string;
  services: Services;
  /** Stands still, at noon on a Wednesday, until a test moves it. Sessions end after 90 days unused. */
  clock: TestClock;
  guest: Client;
  signUp(
    options?: SignUpOptions & { isModerator?: boolean }
  ): Promise<TestUser>;
  runJob(name: string): Promise<void>;
};

/** The settings of an empty database on the engine under test. */
export async function createTestData(): Promise<{
  env: { DATA_DIR: string; DATABASE_URL: string };
  remove(): Promise<void>;
}> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'recycling-'));
  const scratch =
    inject('engine') === 'postgres' ? await createScratchDatabase() : undefined;
  if (!scratch)
    cpSync(inject('embeddedTemplate'), dataDir, { recursive: true });
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: scratch?.url ?? '' },
    async remove() {
      await scratch?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/**
 * The real app on a real database, for the tests of a file or suite; its fields are set once they start. The model
 * loads only if a test calls `services.recogniser.start()`.
 */
export function useTestServer(env: Record<string, string> = {}): TestServer {
  let time = new Date('2027-01-06T12:00:00Z');
  const clock: TestClock = {
    now: () => time,
    set: (to) => void (time = new Date(to)),
    advance: (ms) => void (time = new Date(time.getTime() + ms)),
  };
  const server = {
    clock,
    async signUp({ isModerator, ...options } = {}) {
      const user = await signUp(server, options);
      if (isModerator)
        await server.services.db
          .update(users)
          .set({ isModerator })
          .where(eq(users.id, user.id));
      return user;
    },
    runJob: (name) =>
      FEATURES.flatMap(({ jobs }) => jobs ?? [])
        .find((job) => job.name === name)!
        .run(server.services),
  } as TestServer;

  let close: (() => Promise<void>) | undefined;
  beforeAll(async () => {
    const data = await createTestData();
    const settings = readSettings({
      MODEL_DIR: process.env.MODEL_DIR,
      RATE_LIMIT_FACTOR: '1000',
      LOG_LEVEL: 'error',
      ...data.env,
      ...env,
    });
    const services = await openServices(settings, { clock, print: () => {} });
    const app = await buildApp(services);
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    Object.assign(server, {
      origin,
      services,
      dataDir: settings.DATA_DIR,
      guest: createClient(origin),
    });
    close = async () => {
      app.server.closeAllConnections();
      await app.close();
      await closeServices(services);
      await data.remove();
    };
  });
  afterAll(() => close?.());
  return server;
}
