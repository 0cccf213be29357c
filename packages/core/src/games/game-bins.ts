import type { CatalogueItem } from '../catalogue/item';
import { adviceFor } from '../sorting/advice';
import type { Bin } from '../sorting/bin';
import { schemeOf } from '../sorting/schemes';
import type { GameBin } from './schemas';

// A recycling centre takes nearly anything, so offering it by name would make two answers right.
export const SPECIAL_DROP_OFF: GameBin = {
  id: 'special',
  name: 'Special drop-off',
  localName: null,
  colour: null,
  dropOff: true,
};
const CLOTHES: GameBin = {
  id: 'textile',
  name: 'Clothes collection',
  localName: null,
  colour: null,
  dropOff: true,
};

export function householdBins(country: string | null): GameBin[] {
  const bins: Bin[] = Object.values(schemeOf(country).bins).filter(
    ({ dropOff }) => !dropOff
  );
  return bins
    .filter((bin, at) => bins.findIndex(({ id }) => id === bin.id) === at)
    .map(({ id, name, localName, colour, unchecked }) => {
      const isDependable =
        !unchecked &&
        bins.every((other) => other.id !== id || other.colour === colour);
      return {
        id,
        name,
        localName: unchecked ? null : localName,
        colour: isDependable ? colour : null,
        dropOff: false,
      };
    });
}

export function gameBins(country: string | null): GameBin[] {
  const collectsClothes = schemeOf(country).bins.textile.dropOff;
  return [
    ...householdBins(country),
    ...(collectsClothes ? [CLOTHES] : []),
    SPECIAL_DROP_OFF,
  ];
}

/** The id of the game bin that Sort Result's advice points to, or null where there is no one answer. */
export function rightBinId(
  item: CatalogueItem,
  country: string | null
): string | null {
  const { settled, hazardous, bin } = adviceFor({
    material: item.material,
    itemId: item.id,
    country,
  });
  if (!settled) return null;
  if (hazardous) return SPECIAL_DROP_OFF.id;
  if (!bin.dropOff) return bin.id;
  return item.material === 'textile' ? CLOTHES.id : null;
}
