import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { SignInPrompt } from '@/components/ui/sign-in-prompt';
import { LeaveForHome } from '@/features/scan/components/leave-for-home';
import { type SortedItem, useCurrentItem } from '@/store/current-item';
import { useSession } from '@/store/session';
import { useWorkInHand } from '@/store/work-in-hand';

import { Celebration } from './components/celebration';
import { DisposalCamera } from './components/disposal-camera';
import { MethodChoice } from './components/method-choice';
import { SavedForLater } from './components/saved-for-later';
import { useVerification } from './use-verification';

function Verifying({
  item,
  userId,
}: {
  item: SortedItem;
  userId: string;
}): ReactElement {
  const verification = useVerification(item, userId);
  const { stage, quantity, byPhoto } = verification;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  useWorkInHand(stage.name !== 'verified' && stage.name !== 'pending');

  if (stage.name === 'verified') return <Celebration action={stage.action} />;
  if (stage.name === 'pending')
    return <SavedForLater itemName={item.itemName} quantity={quantity} />;
  if (isCameraOpen)
    return (
      <DisposalCamera
        onPhoto={byPhoto}
        onClose={() => setIsCameraOpen(false)}
      />
    );
  return (
    <MethodChoice
      item={item}
      verification={verification}
      onOpenCamera={() => setIsCameraOpen(true)}
    />
  );
}

/** Holds on to the item that the screen opened with, which leaves the store as it joins the queue. */
function VerifyAs({ userId }: { userId: string }): ReactElement {
  const [item] = useState(useCurrentItem());
  return item ? <Verifying item={item} userId={userId} /> : <LeaveForHome />;
}

export function VerifyScreen(): ReactElement {
  const { t } = useTranslation('verify');
  const session = useSession();
  if (session) return <VerifyAs key={session.userId} userId={session.userId} />;
  return (
    <Screen back="/sort-result" title={t('title')}>
      <SignInPrompt body={t('guest')} returnTo="/verify" />
    </Screen>
  );
}
