import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { ApiError } from './errors';
import { BUILD_DIR } from './paths';

export type RgbaImage = {
  data: Uint8ClampedArray;
  width: number;
  height: number;
};

const MAX_WAITING = 8;
const TIME_LIMIT_MS = 60_000;

let waiting = 0;
let lastTurn: Promise<unknown> = Promise.resolve();

/** The decoder would fill in what a truncated file lacks, so the lengths that its boxes declare are checked first. */
function isTruncated(file: Buffer): boolean {
  let at = 0;
  // Some phones append data of their own after the picture's box, `mdat`.
  for (let type = ''; type !== 'mdat' && at + 16 <= file.length;) {
    const declared = file.readUInt32BE(at);
    const length =
      declared === 1 ? Number(file.readBigUInt64BE(at + 8)) : declared;
    if (length < 8) return false;
    type = file.toString('latin1', at + 4, at + 8);
    at += length;
  }
  return at > file.length;
}

async function decodeInWorker(file: Buffer): Promise<RgbaImage> {
  // The decoder prints its complaints about a damaged file, which are of no use to the operator.
  const worker = new Worker(path.join(BUILD_DIR, 'heic-worker.js'), {
    workerData: file,
    stdout: true,
    stderr: true,
    execArgv: [],
  });
  try {
    const [image] = await once(worker, 'message', {
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    return image as RgbaImage;
  } finally {
    void worker.terminate();
  }
}

/** The decoder blocks its thread and never gives memory back, so each photo gets a worker of its own, one at a time. */
export async function decodeHeic(file: Buffer): Promise<RgbaImage> {
  if (isTruncated(file)) throw new Error('The HEIC file is truncated.');
  if (waiting >= MAX_WAITING) {
    throw new ApiError(503, {
      code: 'photos_busy',
      message:
        'Too many HEIC photos are waiting. Try again shortly, or send a JPEG.',
    });
  }
  waiting += 1;
  const decoded = lastTurn.then(() => decodeInWorker(file));
  lastTurn = decoded.catch(() => {}).then(() => (waiting -= 1));
  return decoded;
}
