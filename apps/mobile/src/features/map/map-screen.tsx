import type { MaterialCode } from '@recycling/core/materials/codes';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialPicker } from '@/components/ui/material-picker';
import { Screen } from '@/components/ui/screen';

import { NearbyPoints } from './components/nearby-points';

export function MapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const [material, setMaterial] = useState<MaterialCode>();
  const queryClient = useQueryClient();
  // The tab stays mounted while its user walks on.
  useFocusEffect(
    useCallback(() => {
      for (const resource of ['location', 'points'])
        void queryClient.invalidateQueries({ queryKey: [resource] });
    }, [queryClient])
  );
  return (
    <Screen title={t('common:tabs.map')} subtitle={t('subtitle')}>
      <MaterialPicker
        selected={material ? [material] : []}
        onPress={(pressed) =>
          setMaterial(pressed === material ? undefined : pressed)
        }
      />
      <NearbyPoints material={material} />
    </Screen>
  );
}
