import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { tryLock } from 'fs-native-extensions';

import {
  downloadPath,
  HEADER,
  IMAGE_TOWER,
  type ModelSource,
  readPart,
  sha256,
} from './checkpoint';
import { buildImageGraph } from './image-graph';
import { readWeights, type Weights } from './safetensors';

/** The build is deterministic. Change this whenever the graph changes, and train again. */
export const IMAGE_MODEL_SHA256 =
  'b836e64b1a4627a880e4607fbd4ed936ab70f68623f3de90fbf26128412199d2';
export const IMAGE_MODEL_FILE = `siglip-image-int8-${IMAGE_MODEL_SHA256.slice(0, 8)}.onnx`;
// A blocking wait would keep the server from shutting down.
const LOCK_POLL_MS = 500;

export async function readImageWeights(source: ModelSource): Promise<Weights> {
  return readWeights(
    await readPart(HEADER, source),
    await readPart(IMAGE_TOWER, source),
    IMAGE_TOWER.start
  );
}

async function readIntact(path: string): Promise<Buffer | null> {
  const graph = await readFile(path).catch(() => null);
  return graph && sha256(graph) === IMAGE_MODEL_SHA256 ? graph : null;
}

async function build(path: string, source: ModelSource): Promise<Uint8Array> {
  const graph = buildImageGraph(await readImageWeights(source), 'int8');
  await writeFile(`${path}.new`, graph);
  await rename(`${path}.new`, path);
  for (const part of [HEADER, IMAGE_TOWER])
    await rm(downloadPath(part, source.directory), { force: true });
  source.report(`The recognition model is saved in ${source.directory}`);
  return graph;
}

/** The int8 image encoder, built on first use. Servers that share the folder wait for the one that builds it. */
export async function obtainImageModel(
  source: ModelSource
): Promise<Uint8Array> {
  const path = join(source.directory, IMAGE_MODEL_FILE);
  const built = await readIntact(path);
  if (built) return built;

  await mkdir(source.directory, { recursive: true });
  const lock = await open(join(source.directory, 'lock'), 'a');
  try {
    while (!tryLock(lock.fd)) await setTimeout(LOCK_POLL_MS);
    return (await readIntact(path)) ?? (await build(path, source));
  } finally {
    await lock.close();
  }
}
