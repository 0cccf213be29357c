import * as z from 'zod';

import { measure } from '../impact/measure';
import { type MaterialCode, materialCodeSchema } from '../materials/codes';
import { adviceFor } from './advice';

export const materialSchema = z.object({
  code: materialCodeSchema,
  binLabel: z.string(),
  prepSteps: z.array(z.string()),
  co2eFactorKgPerKg: z.number(),
  defaultItemKg: z.number(),
  /** True when the country's own rules are not known. */
  generic: z.boolean(),
  /** Those of the label and the steps that no source backs. */
  unchecked: z.array(z.string()),
});
export type Material = z.infer<typeof materialSchema>;

export function describeMaterial(
  code: MaterialCode,
  country: string | null
): Material {
  const { bin, steps, generic } = adviceFor({ material: code, country });
  const { itemKg, co2eFactorKgPerKg } = measure(code, 1);
  const binLabel = bin.localName ? `${bin.name} (${bin.localName})` : bin.name;
  return {
    code,
    binLabel,
    prepSteps: steps.map(({ text }) => text),
    co2eFactorKgPerKg,
    defaultItemKg: itemKg,
    generic,
    unchecked: [{ text: binLabel, unchecked: bin.unchecked }, ...steps]
      .filter(({ unchecked }) => unchecked)
      .map(({ text }) => text),
  };
}
