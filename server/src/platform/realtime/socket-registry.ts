import { hasAnyRole } from '@bunkbell/core/accounts/roles';
import type { WebSocket } from 'ws';
import type { Actor } from '../context';
import type { Envelope } from './event-bus';

export const SOCKET_CLOSE_RETRY = 1013;
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export interface Subscriber {
  socket: WebSocket;
  actor: Actor;
  channels: Set<string>;
}

/** Sends a text frame, or drops a client that has stopped reading. It catches up when it reconnects. */
export function sendFrame(socket: WebSocket, frame: Buffer | string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

/** The authenticated sockets of this process. */
export class SocketRegistry {
  private readonly subscribersByOrgId = new Map<string, Set<Subscriber>>();
  isListening = false;
  /** Lets an authentication in flight detect that an account changed meanwhile. */
  accountChangeCount = 0;

  addSubscriber(subscriber: Subscriber): void {
    const subscribers = this.subscribersByOrgId.get(subscriber.actor.orgId) ?? new Set();
    this.subscribersByOrgId.set(subscriber.actor.orgId, subscribers.add(subscriber));
    subscriber.socket.once('close', () => subscribers.delete(subscriber));
  }

  /** Without LISTEN no event arrives, so sockets are closed: a client must not present stale data as live. */
  setListening(isListening: boolean): void {
    this.isListening = isListening;
    if (isListening) return;
    for (const subscribers of this.subscribersByOrgId.values()) {
      for (const { socket } of subscribers) socket.close(SOCKET_CLOSE_RETRY);
    }
  }

  deliverEnvelope({ recipients, event }: Envelope): void {
    const isAccountChange = event.type === 'account.changed';
    if (isAccountChange) this.accountChangeCount += 1;
    const userIds = recipients.userIds && new Set(recipients.userIds);
    let frame: Buffer | undefined;

    for (const { socket, actor, channels } of this.subscribersByOrgId.get(recipients.orgId) ?? []) {
      if (userIds && !userIds.has(actor.userId)) continue;
      if (recipients.roles && !hasAnyRole(actor.roles, recipients.roles)) continue;
      if (recipients.channel && !channels.has(recipients.channel)) continue;
      frame ??= Buffer.from(JSON.stringify(event));
      sendFrame(socket, frame);
      if (isAccountChange) socket.close(SOCKET_CLOSE_RETRY);
    }
  }
}
