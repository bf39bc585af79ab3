import { readingRoutes } from '@bunkbell/core/messages/reading-routes';
import { useEffect } from 'react';
import { ApiError } from '../../api/api-error';
import { EmptyState, Notice, PendingScreen, Screen, Text } from '../../components/common';
import { describeAudience, hasLongSubject } from '../../components/messages/describe-message';
import { MessageCard } from '../../components/messages/MessageCard';
import { OfficeContact } from '../../components/messages/OfficeContact';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useApiMutation } from '../../services/api-hooks';
import { useMessage } from '../../services/messages';
import { useConnectionStore } from '../../store/connection-store';

/** Marks the thread as read up to `messageId`, but only while the parent is looking at it. */
function useReadReceipt(messageId: string | undefined): void {
  const markMessageRead = useApiMutation(readingRoutes.markMessageRead);
  const isScreenFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const isServerReachable = useConnectionStore((connection) => connection.isServerReachable);
  const canSendReceipt = isScreenFocused && isAppActive && isServerReachable;
  useEffect(() => {
    // A failure only leaves the thread unread, which the inbox shows.
    if (messageId && canSendReceipt) markMessageRead({ id: messageId }).catch(() => undefined);
  }, [messageId, canSendReceipt, markMessageRead]);
}

export default function ThreadScreen() {
  const t = useStrings('messages');
  const { name, contactEmail, contactPhone } = useProfile().organisation;
  const messageQuery = useMessage(useScreenParams<'Thread'>().messageId);
  const { data: message, error } = messageQuery;
  // A parent who is also a coordinator receives the thread's unsent messages too.
  const newestFirst = message?.thread.filter(({ status }) => status === 'sent').reverse();
  useReadReceipt(newestFirst?.[0]?.id);

  if ((error instanceof ApiError && error.status === 403) || newestFirst?.length === 0) {
    return (
      <Screen title={t('message')}>
        <EmptyState
          icon="mail-open"
          title={t('thread.unavailableTitle')}
          text={t('thread.unavailableText')}
          action={{ label: t('thread.openInbox'), variant: 'secondary', onPress: () => openScreen('Messages') }}
        />
      </Screen>
    );
  }
  if (!message) return <PendingScreen title={t('message')} query={messageQuery} />;
  return (
    <Screen
      title={hasLongSubject(message) ? t('message') : message.subject}
      subtitle={message.audience.kind === 'family' ? t('audience.yourFamily') : describeAudience(message)}
    >
      {hasLongSubject(message) && <Text variant="heading">{message.subject}</Text>}
      {newestFirst?.map((threadMessage) => (
        <MessageCard key={threadMessage.id} message={threadMessage} />
      ))}
      <OfficeContact title={t('thread.contactTitle')} />
      {!contactEmail && !contactPhone && <Notice text={t('thread.noContact', { organisation: name })} />}
    </Screen>
  );
}
