import type { Lesson } from '@recycling/core/lessons/schema';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function RealLifeTask({ task }: Pick<Lesson, 'task'>): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <Card className="gap-2">
      <Text variant="eyebrow" tone="leaf">
        {t('lesson.task')}
      </Text>
      <Text>{task.text}</Text>
      <Button
        variant="secondary"
        label={t(`lesson.${task.opens}`)}
        onPress={() => router.dismissTo(`/${task.opens}`)}
      />
    </Card>
  );
}

export function LessonSources({
  sources,
}: Pick<Lesson, 'sources'>): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <View>
      <Text variant="eyebrow" tone="muted">
        {t('lesson.sources')}
      </Text>
      {sources.map(({ name, url }) => (
        <Pressable
          key={url}
          role="link"
          className="min-h-11 justify-center active:opacity-70"
          onPress={() => void openURL(url)}
        >
          <Text variant="caption" tone="teal" className="underline">
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
