import type { GameListing } from '@recycling/core/games/schemas';
import { CHAPTERS } from '@recycling/core/lessons/lessons';
import type { Lesson } from '@recycling/core/lessons/schema';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Badge } from '@/components/ui/badge';
import { colors } from '@/components/ui/colors';
import { ItemPicture } from '@/components/ui/item-picture';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

import { useBookmarks } from '../local-progress';

const STOP_SIZE = 72;
const SWAY = 44;
const TRAIL_HEIGHT = 28;

const indentAt = (at: number): number => (at % 2) * SWAY;

function Trail({
  to,
  isWalked,
}: {
  to: number;
  isWalked: boolean;
}): ReactElement {
  const [start, end] = [to - 1, to].map((at) => indentAt(at) + STOP_SIZE / 2);
  return (
    <Svg aria-hidden width={STOP_SIZE + SWAY} height={TRAIL_HEIGHT}>
      <Path
        d={`M${start} 2C${start} 18 ${end} 10 ${end} 26`}
        fill="none"
        stroke={isWalked ? colors.gold.DEFAULT : colors.line}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="1 9"
      />
    </Svg>
  );
}

type StopProps = {
  lesson: Lesson;
  passed: boolean;
  points: number;
  isNext: boolean;
  indent: number;
};

function Stop({
  lesson,
  passed,
  points,
  isNext,
  indent,
}: StopProps): ReactElement {
  const { t } = useTranslation('learn');
  const page = useBookmarks((pages) => pages[lesson.id] ?? 0);
  const ring = passed
    ? 'border-gold'
    : isNext
      ? 'border-orange'
      : 'border-line';
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 active:opacity-70"
      style={{ marginLeft: indent }}
      onPress={() => router.push(`/learn/mission/${lesson.id}`)}
    >
      <View
        className={`items-center justify-center rounded-full border-[3px] bg-card ${ring}`}
        style={{ width: STOP_SIZE, height: STOP_SIZE }}
      >
        <ItemPicture itemId={lesson.cards[0]?.pictures[0]} size={46} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{lesson.title}</Text>
        <Text variant="caption" tone="muted">
          {lesson.summary}
        </Text>
        <View className="flex-row flex-wrap gap-1">
          {passed && (
            <Badge
              icon={Check}
              color={colors.leaf.DEFAULT}
              label={t('path.passed')}
            />
          )}
          {isNext && (
            <Badge color={colors.orange.light} label={t('path.next')} />
          )}
          {page > 0 && (
            <Badge
              label={t('lesson.card', {
                page: page + 1,
                total: lesson.cards.length,
              })}
            />
          )}
          {points > 0 && (
            <Badge
              color={colors.gold.DEFAULT}
              label={t('plus', { count: points })}
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}

export function MissionPath({
  listings,
  pays,
}: {
  listings: GameListing[];
  pays: boolean;
}): ReactElement {
  const { t } = useTranslation('learn');
  const missions = listings.filter(({ kind }) => kind === 'mission');
  const done = missions.filter(({ passed }) => passed).length;
  const nextId = missions.find(({ passed }) => !passed)?.id;
  const summary = t('path.progress', { done, total: missions.length });
  return (
    <>
      <View className="gap-2">
        <Text variant="label" tone="muted">
          {summary}
        </Text>
        <ProgressBar
          value={done / missions.length}
          tone="gold"
          label={summary}
        />
      </View>
      {CHAPTERS.map(({ title, lessons }) => (
        <View key={title}>
          <Text variant="heading" className="mb-3">
            {title}
          </Text>
          {lessons.map((lesson, at) => {
            const { passed = false, pointsAvailable = 0 } =
              missions.find(({ id }) => id === lesson.id) ?? {};
            return (
              <View key={lesson.id}>
                {at > 0 && <Trail to={at} isWalked={passed} />}
                <Stop
                  lesson={lesson}
                  passed={passed}
                  points={pays ? pointsAvailable : 0}
                  isNext={lesson.id === nextId}
                  indent={indentAt(at)}
                />
              </View>
            );
          })}
        </View>
      ))}
    </>
  );
}
