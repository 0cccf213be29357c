import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FadeIn } from '@/components/ui/fade-in';
import { Scene, type SceneName } from '@/components/ui/scenes/scene';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

type Props = {
  scene: SceneName;
  /** Sits across the illustration's lower edge. */
  pill: ReactNode;
  title: string;
  subtitle: string;
  children: ReactNode;
};

/** How a verification ends, whether in Points or in the queue. */
export function OutcomeFrame({
  scene,
  pill,
  title,
  subtitle,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('verify');
  return (
    <Screen
      footer={
        <View className="flex-row gap-3">
          <Button
            label={t('another')}
            variant="secondary"
            className="flex-1 px-3"
            onPress={() => router.dismissTo('/scan')}
          />
          <Button
            label={t('home')}
            className="flex-1 px-3"
            onPress={() => router.dismissTo('/')}
          />
        </View>
      }
    >
      <View className="mt-3 items-center">
        <View className="w-full overflow-hidden rounded-3xl bg-art-meadow pb-5">
          <Scene name={scene} height={188} />
        </View>
        <FadeIn order={2} rise={28} style={{ marginTop: -28 }}>
          {pill}
        </FadeIn>
        <Text variant="title" aria-live="polite" className="mt-2 text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {subtitle}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
