import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import { FadeIn } from './fade-in';

/** Scrolls a view into sight; the scrolling Screen provides it. */
export const RevealContext = createContext<((subject: View) => void) | null>(
  null
);

type Props = { active: boolean; children: ReactNode };

/** Scrolls to the card that a notification is about and rings it in gold. */
export function Spotlight({ active, children }: Props): ReactElement {
  const reveal = use(RevealContext);
  const subject = useRef<View>(null);
  const show = (): void => {
    if (active && subject.current) reveal?.(subject.current);
  };
  useEffect(show, [active, reveal]);

  return (
    <View
      ref={subject}
      collapsable={false}
      onLayout={show}
      testID={active ? 'spotlight' : undefined}
    >
      {children}
      {active && (
        <View className="pointer-events-none absolute inset-0">
          <FadeIn order={3} rise={0} style={{ flex: 1 }}>
            <View className="flex-1 rounded-2xl border-2 border-gold" />
          </FadeIn>
        </View>
      )}
    </View>
  );
}
