import { MESSAGES_CHANNEL } from '@bunkbell/core/messages/events';
import { useEffect } from 'react';
import { addServerEventListener, subscribeToChannel } from '../../api/socket';
import { refreshQueries } from '../../services/query-client';

/** Keeps a parent's inbox and unread count live. */
export default function MessagesRuntime() {
  useEffect(() => subscribeToChannel(MESSAGES_CHANNEL), []);
  useEffect(() => addServerEventListener('message.new', () => void refreshQueries()), []);
  // Catches a message that was sent between the first fetch and the subscription.
  useEffect(() => {
    return addServerEventListener('subscribed', ({ channel }) => {
      if (channel === MESSAGES_CHANNEL) void refreshQueries();
    });
  }, []);
  return null;
}
