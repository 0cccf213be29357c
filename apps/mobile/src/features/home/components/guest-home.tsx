import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colors } from '@/components/ui/colors';
import { EmptyState } from '@/components/ui/empty-state';
import { FadeIn } from '@/components/ui/fade-in';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { LearnCard } from '@/features/learn/components/learn-card';
import { signInThen } from '@/store/after-sign-in';

export function GuestHome(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  return (
    <Screen title={t('guest.title')} subtitle={t('guest.subtitle')}>
      <FadeIn>
        <EmptyState
          scene="bins"
          title={t('guest.heading')}
          body={t('guest.body')}
          action={{
            label: t('scan'),
            icon: ScanLine,
            onPress: () => router.navigate('/scan'),
          }}
        />
      </FadeIn>
      <FadeIn order={1}>
        <Card className="gap-2 pt-2">
          <ListRow
            title={t('guest.signInTitle')}
            subtitle={t('guest.signInBody')}
            left={
              <IconDisc icon={Sparkles} color={colors.gold.DEFAULT} size={44} />
            }
          />
          <Button
            label={t('common:signIn')}
            variant="secondary"
            onPress={() => signInThen('/')}
          />
        </Card>
      </FadeIn>
      <LearnCard />
    </Screen>
  );
}
