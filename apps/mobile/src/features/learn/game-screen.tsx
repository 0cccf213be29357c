import {
  BIN_DROP,
  MINI_GAMES,
  type MiniGameId,
} from '@recycling/core/games/mini-games';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useReducedMotion } from '@/lib/motion';

import { GAME_PICTURES, PictureStage } from './components/picture-stage';
import { QuizPlay } from './components/quiz-play';
import { RoundResult } from './components/round-result';
import { Stakes, StartButtons } from './components/stakes';
import { TimedDrop } from './drop/timed-drop';
import { UntimedDrop } from './drop/untimed-drop';
import { useGameSession } from './use-game-session';

function useScreenReader(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and react-native-web always answers yes.
    if (Platform.OS !== 'web')
      void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
  }, []);
  return isOn;
}

function Game({ id }: { id: MiniGameId }): ReactElement {
  const { t } = useTranslation('learn');
  const session = useGameSession(id);
  const isStill = useReducedMotion();
  const hasScreenReader = useScreenReader();
  const [chosenUntimed, setUntimed] = useState<boolean>();
  const untimed = chosenUntimed ?? (isStill || hasScreenReader);
  const { round, finish, leave } = session;
  const title = t(`games.${id}.title`);

  if (round?.moves)
    return (
      <RoundResult session={session} deal={round.deal} moves={round.moves} />
    );
  if (round?.deal.type === 'quiz')
    return (
      <QuizPlay
        title={title}
        quiz={round.deal}
        onFinish={finish}
        onLeave={leave}
      />
    );
  if (round?.deal.type === 'drop') {
    const Play = round.deal.timed ? TimedDrop : UntimedDrop;
    return <Play drop={round.deal} onFinish={finish} onLeave={leave} />;
  }
  return (
    <Screen
      title={title}
      back="/learn"
      footer={
        <StartButtons
          session={session}
          label={t('start.play')}
          untimed={untimed}
        />
      }
    >
      <Card className="p-0">
        <PictureStage itemIds={GAME_PICTURES[id]} height={168} size={80} />
        <View className="gap-2 p-4">
          {(['first', 'second', 'third'] as const).map((rule) => (
            <Text key={rule}>{t(`games.${id}.${rule}`)}</Text>
          ))}
          {session.bestScore > 0 && (
            <Badge
              icon={Trophy}
              label={t('best', { score: session.bestScore })}
            />
          )}
        </View>
      </Card>
      <Stakes session={session} kind="game" />
      {id === BIN_DROP && (
        <RowGroup>
          <SwitchRow
            title={t('drop.untimed')}
            subtitle={t('drop.untimedHint')}
            value={untimed}
            onChange={setUntimed}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

export function GameScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const game = MINI_GAMES.find(({ id }) => id === params.id);
  return game ? (
    <Game key={game.id} id={game.id} />
  ) : (
    <Redirect href="/learn" />
  );
}
