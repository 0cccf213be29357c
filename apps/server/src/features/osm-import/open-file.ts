import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import type { ElementSource } from './element';
import { readJson } from './read-json';
import { readPbf } from './read-pbf';
import { readXml } from './read-xml';

const GZIP_MAGIC = '1f8b';
const UTF16_BY_MARK: Record<string, string> = {
  fffe: 'utf-16le',
  feff: 'utf-16be',
};

async function firstChunk(bytes: Readable): Promise<Buffer> {
  for await (const chunk of bytes) return chunk;
  throw new Error('it is empty');
}

/** Drops a byte order mark, and refuses bytes that would become garbled names. */
async function* decode(
  bytes: Readable,
  encoding: string
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  for await (const chunk of bytes)
    yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Tells the format from the content, since downloads often have no telling name. */
export async function openOsmFile(file: string): Promise<ElementSource> {
  const rawHead = await firstChunk(createReadStream(file));
  const open = (): Readable =>
    rawHead.toString('hex', 0, 2) === GZIP_MAGIC
      ? // An error of either stream reaches whoever reads the last one.
        pipeline(createReadStream(file), createGunzip(), () => {})
      : createReadStream(file);

  const head = await firstChunk(open());
  if (head[0] === 0 && head.subarray(0, 32).includes('OSMHeader'))
    return () => readPbf(open());

  const encoding = UTF16_BY_MARK[head.toString('hex', 0, 2)] ?? 'utf-8';
  const start = new TextDecoder(encoding).decode(head).trimStart();
  if (start.startsWith('<')) return () => readXml(decode(open(), encoding));
  if (!start.startsWith('{'))
    throw new Error('it is not OSM PBF, OSM XML, Overpass JSON or GeoJSON');
  const elements = readJson(await text(decode(open(), encoding)));
  return () => [elements];
}
