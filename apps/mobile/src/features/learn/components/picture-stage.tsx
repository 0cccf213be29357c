import type { MiniGameId } from '@recycling/core/games/mini-games';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ItemPicture } from '@/components/ui/item-picture';
import { Scene } from '@/components/ui/scenes/scene';

export const GAME_PICTURES: Record<MiniGameId, string[]> = {
  'sort-quiz': ['jam_jar', 'pizza_box', 'aa_battery'],
  'bin-drop': ['soda_can', 'water_bottle', 'apple_core'],
};

type Props = { itemIds: readonly string[]; height: number; size: number };

/** Up to three items, fanned out in front of the valley. */
export function PictureStage({ itemIds, height, size }: Props): ReactElement {
  return (
    <View
      className="flex-row items-center justify-center gap-1"
      style={{ height }}
    >
      <Scene name="valley" />
      <View className="absolute inset-0 bg-night-top/60" />
      {itemIds.map((itemId, at) => {
        const offset = at - (itemIds.length - 1) / 2;
        return (
          <View
            key={itemId}
            style={{
              transform: [
                { translateY: Math.abs(offset) * size * 0.14 },
                { rotate: `${offset * 10}deg` },
              ],
            }}
          >
            <ItemPicture itemId={itemId} size={size} />
          </View>
        );
      })}
    </View>
  );
}
