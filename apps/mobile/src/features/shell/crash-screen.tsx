import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-night-top">
      <View className="w-full max-w-phone p-4">
        <EmptyState
          scene="clouds"
          title={t('crashed.title')}
          body={t('crashed.body')}
          action={{ label: t('tryAgain'), onPress: () => void retry() }}
        />
      </View>
    </View>
  );
}
