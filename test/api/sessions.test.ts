import { operationsRoutes } from '@bunkbell/core/operations/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { createSession, updateSession, listSessions, deleteSession } = sessionsRoutes;
const sessionFields = { name: 'Week 1', startDate: '2031-07-05', endDate: '2031-07-11', capacity: 10 };
const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createCamp(server);
});

test('a new session is a draft with the default consents', async () => {
  const session = await camp.coordinator.call(createSession, sessionFields);

  expect(session).toMatchObject({ ...sessionFields, status: 'draft', placesTaken: 0 });
  expect(session.consents.map(({ key }) => key)).toEqual(['activities', 'treatment', 'photos']);
});

test('a repeated create returns the first session', async () => {
  const id = randomUUID();
  const firstSession = await camp.coordinator.call(createSession, { ...sessionFields, id });

  expect(await camp.coordinator.call(createSession, { ...sessionFields, id, name: 'Other' })).toEqual(firstSession);
});

test('a create that reuses the id of another organisation’s session is forbidden', async () => {
  const { id } = await (await createCamp(server)).addSession();

  expect((await camp.coordinator.request(createSession, { ...sessionFields, id })).status).toBe(403);
});

test('an update that moves the end before the stored start names the field', async () => {
  const { id } = await camp.addSession(sessionFields);

  const response = await camp.coordinator.request(updateSession, { id, endDate: '2031-07-01' });

  expect(response).toMatchObject({
    status: 400,
    body: { fields: { endDate: 'The last day can’t be before the first' } },
  });
});

test('a copy takes over the fees and shifts the due date with the start', async () => {
  const source = await camp.addSession({
    startDate: '2030-07-06',
    endDate: '2030-07-12',
    feeMinor: 30000,
    dueDate: '2030-06-29',
  });

  const copy = await camp.coordinator.call(createSession, { ...sessionFields, copyFromId: source.id });

  expect(copy).toMatchObject({ feeMinor: 30000, dueDate: '2031-06-28' });
});

test('capacity cannot drop below the places taken', async () => {
  const session = await camp.addSession();
  await camp.addChildren(3, { session });

  const response = await camp.coordinator.request(updateSession, { id: session.id, capacity: 2 });

  expect(response).toMatchObject({ status: 409, body: { code: 'capacity_below_places_taken' } });
});

test('a session cannot be closed while a child is checked in', async () => {
  const session = await camp.addSession();
  await camp.addChild({ session, status: 'checkedIn' });

  const response = await camp.coordinator.request(updateSession, { id: session.id, status: 'closed' });

  expect(response).toMatchObject({ status: 409, body: { code: 'children_checked_in' } });
});

test('a parent lists open sessions and their own children’s sessions only', async () => {
  await camp.addSession({ name: 'Draft', status: 'draft' });
  await camp.addSession({ name: 'Running without my child' });
  await camp.addSession({ name: 'Open', status: 'open' });
  await camp.addChild({ session: await camp.addSession({ name: 'Running with my child' }) });

  const { items } = await camp.parent.call(listSessions, {});

  expect(items.map(({ name }) => name).sort()).toEqual(['Open', 'Running with my child']);
});

test('only a draft session can be deleted', async () => {
  const { id } = await camp.addSession({ status: 'open' });

  expect((await camp.coordinator.request(deleteSession, { id })).body.code).toBe('session_not_draft');
});

test('the audit log tells a change of status from an edit', async () => {
  const { id } = await camp.addSession({ status: 'open' });
  await camp.coordinator.call(sessionsRoutes.updateSession, { id, status: 'open', name: 'Sailing' });
  await camp.coordinator.call(sessionsRoutes.updateSession, { id, status: 'running' });

  const { items } = await camp.admin.call(operationsRoutes.listAuditEntries, {});

  expect(items.map(({ event }) => event)).toEqual(['started', 'updated']);
});
