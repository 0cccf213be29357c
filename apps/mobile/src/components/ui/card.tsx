import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';

const card = tv({
  base: 'overflow-hidden rounded-2xl bg-card p-4',
  variants: { pressable: { true: 'active:opacity-80' } },
});

type Props = ViewProps & { onPress?: () => void };

export function Card({ className, onPress, ...props }: Props): ReactElement {
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={card({ pressable: true, className })}
      {...props}
    />
  ) : (
    <View className={card({ className })} {...props} />
  );
}
