import { DROP_DURATION_MS } from '@recycling/core/games/drop';
import { usePreventRemove } from 'expo-router/react-navigation';
import Pause from 'lucide-react-native/icons/pause';
import {
  lazy,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Scene } from '@/components/ui/scenes/scene';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { haptics } from '@/lib/haptics';

import { explainAt, itemName } from '../explain';
import { BinRow } from './bin-row';
import { DropStatus } from './drop-status';
import type { DropPlayProps } from './untimed-drop';
import { useKeys } from './use-keys';
import { useTimedDrop } from './use-timed-drop';

const DropField = lazy(async () => ({
  default: (await import('@/features/gestures/views')).DropField,
}));

const EXIT_MS = 700;
const CLOSING_MS = 1000;

function SecondsLeft({ readClock }: { readClock: () => number }): ReactElement {
  const { t } = useTranslation('learn');
  const [seconds, setSeconds] = useState(DROP_DURATION_MS / 1000);
  useEffect(() => {
    const timer = setInterval(
      () =>
        setSeconds(
          Math.max(0, Math.ceil((DROP_DURATION_MS - readClock()) / 1000))
        ),
      200
    );
    return () => clearInterval(timer);
  }, [readClock]);
  return (
    <Text
      role="timer"
      variant="strong"
      tone={seconds <= 10 ? 'danger' : 'cream'}
      className="min-w-11 text-right"
    >
      {t('drop.seconds', { seconds })}
    </Text>
  );
}

export function TimedDrop({
  drop,
  onFinish,
  onLeave,
}: DropPlayProps): ReactElement {
  const { t } = useTranslation('learn');
  const {
    outcome,
    moves,
    nowMs,
    countdown,
    isRunning,
    readClock,
    sort,
    pause,
    resume,
  } = useTimedDrop(drop);
  const [picked, setPicked] = useState<number>();
  usePreventRemove(true, pause);

  const shown = drop.items.flatMap((item, index) => {
    const verdict = outcome.verdicts.find((given) => given.index === index);
    const goneMs =
      (moves.find((move) => move.index === index)?.atMs ?? item.lostMs) +
      EXIT_MS;
    return item.appearsMs <= nowMs && nowMs < goneMs
      ? [
          {
            index,
            item,
            name: itemName(item.itemId),
            choice: verdict?.choice,
            gained: verdict?.gained ?? 0,
          },
        ]
      : [];
  });
  const falling = shown.filter(({ choice }) => choice === undefined);
  const target = (falling.find(({ index }) => index === picked) ?? falling[0])
    ?.index;
  const latestTarget = useRef(target);
  useLayoutEffect(() => {
    latestTarget.current = target;
  }, [target]);
  const sortTarget = useCallback(
    (choice: number) =>
      latestTarget.current !== undefined && sort(latestTarget.current, choice),
    [sort]
  );

  useKeys((key) => {
    if (key === 'p' || key === 'escape')
      (countdown === null ? resume : pause)();
    else if (drop.bins[Number(key) - 1]) sortTarget(Number(key) - 1);
  });

  const { index: lastIndex, isCorrect } = outcome.verdicts.at(-1) ?? {};
  useEffect(() => {
    if (lastIndex !== undefined) haptics[isCorrect ? 'tap' : 'warning']();
  }, [lastIndex, isCorrect]);
  const mistake =
    lastIndex !== undefined && !isCorrect
      ? explainAt(drop, lastIndex)
      : undefined;

  const finish = useEffectEvent(() => onFinish(moves));
  useEffect(() => {
    if (!outcome.isOver) return;
    const timer = setTimeout(() => finish(), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [outcome.isOver]);

  return (
    <Screen scroll={false} padded={false}>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <DropStatus
          score={outcome.score}
          streak={outcome.streak}
          lives={outcome.lives}
        />
        <SecondsLeft readClock={readClock} />
        <IconButton icon={Pause} label={t('drop.pause')} onPress={pause} />
      </View>
      <View className="flex-1">
        <DropField
          items={shown}
          binCount={drop.bins.length}
          target={target}
          isRunning={isRunning}
          readClock={readClock}
          onSort={sort}
          onPick={setPicked}
          backdrop={<Scene name="valley" />}
        >
          <BinRow bins={drop.bins} onPress={sortTarget} />
        </DropField>
        {mistake && (
          <View
            role="alert"
            className="pointer-events-none absolute inset-x-4 top-3 rounded-2xl bg-night-bottom/90 p-2"
          >
            <Text variant="label" tone="danger" className="text-center">
              {t('drop.goesIn', { item: mistake.subject, bin: mistake.answer })}
            </Text>
          </View>
        )}
        {(outcome.isOver || Boolean(countdown)) && (
          <View className="pointer-events-none absolute inset-0 items-center justify-center pb-32">
            <Text
              variant="title"
              tone="gold"
              className={outcome.isOver ? '' : 'text-[96px] leading-[116px]'}
            >
              {outcome.isOver
                ? t(outcome.lives > 0 ? 'drop.finished' : 'drop.outOfLives')
                : countdown}
            </Text>
          </View>
        )}
        {countdown === null && !outcome.isOver && (
          <View className="absolute inset-0 justify-center gap-3 bg-night-top p-8">
            <Text variant="title" className="text-center">
              {t('drop.paused')}
            </Text>
            <Button label={t('drop.resume')} onPress={resume} />
            <Button
              variant="secondary"
              label={t('leave.confirm')}
              onPress={onLeave}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
