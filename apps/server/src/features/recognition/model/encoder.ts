import { InferenceSession, Tensor } from 'onnxruntime-node';

import { IMAGE_SIDE, WIDTH } from './shape';

/** Turns 224 × 224 RGB bytes into one embedding for each of `REGIONS`. */
export type ImageEncoder = (pixels: Uint8Array) => Promise<Float32Array[]>;

export function splitEmbeddings(values: Float32Array): Float32Array[] {
  return Array.from({ length: values.length / WIDTH }, (_, row) =>
    values.subarray(row * WIDTH, (row + 1) * WIDTH)
  );
}

/** Loads a graph that has one input and one float output. */
export async function loadGraph(
  graph: Uint8Array,
  threads: number
): Promise<(input: Tensor) => Promise<Float32Array>> {
  const session = await InferenceSession.create(graph, {
    intraOpNumThreads: threads,
    // Idle threads would otherwise spin, on cores that requests need.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (input) => {
    const outputs = await session.run(
      Object.fromEntries(session.inputNames.map((name) => [name, input]))
    );
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}

export async function loadImageEncoder(
  graph: Uint8Array,
  threads: number
): Promise<ImageEncoder> {
  const run = await loadGraph(graph, threads);
  return async (pixels) =>
    splitEmbeddings(
      await run(new Tensor('uint8', pixels, [IMAGE_SIDE, IMAGE_SIDE, 3]))
    );
}
