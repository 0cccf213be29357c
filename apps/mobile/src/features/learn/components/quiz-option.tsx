import type { GameBin } from '@recycling/core/games/schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { BinPicture } from '@/components/ui/bin-picture';
import { colors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';

import { optionLabel } from '../explain';

const optionLook = tv({
  base: 'min-h-14 flex-row items-center gap-3 rounded-2xl border-2 border-transparent bg-card px-3 py-1.5 active:opacity-75',
  variants: {
    mark: { right: 'border-leaf bg-well', wrong: 'border-danger bg-well' },
  },
});

type Props = {
  option: GameBin | string;
  mark?: 'right' | 'wrong';
  disabled: boolean;
  onPress: () => void;
};

export function QuizOption({
  option,
  mark,
  disabled,
  onPress,
}: Props): ReactElement {
  const bin = typeof option === 'string' ? null : option;
  return (
    <Pressable
      role="button"
      aria-label={optionLabel(option)}
      disabled={disabled}
      className={optionLook({ mark })}
      onPress={onPress}
    >
      {bin && <BinPicture bin={bin} size={38} />}
      <View className="flex-1">
        <Text variant="strong">{optionLabel(option)}</Text>
        {bin?.localName && (
          <Text variant="caption" tone="muted">
            {bin.localName}
          </Text>
        )}
      </View>
      {mark === 'right' && (
        <CircleCheck size={24} color={colors.leaf.DEFAULT} />
      )}
      {mark === 'wrong' && <CircleX size={24} color={colors.danger} />}
    </Pressable>
  );
}
