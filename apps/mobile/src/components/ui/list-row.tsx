import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from './colors';
import { Text } from './text';

type Props = {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  right?: ReactNode;
  onPress?: () => void;
};

const ROW = 'min-h-14 flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  subtitle,
  left,
  right,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {left}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {right ?? (onPress && <ChevronRight size={20} color={colors.muted} />)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW} active:opacity-70`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
