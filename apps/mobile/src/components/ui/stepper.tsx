import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { haptics } from '@/lib/haptics';

import { IconButton } from './icon-button';
import { Text } from './text';

type Props = {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  disabled?: boolean;
};

export function Stepper({
  value,
  onChange,
  min = 1,
  max,
  disabled,
}: Props): ReactElement {
  const { t } = useTranslation();
  const step = (change: number): void => {
    haptics.tap();
    onChange(value + change);
  };
  return (
    <View className="flex-row items-center rounded-full bg-well p-1">
      <IconButton
        icon={Minus}
        label={t('quantity.fewer')}
        disabled={disabled || value <= min}
        onPress={() => step(-1)}
      />
      <Text
        variant="figure"
        aria-live="polite"
        aria-label={`${t('quantity.label')}: ${value}`}
        className="min-w-12 text-center text-[24px]"
      >
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('quantity.more')}
        disabled={disabled || value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}
