import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

import { colors } from './colors';

const iconButton = tv({
  base: 'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
  variants: {
    variant: { plain: '', filled: 'bg-card', primary: 'bg-orange' },
    disabled: { true: 'opacity-40' },
  },
});

type Props = Omit<PressableProps, 'children' | 'disabled'> &
  VariantProps<typeof iconButton> & { icon: LucideIcon; label: string };

export function IconButton({
  icon: Icon,
  label,
  variant = 'filled',
  disabled,
  className,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={iconButton({ variant, disabled, className })}
      {...props}
    >
      <Icon
        size={22}
        color={variant === 'primary' ? colors.ink : colors.cream}
      />
    </Pressable>
  );
}
