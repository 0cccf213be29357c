import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { openSystemSettings } from '@/lib/system-settings';

import type { CameraAccess } from './use-camera-access';

type Props = { access: CameraAccess; why: string };

export function CameraNeeded({
  access: { status, ask },
  why,
}: Props): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc icon={CameraOff} color={colors.gold.DEFAULT} size={44} />
        <Text variant="heading" className="flex-1">
          {t('camera.title')}
        </Text>
      </View>
      <Text tone="muted">
        {status === 'broken' ? `${t('camera.broken')} ${why}` : why}
      </Text>
      {status === 'denied' ? (
        <Button
          label={t('common:openSettings')}
          variant="secondary"
          onPress={openSystemSettings}
        />
      ) : (
        <Button
          label={status === 'broken' ? t('common:tryAgain') : t('camera.allow')}
          variant="secondary"
          onPress={ask}
        />
      )}
    </Card>
  );
}
