import type { Impact } from '@recycling/core/impact/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { MaterialIcon } from '@/components/ui/material-icon';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

import { useAmountsText } from '../use-amounts-text';

export function MaterialBreakdown({
  byMaterial,
}: Pick<Impact, 'byMaterial'>): ReactElement {
  const { t } = useTranslation(['impact', 'common']);
  const textOf = useAmountsText();
  return (
    <RowGroup>
      {byMaterial.map(({ code, ...amounts }) => (
        <ListRow
          key={code}
          title={t(`common:materials.${code}`)}
          subtitle={t('materials.detail', {
            count: amounts.items,
            co2e: textOf(amounts).co2eKg,
          })}
          left={<MaterialIcon material={code} />}
          right={
            <Text variant="strong" tone="teal">
              {textOf(amounts).weightKg}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
