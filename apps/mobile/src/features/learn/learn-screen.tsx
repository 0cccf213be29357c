import { reviewsDue } from '@recycling/core/games/memory';
import { MINI_GAMES } from '@recycling/core/games/mini-games';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Repeat from 'lucide-react-native/icons/repeat';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGames } from '@/api/games/use-games';
import { useCountry } from '@/api/me/use-country';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { FadeIn } from '@/components/ui/fade-in';
import { Notice } from '@/components/ui/notice';
import { PillSwitch } from '@/components/ui/pill-switch';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { hoursUntilReset } from '@/lib/reset-time';

import { MasteryList } from './components/mastery-list';
import { MissionPath } from './components/mission-path';
import { GAME_PICTURES, PictureStage } from './components/picture-stage';
import { PracticeNotice } from './components/stakes';
import { useProgress } from './use-progress';

export function LearnScreen(): ReactElement {
  const { t } = useTranslation('learn');
  const { access, isKnown, listings, memories } = useProgress();
  const games = useGames();
  const country = useCountry();
  const [tab, setTab] = useState<'missions' | 'mastery'>('missions');
  const due = reviewsDue(memories, country, new Date());
  const left = listings.reduce(
    (sum, { pointsAvailable }) => sum + pointsAvailable,
    0
  );
  const pays = access === 'member' && isKnown;

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} back="/">
      {access === 'member' ? (
        <QueryState query={games} compact>
          {() => (
            <Notice
              icon={Coins}
              body={t(left > 0 ? 'today.left' : 'today.none', {
                points: left,
                hours: hoursUntilReset(),
              })}
            />
          )}
        </QueryState>
      ) : (
        <PracticeNotice access={access} />
      )}
      <View className="flex-row gap-4">
        {MINI_GAMES.map(({ id }, order) => {
          const { bestScore = 0, pointsAvailable = 0 } =
            listings.find((listing) => listing.id === id) ?? {};
          return (
            <FadeIn key={id} order={order} style={{ flex: 1 }}>
              <Card
                className="grow p-0"
                onPress={() => router.push(`/learn/game/${id}`)}
              >
                <PictureStage
                  itemIds={GAME_PICTURES[id]}
                  height={104}
                  size={44}
                />
                <View className="gap-1.5 p-3">
                  <Text variant="heading">{t(`games.${id}.title`)}</Text>
                  <Text variant="caption" tone="muted">
                    {t(`games.${id}.tagline`)}
                  </Text>
                  {pays && (
                    <Badge
                      icon={Coins}
                      color={
                        pointsAvailable > 0 ? colors.gold.DEFAULT : colors.muted
                      }
                      label={
                        pointsAvailable > 0
                          ? t('upTo', { points: pointsAvailable })
                          : t('paidToday')
                      }
                    />
                  )}
                  {bestScore > 0 && (
                    <Badge
                      icon={Trophy}
                      label={t('best', { score: bestScore })}
                    />
                  )}
                </View>
              </Card>
            </FadeIn>
          );
        })}
      </View>
      {due > 0 && (
        <Notice icon={Repeat} body={t('reviewsDue', { count: due })} />
      )}
      <PillSwitch
        label={t('tabs.label')}
        value={tab}
        onChange={setTab}
        options={[
          { value: 'missions', label: t('tabs.missions') },
          { value: 'mastery', label: t('tabs.mastery') },
        ]}
      />
      {tab === 'missions' ? (
        <MissionPath listings={listings} pays={pays} />
      ) : (
        <MasteryList memories={memories} country={country} />
      )}
    </Screen>
  );
}
