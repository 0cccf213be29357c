import { isPass, replayRound } from '@recycling/core/games/round';
import type { Deal, Move } from '@recycling/core/games/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { Confetti } from '@/components/ui/confetti';
import { CountUp } from '@/components/ui/count-up';
import { FadeIn } from '@/components/ui/fade-in';
import { ItemPicture } from '@/components/ui/item-picture';
import { RowGroup } from '@/components/ui/row-group';
import { Scene } from '@/components/ui/scenes/scene';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { goBack } from '@/lib/navigation';

import { explainAt } from '../explain';
import type { GameSession } from '../use-game-session';
import { ClaimParagraph } from './claim-paragraph';
import { PayoutCard } from './payout-card';

const STAR_SHARES = [0.3, 0.7, 1];
const CHEERS = ['none', 'one', 'two', 'three'] as const;

type Props = {
  session: GameSession;
  deal: Deal;
  moves: Move[];
  children?: ReactNode;
};

export function RoundResult({
  session,
  deal,
  moves,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('learn');
  const outcome = replayRound(deal, moves);
  const { score, correct, total, bestStreak, verdicts } = outcome;
  const stars = STAR_SHARES.filter((share) => correct / total >= share).length;
  const isMission = deal.type === 'quiz' && deal.passMark !== null;
  const passed = isPass(deal, outcome);
  const isWin = isMission ? passed : stars >= 2;
  const play = session.scoring.data;
  const mistakes = verdicts.flatMap(({ index, isCorrect }) =>
    isCorrect ? [] : (explainAt(deal, index) ?? [])
  );
  const title = isMission
    ? t(passed ? 'result.passed' : 'result.notPassed')
    : t(`result.stars.${CHEERS[stars] ?? 'none'}`);
  const footer = (
    <View className="flex-row gap-2">
      <Button
        className="flex-1 px-2"
        variant={isMission && passed ? 'secondary' : 'primary'}
        label={t(isMission ? 'result.reread' : 'result.again')}
        onPress={session.leave}
      />
      <Button
        className="flex-1 px-2"
        variant={isMission && passed ? 'primary' : 'secondary'}
        label={t('result.done')}
        onPress={() => goBack('/learn')}
      />
    </View>
  );

  return (
    <View className="flex-1">
      <Screen title={title} back="/learn" footer={footer}>
        <Card className="p-0">
          <Scene name={isWin ? 'trophy' : 'sprout'} height={160} />
          <View className="items-center gap-1 p-4">
            <View
              accessible
              role="img"
              aria-label={t('result.starCount', { stars })}
              className="flex-row gap-2"
            >
              {STAR_SHARES.map((share, at) => (
                <FadeIn key={share} order={2 + at * 2} rise={-24}>
                  <Star
                    size={36}
                    color={at < stars ? colors.gold.DEFAULT : colors.line}
                    fill={at < stars ? colors.gold.DEFAULT : 'none'}
                  />
                </FadeIn>
              ))}
            </View>
            <CountUp value={score} tone="teal" />
            <Text variant="eyebrow" tone={play?.isBest ? 'gold' : 'muted'}>
              {t(play?.isBest ? 'result.newBest' : 'result.score')}
            </Text>
            <Text>{t('result.tally', { correct, total, bestStreak })}</Text>
          </View>
        </Card>
        <PayoutCard session={session} />
        {children}
        {mistakes.length > 0 && (
          <Section title={t('result.mistakes')}>
            <RowGroup>
              {mistakes.map(({ itemId, subject, answer, reason }, at) => (
                <View key={at} className="flex-row gap-3 py-3">
                  {itemId && <ItemPicture itemId={itemId} size={44} />}
                  <View className="flex-1 gap-0.5">
                    <Text variant="strong">{subject}</Text>
                    <Text variant="label" tone="leaf">
                      {answer}
                    </Text>
                    <ClaimParagraph claim={reason} />
                  </View>
                </View>
              ))}
            </RowGroup>
          </Section>
        )}
      </Screen>
      {(isWin || (play?.points ?? 0) > 0) && <Confetti />}
    </View>
  );
}
