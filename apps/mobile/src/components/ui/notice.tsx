import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from './colors';
import { Text } from './text';

const TONES = {
  info: { color: colors.teal.light, icon: Info },
  warning: { color: colors.gold.DEFAULT, icon: TriangleAlert },
  danger: { color: colors.danger, icon: TriangleAlert },
};

type Props = {
  body: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  children?: ReactNode;
};

/** A tinted line of explanation: a warning, a refusal, a hint. */
export function Notice({
  body,
  title,
  tone = 'info',
  icon,
  children,
}: Props): ReactElement {
  const { color } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      className="flex-row gap-3 rounded-2xl border p-3.5"
      style={{ backgroundColor: `${color}14`, borderColor: `${color}55` }}
    >
      <View className="pt-px">
        <Icon size={20} color={color} />
      </View>
      <View className="flex-1 gap-0.5">
        {title && (
          <Text variant="strong" style={{ color }}>
            {title}
          </Text>
        )}
        <Text className="text-[15px] leading-[21px]">{body}</Text>
        {children}
      </View>
    </View>
  );
}
