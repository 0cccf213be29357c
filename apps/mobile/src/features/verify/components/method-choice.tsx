import { fullAward, LOCATION_BONUS } from '@recycling/core/actions/award';
import { MAX_QUANTITY } from '@recycling/core/actions/schemas';
import { PRESENCE_RADIUS_M } from '@recycling/core/geo/presence';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FadeIn } from '@/components/ui/fade-in';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { ItemMedallion } from '@/features/scan/components/item-medallion';
import { openSystemSettings } from '@/lib/system-settings';
import type { SortedItem } from '@/store/current-item';

import { explainRejection } from '../explain-rejection';
import type { Verification } from '../use-verification';
import { MethodCard } from './method-card';

type Props = {
  item: SortedItem;
  verification: Verification;
  onOpenCamera: () => void;
};

export function MethodChoice({
  item,
  verification,
  onOpenCamera,
}: Props): ReactElement {
  const { t } = useTranslation(['verify', 'common']);
  const { stage, quantity, setQuantity, hasPhotoTries, byLocation } =
    verification;
  const isChecking = stage.name === 'checking';
  const refusedMethod = stage.name === 'refused' ? stage.method : null;
  const suggestsPhoto =
    hasPhotoTries &&
    (refusedMethod !== null || stage.name === 'location_denied');

  return (
    <Screen back="/sort-result" title={t('title')} subtitle={t('subtitle')}>
      <FadeIn>
        <Card className="flex-row items-center gap-3 p-3">
          <ItemMedallion item={item} size={60} />
          <View className="flex-1">
            <Text variant="strong">{item.itemName}</Text>
            <Text variant="caption" tone="muted">
              {t('howMany')}
            </Text>
          </View>
          <Stepper
            value={quantity}
            max={MAX_QUANTITY}
            disabled={isChecking}
            onChange={setQuantity}
          />
        </Card>
      </FadeIn>
      {stage.name === 'refused' && (
        <Notice
          tone="warning"
          title={t('refused.title')}
          body={explainRejection(stage.rejection, item.material)}
        />
      )}
      {stage.name === 'location_denied' && (
        <Notice
          tone="warning"
          title={t('refused.title')}
          body={t('location.denied')}
        >
          <Button
            label={t('common:openSettings')}
            variant="ghost"
            size="small"
            className="-mb-2 -ml-4 self-start"
            onPress={openSystemSettings}
          />
        </Notice>
      )}
      <FadeIn order={1}>
        <MethodCard
          icon={MapPin}
          title={t('location.title')}
          body={t('location.body', {
            radius: PRESENCE_RADIUS_M,
            bonus: LOCATION_BONUS,
          })}
          points={fullAward({ quantity, method: 'location' }).points}
        >
          <Button
            label={t('location.action')}
            variant={suggestsPhoto ? 'secondary' : 'primary'}
            loading={isChecking}
            onPress={() => void byLocation()}
          />
        </MethodCard>
      </FadeIn>
      {hasPhotoTries && (
        <FadeIn order={2}>
          <MethodCard
            icon={Camera}
            title={t('photo.title')}
            body={t('photo.body')}
            points={fullAward({ quantity, method: 'photo' }).points}
          >
            <Button
              label={t(
                refusedMethod === 'photo' ? 'photo.retry' : 'photo.action'
              )}
              variant={suggestsPhoto ? 'primary' : 'secondary'}
              disabled={isChecking}
              onPress={onOpenCamera}
            />
          </MethodCard>
        </FadeIn>
      )}
    </Screen>
  );
}
