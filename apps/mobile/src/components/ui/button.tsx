import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
} from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

import { colors } from './colors';
import { Text } from './text';

const button = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full active:opacity-75',
  variants: {
    variant: {
      primary: 'bg-orange',
      secondary: 'border border-line bg-well',
      ghost: '',
      danger: 'border border-danger',
    },
    size: { small: 'min-h-11 px-4', regular: 'min-h-[52px] px-6 py-2' },
    disabled: { true: 'opacity-50' },
  },
});

const LABEL_COLORS = {
  primary: colors.ink,
  secondary: colors.cream,
  ghost: colors.orange.light,
  danger: colors.danger,
};

type Props = Omit<PressableProps, 'children' | 'disabled'> &
  VariantProps<typeof button> & {
    label: string;
    icon?: LucideIcon;
    loading?: boolean;
  };

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  loading = false,
  disabled = false,
  className,
  ...props
}: Props): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={button({ variant, size, disabled, className })}
      {...props}
    >
      {loading ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon size={size === 'small' ? 18 : 20} color={color} />
      )}
      <Text
        variant="strong"
        className={`shrink text-center font-heavy ${size === 'small' ? 'text-[15px]' : ''}`}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
