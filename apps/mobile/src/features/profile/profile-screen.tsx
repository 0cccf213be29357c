import type { User } from '@recycling/core/accounts/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCountry } from '@/api/me/use-country';
import { useDeleteAccount, useSignOut } from '@/api/me/use-leaving';
import { useMe, useUpdateMe } from '@/api/me/use-me';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { CountryPicker } from '@/components/ui/country-picker';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { SignInPrompt } from '@/components/ui/sign-in-prompt';
import { Text } from '@/components/ui/text';
import { usePendingActions } from '@/store/queue';
import { useIsSignedIn } from '@/store/session';

function Portrait({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('profile');
  const figures = [
    ['total', user.pointsTotal],
    ['week', user.pointsThisWeek],
    ['earned', user.pointsEarned],
  ] as const;
  return (
    <Card className="items-center gap-2">
      <Avatar
        name={user.displayName ?? user.email}
        url={user.avatarUrl}
        size={88}
      />
      <Text variant="heading">{user.displayName}</Text>
      <Text tone="muted">{user.email}</Text>
      <View className="mt-2 flex-row self-stretch">
        {figures.map(([name, value], index) => (
          <View
            key={name}
            accessible
            className={`flex-1 items-center ${index > 0 ? 'border-l border-line' : ''}`}
          >
            <Text variant="figure" tone="teal">
              {value.toLocaleString()}
            </Text>
            <Text variant="caption" tone="muted">
              {t(name)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Account({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [isConfirming, setConfirming] = useState(false);
  const country = useCountry();
  const pending = usePendingActions().length;
  const update = useUpdateMe();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  return (
    <>
      <CountryPicker
        label={t('common:country.label')}
        hint={t('countryHint')}
        value={country}
        onChange={(chosen) => update.mutate({ country: chosen })}
      />
      {pending > 0 && (
        <Text tone="muted">{t('signOutPending', { count: pending })}</Text>
      )}
      <Button
        label={t('signOut')}
        variant="secondary"
        loading={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <Button
        label={t('delete')}
        variant="ghost"
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        destructive
        open={isConfirming}
        title={t('deleteTitle')}
        body={t('deleteBody')}
        confirmLabel={t('deleteConfirm')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(userId)}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const isSignedIn = useIsSignedIn();
  const me = useMe();
  return (
    <Screen title={t('common:tabs.profile')}>
      {isSignedIn ? (
        <QueryState query={me}>
          {(user) => (
            <>
              <Portrait user={user} />
              <Account userId={user.id} />
            </>
          )}
        </QueryState>
      ) : (
        <SignInPrompt body={t('guest')} returnTo="/profile" scene="sprout" />
      )}
    </Screen>
  );
}
