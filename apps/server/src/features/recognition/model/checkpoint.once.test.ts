import { once } from 'node:events';
import {
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  downloadPath,
  MODEL_NAME,
  type ModelSource,
  type Part,
  readPart,
  sha256,
} from './checkpoint';

const FILE = Buffer.alloc(3_000_000, 'abcdefg');
const PART: Part = {
  file: 'weights',
  start: 500_000,
  end: 2_500_000,
  sha256: sha256(FILE.subarray(500_000, 2_500_000)),
};

let answer: (response: ServerResponse, range: Buffer) => void;
let asked: { url?: string; start: number }[];
let lines: string[];
let source: ModelSource;
const sendRange: typeof answer = (response, range) =>
  response.writeHead(206).end(range);

const hub = createServer(({ url, headers }, response) => {
  const [start, last] = headers.range!.match(/\d+/g)!.map(Number);
  asked.push({ url, start: start! });
  answer(response, FILE.subarray(start, last! + 1));
}).listen(0, '127.0.0.1');
await once(hub, 'listening');

const read = async (): Promise<string> => sha256(await readPart(PART, source));

beforeEach(() => {
  [answer, asked, lines] = [sendRange, [], []];
  source = {
    directory: mkdtempSync(path.join(tmpdir(), 'recycling-model-')),
    endpoint: `http://127.0.0.1:${(hub.address() as AddressInfo).port}/`,
    report: (line) => lines.push(line),
  };
});
afterEach(() => rmSync(source.directory, { recursive: true }));
afterAll(() => void hub.close());

it('downloads only the range, by name, with progress', async () => {
  expect(await read()).toBe(PART.sha256);
  expect(asked).toEqual([
    {
      url: expect.stringMatching(`^/${MODEL_NAME}/resolve/\\w+/weights$`),
      start: PART.start,
    },
  ]);
  expect(lines.at(-1)).toContain('100% of 2 MB');
});

it('resumes a download that was cut', async () => {
  answer = async (response, range) => {
    response.writeHead(206).write(range.subarray(0, 1000));
    await vi.waitUntil(
      () => statSync(downloadPath(PART, source.directory)).size === 1000,
      30_000
    );
    response.destroy();
  };
  await expect(read()).rejects.toThrow('cut short');
  answer = sendRange;
  expect(await read()).toBe(PART.sha256);
  expect(asked[1]!.start).toBe(PART.start + 1000);
});

it('copes with a mirror that ignores ranges', async () => {
  answer = (response) => response.end(FILE);
  expect(await read()).toBe(PART.sha256);
});

it('throws away a download that fails its checksum', async () => {
  answer = (response, range) =>
    response.writeHead(206).end(Buffer.alloc(range.length));
  await expect(read()).rejects.toThrow('checksum');
  expect(readdirSync(source.directory)).toEqual([]);
});

it('names a refusal', async () => {
  answer = (response) => response.writeHead(403).end();
  await expect(read()).rejects.toThrow('answered 403');
});

it("uses the operator's own copy without asking the hub", async () => {
  writeFileSync(path.join(source.directory, PART.file), FILE);
  expect(await read()).toBe(PART.sha256);
  expect(asked).toEqual([]);
});
