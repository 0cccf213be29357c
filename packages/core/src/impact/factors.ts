import type { MaterialCode } from '../materials/codes';
import type { Factor } from './schemas';

/** Raise it with any change to a weight or a factor. */
export const FACTOR_VERSION = 1;

export const FACTORS: Record<MaterialCode, Omit<Factor, 'code'>> = {
  plastic_pet: {
    defaultItemKg: 0.018,
    co2eFactorKgPerKg: 1.16,
    range: { low: 1.16, high: 1.71 },
    label: 'derived',
    source: 'US EPA WARM v15, PET',
  },
  plastic_hdpe: {
    defaultItemKg: 0.04,
    co2eFactorKgPerKg: 0.86,
    range: { low: 0.86, high: 1.33 },
    label: 'derived',
    source: 'US EPA WARM v15, HDPE',
  },
  paper: {
    defaultItemKg: 0.05,
    co2eFactorKgPerKg: 0.56,
    range: { low: 0.56, high: 3.92 },
    label: 'derived',
    source: 'US EPA WARM v15, mixed paper, without the forest credit',
  },
  cardboard: {
    defaultItemKg: 0.1,
    co2eFactorKgPerKg: 0.29,
    range: { low: 0.29, high: 3.66 },
    label: 'derived',
    source: 'US EPA WARM v15, corrugated containers, without the forest credit',
  },
  glass: {
    defaultItemKg: 0.2,
    co2eFactorKgPerKg: 0.33,
    range: { low: 0.2, high: 0.76 },
    label: 'derived',
    source: 'US EPA WARM v15, glass',
  },
  metal_can: {
    defaultItemKg: 0.032,
    co2eFactorKgPerKg: 3.8,
    range: { low: 1.05, high: 10.08 },
    label: 'estimate',
    source: 'US EPA WARM v15, a blend of one aluminium and one steel can',
  },
  ewaste: {
    defaultItemKg: 0.171,
    co2eFactorKgPerKg: 0.89,
    range: { low: 0.42, high: 1.48 },
    label: 'derived',
    source: 'US EPA WARM v15, mixed electronics',
  },
  battery: {
    defaultItemKg: 0.023,
    co2eFactorKgPerKg: 0.49,
    range: { low: 0, high: 0.49 },
    label: 'sourced',
    source: 'Defra/DECC 2012 conversion factors, Annex 14',
  },
  organic: {
    defaultItemKg: 0.058,
    co2eFactorKgPerKg: 0.68,
    range: { low: 0.49, high: 0.72 },
    label: 'derived',
    source: 'US EPA WARM v15, composted food waste',
  },
  textile: {
    defaultItemKg: 0.15,
    co2eFactorKgPerKg: 0.7,
    range: { low: 0.7, high: 14 },
    label: 'sourced',
    source: 'WRAP, reporting McGill et al. 2010',
  },
  general: {
    defaultItemKg: 0.02,
    co2eFactorKgPerKg: 0,
    range: { low: 0, high: 0 },
    label: 'definition',
    source: 'General waste avoids no emissions',
  },
};
