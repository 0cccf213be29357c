import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/me/use-me';
import { Notice } from '@/components/ui/notice';
import { goBack } from '@/lib/navigation';
import { continueAfterSignIn } from '@/store/after-sign-in';

import { ArtFrame } from './components/art-frame';
import { CodeForm } from './components/code-form';
import { EmailForm } from './components/email-form';
import { rememberSentCode, useSentCode } from './sent-code';
import { useOnwardJourney } from './use-onward-journey';

function stayAGuest(): void {
  continueAfterSignIn(null);
  goBack('/');
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { expired } = useLocalSearchParams<{ expired?: string }>();
  const sent = useSentCode();
  const [lastEmail, setLastEmail] = useState('');
  const me = useMe().data;
  useOnwardJourney();

  if (me?.displayName === null) return <Redirect href="/welcome" />;
  if (sent) {
    const { email, delivery } = sent;
    const changeAddress = (): void => {
      setLastEmail(email);
      rememberSentCode(null);
    };
    return (
      <ArtFrame
        scene="letterbox"
        title={t(`sent.title.${delivery}`)}
        intro={t(`sent.body.${delivery}`, { email })}
        onBack={stayAGuest}
      >
        <CodeForm email={email} onChangeAddress={changeAddress} />
      </ArtFrame>
    );
  }
  return (
    <ArtFrame
      scene="bins"
      title={t('title')}
      intro={t('intro')}
      onBack={stayAGuest}
    >
      {expired && <Notice body={t('expired')} />}
      <EmailForm initialEmail={lastEmail} />
    </ArtFrame>
  );
}
