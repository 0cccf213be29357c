import * as z from 'zod';

import { materialCodeSchema } from '../materials/codes';

const amountsSchema = z.object({
  items: z.number(),
  weightKg: z.number(),
  co2eKg: z.number(),
});
export type Amounts = z.infer<typeof amountsSchema>;

const factorSchema = z.object({
  code: materialCodeSchema,
  defaultItemKg: z.number(),
  co2eFactorKgPerKg: z.number(),
  /** The span of published figures for the factor. */
  range: z.object({ low: z.number(), high: z.number() }),
  label: z.enum(['sourced', 'derived', 'estimate', 'definition']),
  source: z.string(),
});
export type Factor = z.infer<typeof factorSchema>;

export const impactSchema = z.object({
  totals: amountsSchema,
  weeks: z.array(amountsSchema.extend({ start: z.iso.datetime() })),
  byMaterial: z.array(amountsSchema.extend({ code: materialCodeSchema })),
  factors: z.array(factorSchema),
});
export type Impact = z.infer<typeof impactSchema>;
