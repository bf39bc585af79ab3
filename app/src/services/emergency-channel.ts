import { useEffect } from 'react';
import { create } from 'zustand';
import { addServerEventListener, subscribeToChannel } from '../api/socket';
import { useIsLive } from './sync';

/** Whether the server has confirmed the subscription on the current socket, by roll call id. */
const useSubscriptionStore = create<Record<string, boolean>>(() => ({}));

/** Receives the roll call's safe marks. The server refuses the channel of a start that it has not stored yet. */
export function useMarkSubscription(rollCallId: string): void {
  useEffect(() => {
    const channel = `emergency:${rollCallId}`;
    const setSubscribed = (isSubscribed: boolean) => useSubscriptionStore.setState({ [rollCallId]: isSubscribed });
    const stopFunctions = [
      addServerEventListener('authenticated', () => setSubscribed(false)),
      addServerEventListener('subscribed', (event) => event.channel === channel && setSubscribed(true)),
      subscribeToChannel(channel),
      () => setSubscribed(false),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [rollCallId]);
}

/** Whether the board has every mark so far, and new ones are arriving as they happen. */
export function useIsBoardLive(emergencyId: string): boolean {
  const isSubscribed = useSubscriptionStore((subscriptions) => subscriptions[emergencyId] === true);
  return useIsLive() && isSubscribed;
}
