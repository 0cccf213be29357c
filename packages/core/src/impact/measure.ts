import type { MaterialCode } from '../materials/codes';

const FACTOR_VERSION = 1;

const FACTORS: Record<
  MaterialCode,
  { defaultItemKg: number; co2eFactorKgPerKg: number }
> = {
  plastic_pet: { defaultItemKg: 0.018, co2eFactorKgPerKg: 1.16 },
  plastic_hdpe: { defaultItemKg: 0.04, co2eFactorKgPerKg: 0.86 },
  paper: { defaultItemKg: 0.05, co2eFactorKgPerKg: 0.56 },
  cardboard: { defaultItemKg: 0.1, co2eFactorKgPerKg: 0.29 },
  glass: { defaultItemKg: 0.2, co2eFactorKgPerKg: 0.33 },
  metal_can: { defaultItemKg: 0.032, co2eFactorKgPerKg: 3.8 },
  ewaste: { defaultItemKg: 0.171, co2eFactorKgPerKg: 0.89 },
  battery: { defaultItemKg: 0.023, co2eFactorKgPerKg: 0.49 },
  organic: { defaultItemKg: 0.058, co2eFactorKgPerKg: 0.68 },
  textile: { defaultItemKg: 0.15, co2eFactorKgPerKg: 0.7 },
  general: { defaultItemKg: 0.02, co2eFactorKgPerKg: 0 },
};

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
