import { signInSchema } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { ApiError } from '../../api/api-error';
import { callApi } from '../../api/client';
import { WelcomeFrame } from '../../components/accounts/WelcomeFrame';
import { Button, Column, Notice, PasswordField, Row, Text, TextField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { completeSignIn } from '../../services/sign-in';

export default function SignInScreen() {
  const t = useStrings('accounts');
  const passwordRef = useRef<TextInput>(null);
  const [refusal, setRefusal] = useState<string>();
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: async (credentials) => {
      setRefusal(undefined);
      try {
        await completeSignIn((await callApi(accountsRoutes.signIn, credentials)).token);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setRefusal(error.message);
      }
    },
  });

  return (
    <WelcomeFrame title={t('signIn.title')}>
      <TextField
        kind="email"
        icon="mail-outline"
        label={t('fields.email')}
        onSubmit={() => passwordRef.current?.focus()}
        {...form.bindField('email')}
      />
      <PasswordField
        ref={passwordRef}
        label={t('fields.password')}
        onSubmit={form.submitForm}
        {...form.bindField('password')}
      />
      {refusal ? <Notice tone="danger" text={refusal} /> : null}
      <Column gap="xs">
        <Button label={t('signIn.submit')} onPress={form.submitForm} />
        <Row wrap justify="space-between">
          <Button
            compact
            variant="text"
            label={t('forgot.title')}
            style={styles.link}
            onPress={() => openScreen('ForgotPassword')}
          />
          <Button
            compact
            variant="text"
            label={t('signIn.haveInvite')}
            style={styles.link}
            onPress={() => openScreen('AcceptInvite')}
          />
        </Row>
        <Text variant="small" color="softText" align="center">
          {t('signIn.newHere')}
        </Text>
      </Column>
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0 } });
