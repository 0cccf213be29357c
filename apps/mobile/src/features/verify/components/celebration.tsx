import type { RecyclingAction } from '@recycling/core/actions/schemas';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/components/ui/colors';
import { Confetti } from '@/components/ui/confetti';
import { CountUp } from '@/components/ui/count-up';
import { FadeIn } from '@/components/ui/fade-in';

import { AwardCard } from './award-card';
import { OutcomeFrame } from './outcome-frame';

export function Celebration({
  action,
}: {
  action: RecyclingAction;
}): ReactElement {
  const { t } = useTranslation('verify', { keyPrefix: 'success' });
  const { points, quantity, itemName, award } = action;
  const gain = (count: number): string =>
    t('gain', { count: Math.round(count) });
  return (
    <View className="flex-1">
      <OutcomeFrame
        scene={points > 0 ? 'bins' : 'sprout'}
        title={t(points > 0 ? 'title' : 'cappedTitle')}
        subtitle={`${t('what', { quantity, itemName })} · ${t(`by.${action.method}`)}`}
        pill={
          <View className="flex-row items-center gap-2 rounded-full border-4 border-night-top bg-gold px-6 py-2">
            <Sparkles size={22} color={colors.ink} />
            <CountUp
              value={points}
              format={gain}
              tone="ink"
              className="text-[26px]"
            />
          </View>
        }
      >
        {award && (
          <FadeIn order={4}>
            <AwardCard award={award} quantity={quantity} />
          </FadeIn>
        )}
      </OutcomeFrame>
      {points > 0 && <Confetti />}
    </View>
  );
}
