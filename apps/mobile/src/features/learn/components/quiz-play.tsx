import {
  QUICKEST_ANSWER_MS,
  replayQuiz,
  streakBonus,
} from '@recycling/core/games/quiz';
import type { Move, Question, Quiz } from '@recycling/core/games/schemas';
import Flame from 'lucide-react-native/icons/flame';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { CountUp } from '@/components/ui/count-up';
import { FadeIn } from '@/components/ui/fade-in';
import { Text } from '@/components/ui/text';

import { explainQuestion, itemName } from '../explain';
import { usePacedMoves } from '../use-paced-moves';
import { AnswerFeedback } from './answer-feedback';
import { PictureStage } from './picture-stage';
import { QuizOption } from './quiz-option';
import { RoundScreen } from './round-screen';

function Prompt({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation('learn', { keyPrefix: 'quiz' });
  if (question.type === 'fact')
    return (
      <Card className="py-6">
        <Text variant="heading">{question.prompt}</Text>
      </Card>
    );
  return (
    <Card className="p-0">
      <PictureStage itemIds={[question.itemId]} height={124} size={100} />
      {question.isReview && (
        <View className="absolute left-2 top-2">
          <Badge icon={Repeat} label={t('review')} />
        </View>
      )}
      <View className="items-center px-4 py-2">
        <Text variant="heading" className="text-center">
          {itemName(question.itemId)}
        </Text>
        <Text tone="muted" className="text-center">
          {question.place
            ? t('whereIn', { place: question.place })
            : t('whereGeneric')}
        </Text>
      </View>
    </Card>
  );
}

type Props = {
  title: string;
  quiz: Quiz;
  onFinish: (moves: Move[]) => void;
  onLeave: () => void;
};

export function QuizPlay({
  title,
  quiz,
  onFinish,
  onLeave,
}: Props): ReactElement | null {
  const { t } = useTranslation('learn');
  const { moves, isReady, answer } = usePacedMoves(QUICKEST_ANSWER_MS);
  const [at, setAt] = useState(0);
  const { score, streak, verdicts, isOver, total } = replayQuiz(quiz, moves);
  const question = quiz.questions[at];
  const verdict = verdicts[at];
  if (!question) return null;

  const markOf = (choice: number): 'right' | 'wrong' | undefined => {
    if (!verdict) return undefined;
    if (choice === question.answer) return 'right';
    return choice === verdict.choice ? 'wrong' : undefined;
  };
  const footer = verdict && (
    <>
      <AnswerFeedback
        verdict={verdict}
        explanation={explainQuestion(question)}
      />
      <Button
        label={t(isOver ? 'seeResult' : 'next')}
        onPress={() => (isOver ? onFinish(moves) : setAt(at + 1))}
      />
    </>
  );
  return (
    <RoundScreen
      title={title}
      onLeave={onLeave}
      right={<CountUp value={score} tone="teal" />}
      footer={footer}
    >
      <View className="gap-1.5">
        <View aria-hidden className="flex-row gap-1">
          {quiz.questions.map((_, index) => {
            const given = verdicts[index];
            const open = index === at ? 'bg-cream' : 'bg-line';
            return (
              <View
                key={index}
                className={`h-2 flex-1 rounded-full ${given ? (given.isCorrect ? 'bg-leaf' : 'bg-danger') : open}`}
              />
            );
          })}
        </View>
        <View className="min-h-7 flex-row items-center justify-between">
          <Text variant="label" tone="muted">
            {t(
              quiz.passMark === null ? 'quiz.position' : 'quiz.positionAndMark',
              { at: at + 1, total, mark: quiz.passMark }
            )}
          </Text>
          {streak > 1 && (
            <Badge
              icon={Flame}
              color={colors.gold.DEFAULT}
              label={t('quiz.streak', { streak, bonus: streakBonus(streak) })}
            />
          )}
        </View>
      </View>
      <FadeIn key={at} style={{ gap: 8 }}>
        <Prompt question={question} />
        {question.options.map((option, choice) => (
          <QuizOption
            key={choice}
            option={option}
            mark={markOf(choice)}
            disabled={verdict !== undefined || !isReady}
            onPress={() => answer(choice)}
          />
        ))}
      </FadeIn>
    </RoundScreen>
  );
}
