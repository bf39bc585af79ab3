import type { Recipient } from '@bunkbell/core/messages/schemas';
import { Avatar, ListRow, Pill, Text } from '../../components/common';
import { CallButton } from '../../components/rollcall/CallButton';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';

export function RecipientRow({ recipient }: { recipient: Recipient }) {
  const t = useStrings('messages');
  const { formatInstant } = useFormatters();
  const { name, email, readAt, mailStatus, mailError } = recipient;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={email}
      controls={<CallButton person={recipient} />}
    >
      {readAt !== null && (
        <Pill tone="good" icon="checkmark-done" label={t('recipients.readAt', { time: formatInstant(readAt) })} />
      )}
      {!recipient.hasAcceptedInvite && <Pill tone="warning" label={t('recipients.invitePending')} />}
      {!recipient.receivesMessageMail && <Pill label={t('recipients.mailOff')} />}
      {mailError !== null && (
        <>
          <Pill
            tone="danger"
            icon="alert-circle"
            label={t(mailStatus === 'failed' ? 'recipients.mailFailed' : 'recipients.mailRetrying')}
          />
          <Text variant="small" color="danger" selectable>
            {mailError}
          </Text>
        </>
      )}
    </ListRow>
  );
}
