import { LAST_CHANCE_MS } from '@recycling/core/games/drop';
import type { FallingItem } from '@recycling/core/games/schemas';
import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ItemPicture } from '@/components/ui/item-picture';
import { Text } from '@/components/ui/text';

const WIDTH = 118;
const HEIGHT = 112;
const FLICK_SPEED = 600;

export type Piece = {
  index: number;
  item: FallingItem;
  name: string;
  /** The bin that it went to; null if it was lost, and undefined while it falls. */
  choice: number | null | undefined;
  gained: number;
};

/** The area above the bins. */
type Field = {
  width: number;
  height: number;
  binCount: number;
  clock: SharedValue<number>;
  aimedAt: SharedValue<number>;
};
type Point = { x: number; y: number };

function fallingAt(
  { lane, appearsMs, lostMs }: FallingItem,
  field: Field,
  nowMs: number
): Point {
  'worklet';
  const fallen = Math.min(
    1,
    Math.max(0, (nowMs - appearsMs) / (lostMs - LAST_CHANCE_MS - appearsMs))
  );
  return {
    x: 6 + lane * (field.width - WIDTH - 12),
    y: fallen * (field.height - HEIGHT),
  };
}

/** The bin that a piece is over, or is flying towards; -1 for none. */
function binReached(at: Point, velocity: Point, field: Field): number {
  'worklet';
  const gap = field.height - (at.y + HEIGHT * 0.75);
  if (gap > 0 && velocity.y < FLICK_SPEED) return -1;
  const x = at.x + WIDTH / 2 + (gap > 0 ? (gap * velocity.x) / velocity.y : 0);
  return Math.min(
    field.binCount - 1,
    Math.max(0, Math.floor((x / field.width) * field.binCount))
  );
}

function blend(from: Point, to: Point, share: number): Point {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
  };
}

type Props = Piece & {
  field: Field;
  isTarget: boolean;
  onSort: (index: number, choice: number) => void;
  onPick: (index: number) => void;
};

export const FallingPiece = memo(function FallingPiece({
  index,
  item,
  name,
  choice,
  gained,
  field,
  isTarget,
  onSort,
  onPick,
}: Props): ReactElement {
  const hand = useSharedValue({ x: 0, y: 0 });
  const grip = useSharedValue(0);
  const exit = useSharedValue(0);
  const isSettled = choice !== undefined;
  const binX =
    typeof choice === 'number'
      ? ((choice + 0.5) * field.width) / field.binCount - WIDTH / 2
      : null;
  const { clock, aimedAt } = field;

  useEffect(() => {
    if (!isSettled) return;
    aimedAt.set(-1);
    exit.set(withTiming(1, { duration: 650 }));
  }, [aimedAt, exit, isSettled]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .minDistance(4)
      .onStart(({ translationX, translationY }) => {
        const from = fallingAt(item, field, clock.get());
        hand.set({ x: from.x + translationX, y: from.y + translationY });
        grip.set(1);
      })
      .onChange(({ changeX, changeY }) => {
        const at = { x: hand.get().x + changeX, y: hand.get().y + changeY };
        hand.set(at);
        aimedAt.set(binReached(at, { x: 0, y: 0 }, field));
      })
      .onEnd(({ velocityX, velocityY }, isReleased) => {
        const bin = isReleased
          ? binReached(hand.get(), { x: velocityX, y: velocityY }, field)
          : -1;
        if (bin >= 0) scheduleOnRN(onSort, index, bin);
        grip.set(
          withDelay(bin >= 0 ? 300 : 0, withTiming(0, { duration: 200 }))
        );
        aimedAt.set(-1);
      });
    return Gesture.Race(
      drag,
      Gesture.Tap().onEnd(() => scheduleOnRN(onPick, index))
    );
  }, [aimedAt, clock, field, grip, hand, index, item, onPick, onSort]);

  const motion = useAnimatedStyle(() => {
    const nowMs = clock.get();
    const gone = Math.min(1, exit.get() * 2.5);
    const held = blend(fallingAt(item, field, nowMs), hand.get(), grip.get());
    const { x, y } =
      binX === null
        ? held
        : blend(held, { x: binX, y: field.height - HEIGHT / 4 }, gone);
    const isUrgent = item.lostMs - nowMs < LAST_CHANCE_MS;
    return {
      opacity: Math.min(
        1 - gone ** 3,
        Math.max(0, (nowMs - item.appearsMs) / 200)
      ),
      transform: [
        { translateX: x },
        { translateY: y },
        { scale: (1 + grip.get() * 0.12) * (1 - gone * 0.7) },
        { rotate: `${Math.sin(nowMs / (isUrgent ? 35 : 500) + index) * 4}deg` },
      ],
    };
  });
  const reward = useAnimatedStyle(() => ({
    opacity: Math.min(1, (1 - exit.get()) * 4),
    transform: [{ translateY: -50 * exit.get() }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID={`falling-${index}`}
          aria-hidden={isSettled}
          style={[
            {
              position: 'absolute',
              top: 0,
              left: 0,
              width: WIDTH,
              height: HEIGHT,
              pointerEvents: isSettled ? 'none' : 'auto',
            },
            motion,
          ]}
        >
          <View className="items-center">
            <View
              className={`rounded-full border-[3px] bg-night-bottom/70 p-2 ${isTarget ? 'border-gold' : 'border-transparent'}`}
            >
              <ItemPicture itemId={item.itemId} size={56} />
            </View>
            <Text
              variant="label"
              numberOfLines={2}
              maxFontSizeMultiplier={1.1}
              className="select-none rounded-lg bg-night-bottom px-1.5 text-center text-[13px] leading-[16px]"
            >
              {name}
            </Text>
          </View>
        </Animated.View>
      </GestureDetector>
      {binX !== null && (
        <Animated.View
          style={[
            {
              position: 'absolute',
              left: binX,
              top: field.height - 44,
              width: WIDTH,
              pointerEvents: 'none',
            },
            reward,
          ]}
        >
          <Text
            variant="figure"
            tone={gained > 0 ? 'gold' : 'danger'}
            className="text-center"
          >
            {gained > 0 ? `+${gained}` : '✕'}
          </Text>
        </Animated.View>
      )}
    </>
  );
});
