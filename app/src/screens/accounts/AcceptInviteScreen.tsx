import { extractLinkToken } from '@bunkbell/core/accounts/link-token';
import * as z from 'zod';
import { WelcomeFrame } from '../../components/accounts/WelcomeFrame';
import { Button, Text, TextField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { BackToSignInButton } from './BackToSignInButton';
import { RedeemLink } from './RedeemLink';

function PasteInviteLink() {
  const t = useStrings('accounts');
  const form = useForm({
    schema: z.object({
      link: z
        .string()
        .transform(extractLinkToken)
        .pipe(z.string(t('pasteLink.invalid'))),
    }),
    initialValues: { link: '' },
    onSubmit: ({ link: token }) => openScreen('AcceptInvite', { token }),
  });
  return (
    <WelcomeFrame title={t('link.invite.pendingTitle')}>
      <Text color="softText">{t('pasteLink.text')}</Text>
      <TextField
        icon="link-outline"
        label={t('pasteLink.label')}
        onSubmit={form.submitForm}
        {...form.bindField('link')}
      />
      <Button label={t('common:continue')} onPress={form.submitForm} />
      <BackToSignInButton />
    </WelcomeFrame>
  );
}

export default function AcceptInviteScreen() {
  const { token } = useScreenParams<'AcceptInvite'>();
  return token ? <RedeemLink key={token} purpose="invite" token={token} /> : <PasteInviteLink />;
}
