import { adviceFor } from '@recycling/core/sorting/advice';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCountry } from '@/api/me/use-country';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { materialColors } from '@/components/ui/colors';
import { FadeIn } from '@/components/ui/fade-in';
import { MATERIAL_ICONS } from '@/components/ui/material-icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { LessonLink } from '@/features/learn/components/lesson-link';
import { NearestPointCard } from '@/features/map/components/nearest-point-card';
import { signInThen } from '@/store/after-sign-in';
import { type SortedItem, useCurrentItem } from '@/store/current-item';
import { useIsSignedIn } from '@/store/session';

import { claimText } from './claim-text';
import { BinCard } from './components/bin-card';
import { ItemFinder } from './components/item-finder';
import { ItemMedallion } from './components/item-medallion';
import { LeaveForHome } from './components/leave-for-home';
import { SmallPrint } from './components/small-print';
import { StepsCard } from './components/steps-card';
import { useCorrection } from './use-correction';

function ItemHeading({ item }: { item: SortedItem }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const correct = useCorrection();
  const { material } = item;
  return (
    <View className="flex-row items-center gap-4">
      <ItemMedallion item={item} size={112} />
      <View className="flex-1 items-start gap-1.5">
        <Text variant="title" className="text-[28px] leading-[33px]">
          {item.itemName}
        </Text>
        <Badge
          label={t(`common:materials.${material}`)}
          icon={MATERIAL_ICONS[material]}
          color={materialColors[material]}
        />
        <Button
          label={t('result.notRight')}
          variant="ghost"
          size="small"
          className="-my-2 -ml-4"
          onPress={() => setIsCorrecting(true)}
        />
      </View>
      <Sheet
        open={isCorrecting}
        onClose={() => setIsCorrecting(false)}
        title={t('result.whatIsIt')}
      >
        <ItemFinder
          likeliest={item.candidates?.filter(
            (candidate) => candidate.material !== material
          )}
          onChoose={(choice) => {
            correct(item, choice);
            setIsCorrecting(false);
          }}
        />
      </Sheet>
    </View>
  );
}

export function SortResultScreen(): ReactElement {
  const { t } = useTranslation('scan', { keyPrefix: 'result' });
  const item = useCurrentItem();
  const country = useCountry();
  const isSignedIn = useIsSignedIn();
  if (!item) return <LeaveForHome />;

  const advice = adviceFor({
    material: item.material,
    itemId: item.itemId,
    country,
  });
  return (
    <Screen
      back="/scan"
      title={t('title')}
      footer={
        <>
          <Button
            label={t('recycled')}
            icon={Check}
            onPress={() =>
              isSignedIn ? router.navigate('/verify') : signInThen('/verify')
            }
          />
          {!isSignedIn && (
            <Text variant="caption" tone="muted" className="text-center">
              {t('guestHint')}
            </Text>
          )}
        </>
      }
    >
      <FadeIn>
        <ItemHeading item={item} />
      </FadeIn>
      <FadeIn order={1} style={{ gap: 16 }}>
        {advice.warnings.length > 0 && (
          <Notice
            tone="warning"
            title={t('warning')}
            body={advice.warnings.map(claimText).join(' ')}
          />
        )}
        {advice.deposit && (
          <Notice
            icon={Coins}
            title={t('deposit')}
            body={claimText(advice.deposit)}
          />
        )}
        <BinCard advice={advice} />
      </FadeIn>
      <FadeIn order={2} style={{ gap: 16 }}>
        {advice.steps.length > 0 && <StepsCard steps={advice.steps} />}
        <NearestPointCard material={item.material} />
        <SmallPrint advice={advice} country={country} />
        <LessonLink material={item.material} />
      </FadeIn>
    </Screen>
  );
}
