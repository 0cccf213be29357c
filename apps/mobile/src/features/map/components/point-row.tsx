import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NearbyPoint } from '@/api/points/use-nearest-points';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { showRetryToast } from '@/lib/toast';

import { directionsUrl } from '../directions';

export function PointRow({
  point,
  showsMaterials,
}: {
  point: NearbyPoint;
  showsMaterials: boolean;
}): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const metres = Math.round(point.distanceM);
  const materials = point.materials
    .map((code) => t(`common:materials.${code}`))
    .join(', ');
  const details = [
    metres < 1000
      ? t('metres', { distance: metres })
      : t('kilometres', { distance: Math.round(metres / 100) / 10 }),
    point.status === 'unconfirmed' && t('unconfirmed'),
    showsMaterials && (materials || t('unknownMaterials')),
  ];
  function navigate(): void {
    Linking.openURL(directionsUrl(point)).catch(() =>
      showRetryToast(t('noMapsApp'), navigate)
    );
  }
  return (
    <ListRow
      title={point.name}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <Button
          label={t('navigate')}
          aria-label={t('navigateTo', { name: point.name })}
          variant="secondary"
          size="small"
          onPress={navigate}
        />
      }
    />
  );
}
