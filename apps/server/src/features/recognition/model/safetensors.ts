import { z } from 'zod';

/** Looks up a float32 tensor by name. */
export type Weights = (name: string) => Float32Array;

const LENGTH_BYTES = 8;
const entrySchema = z.object({
  dtype: z.literal('F32'),
  data_offsets: z.tuple([z.number(), z.number()]),
});

/**
 * Reads tensors from a safetensors file's header and a slice of that file.
 * `sliceStart` is the slice's position in the whole file.
 */
export function readWeights(
  header: Buffer,
  slice: Buffer,
  sliceStart: number
): Weights {
  const entries = z
    .record(z.string(), z.unknown())
    .parse(JSON.parse(header.subarray(LENGTH_BYTES).toString()));
  const origin = slice.byteOffset + header.length - sliceStart;
  return (name) => {
    const [start, end] = entrySchema.parse(entries[name]).data_offsets;
    return new Float32Array(slice.buffer.slice(origin + start, origin + end));
  };
}
