import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

/** A byte range of one of the model's files on the hub. */
export type Part = { file: string; start: number; end: number; sha256: string };
export type ModelSource = {
  directory: string;
  /** The Hugging Face hub, or a mirror of it. */
  endpoint: string;
  report: (line: string) => void;
};

export const MODEL_NAME = 'google/siglip-base-patch16-224';
const REVISION = '7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed';
const MEGABYTE = 1e6;

export const HEADER: Part = {
  file: 'model.safetensors',
  start: 0,
  end: 48_440,
  sha256: 'e5616e023b256b912f3fd3fb2bf6f62aba5edabd74f333f57e315b6af47aba05',
};
export const IMAGE_TOWER: Part = {
  file: 'model.safetensors',
  start: 441_135_424,
  end: 812_672_320,
  sha256: '89850951e5b57d1446b847d41cc1bbb5290aa0cf75d58d6df26b9ad3245cb632',
};

export function sha256(bytes: Uint8Array | string): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function downloadPath(part: Part, directory: string): string {
  return join(directory, `${part.sha256.slice(0, 12)}.download`);
}

async function* fetchRange(
  part: Part,
  endpoint: string
): AsyncGenerator<Uint8Array> {
  const url = `${endpoint.replace(/\/+$/, '')}/${MODEL_NAME}/resolve/${REVISION}/${part.file}`;
  const response = await fetch(url, {
    headers: { range: `bytes=${part.start}-${part.end - 1}` },
  }).catch((cause: unknown) => {
    throw new Error(
      `${url} cannot be reached. Without a connection, put that file in MODEL_DIR.`,
      { cause }
    );
  });
  if (!response.ok || !response.body)
    throw new Error(`${url} answered ${response.status}.`);
  // A mirror may ignore the range and send the whole file.
  let position = response.status === 206 ? part.start : 0;
  let cause: unknown;
  try {
    for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
      yield chunk.subarray(
        Math.max(0, part.start - position),
        part.end - position
      );
      position += chunk.length;
      if (position >= part.end) return;
    }
  } catch (error) {
    cause = error;
  }
  throw new Error(`The download of ${url} was cut short.`, { cause });
}

async function download(part: Part, source: ModelSource): Promise<Buffer> {
  const path = downloadPath(part, source.directory);
  const total = part.end - part.start;
  const file = await open(path, 'a');
  try {
    let { size } = await file.stat();
    const tenths = (): number => Math.floor((10 * size) / total);
    if (size < total)
      for await (const chunk of fetchRange(
        { ...part, start: part.start + size },
        source.endpoint
      )) {
        const before = tenths();
        await file.appendFile(chunk);
        size += chunk.length;
        if (total > MEGABYTE && tenths() > before)
          source.report(
            `Downloading ${MODEL_NAME}: ${tenths() * 10}% of ${Math.round(total / MEGABYTE)} MB`
          );
      }
  } finally {
    await file.close();
  }
  return readFile(path);
}

/** Reads a part from the operator's own copy of its file, or else downloads it, resuming where a cut download ended. */
export async function readPart(
  part: Part,
  source: ModelSource
): Promise<Buffer> {
  const copy = join(source.directory, part.file);
  const hasCopy = existsSync(copy);
  const bytes = hasCopy
    ? await buffer(
        createReadStream(copy, { start: part.start, end: part.end - 1 })
      )
    : await download(part, source);
  if (sha256(bytes) === part.sha256) return bytes;
  await rm(downloadPath(part, source.directory), { force: true });
  throw new Error(
    `${hasCopy ? copy : 'The download'} fails its checksum: it is damaged, or is not ${MODEL_NAME}.`
  );
}
