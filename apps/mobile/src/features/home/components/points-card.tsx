import type { User } from '@recycling/core/accounts/schemas';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CountUp } from '@/components/ui/count-up';
import { Scene } from '@/components/ui/scenes/scene';
import { Text, type TextLook } from '@/components/ui/text';

type FigureProps = Pick<TextLook, 'tone'> & {
  value: number;
  caption: string;
  label: string;
};

function Figure({ value, caption, label, tone }: FigureProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="flex-1 items-center"
    >
      <CountUp
        value={value}
        tone={tone}
        className="text-[36px] leading-[42px]"
      />
      <Text variant="eyebrow" tone="muted">
        {caption}
      </Text>
    </View>
  );
}

export function PointsCard({
  me,
  isNew,
}: {
  me: User;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation('home');
  return (
    <Card className="p-0">
      <Scene name={isNew ? 'sprout' : 'bins'} height={isNew ? 168 : 132} />
      <View className="gap-4 p-4 pt-3">
        <View className="flex-row">
          <Figure
            value={me.pointsTotal}
            caption={t('total')}
            label={t('totalLabel', { count: me.pointsTotal })}
            tone="gold"
          />
          <View className="my-1.5 w-px bg-line" />
          <Figure
            value={me.pointsThisWeek}
            caption={t('week')}
            label={t('weekLabel', { count: me.pointsThisWeek })}
            tone="teal"
          />
        </View>
        {isNew && <Text className="text-center">{t('first.body')}</Text>}
        <Button
          label={t(isNew ? 'first.action' : 'scan')}
          icon={ScanLine}
          onPress={() => router.navigate('/scan')}
        />
      </View>
    </Card>
  );
}
