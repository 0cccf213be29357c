import * as z from 'zod';

export const MATERIAL_CODES = [
  'plastic_pet',
  'plastic_hdpe',
  'paper',
  'cardboard',
  'glass',
  'metal_can',
  'ewaste',
  'battery',
  'organic',
  'textile',
  'general',
] as const;

export const materialCodeSchema = z.enum(MATERIAL_CODES);
export type MaterialCode = z.infer<typeof materialCodeSchema>;

/** How the server's own messages name a material; the app translates the code instead. */
export const MATERIAL_NAMES: Record<MaterialCode, string> = {
  plastic_pet: 'PET plastic',
  plastic_hdpe: 'HDPE plastic',
  paper: 'paper',
  cardboard: 'cardboard',
  glass: 'glass',
  metal_can: 'metal cans',
  ewaste: 'electronics',
  battery: 'batteries',
  organic: 'food waste',
  textile: 'textiles',
  general: 'general waste',
};
