import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { useReducedMotion } from '@/lib/motion';

import { colors } from './colors';

const GRADIENTS = {
  teal: [colors.teal.DEFAULT, colors.teal.light],
  leaf: [colors.teal.DEFAULT, colors.leaf.DEFAULT],
  gold: [colors.gold.deep, colors.gold.DEFAULT],
  orange: [colors.orange.DEFAULT, colors.gold.DEFAULT],
} as const;

type Props = {
  /** From 0 to 1. */
  value: number;
  label: string;
  tone?: keyof typeof GRADIENTS;
  height?: number;
};

export function ProgressBar({
  value,
  label,
  tone = 'teal',
  height = 8,
}: Props): ReactElement {
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  const isStill = useReducedMotion();
  const [filled] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isStill) filled.setValue(percent);
    else
      Animated.timing(filled, {
        toValue: percent,
        useNativeDriver: false,
      }).start();
  }, [filled, isStill, percent]);
  const width = filled.interpolate({
    inputRange: [0, 100],
    outputRange: ['0%', '100%'],
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-night-bottom/60"
    >
      <Animated.View style={{ width }}>
        <LinearGradient
          colors={GRADIENTS[tone]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ height, borderRadius: height }}
        />
      </Animated.View>
    </View>
  );
}
