import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type Props = {
  open: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  loading?: boolean;
};

export function ConfirmDialog({
  body,
  confirmLabel,
  onConfirm,
  destructive,
  loading,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{body}</Text>
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button
          label={t('cancel')}
          variant="secondary"
          onPress={sheet.onClose}
        />
      </View>
    </Sheet>
  );
}
