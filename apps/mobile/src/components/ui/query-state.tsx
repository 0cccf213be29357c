import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { describeError } from '@/api/api-error';

import { colors } from './colors';
import { EmptyState, type EmptyStateProps } from './empty-state';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center justify-center py-12">
      <ActivityIndicator
        size="large"
        color={colors.teal.light}
        aria-label={t('loading')}
      />
    </View>
  );
}

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
  empty?: EmptyStateProps & { when: (data: Data) => boolean };
  /** No illustration, for one part of a screen. */
  compact?: boolean;
};

/** Shows a query's data, stale or not, and otherwise says why there is none. */
export function QueryState<Data>({
  query,
  children,
  empty,
  compact,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const scene = compact ? undefined : 'clouds';
  if (query.data !== undefined)
    return empty?.when(query.data) ? (
      <EmptyState {...empty} />
    ) : (
      children(query.data)
    );
  if (query.fetchStatus === 'paused')
    return (
      <EmptyState
        scene={scene}
        title={t('offline.title')}
        body={t('offline.body')}
      />
    );
  if (query.error)
    return (
      <EmptyState
        scene={scene}
        title={t('failed.title')}
        body={describeError(query.error)}
        action={{ label: t('tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  return <Loading />;
}
