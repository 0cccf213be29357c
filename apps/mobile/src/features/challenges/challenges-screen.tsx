import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function ChallengesScreen(): ReactElement {
  const { t } = useTranslation(['challenges', 'common']);
  return (
    <Screen title={t('common:tabs.challenges')}>
      <EmptyState
        scene="trophy"
        title={t('noneTitle')}
        body={t('noneBody')}
        action={{ label: t('learn'), onPress: () => router.push('/learn') }}
      />
    </Screen>
  );
}
