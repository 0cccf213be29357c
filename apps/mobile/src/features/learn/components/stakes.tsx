import type { GameListing } from '@recycling/core/games/schemas';
import { usePathname } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { hoursUntilReset } from '@/lib/reset-time';
import { signInThen } from '@/store/after-sign-in';

import type { GameSession } from '../use-game-session';

export function PracticeNotice({
  access,
}: {
  access: 'guest' | 'offline';
}): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  const pathname = usePathname();
  return (
    <Notice body={t(`practice.${access}`)}>
      {access === 'guest' && (
        <Button
          variant="ghost"
          size="small"
          className="-mb-2 -ml-4 self-start"
          label={t('common:signIn')}
          onPress={() => signInThen(pathname)}
        />
      )}
    </Notice>
  );
}

/** Says beforehand whether the round counts. */
export function Stakes({
  session,
  kind,
}: {
  session: GameSession;
  kind: GameListing['kind'];
}): ReactElement | null {
  const { t } = useTranslation('learn');
  const { progress, pointsAvailable: points } = session;
  if (progress.access !== 'member')
    return <PracticeNotice access={progress.access} />;
  if (!progress.isKnown) return null;
  return (
    <Notice
      icon={Coins}
      body={
        points > 0
          ? t(`stakes.${kind}`, { points })
          : t('stakes.paid', { hours: hoursUntilReset() })
      }
    />
  );
}

type StartProps = {
  session: GameSession;
  label: string;
  untimed?: boolean;
  isMission?: boolean;
};

export function StartButtons({
  session,
  label,
  untimed = false,
  isMission,
}: StartProps): ReactElement {
  const { t } = useTranslation('learn');
  const { progress, dealing, pointsAvailable, start } = session;
  const mayCount =
    progress.access === 'member' && (pointsAvailable > 0 || !progress.isKnown);
  // A failed mission quiz uses nothing up, so it needs no practice unless the server is down.
  const offersPractice = dealing.isError || (mayCount && !isMission);
  return (
    <>
      <Button
        label={label}
        loading={dealing.isPending}
        onPress={() => start({ practice: false, untimed })}
      />
      {offersPractice && (
        <Button
          variant="secondary"
          label={t('start.practise')}
          disabled={dealing.isPending}
          onPress={() => start({ practice: true, untimed })}
        />
      )}
    </>
  );
}
