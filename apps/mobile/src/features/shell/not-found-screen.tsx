import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back="/">
      <EmptyState
        scene="signpost"
        title={t('notFound.title')}
        body={t('notFound.body')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
