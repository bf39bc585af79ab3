import { SOCKET_CLOSE_SIGNED_OUT, type ServerEvent } from '@bunkbell/core/common/events';
import ReconnectingWebSocket from 'partysocket/ws';
import { setServerReachable, setSocketLive, useConnectionStore } from '../store/connection-store';
import { clearSignIn, getToken } from '../store/sign-in-store';
import { getServerUrl } from './client';
import './message-event-polyfill';

// A silent socket is detected within two intervals.
const HEARTBEAT_INTERVAL_MS = 5000;
const RECONNECT_OPTIONS = {
  minReconnectionDelay: 500,
  maxReconnectionDelay: 5000,
  connectionTimeout: 10_000,
  maxEnqueuedMessages: 0,
};

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

const listeners = new Set<(event: ServerEvent) => void>();
const subscriptions = new Set<{ channel: string }>();
let currentSocket: ReconnectingWebSocket | undefined;

function sendFrame(frame: object): void {
  currentSocket?.send(JSON.stringify(frame));
}

/** Returns a function that removes the listener. `authenticated` fires on every connect and reconnect. */
export function addServerEventListener<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: ServerEventOf<Type>) => void,
): () => void {
  function filterEvent(event: ServerEvent): void {
    if (event.type === type) listener(event as ServerEventOf<Type>);
  }
  listeners.add(filterEvent);
  return () => void listeners.delete(filterEvent);
}

/** Subscribes now and after every reconnect, until the returned function is called. */
export function subscribeToChannel(channel: string): () => void {
  const subscription = { channel };
  subscriptions.add(subscription);
  sendFrame({ type: 'subscribe', channel });
  return () => {
    subscriptions.delete(subscription);
    if (![...subscriptions].some((other) => other.channel === channel)) sendFrame({ type: 'unsubscribe', channel });
  };
}

/** Skips the remaining backoff delay, and replaces a socket that outlived its network. */
export function reconnectSocket(): void {
  if (!useConnectionStore.getState().isSocketLive) currentSocket?.reconnect();
}

/** Keeps a socket open for `token` until the returned function is called. */
export function openSocket(token: string): () => void {
  const socket = new ReconnectingWebSocket(`${getServerUrl().replace(/^http/, 'ws')}/ws`, null, RECONNECT_OPTIONS);
  currentSocket = socket;
  let isAwaitingFrame = false;

  socket.addEventListener('open', () => {
    isAwaitingFrame = false;
    sendFrame({ type: 'auth', token });
    for (const { channel } of subscriptions) sendFrame({ type: 'subscribe', channel });
  });
  socket.addEventListener('message', ({ data }) => {
    if (currentSocket !== socket) return;
    const event = JSON.parse(data as string) as ServerEvent;
    isAwaitingFrame = false;
    setServerReachable(true);
    if (event.type === 'authenticated' || event.type === 'pong') setSocketLive(true);
    for (const listener of listeners) listener(event);
  });
  socket.addEventListener('close', ({ code }) => {
    if (currentSocket !== socket) return;
    setSocketLive(false);
    if (code === SOCKET_CLOSE_SIGNED_OUT && token === getToken()) clearSignIn();
  });

  const heartbeatTimer = setInterval(() => {
    if (socket.readyState !== ReconnectingWebSocket.OPEN) return;
    if (isAwaitingFrame) return socket.reconnect();
    isAwaitingFrame = true;
    sendFrame({ type: 'ping' });
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    currentSocket = undefined;
    setSocketLive(false);
    socket.close();
  };
}
