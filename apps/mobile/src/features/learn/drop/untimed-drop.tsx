import { QUICKEST_REACTION_MS, replayDrop } from '@recycling/core/games/drop';
import type { Drop, Move } from '@recycling/core/games/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

import { AnswerFeedback } from '../components/answer-feedback';
import { PictureStage } from '../components/picture-stage';
import { RoundScreen } from '../components/round-screen';
import { explainAt, itemName } from '../explain';
import { usePacedMoves } from '../use-paced-moves';
import { BinRow } from './bin-row';
import { DropStatus } from './drop-status';
import { useKeys } from './use-keys';

export type DropPlayProps = {
  drop: Drop;
  onFinish: (moves: Move[]) => void;
  onLeave: () => void;
};

export function UntimedDrop({
  drop,
  onFinish,
  onLeave,
}: DropPlayProps): ReactElement {
  const { t } = useTranslation('learn');
  const { moves, isReady, answer } = usePacedMoves(QUICKEST_REACTION_MS);
  const { score, streak, lives, verdicts, isOver, total } = replayDrop(
    drop,
    moves
  );
  const item = isOver ? undefined : drop.items[moves.length];
  const verdict = verdicts.at(-1);
  const last = verdict && explainAt(drop, verdict.index);
  useKeys(
    (key) => item && drop.bins[Number(key) - 1] && answer(Number(key) - 1)
  );

  return (
    <RoundScreen
      title={t('games.bin-drop.title')}
      onLeave={onLeave}
      footer={
        item ? (
          <BinRow bins={drop.bins} disabled={!isReady} onPress={answer} />
        ) : (
          <Button label={t('seeResult')} onPress={() => onFinish(moves)} />
        )
      }
    >
      <View className="flex-row">
        <DropStatus score={score} streak={streak} lives={lives} />
      </View>
      {item && (
        <Card className="p-0">
          <PictureStage itemIds={[item.itemId]} height={170} size={124} />
          <View aria-live="polite" className="items-center p-3">
            <Text variant="heading">{itemName(item.itemId)}</Text>
            <Text tone="muted">
              {t('outOf', { done: moves.length + 1, total })}
            </Text>
          </View>
        </Card>
      )}
      {verdict && last && (
        <AnswerFeedback
          verdict={verdict}
          explanation={{
            ...last,
            answer: t('drop.goesIn', { item: last.subject, bin: last.answer }),
          }}
        />
      )}
    </RoundScreen>
  );
}
