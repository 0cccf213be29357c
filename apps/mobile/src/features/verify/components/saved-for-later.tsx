import { MAX_PENDING_HOURS } from '@recycling/core/actions/timing';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/lib/network';

import { OutcomeFrame } from './outcome-frame';

export function SavedForLater(what: {
  itemName: string;
  quantity: number;
}): ReactElement {
  const { t } = useTranslation('verify');
  const isOnline = useIsOnline();
  return (
    <OutcomeFrame
      scene="letterbox"
      title={t('pending.title')}
      subtitle={t('success.what', what)}
      pill={
        <View className="flex-row items-center gap-2 rounded-full border-4 border-night-top bg-teal px-6 py-2.5">
          <Clock size={20} color={colors.ink} />
          <Text
            variant="strong"
            tone="ink"
            className="font-heavy text-[20px] leading-[28px]"
          >
            {t('pending.badge')}
          </Text>
        </View>
      }
    >
      <Card className="gap-2">
        <Text>{t(isOnline ? 'pending.online' : 'pending.offline')}</Text>
        <Text variant="caption" tone="muted">
          {t('pending.deadline', { hours: MAX_PENDING_HOURS })}
        </Text>
      </Card>
    </OutcomeFrame>
  );
}
