import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextProps } from 'react-native';

import { useReducedMotion } from '@/lib/motion';

import { Text, type TextLook } from './text';

const DURATION_MS = 800;

type Props = TextProps &
  TextLook & { value: number; format?: (value: number) => string };

const whole = (value: number): string => Math.round(value).toLocaleString();

/** A figure that counts from what it last showed. Screen readers get the final value at once. */
export function CountUp({
  value,
  format = whole,
  ...props
}: Props): ReactElement {
  const isStill = useReducedMotion();
  const [shown, setShown] = useState(0);
  const latest = useRef(0);

  useEffect(() => {
    if (isStill) return;
    const from = latest.current;
    const startedAt = Date.now();
    let frame = requestAnimationFrame(function step() {
      const left = Math.max(0, 1 - (Date.now() - startedAt) / DURATION_MS);
      latest.current = value - (value - from) * left ** 3;
      setShown(latest.current);
      if (left > 0) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [value, isStill]);

  return (
    <Text variant="figure" aria-label={format(value)} {...props}>
      {format(isStill ? value : shown)}
    </Text>
  );
}
