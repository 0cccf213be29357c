import type { MaterialCode } from '../materials/codes';
import type { ItemKind } from './kinds';

export type CatalogueItem = {
  /** Stable: scans, rounds and review schedules store it. */
  id: string;
  name: string;
  synonyms: readonly string[];
  material: MaterialCode;
  /** Set when the item's own advice overrides its material's. */
  kind: ItemKind | null;
};

/** Each entry reads `id: 'Name, synonym, synonym'`. */
export function itemsOf(
  material: MaterialCode,
  kind: ItemKind | null,
  entries: Record<string, string>
): CatalogueItem[] {
  return Object.entries(entries).map(([id, words]) => {
    const [name = id, ...synonyms] = words.split(', ');
    return { id, name, synonyms, material, kind };
  });
}
