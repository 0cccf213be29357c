import { CATALOGUE, itemById } from '@recycling/core/catalogue/items';
import type { MaterialCode } from '@recycling/core/materials/codes';

import { BOTTLES } from './bottles';
import { CONTAINERS } from './containers';
import { DEVICES } from './devices';
import { EMOJI } from './emoji';
import { ODDMENTS } from './oddments';
import type { Picture } from './strokes';

const PICTURES = new Map(
  Object.entries({
    ...EMOJI,
    ...BOTTLES,
    ...CONTAINERS,
    ...DEVICES,
    ...ODDMENTS,
  })
);

const TYPICAL_ITEM: Record<MaterialCode, string> = {
  plastic_pet: 'plastic_bottle',
  plastic_hdpe: 'milk_jug',
  paper: 'office_paper',
  cardboard: 'cardboard_box',
  glass: 'glass_bottle',
  metal_can: 'drink_can',
  ewaste: 'electrical_item',
  battery: 'battery',
  organic: 'food_waste',
  textile: 'clothes',
  general: 'general_waste',
};

export function hasOwnPicture(itemId: string): boolean {
  return PICTURES.has(itemId);
}

/** The item's own picture, else that of another item of its kind, else its material's. */
export function pictureOf(
  itemId: string | null | undefined,
  material?: MaterialCode
): Picture | undefined {
  const named = itemById(itemId);
  const item =
    material === undefined || named?.material === material ? named : undefined;
  if (item && hasOwnPicture(item.id)) return PICTURES.get(item.id);
  const alike =
    item?.kind &&
    CATALOGUE.find(({ id, kind }) => kind === item.kind && hasOwnPicture(id));
  return PICTURES.get(
    alike ? alike.id : TYPICAL_ITEM[item?.material ?? material ?? 'general']
  );
}
