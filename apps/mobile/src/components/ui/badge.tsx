import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from './colors';
import { Text } from './text';

type Props = { label: string; icon?: LucideIcon; color?: string };

/** A small fact that cannot be tapped: a status, a material, a reward. */
export function Badge({
  label,
  icon: Icon,
  color = colors.teal.light,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-1 self-start rounded-full bg-night-bottom/50 px-2.5 py-1">
      {Icon && <Icon size={14} color={color} />}
      <Text variant="label" className="shrink text-[13px]" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}
