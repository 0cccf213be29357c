import type { ReactElement, ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useEntrance } from '@/lib/motion';

const STAGGER_MS = 80;
const LAST_STAGGERED = 8;

type Props = {
  children: ReactNode;
  /** Its turn among its siblings. */
  order?: number;
  rise?: number;
  style?: StyleProp<ViewStyle>;
};

export function FadeIn({
  children,
  order = 0,
  rise = 14,
  style,
}: Props): ReactElement {
  const shown = useEntrance({
    duration: 380,
    delay: Math.min(order, LAST_STAGGERED) * STAGGER_MS,
  });
  const translateY = shown.interpolate({
    inputRange: [0, 1],
    outputRange: [rise, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: shown, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}
