import { masteryOf } from '@recycling/core/games/memory';
import type { ItemMemory } from '@recycling/core/games/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MaterialIcon } from '@/components/ui/material-icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

export function MasteryList({
  memories,
  country,
}: {
  memories: ItemMemory[];
  country: string;
}): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  return (
    <>
      <Text variant="caption" tone="muted">
        {t('mastery.hint')}
      </Text>
      <RowGroup>
        {masteryOf(memories, country).map(({ material, known, total }) => (
          <Pressable
            key={material}
            role="button"
            className="flex-row items-center gap-3 py-3 active:opacity-70"
            onPress={() => router.push(`/learn/mission/${material}`)}
          >
            <MaterialIcon material={material} />
            <View className="flex-1 gap-1.5">
              <View className="flex-row items-center justify-between">
                <Text variant="strong">
                  {t(`common:materials.${material}`)}
                </Text>
                <Text variant="label" tone="teal">
                  {t('outOf', { done: known, total })}
                </Text>
              </View>
              <ProgressBar
                value={known / total}
                tone={known === total ? 'gold' : 'teal'}
                label={t(`common:materials.${material}`)}
              />
            </View>
          </Pressable>
        ))}
      </RowGroup>
    </>
  );
}
