import type { Impact } from '@recycling/core/impact/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Text } from '@/components/ui/text';

import { useAmountsText } from '../use-amounts-text';

const HEIGHT = 132;
const SHORTEST_BAR = 4;
const MEASURES = ['weightKg', 'co2eKg'] as const;
const FILLS = { weightKg: colors.teal.light, co2eKg: colors.leaf.DEFAULT };

function Bar({ share, fill }: { share: number; fill: string }): ReactElement {
  const height = share > 0 ? Math.max(SHORTEST_BAR, share * HEIGHT) : 0;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={4} fill={colors.well} />
      <Rect
        y={HEIGHT - height}
        width="100%"
        height={height}
        rx={4}
        fill={fill}
      />
    </Svg>
  );
}

export function WeeklyChart({ weeks }: Pick<Impact, 'weeks'>): ReactElement {
  const { t, i18n } = useTranslation('impact');
  const textOf = useAmountsText();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('weightKg');
  const peak = weeks.reduce((best, week) =>
    week[measure] > best[measure] ? week : best
  );
  const dateOf = (start: string): string =>
    new Date(start).toLocaleDateString(i18n.language, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
    });
  return (
    <Card className="gap-3">
      <PillSwitch
        label={t('chart.measure')}
        options={MEASURES.map((value) => ({ value, label: t(value) }))}
        value={measure}
        onChange={setMeasure}
      />
      <Text variant="label" tone="muted">
        {t('chart.peak', { amount: textOf(peak)[measure] })}
      </Text>
      <View className="flex-row gap-1.5">
        {weeks.map((week) => (
          <View
            key={week.start}
            accessible
            role="img"
            aria-label={t('chart.week', {
              date: dateOf(week.start),
              amounts: textOf(week).sentence,
            })}
            className="flex-1"
          >
            <Bar
              share={week[measure] / (peak[measure] || 1)}
              fill={FILLS[measure]}
            />
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption" tone="muted">
          {weeks[0] && dateOf(weeks[0].start)}
        </Text>
        <Text variant="caption" tone="muted">
          {t('chart.now')}
        </Text>
      </View>
    </Card>
  );
}
