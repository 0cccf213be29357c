import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sendQueue } from '@/api/actions/queue-sync';
import { useRecentActions } from '@/api/actions/use-recent-actions';
import { useMe } from '@/api/me/use-me';
import { refreshAfterPoints } from '@/api/query-client';
import { FadeIn } from '@/components/ui/fade-in';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ImpactSummaryCard } from '@/features/impact/components/impact-summary-card';
import { LearnCard } from '@/features/learn/components/learn-card';
import { usePendingActions } from '@/store/queue';
import { useIsSignedIn } from '@/store/session';

import { GuestHome } from './components/guest-home';
import { PendingActions } from './components/pending-actions';
import { PointsCard } from './components/points-card';
import { RecentActions } from './components/recent-actions';

function refresh(): Promise<void> {
  void sendQueue();
  return refreshAfterPoints();
}

function RecyclerHome(): ReactElement {
  const { t } = useTranslation('home');
  const me = useMe();
  const hasPending = usePendingActions().length > 0;
  const hasActions = useRecentActions().data?.length ?? me.data?.pointsEarned;
  const isNew = !hasActions && !hasPending;
  const name = me.data?.displayName;
  return (
    <Screen
      title={t('title')}
      subtitle={name ? t('greeting', { name }) : undefined}
      onRefresh={refresh}
    >
      <FadeIn>
        <QueryState query={me}>
          {(user) => <PointsCard me={user} isNew={isNew} />}
        </QueryState>
      </FadeIn>
      <PendingActions />
      <FadeIn order={1}>
        <ImpactSummaryCard />
      </FadeIn>
      <FadeIn order={2}>
        <LearnCard />
      </FadeIn>
      <FadeIn order={3}>
        <RecentActions />
      </FadeIn>
    </Screen>
  );
}

export function HomeScreen(): ReactElement {
  return useIsSignedIn() ? <RecyclerHome /> : <GuestHome />;
}
