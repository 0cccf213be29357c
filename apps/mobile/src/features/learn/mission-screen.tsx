import { lessonAbout, lessonById } from '@recycling/core/lessons/lessons';
import type { Lesson } from '@recycling/core/lessons/schema';
import { claim } from '@recycling/core/sorting/claim';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FadeIn } from '@/components/ui/fade-in';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import { ClaimParagraph } from './components/claim-paragraph';
import { LessonSources, RealLifeTask } from './components/lesson-extras';
import { PictureStage } from './components/picture-stage';
import { QuizPlay } from './components/quiz-play';
import { RoundResult } from './components/round-result';
import { Stakes, StartButtons } from './components/stakes';
import { useBookmarks } from './local-progress';
import { useGameSession } from './use-game-session';

function Mission({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation('learn');
  const session = useGameSession(lesson.id);
  const total = lesson.cards.length;
  const page = useBookmarks((pages) =>
    Math.min(pages[lesson.id] ?? 0, total - 1)
  );
  const turnTo = (next: number): void =>
    useBookmarks.setState({ [lesson.id]: next });
  const { round } = session;

  if (round?.moves) {
    return (
      <RoundResult session={session} deal={round.deal} moves={round.moves}>
        <RealLifeTask task={lesson.task} />
      </RoundResult>
    );
  }
  if (round?.deal.type === 'quiz') {
    const finish: typeof session.finish = (moves) => {
      session.finish(moves);
      turnTo(0);
    };
    return (
      <QuizPlay
        title={lesson.title}
        quiz={round.deal}
        onFinish={finish}
        onLeave={session.leave}
      />
    );
  }

  const card = lesson.cards[page];
  const isLast = page === total - 1;
  const position = t('lesson.card', { page: page + 1, total });
  const footer = (
    <>
      {isLast ? (
        <StartButtons session={session} label={t('start.quiz')} isMission />
      ) : (
        <Button label={t('next')} onPress={() => turnTo(page + 1)} />
      )}
      {page > 0 ? (
        <Button
          variant="ghost"
          size="small"
          label={t('lesson.previous')}
          onPress={() => turnTo(page - 1)}
        />
      ) : (
        <Button
          variant="ghost"
          size="small"
          label={t('lesson.skip')}
          onPress={() => turnTo(total - 1)}
        />
      )}
    </>
  );
  return (
    <Screen title={lesson.title} back="/learn" footer={footer}>
      <ProgressBar value={(page + 1) / total} label={position} />
      {card && (
        <FadeIn key={page}>
          <Card className="p-0">
            <PictureStage
              itemIds={card.pictures}
              height={220}
              size={card.pictures.length > 2 ? 96 : 124}
            />
            <View aria-live="polite" className="gap-2 p-5">
              <Text variant="eyebrow" tone="teal">
                {position}
              </Text>
              <Text variant="heading">{card.title}</Text>
              <ClaimParagraph claim={claim(card.body)} />
            </View>
          </Card>
        </FadeIn>
      )}
      {isLast && <Stakes session={session} kind="mission" />}
      {isLast && <LessonSources sources={lesson.sources} />}
    </Screen>
  );
}

/** The id may also be a material's code, which spares Sort Result from loading the lessons to link to one. */
export function MissionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const lesson = lessonById(id) ?? lessonAbout(id);
  return lesson ? (
    <Mission key={lesson.id} lesson={lesson} />
  ) : (
    <Redirect href="/learn" />
  );
}
