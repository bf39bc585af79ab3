import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { createNotificationDecoder, NOTIFY_CHANNEL } from './notifications';
import type { SocketRegistry } from './socket-registry';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5000;

/** Feeds `sockets` from a dedicated LISTEN connection, reconnecting when it drops. Returns a function that stops it. */
export async function startEventListener(pool: pg.Pool, sockets: SocketRegistry, log: FastifyBaseLogger) {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connectClient(): Promise<void> {
    const decodeNotification = createNotificationDecoder();
    client = new pg.Client({ ...pool.options, query_timeout: PROBE_INTERVAL_MS });
    client.on('notification', ({ payload = '' }) => {
      for (const envelope of decodeNotification(payload)) sockets.deliverEnvelope(envelope);
    });
    client.on('error', (error) => log.warn({ err: error }, 'LISTEN connection lost'));
    client.once('end', () => {
      sockets.setListening(false);
      if (!isStopped) reconnectTimer = setTimeout(() => void connectClient(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${NOTIFY_CHANNEL}`);
      sockets.setListening(true);
      log.info('LISTEN connection established');
    } catch (error) {
      log.warn({ err: error }, 'LISTEN connection failed');
      await client.end();
    }
  }

  await connectClient();
  // A connection that only listens would never notice a network partition.
  const probeTimer = setInterval(() => {
    const probedClient = client;
    if (sockets.isListening) probedClient.query('select').catch(() => probedClient.connection.stream.destroy());
  }, PROBE_INTERVAL_MS);

  return async function stopEventListener(): Promise<void> {
    isStopped = true;
    clearTimeout(reconnectTimer);
    clearInterval(probeTimer);
    await client.end();
  };
}
