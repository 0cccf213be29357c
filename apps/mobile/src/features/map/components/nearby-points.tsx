import type { Position } from '@recycling/core/geo/position';
import type { MaterialCode } from '@recycling/core/materials/codes';
import { NEAREST_REACH_KM } from '@recycling/core/points/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNearestPoints } from '@/api/points/use-nearest-points';
import { EmptyState } from '@/components/ui/empty-state';
import { Loading, QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useLocation } from '@/lib/use-location';

import { PointRow } from './point-row';

type Props = {
  material?: MaterialCode;
  /** Only the nearest point and no illustration, for one part of a screen. */
  compact?: boolean;
};

function PointList({
  position,
  material,
  compact,
}: Props & { position: Position }): ReactElement {
  const { t } = useTranslation('map');
  const query = useNearestPoints({ position, material });
  return (
    <QueryState
      query={query}
      compact={compact}
      empty={{
        when: (points) => points.length === 0,
        title: t('none.title'),
        body: t('none.body', { reach: NEAREST_REACH_KM }),
        scene: compact ? undefined : 'signpost',
      }}
    >
      {(points) => (
        <>
          <RowGroup>
            {(compact ? points.slice(0, 1) : points).map((point) => (
              <PointRow
                key={point.id}
                point={point}
                showsMaterials={!compact}
              />
            ))}
          </RowGroup>
          <Text variant="caption" tone="muted">
            {t('credit')}
          </Text>
        </>
      )}
    </QueryState>
  );
}

/** The points around the user. The location prompt shows only after a press. */
export function NearbyPoints(props: Props): ReactElement {
  const { t } = useTranslation('map');
  const { status, fix, locate } = useLocation();
  if (fix) return <PointList {...props} position={fix} />;
  if (status === 'locating' || status === 'found') return <Loading />;
  return (
    <EmptyState
      scene={props.compact ? undefined : 'bins'}
      title={t('location.title')}
      body={t(`location.${status}`)}
      action={{ label: t('location.use'), onPress: () => void locate() }}
    />
  );
}
