import type { EmergencyEvent } from '../emergency/events';
import type { MessageEvent } from '../messages/events';
import type { SyncEvent } from '../sync/events';

/** Close code for a socket whose token is missing, expired or revoked. */
export const SOCKET_CLOSE_SIGNED_OUT = 4401;

/** Every frame that the server sends on `/ws`. */
export type ServerEvent =
  | { type: 'authenticated' }
  | { type: 'subscribed'; channel: string }
  | { type: 'pong'; serverTime: string }
  | { type: 'error'; code: string; message: string }
  /** Data that the recipient may be showing has changed. It carries no content. */
  | { type: 'data.changed' }
  /** The recipient's roles or sign-ins changed. The server closes the socket after this frame. */
  | { type: 'account.changed' }
  | EmergencyEvent
  | MessageEvent
  | SyncEvent;
