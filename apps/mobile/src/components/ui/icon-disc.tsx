import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from './colors';

type Props = {
  icon: LucideIcon;
  /** A six-digit hex colour; the disc is a tint of it. */
  color?: string;
  size?: number;
};

export function IconDisc({
  icon: Icon,
  color = colors.teal.light,
  size = 40,
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: `${color}29` }}
    >
      <Icon size={size * 0.52} color={color} />
    </View>
  );
}
