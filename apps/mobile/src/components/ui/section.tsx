import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Text } from './text';

type Props = {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
};

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center">
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {action && (
          <Button variant="ghost" size="small" className="-mr-3" {...action} />
        )}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
