import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { IMAGE_MODEL_FILE } from './model/image-model';
import { ModelThread } from './model-thread';

it('rejects a damaged model, says why it cannot get another, and keeps trying', async () => {
  let requests = 0;
  const hub = createServer((_, response) => {
    requests += 1;
    response.writeHead(503).end();
  }).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const directory = mkdtempSync(path.join(tmpdir(), 'recycling-model-'));
  writeFileSync(path.join(directory, IMAGE_MODEL_FILE), 'damaged');
  const lines: string[] = [];
  const endpoint = `http://127.0.0.1:${(hub.address() as AddressInfo).port}`;
  const thread = new ModelThread({ directory, endpoint, threads: 1 }, (line) =>
    lines.push(line)
  );
  onTestFinished(async () => {
    await thread.close();
    hub.close();
    rmSync(directory, { recursive: true });
  });

  thread.start();
  expect(thread.status).toBe('loading');
  await vi.waitUntil(() => lines.length >= 2, 60_000);
  expect(thread.status).toBe('unavailable');
  expect(requests).toBeGreaterThanOrEqual(2);
  expect(lines[1]).toMatch(/answered 503.*Trying again in 2 s/);
});
