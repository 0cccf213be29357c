import type { MaterialCode } from '../materials/codes';
import { FACTOR_VERSION, FACTORS } from './factors';

export type Measurement = {
  itemKg: number;
  co2eFactorKgPerKg: number;
  factorVersion: number;
  weightKg: number;
  co2eKg: number;
};

/** An action's weight and avoided emissions, with the figures that gave them. */
export function measure(material: MaterialCode, quantity: number): Measurement {
  const { defaultItemKg: itemKg, co2eFactorKgPerKg } = FACTORS[material];
  const weightKg = quantity * itemKg;
  return {
    itemKg,
    co2eFactorKgPerKg,
    factorVersion: FACTOR_VERSION,
    weightKg,
    co2eKg: weightKg * co2eFactorKgPerKg,
  };
}

/** General waste is disposed of, not recycled, so its mass counts for nothing. */
export function recycledKg(material: MaterialCode, weightKg: number): number {
  return material === 'general' ? 0 : weightKg;
}
