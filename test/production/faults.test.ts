import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { runWithPool } from '../../dev/server/databases';
import { connectSocket } from '../support/socket-client';
import { POLL_OPTIONS, test } from './fixtures';

function startEvacuation(server, camp) {
  return server.callRoute(camp.coordinator, 'POST /emergencies', { sessionId: camp.session.id, type: 'evacuation' });
}

function buildSafeMark({ rollCallId }, child) {
  return {
    id: randomUUID(),
    rollCallId,
    childId: child.id,
    state: 'safe',
    at: new Date().toISOString(),
    deviceId: 'phone',
  };
}

async function preparePayment(database, camp) {
  const { registrationId } = camp.children[0];
  await database.db
    .insertInto('lineItems')
    .values({ orgId: camp.orgId, registrationId, kind: 'fee', label: 'Fee', amountMinor: 30000 })
    .execute();
  const chargeLogPath = path.join(tmpdir(), `bunkbell-charges-${randomUUID()}`);
  writeFileSync(chargeLogPath, '');
  onTestFinished(() => rmSync(chargeLogPath));
  return {
    payment: { id: randomUUID(), registrationId, amountMinor: 10000 },
    settings: {
      PAYMENT_PROVIDER_MODULE: path.join(import.meta.dirname, 'file-payment-provider.js'),
      CHARGE_LOG: chargeLogPath,
    },
    readCharges: () => readFileSync(chargeLogPath, 'utf8').split('\n').filter(Boolean),
  };
}

test('an emergency, a mark and a message sent to one process reach sockets on another', async ({
  startProcess,
  camp,
}) => {
  const [sender, receiver] = await Promise.all([startProcess(), startProcess()]);
  const staffSocket = await connectSocket(receiver, camp.staff);
  const parentSocket = await connectSocket(receiver, camp.parent, ['messages']);

  const emergency = await startEvacuation(sender, camp);
  const boardSocket = await connectSocket(receiver, camp.medic, [`emergency:${emergency.id}`]);
  const mark = buildSafeMark(emergency, camp.children[0]);
  await sender.callRoute(camp.staff, 'POST /sync/marks', { rollMarks: [mark] });
  const message = await sender.callRoute(camp.coordinator, 'POST /messages', {
    audience: { kind: 'all' },
    subject: 'Hello',
    body: 'All well',
  });

  expect(JSON.stringify(await staffSocket.waitForEvent('emergency.started'))).toContain(emergency.id);
  expect(await boardSocket.waitForEvent('mark.safe')).toMatchObject({
    emergencyId: emergency.id,
    marks: [{ id: mark.id }],
  });
  expect(await parentSocket.waitForEvent('message.new')).toMatchObject({ messageId: message.id });
});

test('with two processes each mail job runs once', async ({ startProcess, database, camp, smtp }) => {
  const parents = [camp.parent, ...(await Promise.all(range(30).map(() => camp.addUser(['parent']))))];
  const [server] = await Promise.all([startProcess(), startProcess()]);

  await server.callRoute(camp.coordinator, 'POST /messages', {
    audience: { kind: 'all' },
    subject: 'Hello',
    body: 'All well',
  });

  await expect
    .poll(async () => (await database.context.pool.query('select from graphile_worker.jobs')).rowCount, POLL_OPTIONS)
    .toBe(0);
  expect(smtp.mails.flatMap(({ recipients }) => recipients).sort()).toEqual(parents.map(({ email }) => email).sort());
});

test('after SIGKILL in a burst of marks, resending the unacknowledged ones stores each mark once', async ({
  startProcess,
  database,
  camp,
}) => {
  const server = await startProcess();
  const emergency = await startEvacuation(server, camp);
  const marks = range(200).map((index) => buildSafeMark(emergency, camp.children[index % camp.children.length]));
  const unacknowledgedMarks = new Set(marks);
  await Promise.allSettled(
    marks.map(async (mark) => {
      await server.callRoute(camp.staff, 'POST /sync/marks', { rollMarks: [mark] });
      unacknowledgedMarks.delete(mark);
      if (unacknowledgedMarks.size === 190) await server.stop('SIGKILL');
    }),
  );

  await (await startProcess()).callRoute(camp.staff, 'POST /sync/marks', { rollMarks: [...unacknowledgedMarks] });

  const storedMarks = await database.db.selectFrom('rollMarks').select('id').where('state', '=', 'safe').execute();
  expect(storedMarks.map(({ id }) => id).sort()).toEqual(marks.map(({ id }) => id).sort());
});

test('after SIGKILL while the provider is charging, no retry charges again', async ({
  startProcess,
  database,
  camp,
}) => {
  const { payment, settings, readCharges } = await preparePayment(database, camp);
  const server = await startProcess({ ...settings, CHARGE_HANGS: '1' });
  server.sendRequest(camp.parent, 'POST /payments', payment).catch(() => undefined);
  await expect.poll(readCharges, POLL_OPTIONS).toHaveLength(1);
  await server.stop('SIGKILL');
  const restartedServer = await startProcess(settings);

  const repeat = await restartedServer.sendRequest(camp.parent, 'POST /payments', payment);
  const secondPayment = await restartedServer.sendRequest(camp.parent, 'POST /payments', {
    ...payment,
    id: randomUUID(),
  });

  expect([repeat.body.status, secondPayment.status]).toEqual(['pending', 409]);
  expect(readCharges()).toEqual(['10000']);
});

test('a payment acknowledged before SIGKILL is posted once after the restart', async ({
  startProcess,
  database,
  camp,
}) => {
  const { payment, settings } = await preparePayment(database, camp);
  const server = await startProcess(settings);
  await server.callRoute(camp.parent, 'POST /payments', payment);
  await server.stop('SIGKILL');

  const restartedServer = await startProcess({ ...settings, CHARGE_STATUS: 'captured' });

  const balance = await restartedServer.callRoute(camp.parent, `GET /registrations/${payment.registrationId}/balance`);
  expect(balance.lineItems.map(({ amountMinor }) => amountMinor)).toEqual([30000, -10000]);
});

test('while every database connection is cut, requests get 503 and sockets close, and afterwards boards are live again', async ({
  startProcess,
  database,
  camp,
}) => {
  const server = await startProcess();
  const emergency = await startEvacuation(server, camp);
  const channels = [`emergency:${emergency.id}`];
  const staleSocket = await connectSocket(server, camp.staff, channels);
  const runStatement = (statement) => runWithPool('postgres', (pool) => pool.query(statement));

  await runStatement(`alter database ${database.databaseName} allow_connections false`);
  await runStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database.databaseName}' and usename = current_user`,
  );
  expect(await server.sendRequest(camp.staff, `GET /emergencies/${emergency.id}`)).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
  expect(await staleSocket.closeCode).toBe(1013);

  await runStatement(`alter database ${database.databaseName} allow_connections true`);
  await expect.poll(() => server.command.output.match(/LISTEN connection established/g), POLL_OPTIONS).toHaveLength(2);
  const boardSocket = await connectSocket(server, camp.staff, channels);
  await server.callRoute(camp.staff, 'POST /sync/marks', { rollMarks: [buildSafeMark(emergency, camp.children[0])] });
  expect((await boardSocket.waitForEvent('mark.safe')).marks).toHaveLength(1);
});

test('mail is delivered after the worker’s database connections were cut', async ({
  startProcess,
  database,
  camp,
  smtp,
}) => {
  const server = await startProcess();
  const statement = `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database.databaseName}' and usename = current_user`;
  await runWithPool('postgres', (pool) => pool.query(statement));

  await server.callRoute(camp.admin, 'POST /invites', { email: 'ivy@example.org', name: 'Ivy', roles: ['parent'] });

  await expect
    .poll(() => smtp.mails.flatMap(({ recipients }) => recipients), POLL_OPTIONS)
    .toEqual(['ivy@example.org']);
});
