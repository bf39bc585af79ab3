import { syncRoutes } from '@bunkbell/core/sync/routes';
import { range, shuffle } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createEmergencyCamp } from '../support/emergency-camp';
import { createMedicalCamp } from '../support/medical-camp';
import { connectSocket } from '../support/socket-client';
import { createRollCallCamp } from '../support/sync-records';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
const MINUTES_PER_DAY = 24 * 60;

describe('routine roll calls', () => {
  let camp;
  beforeEach(async () => {
    camp = await createRollCallCamp(server);
  });

  test('the response holds the winning mark, and the uploaded one that lost under superseded', async () => {
    const laterMark = camp.buildMark({ state: 'excused', at: camp.getInstant(-1) });
    const earlierMark = camp.buildMark({ at: camp.getInstant(-2) });
    await camp.uploadRecords({ rollMarks: [laterMark] });

    const response = await camp.uploadRecords({ rollMarks: [earlierMark] });

    expect(response).toMatchObject({ rollMarks: [laterMark], superseded: { rollMarks: [earlierMark] }, refused: [] });
  });

  test('the author is the signed-in user, whatever the record claims', async () => {
    const { rollMarks } = await camp.uploadRecords({ rollMarks: [camp.buildMark({ byUserId: camp.coordinator.id })] });
    expect(rollMarks[0].byUserId).toBe(camp.staff.id);
  });

  test('a stored mark is never changed by a repeat of its id', async () => {
    const mark = camp.buildMark();
    await camp.uploadRecords({ rollMarks: [mark] });

    const { rollMarks } = await camp.uploadRecords({
      rollMarks: [{ ...mark, state: 'absent', at: camp.getInstant() }],
    });

    expect(rollMarks).toMatchObject([mark]);
  });

  test('a mark that reuses the id of another child’s mark is refused', async () => {
    const mark = camp.buildMark();
    await camp.uploadRecords({ rollMarks: [mark] });

    const { refused } = await camp.uploadRecords({ rollMarks: [{ ...mark, childId: camp.children[1].id }] });

    expect(refused).toMatchObject([{ id: mark.id, code: 'duplicate_id' }]);
  });

  test.each([
    ['wrong_state', { state: 'safe' }],
    ['unknown_child', { childId: randomUUID() }],
    ['unknown_roll_call', { rollCallId: randomUUID() }],
    ['invalid_input', { at: 'yesterday' }],
  ])('a mark refused as %s holds up no other', async (code, fields) => {
    const [badMark, goodMark] = [camp.buildMark(fields), camp.buildMark()];
    const response = await camp.uploadRecords({ rollMarks: [badMark, goodMark] });
    expect(response).toMatchObject({ rollMarks: [goodMark], refused: [{ id: badMark.id, code }] });
  });

  test('another organisation can neither change nor read a roll call through an upload', async () => {
    const mark = camp.buildMark();
    await camp.uploadRecords({ rollMarks: [mark] });
    const otherCamp = await createRollCallCamp(server, 1);
    const rollCalls = [{ ...camp.rollCall, groupId: otherCamp.group.id, closedAt: camp.getInstant() }];

    const response = await otherCamp.uploadRecords({ rollCalls, rollMarks: [mark, camp.buildMark()] });

    expect(response).toMatchObject({ rollCalls: [], rollMarks: [], refused: { length: 3 } });
    expect(await camp.pullChanges()).toMatchObject({ rollCalls: [{ closedAt: null }], rollMarks: [mark] });
  });

  test('a time in the future is capped at arrival when the upload has no sentAt', async () => {
    const response = await camp.uploadRecords({
      rollMarks: [camp.buildMark({ at: camp.getInstant(MINUTES_PER_DAY) })],
    });
    expect(response.rollMarks[0].at <= response.serverTime).toBe(true);
  });

  test('a roll call sent by two phones keeps its earliest start and stays finished', async () => {
    const closedAt = camp.getInstant(-5);
    const startedAt = camp.getInstant(-90);
    await camp.uploadRecords({ rollCalls: [{ ...camp.rollCall, closedAt }] });

    const { rollCalls } = await camp.uploadRecords({ rollCalls: [{ ...camp.rollCall, startedAt }] }, camp.medic);

    expect(rollCalls).toMatchObject([{ startedAt, startedBy: camp.medic.id, closedAt, closedBy: camp.staff.id }]);
  });

  test('overlapping uploads of the same marks in different orders store each once and refuse none', async () => {
    const marks = range(100).map((index) => camp.buildMark({ childId: camp.children[index % 3].id }));

    const responses = await Promise.all(range(8).map(() => camp.uploadRecords({ rollMarks: shuffle(marks) })));

    expect(responses.flatMap(({ refused }) => refused)).toEqual([]);
    expect((await camp.pullChanges()).rollMarks).toHaveLength(100);
  });

  test('an upload of more than 1,000 records is refused with the limit', async () => {
    const response = await camp.staff.request(syncRoutes.uploadFacts, { rollMarks: range(1001).map(() => ({})) });
    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('1,000') } });
  });

  test('an absent mark tells the coordinators once, however often it is uploaded', async () => {
    const rollMarks = [camp.buildMark({ state: 'absent' })];
    await camp.uploadRecords({ rollMarks });
    await camp.uploadRecords({ rollMarks });
    await server.runJobs();

    const title = 'A child is marked absent';
    expect(server.push.notifications.filter(({ userIds }) => userIds.includes(camp.coordinator.id))).toMatchObject([
      { title, data: { screenPath: `/roll-calls/${camp.rollCall.id}` } },
    ]);
    expect(server.inbox.mails.filter(({ to }) => to === camp.coordinator.email)).toHaveLength(1);
  });

  test('an absent mark that was corrected before it was sent tells nobody', async () => {
    await camp.uploadRecords({
      rollMarks: [camp.buildMark({ state: 'absent', at: camp.getInstant(-2) }), camp.buildMark()],
    });
    await server.runJobs();
    expect(server.inbox.mails.filter(({ to }) => to === camp.coordinator.email)).toEqual([]);
  });
});

describe('emergency roll calls', () => {
  let camp;
  let emergency;
  beforeEach(async () => {
    camp = await createEmergencyCamp(server, 2);
    emergency = await camp.startEmergency();
  });

  test('a later unaccounted mark never replaces a safe one', async () => {
    const [safeMark] = await camp.markSafe(emergency, [camp.children[0]]);
    const laterMark = { ...camp.buildMark(emergency, camp.children[0]), state: 'unaccounted' };

    const { rollMarks } = await camp.uploadRecords(camp.staff, { rollMarks: [laterMark] });

    expect(rollMarks).toMatchObject([safeMark]);
  });

  test('a safe mark that arrives with its withdrawal does not win', async () => {
    const mark = camp.buildMark(emergency, camp.children[0]);
    const response = await camp.uploadRecords(camp.staff, {
      rollMarks: [mark],
      markWithdrawals: [camp.buildWithdrawal(mark)],
    });
    expect(response).toMatchObject({ rollMarks: [{ state: 'unaccounted' }], refused: [] });
  });

  test('a socket receives a safe mark once, even when it is uploaded twice', async () => {
    const { events, waitForEvent } = await connectSocket(server, camp.medic, ['sync', `emergency:${emergency.id}`]);
    const rollMarks = await camp.markSafe(emergency, [camp.children[0]]);
    await camp.uploadRecords(camp.staff, { rollMarks });

    const [lastMark] = await camp.markSafe(emergency, [camp.children[1]]);
    await waitForEvent('mark.safe', ({ marks }) => marks.some(({ id }) => id === lastMark.id));

    expect(JSON.stringify(events).match(new RegExp(rollMarks[0].id, 'g'))).toHaveLength(1);
  });
});

test('a clinic visit and a PRN dose that are each posted three times are stored once', async () => {
  const camp = await createMedicalCamp(server);
  const order = await camp.addOrder({ prn: true, times: [] });
  const at = camp.getInstant('06:30');
  const records = {
    doseRecords: [{ id: randomUUID(), orderId: order.id, outcome: 'given', at }],
    clinicVisits: [{ id: randomUUID(), childId: camp.child.id, complaint: 'Headache', treatment: 'Rest', at }],
  };

  await Promise.all(range(3).map(() => camp.uploadFacts(records)));

  expect(await camp.pullChanges()).toMatchObject(records);
});
