import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from './colors';

const PIECE_COLORS = [
  colors.gold.DEFAULT,
  colors.orange.DEFAULT,
  colors.teal.DEFAULT,
  colors.leaf.DEFAULT,
  colors.cream,
];
const PIECES = Array.from({ length: 40 }, (_, index) => index);
const GOLDEN_ANGLE = 2.39996;

function Piece({
  index,
  time,
}: {
  index: number;
  time: SharedValue<number>;
}): ReactElement {
  const flight = useAnimatedStyle(() => {
    const t = time.get();
    const reach = (70 + ((index * 37) % 150)) * (1 - (1 - t) ** 5);
    return {
      opacity: Math.min(1, t * 20, (1 - t) * 4),
      transform: [
        { translateX: Math.cos(index * GOLDEN_ANGLE) * reach },
        { translateY: Math.sin(index * GOLDEN_ANGLE) * reach + 420 * t * t },
        { rotate: `${index * 50 + t * (index % 2 ? 720 : -540)}deg` },
      ],
    };
  });
  const look = {
    width: index % 3 ? 7 : 9,
    height: index % 3 ? 13 : 9,
    borderRadius: index % 3 ? 2 : 5,
    backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
  };
  return (
    <Animated.View
      style={[{ position: 'absolute', top: '22%', left: '50%' }, look, flight]}
    />
  );
}

/** One burst over its parent, when it mounts. */
export function Confetti(): ReactElement | null {
  const time = useSharedValue(0);
  useEffect(() => {
    time.set(withTiming(1, { duration: 2600, easing: Easing.linear }));
  }, [time]);
  if (useReducedMotion()) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
    >
      {PIECES.map((index) => (
        <Piece key={index} index={index} time={time} />
      ))}
    </View>
  );
}
