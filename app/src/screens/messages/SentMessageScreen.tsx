import { isUpdate } from '@bunkbell/core/messages/rules';
import type { Message } from '@bunkbell/core/messages/schemas';
import { sendingRoutes } from '@bunkbell/core/messages/sending-routes';
import {
  Button,
  CardList,
  confirmAction,
  joinDetails,
  ListRow,
  Notice,
  PendingScreen,
  Screen,
  Section,
  Text,
} from '../../components/common';
import type { ScreenFrameProps } from '../../components/common/ScreenFrame';
import { describeAudience, hasLongSubject } from '../../components/messages/describe-message';
import { MessageCard } from '../../components/messages/MessageCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useMessage } from '../../services/messages';
import { DeliveryReport } from './DeliveryReport';

type MessageWithThread = Message & { thread: Message[] };

function WithdrawButton({ message }: { message: MessageWithThread }) {
  const t = useStrings('messages');
  const withdrawMessage = useApiMutation(sendingRoutes.withdrawMessage);
  const status = message.status === 'sent' ? 'sent' : 'scheduled';
  const label = t(`withdraw.${status}.action`);

  async function confirmWithdrawal(): Promise<void> {
    const text = t(`withdraw.${status}.text`);
    const hasUpdates = !isUpdate(message) && message.thread.length > 1;
    const isConfirmed = await confirmAction({
      title: t(`withdraw.${status}.title`),
      text: hasUpdates ? t('withdraw.withUpdates', { text }) : text,
      confirmLabel: label,
      cancelLabel: t('withdraw.keep'),
      destructive: true,
    });
    if (isConfirmed) await withdrawMessage({ id: message.id });
  }

  return <Button grow={status === 'scheduled'} variant="dangerOutline" label={label} onPress={confirmWithdrawal} />;
}

function ThreadLinks({ message }: { message: MessageWithThread }) {
  const t = useStrings('messages');
  const { formatInstant } = useFormatters();
  const otherMessages = message.thread.filter(({ id }) => id !== message.id);
  if (otherMessages.length === 0) return null;
  return (
    <Section title={t('detail.thread')}>
      <CardList>
        {otherMessages.map((other) => (
          <ListRow
            key={other.id}
            icon={isUpdate(other) ? 'refresh' : 'mail'}
            tone={isUpdate(other) ? 'warning' : 'brand'}
            title={t(isUpdate(other) ? 'update' : 'detail.firstMessage')}
            subtitle={joinDetails(
              other.status !== 'sent' && t(`status.${other.status}`),
              other.authorName,
              formatInstant(other.sentAt ?? other.sendAt),
            )}
            onPress={() => openScreen('SentMessage', { messageId: other.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}

export default function SentMessageScreen() {
  const t = useStrings('messages');
  const { formatInstantDate, formatTime } = useFormatters();
  const messageQuery = useMessage(useScreenParams<'SentMessage'>().messageId);
  if (!messageQuery.data) return <PendingScreen title={t('message')} query={messageQuery} />;
  const message = messageQuery.data;
  const { id, threadId, status, sendAt } = message;

  const frameProps: ScreenFrameProps = {
    title: hasLongSubject(message) ? t('message') : message.subject,
    subtitle: describeAudience(message),
    actions: [
      { icon: 'copy-outline', label: t('detail.copy'), onPress: () => openScreen('Compose', { copyFromId: id }) },
    ],
  };
  const content = (
    <>
      {hasLongSubject(message) && <Text variant="heading">{message.subject}</Text>}
      <MessageCard message={message} />
      <ThreadLinks message={message} />
    </>
  );

  if (status === 'sent') {
    const footer = (
      <>
        <WithdrawButton message={message} />
        <Button grow label={t('detail.postUpdate')} onPress={() => openScreen('Compose', { threadId })} />
      </>
    );
    return (
      <DeliveryReport key={id} messageId={id} {...frameProps} footer={footer}>
        {content}
      </DeliveryReport>
    );
  }

  const isScheduled = status === 'scheduled';
  const time = t('compose.dateAndTime', {
    date: formatInstantDate(sendAt, 'weekdayDayMonth'),
    time: formatTime(sendAt),
  });
  return (
    <Screen {...frameProps} footer={isScheduled && <WithdrawButton message={message} />}>
      <Notice tone={isScheduled ? 'info' : 'warning'} text={t(`detail.${status}Notice`, { time })} />
      {content}
    </Screen>
  );
}
