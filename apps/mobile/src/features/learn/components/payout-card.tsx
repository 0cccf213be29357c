import { GAME_POINTS } from '@recycling/core/games/payout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, isTransient } from '@/api/api-error';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Loading } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { hoursUntilReset } from '@/lib/reset-time';

import type { GameSession } from '../use-game-session';
import { PracticeNotice } from './stakes';

/** What the round paid, and why: above all a zero. */
export function PayoutCard({
  session: { round, scoring, progress },
}: {
  session: GameSession;
}): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const { data: play, error, variables } = scoring;
  if (!round?.roundId)
    return progress.access === 'guest' ? (
      <PracticeNotice access="guest" />
    ) : (
      <Notice body={t('result.local')} />
    );
  if (scoring.isPaused)
    return <Notice tone="warning" body={t('result.waiting')} />;
  if (error) {
    return (
      <Notice
        tone="danger"
        title={t('result.unsaved')}
        body={describeError(error)}
      >
        {variables && isTransient(error) && (
          <Button
            variant="secondary"
            size="small"
            className="mt-2"
            label={t('common:tryAgain')}
            onPress={() => scoring.mutate(variables)}
          />
        )}
      </Notice>
    );
  }
  if (!play) return <Loading />;
  return (
    <Card className="items-center gap-1">
      <Text variant="figure" tone={play.points > 0 ? 'gold' : 'muted'}>
        {t('plus', { count: play.points })}
      </Text>
      <Text className="text-center">
        {t(`payout.${play.reason}`, {
          correct: play.correct,
          total: play.total,
          most: GAME_POINTS,
          hours: hoursUntilReset(),
        })}
      </Text>
    </Card>
  );
}
