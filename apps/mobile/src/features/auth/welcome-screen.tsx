import { zodResolver } from '@hookform/resolvers/zod';
import { DISPLAY_NAME_LENGTH } from '@recycling/core/accounts/display-name';
import { profileSchema } from '@recycling/core/accounts/schemas';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/api-error';
import { useCountry } from '@/api/me/use-country';
import { useUpdateMe } from '@/api/me/use-me';
import { Button } from '@/components/ui/button';
import { CountryPicker } from '@/components/ui/country-picker';
import { FormField } from '@/components/ui/form-field';
import { endSession, useIsSignedIn } from '@/store/session';

import { ArtFrame } from './components/art-frame';
import { useOnwardJourney } from './use-onward-journey';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'welcome' });
  const update = useUpdateMe();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '', country: useCountry() },
  });
  useOnwardJourney();
  const submit = handleSubmit((profile) =>
    update.mutate(profile, {
      onError: (error) => {
        if (hasStatus(error, 409))
          setError('displayName', { message: t('nameTaken') });
      },
    })
  );

  if (!useIsSignedIn()) return <Redirect href="/sign-in" />;
  return (
    <ArtFrame scene="sprout" title={t('title')} intro={t('intro')}>
      <FormField
        control={control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint', DISPLAY_NAME_LENGTH)}
        autoComplete="nickname"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Controller
        control={control}
        name="country"
        render={({ field }) => (
          <CountryPicker
            label={t('country')}
            hint={t('countryHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button label={t('start')} loading={update.isPending} onPress={submit} />
      <Button
        label={t('leave')}
        variant="ghost"
        size="small"
        className="-mt-2"
        onPress={() => endSession()}
      />
    </ArtFrame>
  );
}
