import type { MaterialCode } from '@recycling/core/materials/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';

import { NearbyPoints } from './nearby-points';

export function NearestPointCard({
  material,
}: {
  material: MaterialCode;
}): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Section title={t('nearest')}>
      <NearbyPoints material={material} compact />
    </Section>
  );
}
