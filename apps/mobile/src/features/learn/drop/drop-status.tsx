import {
  comboMultiplier,
  DROP_LIVES,
  type DropOutcome,
} from '@recycling/core/games/drop';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { colors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';

type Props = Pick<DropOutcome, 'score' | 'streak' | 'lives'>;

export const DropStatus = memo(function DropStatus({
  score,
  streak,
  lives,
}: Props): ReactElement {
  const { t } = useTranslation('learn', { keyPrefix: 'drop' });
  const multiplier = comboMultiplier(streak);
  return (
    <View className="grow flex-row items-center gap-2">
      <Text variant="figure" tone="teal" aria-label={t('score', { score })}>
        {score}
      </Text>
      <View className="grow">
        {multiplier > 1 && (
          <Badge
            icon={Flame}
            color={colors.gold.DEFAULT}
            label={t('combo', { multiplier })}
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('lives', { count: lives })}
        className="flex-row gap-0.5"
      >
        {Array.from({ length: DROP_LIVES }, (_, at) => (
          <Heart
            key={at}
            size={22}
            color={at < lives ? colors.orange.DEFAULT : colors.line}
            fill={at < lives ? colors.orange.DEFAULT : 'none'}
          />
        ))}
      </View>
    </View>
  );
});
