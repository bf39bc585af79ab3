import { SOCKET_CLOSE_SIGNED_OUT, type ServerEvent } from '@bunkbell/core/common/events';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { authenticateToken } from '../access/authenticate';
import { authoriseResource, authoriseRoles } from '../access/authorise';
import { mergeAreaSection, type Area } from '../area';
import { getNow, type Actor, type Context } from '../context';
import { BadInputError, ForbiddenError, HttpError, SignedOutError } from '../errors';
import { sendFrame, SOCKET_CLOSE_RETRY, type SocketRegistry, type Subscriber } from './socket-registry';

const AUTHENTICATION_TIMEOUT_MS = 15_000;
const MAX_PENDING_FRAMES = 200;

const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal(['subscribe', 'unsubscribe']), channel: z.string().max(100) }),
  z.object({ type: z.literal('ping') }),
]);
type ClientFrame = z.output<typeof clientFrameSchema>;

function parseClientFrame(data: Buffer): ClientFrame {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    throw new BadInputError('The frame must be JSON with a type of auth, subscribe, unsubscribe or ping.');
  }
}

function sendEvent(socket: WebSocket, event: ServerEvent): void {
  sendFrame(socket, JSON.stringify(event));
}

export function registerSocketRoute(
  http: FastifyInstance,
  context: Context,
  areas: Area[],
  sockets: SocketRegistry,
): void {
  const channels = new Map(Object.entries(mergeAreaSection(areas, 'channels')));
  const resources = mergeAreaSection(areas, 'resources');

  async function authenticateSocket(token: string): Promise<Actor> {
    const initialChangeCount = sockets.accountChangeCount;
    const actor = await authenticateToken(context, token);
    return sockets.accountChangeCount === initialChangeCount ? actor : authenticateSocket(token);
  }

  async function authoriseChannel(actor: Actor, channelName: string): Promise<void> {
    const [prefix = '', ...ids] = channelName.split(':');
    const channel = channels.get(prefix);
    if (!channel || ids.length !== (channel.resource ? 1 : 0)) throw new ForbiddenError();
    const scope = authoriseRoles(actor, channel.access);
    if (channel.resource)
      await authoriseResource({ db: context.db, actor, scope }, resources[channel.resource], 'channel', ids);
  }

  http.get('/ws', { websocket: true }, (socket) => {
    let subscriber: Subscriber | undefined;
    // Frames are handled in order, so that `subscribe` can follow `auth` without waiting for its reply.
    const runInOrder = pLimit(1);
    const authenticationTimer = setTimeout(() => socket.close(SOCKET_CLOSE_RETRY), AUTHENTICATION_TIMEOUT_MS);

    async function handleAuthFrame(token: string): Promise<void> {
      if (subscriber) throw new BadInputError('This socket is already authenticated.');
      const actor = await authenticateSocket(token);
      if (!sockets.isListening) socket.close(SOCKET_CLOSE_RETRY);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(authenticationTimer);
      subscriber = { socket, actor, channels: new Set() };
      sockets.addSubscriber(subscriber);
      sendEvent(socket, { type: 'authenticated' });
    }

    async function handleFrame(data: Buffer): Promise<void> {
      const frame = parseClientFrame(data);
      if (frame.type === 'auth') return handleAuthFrame(frame.token);
      if (!subscriber) throw new SignedOutError();
      if (frame.type === 'ping') {
        sendEvent(socket, { type: 'pong', serverTime: getNow(context) });
      } else if (frame.type === 'unsubscribe') {
        subscriber.channels.delete(frame.channel);
      } else {
        await authoriseChannel(subscriber.actor, frame.channel);
        subscriber.channels.add(frame.channel);
        sendEvent(socket, { type: 'subscribed', channel: frame.channel });
      }
    }

    function handleFrameError(error: unknown): void {
      if (error instanceof HttpError) {
        sendEvent(socket, { type: 'error', code: error.code, message: error.message });
        if (error instanceof SignedOutError) socket.close(SOCKET_CLOSE_SIGNED_OUT);
      } else {
        context.log.error({ err: error }, 'socket frame failed');
        socket.close(SOCKET_CLOSE_RETRY);
      }
    }

    socket.on('message', (data: Buffer) => {
      if (runInOrder.pendingCount > MAX_PENDING_FRAMES) return socket.terminate();
      void runInOrder(() => handleFrame(data).catch(handleFrameError));
    });
    socket.once('close', () => clearTimeout(authenticationTimer));
  });
}
