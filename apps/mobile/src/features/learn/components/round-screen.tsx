import { usePreventRemove } from 'expo-router/react-navigation';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';

type Props = Omit<ComponentProps<typeof Screen>, 'back'> & {
  onLeave: () => void;
};

/** A screen that asks before any kind of Back throws its round away. */
export function RoundScreen({
  onLeave,
  children,
  ...screen
}: Props): ReactElement {
  const { t } = useTranslation('learn', { keyPrefix: 'leave' });
  const [isAsking, setIsAsking] = useState(false);
  usePreventRemove(true, () => setIsAsking(true));
  return (
    <Screen {...screen} back={() => setIsAsking(true)}>
      {children}
      <ConfirmDialog
        open={isAsking}
        title={t('title')}
        body={t('body')}
        confirmLabel={t('confirm')}
        destructive
        onConfirm={onLeave}
        onClose={() => setIsAsking(false)}
      />
    </Screen>
  );
}
