import type { ReactElement } from 'react';
import { View } from 'react-native';

import { materialColors } from '@/components/ui/colors';
import { ItemPicture } from '@/components/ui/item-picture';
import type { ItemChoice } from '@/store/current-item';

type Props = { item: ItemChoice; size: number };

/** The item's picture in a halo of its material's colour. */
export function ItemMedallion({
  item: { itemId, material },
  size,
}: Props): ReactElement {
  const tint = materialColors[material];
  return (
    <View
      aria-hidden
      className="rounded-full"
      style={{
        width: size,
        height: size,
        padding: size * 0.08,
        backgroundColor: `${tint}1A`,
      }}
    >
      <View
        className="flex-1 items-center justify-center rounded-full"
        style={{ backgroundColor: `${tint}2E` }}
      >
        <ItemPicture itemId={itemId} material={material} size={size * 0.6} />
      </View>
    </View>
  );
}
