import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { hasKnownName, type PersonDetail } from '@bunkbell/core/accounts/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { InviteeSheet } from '../../components/accounts/InviteeSheet';
import { CardList, confirmAction, ListRow, Section, showToast } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { InviteSheet } from './InviteSheet';

export function PersonAccessCard({ person }: { person: PersonDetail }) {
  const t = useStrings('accounts');
  const { id, name, email, status } = person;
  const [openSheet, setOpenSheet] = useState<'correct' | 'invite'>();
  const sendInvites = useApiMutation(accountsRoutes.sendInvites);
  const updateUser = useApiMutation(accountsRoutes.updateUser);
  const signOutUser = useApiMutation(accountsRoutes.signOutUser);
  const removeUser = useApiMutation(accountsRoutes.removeUser);
  const closeSheet = () => setOpenSheet(undefined);
  const isPending = status === 'invited' || status === 'notInvited';
  const removeLabel = t(status === 'invited' ? 'person.revoke' : 'person.remove');
  const invitee = { email, name: hasKnownName(person) ? name : '' };

  async function sendInvite(): Promise<void> {
    const { invitedCount } = await sendInvites({ id: randomUUID(), userIds: [id] });
    showToast(t('invite.sent', { count: invitedCount }));
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'phone-portrait',
      title: t('person.signOutTitle', { name }),
      text: t('person.signOutText'),
      confirmLabel: t('account.signOutEverywhere'),
    });
    if (!isConfirmed) return;
    await signOutUser({ id });
    showToast(t('person.signedOut'));
  }

  async function confirmRemove(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('person.removeTitle', { name }),
      text: t(person.children.length > 0 ? 'person.removeGuardianText' : 'person.removeText'),
      confirmLabel: removeLabel,
      destructive: true,
    });
    if (isConfirmed) await removeUser({ id });
  }

  return (
    <Section title={t('person.access')}>
      <CardList>
        {status === 'notInvited' && (
          <ListRow icon="paper-plane" tone="info" title={t('invite.submitOne')} onPress={sendInvite} />
        )}
        {status === 'invited' && (
          <ListRow
            icon="paper-plane"
            tone="info"
            title={t('person.resend')}
            subtitle={t('person.resendHint')}
            onPress={sendInvite}
          />
        )}
        {isPending && <ListRow icon="create" title={t('person.correct')} onPress={() => setOpenSheet('correct')} />}
        {status === 'active' && (
          <ListRow
            icon="phone-portrait"
            title={t('person.signOut')}
            subtitle={t('person.deviceCount', { count: person.deviceCount })}
            onPress={confirmSignOut}
          />
        )}
        {status === 'removed' ? (
          <ListRow icon="person-add" title={t('person.inviteAgain')} onPress={() => setOpenSheet('invite')} />
        ) : (
          <ListRow icon="person-remove" tone="danger" title={removeLabel} titleColor="danger" onPress={confirmRemove} />
        )}
      </CardList>
      {openSheet === 'invite' && <InviteSheet invitee={invitee} onClose={closeSheet} />}
      {openSheet === 'correct' && (
        <InviteeSheet
          title={t('person.correct')}
          text={t('person.correctHint')}
          submitLabel={t('common:save')}
          initialValues={invitee}
          onSubmit={(changes) => updateUser({ ...changes, id })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
