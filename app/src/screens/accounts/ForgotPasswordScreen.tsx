import { forgotPasswordSchema } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { useState } from 'react';
import { callApi } from '../../api/client';
import { WelcomeFrame } from '../../components/accounts/WelcomeFrame';
import { Button, Notice, Text, TextField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useSignInStore } from '../../store/sign-in-store';
import { BackToSignInButton } from './BackToSignInButton';

export default function ForgotPasswordScreen() {
  const t = useStrings('accounts');
  const ownEmail = useSignInStore((state) => state.signIn?.profile.user.email);
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useForm({
    schema: forgotPasswordSchema,
    initialValues: { email: ownEmail ?? '' },
    onSubmit: async ({ email }) => {
      await callApi(accountsRoutes.requestPasswordReset, { email });
      setRequestedEmail(email);
    },
  });

  if (requestedEmail) {
    return (
      <WelcomeFrame title={t('forgot.sentTitle')}>
        <Notice tone="good" icon="mail" text={t('forgot.sentText', { email: requestedEmail })} />
        <Text color="softText">{t('forgot.sentHint')}</Text>
        <Button variant="secondary" label={t('common:tryAgain')} onPress={() => setRequestedEmail(undefined)} />
        <BackToSignInButton />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title={t('forgot.title')}>
      <Text color="softText">{t('forgot.text')}</Text>
      <TextField
        kind="email"
        icon="mail-outline"
        label={t('fields.email')}
        onSubmit={form.submitForm}
        {...form.bindField('email')}
      />
      <Button label={t('forgot.submit')} onPress={form.submitForm} />
      <BackToSignInButton />
    </WelcomeFrame>
  );
}
