import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { Position } from '@recycling/core/geo/position';

import type { SignUpOptions, TestUser } from '../../apps/server/testing/client';
import {
  type SpawnedServer,
  spawnServer,
} from '../../apps/server/testing/spawn-server';

const ROOT = path.join(import.meta.dirname, '../..');

type WorkerFixtures = { server: SpawnedServer; cameraFile: string };

type TestFixtures = {
  /** Signs a new or given user in. Call it before `page.goto`. */
  signIn(user?: SignUpOptions | TestUser): Promise<TestUser>;
  standAt(position: Position, accuracyM?: number): Promise<void>;
  /** Allows the camera and points it at a JPEG. Call it before the preview opens. */
  showCamera(photo: string): Promise<void>;
  /** Runs a command against the server's data, which takes a restart. */
  runCli(...args: string[]): Promise<string>;
  /** Another person's browser, signed in. */
  openAs(user: TestUser): Promise<Page>;
};

async function storeSession(
  context: BrowserContext,
  { token, id }: TestUser
): Promise<void> {
  await context.addInitScript(
    (session) => {
      // Once only, so that a journey can sign out and reload.
      if (
        location.protocol !== 'http:' ||
        localStorage.getItem(`seeded ${session.token}`)
      )
        return;
      localStorage.setItem(`seeded ${session.token}`, 'yes');
      localStorage.setItem(
        'session',
        JSON.stringify({ state: { session }, version: 0 })
      );
    },
    { token, userId: id }
  );
}

/** Collects what no journey may cause: an uncaught error, or a request to anyone but our server. */
async function watchForFaults(
  context: BrowserContext,
  origin: string
): Promise<string[]> {
  const faults: string[] = [];
  context.on('weberror', (fault) =>
    faults.push(`Page error: ${fault.error().stack}`)
  );
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy'))
      faults.push(message.text());
  });
  await context.route(
    (url) => url.protocol.startsWith('http') && url.origin !== origin,
    (route) => {
      faults.push(`Contacted ${route.request().url()}`);
      return route.abort();
    }
  );
  return faults;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await spawnServer({
        bin: path.join(ROOT, 'bin/gamified-recycling.js'),
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  cameraFile: [
    async ({ browserName: _ }, use) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'recycling-camera-'));
      await use(path.join(folder, 'view.mjpeg'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ launchOptions, cameraFile }, use) =>
      use({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ],
      }),
    { scope: 'worker' },
  ],
  // By name, because passkeys refuse an IP address.
  baseURL: ({ server }, use) =>
    use(server.origin.replace('127.0.0.1', 'localhost')),
  context: async ({ context, baseURL }, use) => {
    const faults = await watchForFaults(context, baseURL!);
    await use(context);
    expect(faults).toEqual([]);
  },
  signIn: ({ context, server }, use) =>
    use(async (given = {}) => {
      const user = 'token' in given ? given : await server.signUp(given);
      await storeSession(context, user);
      return user;
    }),
  standAt: ({ context }, use) =>
    use(async ({ lat, lng }, accuracy = 10) => {
      await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
      await context.grantPermissions(['geolocation']);
    }),
  showCamera: ({ context, cameraFile }, use) =>
    use(async (photo) => {
      copyFileSync(photo, cameraFile);
      await context.grantPermissions(['camera']);
    }),
  runCli: ({ server }, use) =>
    use(async (...args) => {
      await server.halt();
      const { status, stdout, stderr } = await server.cli(...args);
      await server.resume();
      expect(status, stderr).toBe(0);
      return stdout;
    }),
  openAs: async ({ browser, baseURL }, use) => {
    const opened: { context: BrowserContext; faults: string[] }[] = [];
    await use(async (user) => {
      const context = await browser.newContext();
      opened.push({ context, faults: await watchForFaults(context, baseURL!) });
      await storeSession(context, user);
      return context.newPage();
    });
    await Promise.all(opened.map(({ context }) => context.close()));
    expect(opened.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export { expect };
