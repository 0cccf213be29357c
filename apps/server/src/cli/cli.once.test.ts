import { rmSync } from 'node:fs';

import { expect, it, onTestFinished } from 'vitest';

import { actionAt, signUp } from '../../testing/client';
import { BIN } from '../../testing/needs';
import { spawnServer } from '../../testing/spawn-server';

it('verifies at a demo bin, and keeps the Points through kill -9', async () => {
  const server = await spawnServer({
    bin: BIN,
    args: ['demo', '--at', '-33.9, 151.2'],
  });
  const dataDir = `${server.dataDir}-demo`;
  onTestFinished(async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });
  const user = await signUp(
    { origin: server.origin, dataDir },
    { email: 'ada@sample.invalid' }
  );
  const before = (await user.get('/me')).body.pointsTotal;
  expect(before).toBeGreaterThan(0);
  await user.post(
    '/actions',
    actionAt({ lat: -33.9, lng: 151.2 }, { quantity: 2 })
  );

  await server.halt('SIGKILL');
  await server.resume();
  expect((await user.get('/me')).body.pointsTotal).toBe(before + 25);
});

it('refuses a command while the server holds the embedded database, and runs it after', async () => {
  const server = await spawnServer({ bin: BIN });
  onTestFinished(server.stop);
  const user = await server.signUp();
  expect(await server.cli('moderator', 'add', user.email)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Another process'),
  });

  await server.waitForModel();
  expect(await server.halt()).toBe(0);
  expect((await server.cli('moderator', 'add', user.email)).status).toBe(0);
  await server.resume();
  expect((await user.get('/me')).body.isModerator).toBe(true);
});
