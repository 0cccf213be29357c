import { DROP_DURATION_MS } from '@recycling/core/games/drop';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/components/ui/colors';

import { FallingPiece, type Piece } from './falling-piece';

type Props = {
  items: Piece[];
  binCount: number;
  /** The item that a tapped bin or a key sorts. */
  target: number | undefined;
  isRunning: boolean;
  readClock: () => number;
  onSort: (index: number, choice: number) => void;
  onPick: (index: number) => void;
  backdrop: ReactNode;
  /** The bins. */
  children: ReactNode;
};

/** Every position is a function of one clock that runs on the UI thread. */
export function DropField({
  items,
  binCount,
  target,
  isRunning,
  readClock,
  backdrop,
  children,
  ...handlers
}: Props): ReactElement {
  const clock = useSharedValue(0);
  const aimedAt = useSharedValue(-1);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const field = useMemo(
    () => ({
      width: size.width,
      height: size.height,
      binCount,
      clock,
      aimedAt,
    }),
    [size, binCount, clock, aimedAt]
  );

  useEffect(() => {
    if (!isRunning) return;
    const fromMs = readClock();
    clock.set(fromMs);
    clock.set(
      withTiming(DROP_DURATION_MS, {
        duration: DROP_DURATION_MS - fromMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      })
    );
    return () => cancelAnimation(clock);
  }, [clock, isRunning, readClock]);

  const binWidth = size.width / binCount;
  const glow = useAnimatedStyle(() => ({
    opacity: aimedAt.get() < 0 ? 0 : 1,
    transform: [{ translateX: Math.max(0, aimedAt.get()) * binWidth }],
  }));

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {backdrop}
        <View className="absolute inset-0 bg-night-top/40" />
      </View>
      <View className="border-t-2 border-line bg-night-bar">
        <Animated.View
          style={[
            {
              position: 'absolute',
              top: 0,
              bottom: 0,
              width: binWidth,
              backgroundColor: colors.teal.deep,
            },
            glow,
          ]}
        />
        {children}
      </View>
      {size.width > 0 &&
        items.map((piece) => (
          <FallingPiece
            key={piece.index}
            {...piece}
            {...handlers}
            field={field}
            isTarget={piece.index === target}
          />
        ))}
    </GestureHandlerRootView>
  );
}
