import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { checkIn as runCheckIn } from '@bunkbell/server/arrivals/check-in';
import { authenticateToken } from '@bunkbell/server/platform/access/authenticate';
import { runInTransaction } from '@bunkbell/server/platform/context';
import { updateSession } from '@bunkbell/server/sessions/write-sessions';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { checkIn, undoCheckIn, checkOut, getStay, listStays, setReleaseRestriction } = arrivalsRoutes;
const GRANDMOTHER = { id: randomUUID(), name: 'Ruth Bell', relationship: 'Grandmother', phone: '07700 900500' };
const OTHER_COLLECTOR = { collectorName: 'Nina Kaye', reason: 'Her mother rang at 14:00' };
const server = useTestServer();
let camp, session;

async function addZara(fields) {
  const collectors = JSON.stringify([GRANDMOTHER]);
  const child = await camp.addChild({ session, firstName: 'Zara', lastName: 'Okafor', collectors, ...fields });
  return { id: child.registrationId, childId: child.id };
}

async function listParentMails() {
  await server.runJobs();
  return server.inbox.mails.filter((mail) => mail.to === camp.parent.email);
}

/** Sends a request while `runFirst` has done its work but has not committed, and commits once that request is blocked. */
async function interleaveRequest(runFirst, sendSecond) {
  const actor = await authenticateToken(server.context, camp.coordinator.token);
  const countBlockedQueries = async () =>
    (
      await server.context.pool.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      )
    ).rowCount;
  let pendingResponse;
  await runInTransaction({ ...server.context, actor }, async (context) => {
    await runFirst(context);
    pendingResponse = sendSecond();
    await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);
  });
  return pendingResponse;
}

beforeEach(async () => {
  camp = await createCamp(server);
  session = await camp.addSession();
});

describe('check-in', () => {
  test('a repeated check-in mails the guardians once', async () => {
    const { id } = await addZara({ status: 'accepted' });

    await camp.staff.call(checkIn, { id });
    await camp.staff.call(checkIn, { id });

    expect(await listParentMails()).toMatchObject([{ subject: 'Zara has arrived at Summer Week' }]);
  });

  test.each([
    ['missing', null],
    ['partly blank', { gpDetails: null }],
  ])('is refused while the medical details are %s, and says who can add them', async (_name, medical) => {
    const { id } = await addZara({ status: 'accepted', medical });

    expect(await camp.staff.request(checkIn, { id })).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('A parent or a medic can add them') },
    });
  });

  test('is refused when the session closes at the same moment', async () => {
    const { id } = await addZara({ status: 'accepted' });

    const response = await interleaveRequest(
      (context) => updateSession(context, { id: session.id, status: 'closed' }),
      () => camp.staff.request(checkIn, { id }),
    );

    expect(response.body.code).toBe('session_closed');
  });

  test('stops the session from closing at the same moment', async () => {
    const { id } = await addZara({ status: 'accepted' });

    const response = await interleaveRequest(
      (context) => runCheckIn(context, { id }),
      () => camp.coordinator.request(sessionsRoutes.updateSession, { id: session.id, status: 'closed' }),
    );

    expect(response.body.code).toBe('children_checked_in');
  });

  test('an undone check-in makes the child expected again', async () => {
    const { id } = await addZara();

    expect((await camp.staff.call(undoCheckIn, { id })).status).toBe('accepted');
  });

  test('an undone second check-in makes the child collected again', async () => {
    const { id } = await addZara();
    await camp.staff.call(checkOut, { id, collectorId: camp.parent.id });
    await camp.staff.call(checkIn, { id });

    expect((await camp.staff.call(undoCheckIn, { id })).status).toBe('checkedOut');
  });

  test('a child who returns still has their bed', async () => {
    const room = await camp.addRoom(session, { beds: 1 });
    const { id } = await addZara({ roomId: room.id });
    await camp.staff.call(checkOut, { id, collectorId: camp.parent.id });

    expect(await camp.staff.call(checkIn, { id })).toMatchObject({ status: 'checkedIn', roomId: room.id });
  });
});

describe('check-out', () => {
  test('records who collected, who released and when', async () => {
    const { id } = await addZara();
    server.clock.setTime('2027-07-11T09:40:00Z');

    await camp.staff.call(checkOut, { id, collectorId: GRANDMOTHER.id });

    expect((await camp.staff.call(getStay, { id })).collections).toMatchObject([
      { collectorName: 'Ruth Bell', releasedByName: 'Sam Staff', at: expect.stringContaining('2027-07-11T09:40') },
    ]);
  });

  test('tells the guardians who collected', async () => {
    await camp.staff.call(checkOut, { id: (await addZara()).id, collectorId: GRANDMOTHER.id });

    expect(JSON.stringify(await listParentMails())).toContain('Collected by Ruth Bell');
  });

  test('a repeated check-out records one collection', async () => {
    const { id } = await addZara();

    await Promise.all([1, 2].map(() => camp.staff.call(checkOut, { id, collectorId: GRANDMOTHER.id })));

    expect((await camp.staff.call(getStay, { id })).collections).toHaveLength(1);
  });

  test('a second collector is told who already has the child', async () => {
    const { id } = await addZara();
    await camp.staff.call(checkOut, { id, collectorId: GRANDMOTHER.id });

    const response = await camp.staff.request(checkOut, { id, collectorId: camp.parent.id });

    expect(response.body.message).toContain('already collected by Ruth Bell');
  });

  test('is not blocked by money owed', async () => {
    const { id } = await addZara();
    const fee = { orgId: camp.orgId, registrationId: id, kind: 'fee', label: 'Fee', amountMinor: 30000 };
    await server.db.insertInto('lineItems').values(fee).execute();

    expect((await camp.staff.call(checkOut, { id, collectorId: camp.parent.id })).status).toBe('checkedOut');
  });

  test('refuses the parent of another child', async () => {
    const { id: collectorId } = await camp.addUser(['parent']);

    const response = await camp.staff.request(checkOut, { id: (await addZara()).id, collectorId });

    expect(response.body.code).toBe('collector_not_named');
  });

  test('to anyone else is forbidden to plain staff', async () => {
    expect((await camp.staff.request(checkOut, { id: (await addZara()).id, ...OTHER_COLLECTOR })).status).toBe(403);
  });

  test('to anyone else needs a reason', async () => {
    const response = await camp.coordinator.request(checkOut, { id: (await addZara()).id, collectorName: 'Nina Kaye' });

    expect(response).toMatchObject({ status: 400, body: { fields: { reason: expect.any(String) } } });
  });

  test('to anyone else keeps the coordinator’s reason', async () => {
    const { id } = await addZara();

    await camp.coordinator.call(checkOut, { id, ...OTHER_COLLECTOR });

    expect((await camp.staff.call(getStay, { id })).collections).toMatchObject([OTHER_COLLECTOR]);
  });
});

describe('a "do not release to" note', () => {
  const note = 'Mrs BELL, Ruth (court order)';

  async function addRestrictedZara(fields) {
    const stay = await addZara(fields);
    await camp.coordinator.call(setReleaseRestriction, { id: stay.childId, note });
    return stay;
  }

  test('is shown to staff', async () => {
    const { id } = await addRestrictedZara();

    expect((await camp.staff.call(getStay, { id })).releaseRestriction).toBe(note);
  });

  test('overrules the family’s list for a person whom it names', async () => {
    const { id } = await addRestrictedZara();

    const response = await camp.staff.request(checkOut, { id, collectorId: GRANDMOTHER.id });

    expect(response.body.code).toBe('collector_restricted');
  });

  test('is in neither the parent’s reply nor their mail', async () => {
    const { id, childId } = await addRestrictedZara();
    await camp.staff.call(checkOut, { id, collectorId: camp.parent.id });

    const parentData = [await camp.parent.call(registrationRoutes.getChild, { id: childId }), await listParentMails()];

    expect(JSON.stringify(parentData)).not.toContain('court order');
  });

  test('is hidden from a guardian who is on the staff', async () => {
    const parent = await camp.addUser(['coordinator', 'parent']);
    const { id } = await addRestrictedZara({ parent });

    expect((await parent.call(getStay, { id })).releaseRestriction).toBeNull();
  });

  test('cannot reach a guardian on the staff through a coordinator’s reason', async () => {
    const parent = await camp.addUser(['staff', 'parent']);
    const { id } = await addRestrictedZara({ parent });
    await camp.coordinator.call(checkOut, { id, ...OTHER_COLLECTOR });

    expect((await parent.call(getStay, { id })).collections).toMatchObject([{ reason: null }]);
  });

  test('stops a guardian who is on the staff from releasing the child', async () => {
    const parent = await camp.addUser(['staff', 'parent']);
    const { id } = await addRestrictedZara({ parent });

    expect((await parent.request(checkOut, { id, collectorId: parent.id })).body.code).toBe('own_child');
  });
});

describe('the desk list', () => {
  test('says what an expected child is missing', async () => {
    await addZara({ status: 'accepted', medical: null });
    await camp.addChild({ session });

    const { items } = await camp.staff.call(listStays, { sessionId: session.id, stage: 'expected' });

    expect(items).toMatchObject([{ isMedicalComplete: false, groupName: null, roomName: null, hasBand: false }]);
  });

  test('is searched without regard to accents', async () => {
    await addZara();
    await camp.addChild({ session, firstName: 'Łucja' });

    const { items } = await camp.staff.call(listStays, { sessionId: session.id, search: 'lucja' });

    expect(items.map(({ child }) => child.firstName)).toEqual(['Łucja']);
  });

  test('of a closed session is empty for plain staff', async () => {
    const closedSession = await camp.addSession({ status: 'closed' });
    await addZara({ session: closedSession, status: 'checkedOut' });

    expect((await camp.staff.call(listStays, { sessionId: closedSession.id })).items).toEqual([]);
  });
});
