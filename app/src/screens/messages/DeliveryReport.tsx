import { canSendReminder } from '@bunkbell/core/messages/rules';
import { RECIPIENT_FILTERS, type Delivery, type RecipientFilter } from '@bunkbell/core/messages/schemas';
import { sendingRoutes } from '@bunkbell/core/messages/sending-routes';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Button,
  confirmAction,
  GlassCard,
  ListScreen,
  Notice,
  PendingScreen,
  ProgressBar,
  Section,
  Segmented,
  showToast,
  Text,
} from '../../components/common';
import type { ScreenFrameProps } from '../../components/common/ScreenFrame';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiList, useApiMutation, useApiQuery } from '../../services/api-hooks';
import { RecipientRow } from './RecipientRow';

// Mail results publish no socket event, so the report polls for them.
const POLL_INTERVAL_MS = 10_000;

function ReadCountCard({ delivery: { readCount, recipientCount } }: { delivery: Delivery }) {
  const t = useStrings('messages');
  return (
    <GlassCard>
      <Text variant="overline" color="softWhite">
        {t('detail.readBy')}
      </Text>
      <Text variant="display" color="white">
        {t('detail.readFraction', { readCount, recipientCount })}
      </Text>
      <ProgressBar onGradient value={readCount} total={recipientCount} label={t('detail.readBy')} />
      <Text variant="small" color="softWhite">
        {recipientCount > 0 ? t('detail.unreadCount', { count: recipientCount - readCount }) : t('sent.noRecipients')}
      </Text>
    </GlassCard>
  );
}

function ReminderControls({ messageId, delivery }: { messageId: string; delivery: Delivery }) {
  const t = useStrings('messages');
  const { formatInstant } = useFormatters();
  const sendReminder = useApiMutation(sendingRoutes.sendReminder);
  const { recipientCount, readCount, remindedAt } = delivery;
  const unreadCount = recipientCount - readCount;

  async function confirmReminder(): Promise<void> {
    const confirmation = { title: t('reminder.title'), text: t('reminder.text'), confirmLabel: t('reminder.confirm') };
    if (!(await confirmAction({ icon: 'notifications', ...confirmation }))) return;
    await sendReminder({ id: messageId });
    showToast(t('reminder.sent'));
  }

  return (
    <>
      {remindedAt !== null && (
        <Notice icon="notifications" text={t('reminder.sentAt', { time: formatInstant(remindedAt) })} />
      )}
      {unreadCount > 0 && canSendReminder(remindedAt, new Date()) && (
        <Button
          variant="secondary"
          icon="notifications-outline"
          label={t('reminder.action')}
          onPress={confirmReminder}
        />
      )}
    </>
  );
}

/** The screen of a message that has gone out: `children`, then who has and hasn't read it. */
export function DeliveryReport({
  messageId,
  children,
  ...frameProps
}: ScreenFrameProps & { messageId: string; children: ReactNode }) {
  const t = useStrings('messages');
  const [filter, setFilter] = useState<RecipientFilter>('unread');
  const deliveryQuery = useApiQuery(
    sendingRoutes.getDelivery,
    { id: messageId },
    { refetchIntervalMs: POLL_INTERVAL_MS },
  );
  const recipients = useApiList(sendingRoutes.listRecipients, { id: messageId, filter });
  const delivery = deliveryQuery.data;
  const mailErrorCount = delivery?.mailErrorCount;
  const refetchRecipients = recipients.refetch;
  useEffect(() => {
    void refetchRecipients({ cancelRefetch: false });
  }, [filter, mailErrorCount, refetchRecipients]);
  if (!delivery) return <PendingScreen {...frameProps} query={deliveryQuery} />;

  const counts = {
    unread: delivery.recipientCount - delivery.readCount,
    read: delivery.readCount,
    mailError: delivery.mailErrorCount,
  };
  const filterOptions = RECIPIENT_FILTERS.map((value) => ({
    value,
    label: t(`recipients.${value}`, { count: counts[value] }),
  }));
  return (
    <ListScreen
      {...frameProps}
      hero={<ReadCountCard delivery={delivery} />}
      query={recipients}
      getKey={(recipient) => recipient.userId}
      renderItem={(recipient) => <RecipientRow recipient={recipient} />}
      empty={{
        icon: 'people',
        title: t(`recipients.empty.${filter}.title`),
        text: t(`recipients.empty.${filter}.text`),
      }}
    >
      {children}
      <Section title={t('recipients.title')}>
        <Segmented options={filterOptions} value={filter} onChange={setFilter} />
        {filter === 'unread' && <ReminderControls messageId={messageId} delivery={delivery} />}
      </Section>
    </ListScreen>
  );
}
