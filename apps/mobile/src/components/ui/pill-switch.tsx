import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

import { Text } from './text';

const pillSwitch = tv({
  slots: {
    track: 'flex-row',
    option:
      'min-h-11 flex-1 items-center justify-center px-2 active:opacity-75',
  },
  variants: {
    variant: {
      pill: { track: 'rounded-full bg-well p-0.5', option: 'rounded-full' },
      underline: {
        track: 'border-b border-line',
        option: '-mb-px border-b-2 border-transparent',
      },
    },
    selected: { true: {} },
  },
  compoundVariants: [
    { variant: 'pill', selected: true, class: { option: 'bg-cream' } },
    {
      variant: 'underline',
      selected: true,
      class: { option: 'border-orange' },
    },
  ],
});

type Props<Value> = Pick<VariantProps<typeof pillSwitch>, 'variant'> & {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function PillSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'pill',
}: Props<Value>): ReactElement {
  const styles = pillSwitch({ variant });
  const selectedTone = variant === 'pill' ? 'ink' : 'cream';
  return (
    <View role="tablist" aria-label={label} className={styles.track()}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={styles.option({ selected })}
          >
            <Text
              variant="label"
              tone={selected ? selectedTone : 'muted'}
              className="text-center text-[15px]"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
