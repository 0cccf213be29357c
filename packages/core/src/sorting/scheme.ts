import type { MaterialCode } from '../materials/codes';
import type { Bin } from './bin';

export const ADVICE_COUNTRIES = [
  'US',
  'GB',
  'DE',
  'FR',
  'ES',
  'IT',
  'NL',
  'SE',
  'PL',
  'CA',
  'AU',
  'JP',
  'BR',
  'IN',
] as const;
export type AdviceCountry = (typeof ADVICE_COUNTRIES)[number];

/** Where an item can be sent: with a material, or somewhere that no material code covers. */
export type Destination =
  | MaterialCode
  | 'hazardous'
  | 'centre'
  | 'pharmacy'
  | 'sharps'
  | 'non_burnable'
  | 'sanitary';

/** How one country collects household waste. */
export type Scheme = {
  /** Where the scheme holds, as it reads after "in". Null for the generic scheme. */
  place: string | null;
  bins: Record<MaterialCode, Bin> & Partial<Record<Destination, Bin>>;
  /** Only a scheme that is running today. */
  deposit?: { materials: readonly MaterialCode[]; terms: string };
  /** Replaces a material's usual steps. */
  steps?: Partial<Record<MaterialCode, readonly string[]>>;
  /** Materials whose bin differs from town to town, and how. */
  varies?: Partial<Record<MaterialCode, string>>;
  note?: string;
};

type Recyclable =
  | 'plastic_pet'
  | 'plastic_hdpe'
  | 'metal_can'
  | 'paper'
  | 'cardboard'
  | 'glass';

export function packagingIn(
  shared: Bin
): Record<'plastic_pet' | 'plastic_hdpe' | 'metal_can', Bin> {
  return { plastic_pet: shared, plastic_hdpe: shared, metal_can: shared };
}

export function fibreIn(shared: Bin): Record<'paper' | 'cardboard', Bin> {
  return { paper: shared, cardboard: shared };
}

export function recyclablesIn(shared: Bin): Record<Recyclable, Bin> {
  return { ...packagingIn(shared), ...fibreIn(shared), glass: shared };
}

export function electricalsAt(shared: Bin): Record<'battery' | 'ewaste', Bin> {
  return { battery: shared, ewaste: shared };
}
