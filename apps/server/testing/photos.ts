import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import sharp from 'sharp';

import type { Recogniser } from '../src/features/recognition/recogniser';
import { lacks, SHARED_DIR } from './needs';

export const sharedPhoto = (file: string): Buffer =>
  readFileSync(path.join(SHARED_DIR, 'photos', file));
export const fixture = (name: string): Buffer =>
  readFileSync(path.join(import.meta.dirname, 'fixtures', name));

/** A JPEG of soft coloured patches, different for each seed. */
export function patchwork(seed: number): Promise<Buffer> {
  const patches = createHash('shake256', { outputLength: 24 * 18 * 3 })
    .update(String(seed))
    .digest();
  return sharp(patches, { raw: { width: 24, height: 18, channels: 3 } })
    .resize(640, 480)
    .jpeg()
    .toBuffer();
}

/** Loads the real model, downloading it if need be. False, with a word on why, when it cannot be had. */
export async function startModel(recogniser: Recogniser): Promise<boolean> {
  recogniser.start();
  while (recogniser.status() === 'loading') await setTimeout(50);
  return !lacks('the recognition model', recogniser.status() === 'ready');
}
