import { ELECTRICALS } from './groups/electricals';
import { FOOD_AND_GARDEN } from './groups/food-and-garden';
import { GLASS_AND_METAL } from './groups/glass-and-metal';
import { HOUSEHOLD } from './groups/household';
import { PAPER_AND_CARD } from './groups/paper-and-card';
import { PLASTICS } from './groups/plastics';
import { TEXTILES } from './groups/textiles';
import type { CatalogueItem } from './item';

/** Everyday items, shared by recognition, typed search and the games. */
export const CATALOGUE: readonly CatalogueItem[] = [
  ...PLASTICS,
  ...PAPER_AND_CARD,
  ...GLASS_AND_METAL,
  ...ELECTRICALS,
  ...FOOD_AND_GARDEN,
  ...TEXTILES,
  ...HOUSEHOLD,
];

const ITEMS_BY_ID = new Map(CATALOGUE.map((item) => [item.id, item]));

export function itemById(
  id: string | null | undefined
): CatalogueItem | undefined {
  return id ? ITEMS_BY_ID.get(id) : undefined;
}
