import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGames } from '@/api/games/use-games';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';

export function LearnCard(): ReactElement {
  const { t } = useTranslation('learn');
  const games =
    useGames().data?.items.filter(({ kind }) => kind === 'game') ?? [];
  const points = games.reduce(
    (sum, { pointsAvailable }) => sum + pointsAvailable,
    0
  );
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => router.push('/learn')}
    >
      <IconDisc icon={Gamepad2} color={colors.gold.DEFAULT} size={52} />
      <View className="flex-1">
        <Text variant="strong">{t('title')}</Text>
        <Text variant="caption" tone="muted">
          {points > 0 ? t('card.pays', { points }) : t('card.plain')}
        </Text>
      </View>
      <ChevronRight size={20} color={colors.muted} />
    </Card>
  );
}
