import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { colors } from './colors';
import { Text } from './text';

type Props = {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts instead of toggling. */
  selected?: boolean;
  icon?: LucideIcon;
  color?: string;
};

export function Chip({
  label,
  onPress,
  selected,
  icon: Icon,
  color = colors.teal.light,
}: Props): ReactElement {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-75"
      style={{
        backgroundColor: selected ? color : colors.well,
        borderColor: selected ? color : colors.line,
      }}
    >
      {Icon && <Icon size={16} color={selected ? colors.ink : color} />}
      <Text variant="label" tone={selected ? 'ink' : 'cream'}>
        {label}
      </Text>
    </Pressable>
  );
}
