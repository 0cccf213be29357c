import type { ReactElement } from 'react';
import { Animated, Easing, View } from 'react-native';

import { useEntrance, useReducedMotion } from '@/lib/motion';

import { colors } from './colors';

const PIECE_COLORS = [
  colors.gold.DEFAULT,
  colors.orange.DEFAULT,
  colors.teal.DEFAULT,
  colors.leaf.DEFAULT,
  colors.cream,
];
const PIECES = Array.from({ length: 40 }, (_, index) => index);
const MOMENTS = Array.from({ length: 21 }, (_, index) => index / 20);
const GOLDEN_ANGLE = 2.39996;

function Piece({
  index,
  time,
}: {
  index: number;
  time: Animated.Value;
}): ReactElement {
  const along = (
    path: (moment: number) => number
  ): Animated.AnimatedInterpolation<number> =>
    time.interpolate({ inputRange: MOMENTS, outputRange: MOMENTS.map(path) });
  const reach = (moment: number): number =>
    (70 + ((index * 37) % 150)) * (1 - (1 - moment) ** 5);
  const isRound = index % 3 === 0;
  return (
    <Animated.View
      style={{
        position: 'absolute',
        top: '22%',
        left: '50%',
        width: isRound ? 9 : 7,
        height: isRound ? 9 : 13,
        borderRadius: isRound ? 5 : 2,
        backgroundColor: PIECE_COLORS[index % PIECE_COLORS.length],
        opacity: along((moment) => Math.min(1, moment * 20, (1 - moment) * 4)),
        transform: [
          {
            translateX: along(
              (moment) => Math.cos(index * GOLDEN_ANGLE) * reach(moment)
            ),
          },
          {
            translateY: along(
              (moment) =>
                Math.sin(index * GOLDEN_ANGLE) * reach(moment) +
                420 * moment ** 2
            ),
          },
          {
            rotate: time.interpolate({
              inputRange: [0, 1],
              outputRange: [
                `${index * 50}deg`,
                `${index * 50 + (index % 2 ? 720 : -540)}deg`,
              ],
            }),
          },
        ],
      }}
    />
  );
}

/** One burst over its parent, when it mounts. */
export function Confetti(): ReactElement | null {
  const time = useEntrance({ duration: 2600, easing: Easing.linear });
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
