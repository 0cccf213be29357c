import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { SignInPrompt } from '@/components/ui/sign-in-prompt';

export default function Tab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.map')}>
      <SignInPrompt body={t('appName')} returnTo="/" scene="bins" />
    </Screen>
  );
}
