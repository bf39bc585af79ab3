import { acceptInviteSchema, MIN_PASSWORD_LENGTH } from '@bunkbell/core/accounts/inputs';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { hasKnownName, type LinkPurpose } from '@bunkbell/core/accounts/schemas';
import { useEffect, useState } from 'react';
import { ApiError } from '../../api/api-error';
import { callApi } from '../../api/client';
import { WelcomeFrame } from '../../components/accounts/WelcomeFrame';
import { Button, Notice, PasswordField, Text, TextField } from '../../components/common';
import { QueryPlaceholder } from '../../components/common/QueryView';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { navigationRef, replaceScreen, TABS_ROUTE_NAME } from '../../navigation/navigate';
import { useLinkHolder } from '../../services/accounts';
import { completeSignIn, signOut } from '../../services/sign-in';
import { useSignInStore } from '../../store/sign-in-store';
import { BackToSignInButton } from './BackToSignInButton';

const REDEEM_ROUTES = { invite: accountsRoutes.acceptInvite, reset: accountsRoutes.resetPassword };

/** Checks an invite or reset link, takes the new password, and signs its holder in. */
export function RedeemLink({ purpose, token }: { purpose: LinkPurpose; token: string }) {
  const t = useStrings('accounts');
  const currentUser = useSignInStore((state) => state.signIn?.profile.user);
  const holderQuery = useLinkHolder(purpose, token);
  const { data: holder, error } = holderQuery;
  const asksForName = purpose === 'invite' && holder !== undefined && !hasKnownName(holder);
  const [isRedeemed, setIsRedeemed] = useState(false);
  const form = useForm({
    schema: acceptInviteSchema,
    initialValues: { name: '', password: '' },
    toInput: ({ name, password }) => ({ token, password, name: asksForName ? name : undefined }),
    onSubmit: async (input) => {
      await completeSignIn((await callApi(REDEEM_ROUTES[purpose], input)).token);
      setIsRedeemed(true);
    },
  });
  // In an effect, because the tabs exist only once the navigator has rendered the new sign-in.
  useEffect(() => {
    if (isRedeemed) navigationRef.resetRoot({ routes: [{ name: TABS_ROUTE_NAME }] });
  }, [isRedeemed]);

  if (error instanceof ApiError && error.code.startsWith('link_')) {
    return (
      <WelcomeFrame title={t('link.refusedTitle')}>
        <Notice tone="warning" text={error.message} />
        {purpose === 'reset' && (
          <Button label={t('link.requestAnother')} onPress={() => replaceScreen('ForgotPassword')} />
        )}
        <BackToSignInButton />
      </WelcomeFrame>
    );
  }
  if (!holder) {
    return (
      <WelcomeFrame title={t(`link.${purpose}.pendingTitle`)}>
        <QueryPlaceholder query={holderQuery} />
        <BackToSignInButton />
      </WelcomeFrame>
    );
  }
  if (currentUser && !form.isSubmitting && !isRedeemed) {
    return (
      <WelcomeFrame title={t(`link.${purpose}.pendingTitle`)}>
        <Notice icon="person" text={t('link.signedIn', { name: currentUser.name })} />
        <Text color="softText">{t('link.signOutFirst', { email: holder.email })}</Text>
        <Button label={t('link.signOutAndContinue')} onPress={signOut} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title={t(`link.${purpose}.title`, holder)}>
      <Text color="softText">{t(`link.${purpose}.text`, holder)}</Text>
      {asksForName && (
        <TextField kind="name" icon="person-outline" label={t('fields.ownName')} {...form.bindField('name')} />
      )}
      {/* A field and not plain text, so that a password manager saves the email with the password. */}
      <TextField
        kind="email"
        icon="mail-outline"
        label={t('fields.email')}
        editable={false}
        value={holder.email}
        onChange={() => undefined}
      />
      <PasswordField
        kind="newPassword"
        label={t('fields.newPassword')}
        hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        onSubmit={form.submitForm}
        {...form.bindField('password')}
      />
      <Button label={t(`link.${purpose}.submit`)} onPress={form.submitForm} />
      <BackToSignInButton />
    </WelcomeFrame>
  );
}
