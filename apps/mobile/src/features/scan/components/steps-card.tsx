import type { Claim } from '@recycling/core/sorting/claim';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { claimText } from '../claim-text';

export function StepsCard({ steps }: { steps: Claim[] }): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <Card className="gap-3">
      <Text variant="heading">{t('result.steps')}</Text>
      <View role="list" className="gap-2.5">
        {steps.map((step, index) => (
          <View key={step.text} role="listitem" className="flex-row gap-3">
            <View className="h-7 w-7 items-center justify-center rounded-full bg-teal">
              <Text
                variant="label"
                tone="ink"
                maxFontSizeMultiplier={1.2}
                className="font-heavy"
              >
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1 pt-0.5">{claimText(step)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
