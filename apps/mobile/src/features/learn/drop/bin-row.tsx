import type { GameBin } from '@recycling/core/games/schemas';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BinPicture } from '@/components/ui/bin-picture';
import { Text } from '@/components/ui/text';

type Props = {
  bins: GameBin[];
  onPress: (choice: number) => void;
  disabled?: boolean;
};

export const BinRow = memo(function BinRow({
  bins,
  onPress,
  disabled,
}: Props): ReactElement {
  const { t } = useTranslation('learn', { keyPrefix: 'drop' });
  return (
    <View className="flex-row">
      {bins.map((bin, choice) => {
        const name = bin.dropOff ? t('setAside') : bin.name;
        return (
          <Pressable
            key={bin.id}
            role="button"
            aria-label={name}
            disabled={disabled}
            className="flex-1 items-center px-1 py-2 active:opacity-70"
            onPress={() => onPress(choice)}
          >
            <BinPicture bin={bin} size={66} />
            <Text
              variant="label"
              tone={bin.dropOff ? 'gold' : 'cream'}
              maxFontSizeMultiplier={1.2}
              className="select-none text-center leading-[16px]"
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
});
