import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Shows Back. A route is where it leads when there is no history; a function replaces it. */
  back?: Href | (() => void);
  right?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  back,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-3 pt-4">
      <View className="min-h-11 flex-row items-center gap-2">
        {back && (
          <IconButton
            icon={ArrowLeft}
            label={t('back')}
            variant="plain"
            className="-ml-2.5"
            onPress={() => (typeof back === 'function' ? back() : goBack(back))}
          />
        )}
        <View className="flex-1">
          {title && (
            <Text
              variant="title"
              numberOfLines={2}
              className={back ? 'text-[27px] leading-[34px]' : undefined}
            >
              {title}
            </Text>
          )}
        </View>
        {right}
      </View>
      {subtitle && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
}
