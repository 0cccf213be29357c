import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from '@/components/ui/fade-in';
import { IconButton } from '@/components/ui/icon-button';
import { FormScrollView } from '@/components/ui/keyboard';
import { Scene, type SceneName } from '@/components/ui/scenes/scene';
import { Text } from '@/components/ui/text';

type Props = {
  scene: SceneName;
  title: string;
  intro: string;
  onBack?: () => void;
  children: ReactNode;
};

/** Full-bleed art above a card that holds a short form. */
export function ArtFrame({
  scene,
  title,
  intro,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-night-top">
      <FormScrollView
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View className="min-h-[260px] grow bg-art-meadow pb-6">
          <View className="grow">
            <Scene name={scene} />
            <View
              className="flex-row items-center px-1.5"
              style={{ paddingTop: insets.top + 16 }}
            >
              {onBack && (
                <IconButton
                  icon={ArrowLeft}
                  label={t('back')}
                  variant="plain"
                  onPress={onBack}
                />
              )}
              <Text
                variant="eyebrow"
                className={`flex-1 py-3.5 text-center text-[13px] ${onBack ? 'mr-11' : ''}`}
              >
                {t('appName')}
              </Text>
            </View>
          </View>
        </View>
        <View
          className="-mt-6 rounded-t-3xl bg-night-top px-5 pt-6"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <FadeIn key={title} style={{ gap: 16 }}>
            <View className="gap-1">
              <Text variant="title" className="text-[28px] leading-[36px]">
                {title}
              </Text>
              <Text tone="muted">{intro}</Text>
            </View>
            {children}
          </FadeIn>
        </View>
      </FormScrollView>
    </View>
  );
}
