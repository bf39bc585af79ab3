import { isUpdate } from '@bunkbell/core/messages/rules';
import type { ListedMessage } from '@bunkbell/core/messages/schemas';
import { useState } from 'react';
import {
  Avatar,
  Column,
  joinDetails,
  ListScreen,
  Pill,
  ProgressBar,
  Row,
  SearchField,
  Text,
  type TableColumn,
} from '../../components/common';
import { describeAudience, getExcerpt } from '../../components/messages/describe-message';
import { MessageSummaryCard } from '../../components/messages/MessageSummaryCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useMailbox } from '../../services/messages';

const STATUS_PILLS = {
  scheduled: { tone: 'info', icon: 'time' },
  cancelled: { tone: 'brand', icon: 'close-circle' },
  withdrawn: { tone: 'danger', icon: 'arrow-undo' },
} as const;

function openMessage(message: ListedMessage): void {
  openScreen('SentMessage', { messageId: message.id });
}

function StatusPill({ message: { status } }: { message: ListedMessage }) {
  const t = useStrings('messages');
  return status !== 'sent' && <Pill {...STATUS_PILLS[status]} label={t(`status.${status}`)} />;
}

function DeliverySummary({ message: { status, delivery } }: { message: ListedMessage }) {
  const t = useStrings('messages');
  if (status !== 'sent' || !delivery) return null;
  const { readCount, recipientCount, mailErrorCount } = delivery;
  return (
    <Column gap="xs">
      <ProgressBar value={readCount} total={recipientCount} label={t('detail.readBy')} />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="small" color="softText">
          {recipientCount > 0 ? t('sent.readBy', { readCount, recipientCount }) : t('sent.noRecipients')}
        </Text>
        {mailErrorCount > 0 && (
          <Text variant="smallStrong" color="danger">
            {t('sent.mailErrors', { count: mailErrorCount })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

function SubjectCell({ message }: { message: ListedMessage }) {
  const t = useStrings('messages');
  return (
    <Row>
      <Avatar name={message.authorName} size={36} />
      <Column grow gap="none">
        <Text variant="strong" numberOfLines={1}>
          {joinDetails(isUpdate(message) && t('update'), message.subject)}
        </Text>
        <Text variant="small" color="softText" numberOfLines={1}>
          {getExcerpt(message)}
        </Text>
      </Column>
    </Row>
  );
}

export default function SentMessagesScreen() {
  const t = useStrings('messages');
  const { formatInstant } = useFormatters();
  const [search, setSearch] = useState('');
  const messages = useMailbox('sent', search);
  const composeAction = {
    icon: 'create-outline',
    label: t('compose.title'),
    onPress: () => openScreen('Compose'),
  } as const;

  const columns: TableColumn<ListedMessage>[] = [
    { title: t('sent.columns.message'), flex: 4, renderCell: (message) => <SubjectCell message={message} /> },
    { title: t('sent.columns.audience'), flex: 2.2, renderCell: describeAudience },
    { title: t('sent.columns.time'), flex: 1.6, renderCell: ({ sentAt, sendAt }) => formatInstant(sentAt ?? sendAt) },
    {
      title: t('sent.columns.delivery'),
      flex: 2.4,
      renderCell: (message) =>
        message.status === 'sent' ? <DeliverySummary message={message} /> : <StatusPill message={message} />,
    },
  ];

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('sent.subtitle')}
      actions={[{ ...composeAction, primary: true }]}
      query={messages}
      layout="cards"
      table={{ columns, onPressRow: openMessage }}
      getKey={(message) => message.id}
      empty={
        search
          ? { icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }
          : { icon: 'paper-plane', title: t('sent.emptyTitle'), text: t('sent.emptyText'), action: composeAction }
      }
      renderItem={(message) => (
        <MessageSummaryCard
          message={message}
          caption={describeAudience(message)}
          badge={<StatusPill message={message} />}
          onPress={() => openMessage(message)}
        >
          <DeliverySummary message={message} />
        </MessageSummaryCard>
      )}
    >
      <SearchField label={t('search')} maxLength={200} value={search} onChange={setSearch} />
    </ListScreen>
  );
}
