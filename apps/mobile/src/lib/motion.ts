// Shared parts animate with React Native's own Animated: Reanimated would add 150 kB to the web's start-up.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { create } from 'zustand';

export const USES_NATIVE_DRIVER = Platform.OS !== 'web';

const usePreference = create(() => ({ isReduced: false }));
const remember = (isReduced: boolean): void =>
  usePreference.setState({ isReduced });

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

export function useReducedMotion(): boolean {
  return usePreference((state) => state.isReduced);
}

const EASE_OUT = Easing.out(Easing.cubic);

type Entrance = {
  duration: number;
  delay?: number;
  easing?: (time: number) => number;
};

/** Runs from 0 to 1 on mounting; with reduced motion it is 1 from the start. */
export function useEntrance({
  duration,
  delay = 0,
  easing = EASE_OUT,
}: Entrance): Animated.Value {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    if (isStill) return progress.setValue(1);
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration,
      delay,
      easing,
      useNativeDriver: USES_NATIVE_DRIVER,
    });
    entrance.start();
    return () => entrance.stop();
  }, [delay, duration, easing, isStill, progress]);
  return progress;
}
