import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { billingRoutes } from '@bunkbell/core/billing/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { FACT_STORES } from '@bunkbell/server/sync/fact-stores';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createEmergencyCamp } from '../support/emergency-camp';
import { useTestServer } from '../support/use-test-server';

const REFUSAL = { status: 409, body: { code: 'emergency_active' } };
const server = useTestServer();
let camp;
let emergency;
let registrationId;

beforeEach(async () => {
  camp = await createEmergencyCamp(server, 1);
  emergency = await camp.startEmergency();
  [{ registrationId }] = camp.children;
});

describe('a child on the board whose check-in is undone', () => {
  const requestCancellation = () => camp.parent.request(registrationRoutes.cancelRegistration, { id: registrationId });

  beforeEach(() => camp.staff.call(arrivalsRoutes.undoCheckIn, { id: registrationId }));

  test('cannot be cancelled', async () => {
    expect(await requestCancellation()).toMatchObject(REFUSAL);
  });

  test('cannot be moved to another session', async () => {
    const { id: sessionId } = await camp.addSession({ status: 'open' });

    expect(await camp.admin.request(billingRoutes.moveRegistration, { registrationId, sessionId })).toMatchObject(
      REFUSAL,
    );
  });

  test('can be cancelled once the emergency has ended', async () => {
    await camp.endEmergency(emergency, 'Never arrived');

    expect((await requestCancellation()).body.status).toBe('cancelled');
  });
});

test('a waitlisted child can be cancelled during an emergency', async () => {
  const { registrationId: id } = await camp.addChild({ session: camp.session, status: 'waitlisted' });

  expect((await camp.parent.call(registrationRoutes.cancelRegistration, { id })).status).toBe('cancelled');
});

test('a session cannot be closed during its emergency, even with everyone checked out', async () => {
  await camp.staff.call(arrivalsRoutes.checkOut, { id: registrationId, collectorId: camp.parent.id });

  const response = await camp.coordinator.request(sessionsRoutes.updateSession, {
    id: camp.session.id,
    status: 'closed',
  });

  expect(response).toMatchObject(REFUSAL);
});

test('a draft session cannot be deleted during its drill', async () => {
  const { id } = await camp.addSession({ status: 'draft' });
  await camp.startEmergency({ sessionId: id, isDrill: true });

  expect(await camp.coordinator.request(sessionsRoutes.deleteSession, { id })).toMatchObject(REFUSAL);
});

test('a pull that overlaps an upload never has a withdrawn safe mark without its withdrawal', async () => {
  const pullChanges = (cursor) => camp.medic.call(syncRoutes.getChanges, { sessionId: camp.session.id, cursor });
  const { cursor } = await pullChanges();
  await camp.markSafe(emergency, [await camp.addChild({ session: camp.session })]);
  const mark = camp.buildMark(emergency, camp.children[0]);
  const { selectFacts } = FACT_STORES.rollMarks;
  // The added condition makes the query for marks wait on a table lock, before it takes its snapshot.
  const selectMarks = vi
    .spyOn(FACT_STORES.rollMarks, 'selectFacts')
    .mockImplementationOnce((context) => selectFacts(context).where(sql`not exists (select from query_gate)`));
  await sql`create table if not exists query_gate ()`.execute(server.db);
  const gate = await server.db.startTransaction().execute();
  await sql`lock table query_gate`.execute(gate);

  const pull = pullChanges(cursor);
  await vi.waitFor(() => expect(selectMarks).toHaveBeenCalled(), 15_000);
  await camp.uploadRecords(camp.staff, { rollMarks: [mark], markWithdrawals: [camp.buildWithdrawal(mark)] });
  await gate.commit().execute();
  const { rollMarks, markWithdrawals } = await pull;

  expect(rollMarks.map(({ id }) => id)).toContain(mark.id);
  expect(markWithdrawals).toMatchObject([{ markIds: [mark.id] }]);
});
