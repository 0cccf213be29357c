import { formatMass } from '@recycling/core/impact/format';
import type { Impact } from '@recycling/core/impact/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

export function FactorList({ factors }: Pick<Impact, 'factors'>): ReactElement {
  const { t, i18n } = useTranslation(['impact', 'common']);
  return (
    <RowGroup>
      {factors.map(({ code, label, source, range, ...factor }) => (
        <View key={code} accessible className="gap-0.5 py-3">
          <Text variant="strong">{t(`common:materials.${code}`)}</Text>
          {label !== 'definition' && (
            <Text variant="caption">
              {t('method.factor', {
                weight: formatMass(factor.defaultItemKg, i18n.language),
                factor: factor.co2eFactorKgPerKg,
                ...range,
              })}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {label === 'definition' ? source : t(`method.${label}`, { source })}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}
