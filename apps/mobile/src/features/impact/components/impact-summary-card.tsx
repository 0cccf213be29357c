import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImpact } from '@/api/impact/use-impact';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';

import { useAmountsText } from '../use-amounts-text';
import { ImpactTotals } from './impact-totals';

export function ImpactSummaryCard(): ReactElement {
  const { t } = useTranslation('impact');
  const impact = useImpact();
  const textOf = useAmountsText();
  return (
    <QueryState query={impact} compact>
      {({ totals }) => (
        <Card
          className="gap-3"
          aria-label={t('summary', { amounts: textOf(totals).sentence })}
          onPress={() => router.push('/impact')}
        >
          <View className="flex-row items-center justify-between">
            <Text variant="strong">{t('title')}</Text>
            <ChevronRight size={20} color={colors.muted} />
          </View>
          <ImpactTotals totals={totals} />
        </Card>
      )}
    </QueryState>
  );
}
