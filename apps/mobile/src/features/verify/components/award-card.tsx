import {
  type Award,
  DAILY_ACTION_CAP,
  HOURLY_VISIT_CAP,
  POINTS_PER_ITEM,
} from '@recycling/core/actions/award';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text, type TextLook } from '@/components/ui/text';
import { hoursUntilReset } from '@/lib/reset-time';

function Line({
  label,
  amount,
  ...look
}: TextLook & { label: string; amount: string }): ReactElement {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text {...look} className="flex-1">
        {label}
      </Text>
      <Text {...look} variant="strong">
        {amount}
      </Text>
    </View>
  );
}

/** The arithmetic behind an award, above all a zero. */
export function AwardCard({
  award,
  quantity,
}: {
  award: Award;
  quantity: number;
}): ReactElement {
  const { t } = useTranslation('verify', { keyPrefix: 'success' });
  const [hours] = useState(hoursUntilReset);
  const { itemPoints, locationBonus, cap, points } = award;
  return (
    <Card className="gap-2">
      <Line
        label={t('items', { quantity, each: POINTS_PER_ITEM })}
        amount={`${itemPoints}`}
      />
      {locationBonus > 0 && (
        <Line label={t('bonus')} amount={`+${locationBonus}`} />
      )}
      {cap && (
        <Line
          label={t(`cap.${cap}`)}
          amount={`−${itemPoints + locationBonus - points}`}
          tone="orange"
        />
      )}
      <View className="h-px bg-line" />
      <Line
        label={t('total')}
        amount={`${points}`}
        variant="strong"
        tone="gold"
      />
      {cap && (
        <Text variant="caption" tone="muted">
          {t(`capWhy.${cap}`, {
            daily: DAILY_ACTION_CAP,
            hourly: HOURLY_VISIT_CAP,
            hours,
          })}
        </Text>
      )}
    </Card>
  );
}
