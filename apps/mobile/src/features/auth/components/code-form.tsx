import { zodResolver } from '@hookform/resolvers/zod';
import { verifyCodeRequestSchema } from '@recycling/core/accounts/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasStatus } from '@/api/api-error';
import {
  TYPING_FAULTS,
  useRequestCode,
  useSignInWithCode,
} from '@/api/auth/use-email-sign-in';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { showToast } from '@/lib/toast';

import { rememberSentCode } from '../sent-code';

type Props = { email: string; onChangeAddress: () => void };

export function CodeForm({ email, onChangeAddress }: Props): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const signIn = useSignInWithCode();
  const request = useRequestCode();
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(verifyCodeRequestSchema),
    defaultValues: { email, code: '' },
  });
  const submit = handleSubmit((credentials) => {
    if (signIn.isPending) return;
    signIn.mutate(credentials, {
      onError: (error) => {
        if (hasStatus(error, ...TYPING_FAULTS))
          setError('code', { message: error.message });
      },
    });
  });
  const sendAgain = (): void =>
    request.mutate(email, {
      onSuccess: ({ delivery }) => {
        rememberSentCode({ email, delivery });
        reset();
        showToast(t('sent.sentAgain'));
      },
    });

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('sent.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="text-center font-heavy text-[26px] tracking-[8px]"
        onSubmitEditing={submit}
      />
      <Button
        label={t('common:signIn')}
        loading={signIn.isPending || signIn.isSuccess}
        onPress={submit}
      />
      <View className="-mx-4 -mt-2 flex-row flex-wrap justify-between">
        <Button
          label={t('sent.again')}
          variant="ghost"
          size="small"
          loading={request.isPending}
          onPress={sendAgain}
        />
        <Button
          label={t('sent.otherAddress')}
          variant="ghost"
          size="small"
          onPress={onChangeAddress}
        />
      </View>
    </>
  );
}
