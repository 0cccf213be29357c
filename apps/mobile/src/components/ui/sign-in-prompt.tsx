import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signInThen } from '@/store/after-sign-in';

import { EmptyState, type EmptyStateProps } from './empty-state';

type Props = Partial<Pick<EmptyStateProps, 'title' | 'scene'>> & {
  /** What signing in gives here. */
  body: string;
  /** The route to come back to. */
  returnTo: string;
};

export function SignInPrompt({
  title,
  body,
  scene = 'campfire',
  returnTo,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene={scene}
      title={title ?? t('signInPrompt')}
      body={body}
      action={{ label: t('signIn'), onPress: () => signInThen(returnTo) }}
    />
  );
}
