import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { SOCKET_CLOSE_SIGNED_OUT } from '@bunkbell/core/common/events';
import { runInTransaction } from '@bunkbell/server/platform/context';
import { publishEvent } from '@bunkbell/server/platform/realtime/publish';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { connectSocket } from '../support/socket-client';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createCamp(server);
});

/** Events arrive in order, so any earlier event has been delivered once this resolves. */
async function listDeliveredTypes(client) {
  publishEvent(server.context, { orgId: camp.orgId }, { type: 'test.sentinel' });
  await client.waitForEvent('test.sentinel');
  return client.events.map(({ type }) => type);
}

test('an unknown token closes the socket as signed out', async () => {
  const client = await connectSocket(server);

  client.sendFrame({ type: 'auth', token: 'unknown' });

  expect(await client.closeCode).toBe(SOCKET_CLOSE_SIGNED_OUT);
});

test('signing out closes the open socket', async () => {
  const client = await connectSocket(server, camp.staff);

  await camp.staff.call(accountsRoutes.signOut, {});

  expect(await client.closeCode).toBe(1013);
});

test('an event larger than a NOTIFY payload arrives whole', async () => {
  const client = await connectSocket(server, camp.staff);
  const text = 'ż'.repeat(30_000);

  publishEvent(server.context, { orgId: camp.orgId }, { type: 'test.large', text });

  expect((await client.waitForEvent('test.large')).text).toBe(text);
});

test('an event for another organisation is not delivered', async () => {
  const otherCamp = await createCamp(server);
  const client = await connectSocket(server, camp.staff);

  publishEvent(server.context, { orgId: otherCamp.orgId }, { type: 'test.foreign' });

  expect(await listDeliveredTypes(client)).not.toContain('test.foreign');
});

test('an event from a rolled-back transaction is not delivered', async () => {
  const client = await connectSocket(server, camp.staff);

  const transaction = runInTransaction(server.context, async (context) => {
    publishEvent(context, { orgId: camp.orgId }, { type: 'test.rolledBack' });
    throw new Error('rollback');
  });

  await expect(transaction).rejects.toThrow('rollback');
  expect(await listDeliveredTypes(client)).not.toContain('test.rolledBack');
});

test('a client that stops reading is dropped, while another receives every event', async () => {
  const stalledClient = await connectSocket(server, camp.staff);
  const readingClient = await connectSocket(server, camp.medic);
  const text = 'x'.repeat(500_000);
  const eventCount = 40;
  stalledClient.socket.pause();

  for (let index = 0; index < eventCount; index += 1) {
    publishEvent(server.context, { orgId: camp.orgId }, { type: 'test.large', index, text });
    await readingClient.waitForEvent('test.large', (event) => event.index === index);
  }

  stalledClient.socket.resume();
  expect(await stalledClient.closeCode).toBe(1006);
});
