import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImpact } from '@/api/impact/use-impact';
import { refreshAfterPoints } from '@/api/query-client';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SignInPrompt } from '@/components/ui/sign-in-prompt';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/store/session';

import { FactorList } from './components/factor-list';
import { ImpactTotals } from './components/impact-totals';
import { MaterialBreakdown } from './components/material-breakdown';
import { WeeklyChart } from './components/weekly-chart';

function ImpactReport(): ReactElement {
  const { t } = useTranslation('impact');
  const impact = useImpact();
  return (
    <QueryState query={impact}>
      {({ totals, weeks, byMaterial, factors }) => (
        <>
          {totals.items === 0 ? (
            <EmptyState
              scene="sprout"
              title={t('empty.title')}
              body={t('empty.body')}
              action={{
                label: t('empty.action'),
                onPress: () => router.dismissTo('/scan'),
              }}
            />
          ) : (
            <>
              <Card>
                <ImpactTotals totals={totals} />
              </Card>
              <Section title={t('chart.title')}>
                <WeeklyChart weeks={weeks} />
              </Section>
              <Section title={t('materials.title')}>
                <MaterialBreakdown byMaterial={byMaterial} />
              </Section>
            </>
          )}
          <Section title={t('method.title')}>
            <Text tone="muted">{t('method.body')}</Text>
            <FactorList factors={factors} />
          </Section>
        </>
      )}
    </QueryState>
  );
}

export function ImpactScreen(): ReactElement {
  const { t } = useTranslation('impact');
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('title')} back="/" onRefresh={refreshAfterPoints}>
      {isSignedIn ? (
        <ImpactReport />
      ) : (
        <SignInPrompt body={t('signIn')} returnTo="/impact" />
      )}
    </Screen>
  );
}
