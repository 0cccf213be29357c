import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Phrase } from '../../src/features/recognition/classifier';
import {
  type ModelSource,
  sha256,
} from '../../src/features/recognition/model/checkpoint';
import {
  type ImageEncoder,
  loadImageEncoder,
  splitEmbeddings,
} from '../../src/features/recognition/model/encoder';
import { buildImageGraph } from '../../src/features/recognition/model/image-graph';
import {
  IMAGE_MODEL_SHA256,
  obtainImageModel,
  readImageWeights,
} from '../../src/features/recognition/model/image-model';
import { WIDTH } from '../../src/features/recognition/model/shape';
import type { Precision } from '../../src/features/recognition/model/transformer';
import { dot, sum } from '../../src/features/recognition/odds';
import { INFERENCE_THREADS } from '../../src/features/recognition/recogniser';
import { readSettings } from '../../src/platform/settings';
import type { Prompt } from './prompts/prompts';
import { loadTextEncoder } from './text-encoder';

type Encode<Input> = (input: Input) => Promise<Float32Array>;

const settings = readSettings();
const source: ModelSource = {
  directory: settings.MODEL_DIR,
  endpoint: settings.HF_ENDPOINT,
  report: console.error,
};

/** Keeps each result under MODEL_DIR by a hash of its input, and loads the model only for a new one. */
function cached<Input extends string | Uint8Array>(
  name: string,
  load: () => Promise<Encode<Input>>
): Encode<Input> {
  const folder = path.join(source.directory, 'embeddings', name);
  let encoder: Promise<Encode<Input>> | undefined;
  return async (input) => {
    const file = path.join(folder, sha256(input));
    const kept = await readFile(file).catch(() => null);
    if (kept) return new Float32Array(new Uint8Array(kept).buffer);
    await mkdir(folder, { recursive: true });
    const values = await (await (encoder ??= load()))(input);
    await writeFile(`${file}.${process.pid}`, values);
    await rename(`${file}.${process.pid}`, file);
    return values;
  };
}

async function openImageEncoder(precision: Precision): Promise<ImageEncoder> {
  const graph =
    precision === 'int8'
      ? await obtainImageModel(source)
      : buildImageGraph(await readImageWeights(source), precision);
  return loadImageEncoder(graph, INFERENCE_THREADS);
}

export function cachedImageEncoder(precision: Precision): ImageEncoder {
  const encode = cached<Uint8Array>(
    `${precision}-${IMAGE_MODEL_SHA256.slice(0, 8)}`,
    async () => {
      const encoder = await openImageEncoder(precision);
      return async (pixels) =>
        Float32Array.from((await encoder(pixels)).flatMap((row) => [...row]));
    }
  );
  return async (pixels) => splitEmbeddings(await encode(pixels));
}

const encodeText = cached('text', () =>
  loadTextEncoder(source, INFERENCE_THREADS)
);

export async function embedPrompts(prompts: Prompt[]): Promise<Phrase[]> {
  const phrases: Phrase[] = [];
  for (const { captions, ...phrase } of prompts) {
    const embeddings: Float32Array[] = [];
    for (const caption of captions) embeddings.push(await encodeText(caption));
    const total = Float32Array.from({ length: WIDTH }, (_, at) =>
      sum(embeddings.map((embedding) => embedding[at] ?? 0))
    );
    const length = Math.sqrt(dot(total, total));
    phrases.push({
      ...phrase,
      embedding: total.map((value) => value / length),
    });
  }
  return phrases;
}
