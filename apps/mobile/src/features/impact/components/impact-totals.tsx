import type { Amounts } from '@recycling/core/impact/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { useAmountsText } from '../use-amounts-text';

export function ImpactTotals({ totals }: { totals: Amounts }): ReactElement {
  const { t } = useTranslation('impact');
  const text = useAmountsText()(totals);
  const figures = [
    {
      value: text.items,
      caption: t('items', { count: totals.items }),
      tone: 'cream',
    },
    { value: text.weightKg, caption: t('weightKg'), tone: 'teal' },
    { value: text.co2eKg, caption: t('co2eKg'), tone: 'leaf' },
  ] as const;
  return (
    <View
      accessible
      role="group"
      aria-label={text.sentence}
      className="flex-row gap-2"
    >
      {figures.map(({ value, caption, tone }) => (
        <View key={tone} className="flex-1 items-center">
          <Text
            variant="figure"
            tone={tone}
            className="text-center text-[24px] leading-[32px]"
          >
            {value}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}
