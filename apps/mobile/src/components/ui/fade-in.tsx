import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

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
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    shown.set(
      withDelay(
        Math.min(order, LAST_STAGGERED) * STAGGER_MS,
        withTiming(1, { duration: 380, easing: Easing.out(Easing.cubic) })
      )
    );
  }, [order, shown]);
  const arrival = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View style={[style, arrival]}>{children}</Animated.View>;
}
