import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Card } from './card';
import { Scene, type SceneName } from './scenes/scene';
import { Text } from './text';

export type EmptyStateProps = {
  title: string;
  body?: string;
  /** Leave out inside a screen that has other things to show. */
  scene?: SceneName;
  action?: { label: string; onPress: () => void; icon?: LucideIcon };
};

export function EmptyState({
  title,
  body,
  scene,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card className="p-0">
      {scene && <Scene name={scene} height={168} />}
      <View className="gap-1.5 p-5">
        <Text variant={scene ? 'heading' : 'strong'} className="text-center">
          {title}
        </Text>
        {body && (
          <Text tone="muted" className="text-center">
            {body}
          </Text>
        )}
        {action && (
          <Button
            variant={scene ? 'primary' : 'secondary'}
            className="mt-3"
            {...action}
          />
        )}
      </View>
    </Card>
  );
}
