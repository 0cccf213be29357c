import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { colors } from './colors';
import { Text } from './text';

export const fieldBox = tv({
  base: 'min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-line bg-well px-3.5',
  variants: {
    focused: { true: 'border-teal-light' },
    invalid: { true: 'border-danger' },
  },
});

const input = tv({
  base: 'min-w-0 flex-1 py-3 font-body text-[17px] text-cream web:outline-none',
  variants: { multiline: { true: 'min-h-24' } },
});

export function FieldNote({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  if (error)
    return (
      <Text role="alert" variant="caption" tone="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
}

export type TextFieldProps = TextInputProps & {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  icon: Icon,
  hint,
  error,
  className,
  onBlur,
  onFocus,
  ...props
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View className={fieldBox({ focused, invalid: Boolean(error) })}>
        {Icon && <Icon size={20} color={colors.muted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance="dark"
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={input({ multiline: props.multiline, className })}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
