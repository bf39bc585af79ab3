import { syncRoutes } from '@bunkbell/core/sync/routes';
import { runInTransaction } from '@bunkbell/server/platform/context';
import { loadRoster } from '@bunkbell/server/sync/load-roster';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createRollCallCamp } from '../support/sync-records';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;
beforeEach(async () => {
  camp = await createRollCallCamp(server, 1);
});

function updateRow(table, id, fields) {
  return server.db.updateTable(table).set(fields).where('id', '=', id).execute();
}

test('staff get a child’s allergy flag and withheld consents, but no medical text or date of birth', async () => {
  const child = await camp.addChild({ session: camp.session, medical: { allergies: ['Peanuts'] } });
  const consents = [
    { key: 'photos', text: 'Photos may be shared.', granted: false },
    { key: 'swimming', text: 'My child may swim.', granted: true },
  ];
  await updateRow('registrations', child.registrationId, { consents: JSON.stringify(consents) });
  const visit = { id: randomUUID(), childId: child.id, complaint: 'Headache', treatment: '', at: camp.getInstant() };
  await camp.uploadRecords({ clinicVisits: [visit] }, camp.medic);

  const changes = await camp.pullChanges();

  expect(changes.roster.children.at(-1)).toMatchObject({ hasAllergy: true, withheldConsents: [{ key: 'photos' }] });
  expect(JSON.stringify(changes)).not.toMatch(/Peanuts|Headache|2016-03-01/);
});

test('the roster leaves out children who have no place', async () => {
  for (const status of ['submitted', 'waitlisted', 'cancelled']) await camp.addChild({ session: camp.session, status });
  expect((await camp.pullChanges()).roster.children).toMatchObject([{ id: camp.children[0].id }]);
});

test('an unchanged roster is not sent again, also after its change log is compacted', async () => {
  const { cursor } = await camp.pullChanges();
  await camp.uploadRecords({ rollMarks: [camp.buildMark()] });
  await server.runSweep('compactRosterChanges');

  expect((await camp.pullChanges(cursor)).roster).toBeUndefined();
});

test.each([
  ['a child’s name', () => updateRow('children', camp.children[0].id, { firstName: 'Changed' })],
  ['a guardian’s name', () => updateRow('users', camp.parent.id, { name: 'Changed' })],
  ['a group’s name', () => updateRow('groups', camp.group.id, { name: 'Changed' })],
  ['the session’s name', () => updateRow('sessions', camp.session.id, { name: 'Changed' })],
])('the roster is sent again when %s changes', async (_subject, applyChange) => {
  const { cursor } = await camp.pullChanges();
  await applyChange();
  expect(JSON.stringify((await camp.pullChanges(cursor)).roster)).toContain('Changed');
});

test('every table that a roster reads has a trigger that changes its version', async () => {
  const actor = {
    userId: camp.medic.id,
    orgId: camp.orgId,
    roles: ['medic', 'coordinator'],
    timezone: 'Europe/London',
  };

  const { rows } = await runInTransaction({ ...server.context, actor }, async (context) => {
    await loadRoster(context, camp.session.id);
    return sql`
      select relname as table_name,
             exists (select from pg_trigger where tgrelid = relation and tgname = 'record_roster_change') as is_tracked
      from pg_locks join pg_class on pg_class.oid = relation
      where pid = pg_backend_pid() and mode = 'AccessShareLock' and relkind = 'r'
        and relnamespace = 'public'::regnamespace`.execute(context.db);
  });

  expect(rows).toContainEqual({ tableName: 'children', isTracked: true });
  expect(rows.filter(({ isTracked }) => !isTracked)).toEqual([]);
});

test('a mark whose transaction commits after a later one is not skipped', async () => {
  const slowMark = { ...camp.buildMark(), sessionId: camp.session.id, byUserId: camp.staff.id };
  const { cursor } = await server.db.transaction().execute(async (transaction) => {
    await transaction.insertInto('rollMarks').values(slowMark).execute();
    await camp.uploadRecords({ rollMarks: [camp.buildMark()] });
    return camp.pullChanges();
  });

  expect((await camp.pullChanges(cursor)).rollMarks).toContainEqual(slowMark);
});

test.each([
  ['is malformed', () => 'not a cursor'],
  ['is ahead of a restored database', (cursor) => cursor.replace(/^\d+/, '999999999999')],
])('a cursor that %s gets the whole session', async (_description, alterCursor) => {
  const { cursor } = await camp.pullChanges();
  const changes = await camp.pullChanges(alterCursor(cursor));
  expect(changes).toMatchObject({ isComplete: true, roster: { children: { length: 1 } }, rollCalls: [camp.rollCall] });
});

test('scheduled roll calls keep their wall-clock time across a clock change', async () => {
  await updateRow('sessions', camp.session.id, {
    startDate: '2027-03-27',
    endDate: '2027-03-28',
    rollCallTimes: ['08:00'],
  });
  const { rollCallSlots } = (await camp.pullChanges()).roster;
  expect(rollCallSlots.map(({ dueAt }) => dueAt)).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']);
});

test('staff cannot download a closed session', async () => {
  const session = await camp.addSession({ status: 'closed' });
  expect((await camp.staff.request(syncRoutes.getChanges, { sessionId: session.id })).status).toBe(403);
});

test('a phone holds each session that is running, has reached its start date or has a child checked in', async () => {
  const futureFields = { status: 'open', startDate: camp.getDate(3) };
  const startedSession = await camp.addSession({ status: 'open', startDate: camp.getDate() });
  const occupiedSession = await camp.addSession(futureFields);
  await camp.addChild({ session: occupiedSession });
  await camp.addSession(futureFields);
  await camp.addSession({ status: 'closed' });

  const { sessionIds } = await camp.staff.call(syncRoutes.startSync, {});

  expect(sessionIds).toEqual([camp.session.id, startedSession.id, occupiedSession.id]);
});

test('a medic learns when each medic’s phone last synced', async () => {
  const otherMedic = await camp.addUser(['medic']);
  await camp.staff.call(syncRoutes.startSync, { deviceId: 'staff-phone' });
  await otherMedic.call(syncRoutes.startSync, { deviceId: 'medic-phone' });

  const { medicDevices } = await camp.medic.call(syncRoutes.startSync, {});

  expect(medicDevices).toMatchObject([{ userId: otherMedic.id, deviceId: 'medic-phone' }]);
});
