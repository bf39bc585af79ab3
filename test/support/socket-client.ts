import { once } from 'node:events';
import { WebSocket } from 'ws';

const EVENT_TIMEOUT_MS = 15_000;

/** Opens `/ws` as `user`, and resolves once every channel is subscribed. `events` collects each frame. */
export async function connectSocket(server, user, channels = []) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  const sendFrame = (frame) => socket.send(JSON.stringify(frame));

  async function waitForEvent(type, matches = () => true) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const event = events.find((candidate) => candidate.type === type && matches(candidate));
      if (event) return event;
      await once(socket, 'message', { signal }).catch(() => {
        throw new Error(`No matching ${type} event within ${EVENT_TIMEOUT_MS} ms. Received: ${JSON.stringify(events)}`);
      });
    }
  }

  await once(socket, 'open');
  if (user) sendFrame({ type: 'auth', token: user.token });
  for (const channel of channels) sendFrame({ type: 'subscribe', channel });
  if (user) await waitForEvent('authenticated');
  for (const channel of channels) await waitForEvent('subscribed', (event) => event.channel === channel);
  return { socket, events, closeCode, sendFrame, waitForEvent };
}
