import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createDatabase, getDatabaseUrl } from '../../dev/server/databases';
import { getRunDatabaseName } from '../support/databases';
import { spawnBuiltCommand } from '../support/production-server';
import { POLL_OPTIONS, test } from './fixtures';

const validSettings = {
  DATABASE_URL: getDatabaseUrl(getRunDatabaseName('missing')),
  PUBLIC_URL: 'http://127.0.0.1',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'office@example.org',
};

test.concurrent.for([
  ['DATABASE_URL', validSettings.DATABASE_URL],
  ['PUBLIC_URL', 'camp.example.org'],
  ['SMTP_URL', ''],
  ['PORT', 'eighty'],
  ['PAYMENT_PROVIDER_MODULE', './missing.js'],
])('a wrong %s stops start-up with one line that names it', async ([name, value]) => {
  const command = spawnBuiltCommand('main', { ...validSettings, [name]: value });

  expect(await command.exitCode).toBe(1);
  expect(command.output).toMatch(new RegExp(`^${name} .*\n$`));
});

test('two processes that start together on an empty database both come up', async ({ startProcess }) => {
  const databaseName = getRunDatabaseName('unmigrated');
  await createDatabase(databaseName);

  const servers = await Promise.all([startProcess({}, databaseName), startProcess({}, databaseName)]);

  for (const server of servers) expect(await server.callRoute(null, 'GET /health')).toEqual({ status: 'ok' });
});

test('create-organisation prints and mails an invite that signs in an admin', async ({ startProcess, smtp }) => {
  const server = await startProcess();
  const options =
    '--name Pinewood --currency GBP --timezone Europe/London --admin-name Ada --admin-email ada@example.org';

  const command = spawnBuiltCommand('admin', server.settings, ['create-organisation', ...options.split(' ')]);

  expect(await command.exitCode).toBe(0);
  const [link, token] = command.output.match(/http\S+\/app\/invite\?token=(\S+)/);
  expect(smtp.mails.map(({ text }) => text)).toEqual([expect.stringContaining(link)]);
  const { roles } = await server.callRoute(null, 'POST /auth/accept-invite', {
    token,
    password: 'otter canoe lantern',
  });
  expect(roles.toSorted()).toEqual(['admin', 'coordinator']);
});

test('SIGTERM lets a request in flight finish', async ({ startProcess, database, camp }) => {
  const server = await startProcess();
  const { pool } = database.context;
  const lockClient = await pool.connect();
  await lockClient.query(`begin; select from sessions for update`);
  const update = server.sendRequest(camp.coordinator, `PATCH /sessions/${camp.session.id}`, { name: 'Renamed' });
  const blockedQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(blockedQuery)).rowCount, POLL_OPTIONS).toBe(1);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.callRoute(null, 'GET /health').catch(() => 'refused'), POLL_OPTIONS).toBe('refused');
  lockClient.release(true);

  expect(await update).toMatchObject({ status: 200, body: { name: 'Renamed' } });
  expect(await exitCode).toBe(0);
});

test('logs are JSON lines with request ids, and hold no token or password', async ({ startProcess, camp }) => {
  const server = await startProcess();
  const secret = randomUUID();
  await server.sendRequest(null, `GET /app/invite?token=${secret}`);
  await server.sendRequest(null, 'POST /auth/login', { email: camp.parent.email, password: secret });
  const { headers } = await server.sendRequest(camp.parent, 'GET /me');
  await server.stop('SIGTERM');

  const entries = server.command.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(entries).toContainEqual(expect.objectContaining({ reqId: headers['x-request-id'] }));
  expect(server.command.output).not.toContain(secret);
  expect(server.command.output).not.toContain(camp.parent.token);
});
