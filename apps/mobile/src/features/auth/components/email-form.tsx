import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@recycling/core/accounts/schemas';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '@/api/api-error';
import { TYPING_FAULTS, useRequestCode } from '@/api/auth/use-email-sign-in';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';

import { rememberSentCode } from '../sent-code';

export function EmailForm({
  initialEmail,
}: {
  initialEmail: string;
}): ReactElement {
  const { t } = useTranslation('auth');
  const request = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, {
      onSuccess: ({ delivery }) => rememberSentCode({ email, delivery }),
      onError: (error) => {
        if (hasStatus(error, ...TYPING_FAULTS))
          setError('email', { message: error.message });
      },
    });
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailExample')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        label={t('sendCode')}
        loading={request.isPending}
        onPress={submit}
      />
    </>
  );
}
