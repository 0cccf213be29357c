import { readFileSync } from 'node:fs';
import path from 'node:path';

import { materialCodeSchema } from '@recycling/core/materials/codes';
import * as z from 'zod';

import { ASSETS_DIR } from '../../platform/paths';
import { type Classifier, LABELS } from './classifier';
import { WIDTH } from './model/shape';

export const SUMMARY_FILE = path.join(
  ASSETS_DIR,
  'recognition/classifier.json'
);
/** The phrases' embeddings and then the head's rows, as little-endian 16-bit fixed-point numbers. */
export const VECTORS_FILE = path.join(ASSETS_DIR, 'recognition/vectors.bin');
export const FIXED_POINT_ONE = 2 ** 12;

const curveSchema = z.object({ slope: z.number(), offset: z.number() });
const calibrationSchema = z.object({
  sharpness: z.number(),
  bin: curveSchema,
  emptyBin: z.array(z.number()),
  presence: curveSchema,
  match: curveSchema,
});
const summarySchema = z.object({
  promptsSha256: z.string(),
  modelSha256: z.string(),
  calibration: calibrationSchema,
  head: z.array(materialCodeSchema),
  phrases: z.array(z.tuple([z.enum(LABELS), z.string().nullable()])),
});

/** Turns evidence into a probability: sigmoid(slope × evidence + offset). */
export type Curve = z.infer<typeof curveSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
export type Summary = z.infer<typeof summarySchema>;

export function readSummary(): Summary {
  return summarySchema.parse(JSON.parse(readFileSync(SUMMARY_FILE, 'utf8')));
}

export function readClassifier(): Classifier {
  const { phrases, head } = readSummary();
  const bytes = readFileSync(VECTORS_FILE);
  const vector = (row: number): Float32Array =>
    Float32Array.from(
      { length: WIDTH },
      (_, at) => bytes.readInt16LE(2 * (row * WIDTH + at)) / FIXED_POINT_ONE
    );
  return {
    phrases: phrases.map(([label, itemId], row) => ({
      label,
      itemId,
      embedding: vector(row),
    })),
    head: head.map((material, row) => ({
      material,
      weights: vector(phrases.length + row),
    })),
  };
}
