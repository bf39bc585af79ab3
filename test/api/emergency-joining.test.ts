import { describe, expect, test } from 'vitest';
import { createEmergencyCamp } from '../support/emergency-camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

/** Uploads a roll call begun apart, with the first child marked safe. Resolves to it as stored. */
async function uploadRollCall(camp, user, fields, endFields) {
  const start = camp.buildStart(fields);
  const { emergencies } = await camp.uploadRecords(user, {
    emergencies: [start],
    rollMarks: [camp.buildMark(start, camp.children[0], start.startedAt)],
    emergencyActions: endFields ? [camp.buildAction('end', start, { overrideReason: 'On paper', ...endFields })] : [],
  });
  return emergencies.find(({ id }) => id === start.id);
}

function uploadAction(camp, kind, emergency, fields) {
  return camp.uploadRecords(camp.coordinator, { emergencyActions: [camp.buildAction(kind, emergency, fields)] });
}

describe('two coordinators starting at once', () => {
  test('online, they end with one active emergency and all the safe marks', async () => {
    const camp = await createEmergencyCamp(server);
    const coordinators = [camp.coordinator, await camp.addUser(['coordinator'])];
    const boards = await Promise.all(coordinators.map((user) => camp.startEmergency({}, user)));
    await Promise.all(boards.map((board, index) => camp.markSafe(board, [camp.children[index]])));

    expect(await camp.listEmergencies()).toMatchObject([{ status: 'active' }]);
    expect((await camp.getBoard(boards[0])).counts.safe).toBe(2);
    expect(camp.listPushes(camp.staff)).toHaveLength(1);
  });

  test('offline, they end with one active emergency and all the safe marks', async () => {
    const camp = await createEmergencyCamp(server);
    const coordinators = [camp.coordinator, await camp.addUser(['coordinator'])];
    await Promise.all(
      coordinators.map((user, index) => {
        const start = camp.buildStart({ startedAt: camp.getInstant(-10 + index) });
        return camp.uploadRecords(user, {
          emergencies: [start],
          rollMarks: [camp.buildMark(start, camp.children[index])],
        });
      }),
    );

    const emergencies = await camp.listEmergencies();
    expect(emergencies).toMatchObject([{ status: 'active' }]);
    expect((await camp.getBoard(emergencies[0])).counts).toEqual({ safe: 2, unaccounted: 1, total: 3 });
  });
});

describe('a roll call begun apart', () => {
  test.each([
    ['during the emergency', 1, {}, 'joined'],
    ['just under two minutes before', -1.9, {}, 'joined'],
    ['over two minutes before', -2.1, {}, 'pending'],
    ['as another type', 1, { type: 'lockdown' }, 'pending'],
    ['as a drill', 1, { isDrill: true }, 'pending'],
  ])('%s (minute %d, %j) is %s', async (_name, minuteOffset, fields, status) => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    camp.advanceMinutes(5);
    const startedAt = new Date(Date.parse(board.startedAt) + minuteOffset * 60_000).toISOString();
    expect(await uploadRollCall(camp, camp.coordinator, { startedAt, ...fields })).toMatchObject({ status });
    expect((await camp.getBoard(board)).counts.safe).toBe(status === 'joined' ? 1 : 0);
  });

  test('brings its marks and never its end', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    camp.advanceMinutes(5);
    await uploadRollCall(camp, camp.coordinator, { startedAt: camp.getInstant(-3) }, {});
    expect(await camp.getBoard(board)).toMatchObject({ status: 'active', counts: { safe: 1 } });
  });

  test('counts once a coordinator adds it', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    const rollCall = await uploadRollCall(camp, camp.staff, { startedAt: camp.getInstant(-6) });
    await uploadAction(camp, 'join', rollCall, { targetId: board.id });
    expect((await camp.getBoard(board)).counts.safe).toBe(1);
  });

  test('that was also ended offline is filed as history and alarms nobody', async () => {
    const camp = await createEmergencyCamp(server);
    const emergency = await uploadRollCall(
      camp,
      camp.coordinator,
      { startedAt: camp.getInstant(-30) },
      { at: camp.getInstant(-20) },
    );
    expect(await camp.getBoard(emergency)).toMatchObject({ status: 'ended', counts: { safe: 1, total: 3 } });
    expect(camp.listPushes(camp.coordinator)).toEqual([]);
  });

  test('still counts a child who was checked out before it was uploaded', async () => {
    const camp = await createEmergencyCamp(server);
    const { id: childId, registrationId } = await camp.addChild({ session: camp.session, status: 'checkedOut' });
    const change = { childId, registrationId, userId: camp.staff.id };
    await server.db
      .insertInto('statusChanges')
      .values([
        { ...change, status: 'checkedIn', at: camp.getInstant(-60) },
        { ...change, status: 'checkedOut', at: camp.getInstant(-5) },
      ])
      .execute();
    const emergency = await uploadRollCall(camp, camp.coordinator, { startedAt: camp.getInstant(-10) });
    expect((await camp.getBoard(emergency)).counts.total).toBe(4);
  });
});

describe('an alarm', () => {
  test('alerts only the coordinators', async () => {
    const camp = await createEmergencyCamp(server);
    expect(await uploadRollCall(camp, camp.staff)).toMatchObject({ status: 'pending', isAlarm: true });
    expect(camp.listPushes(camp.coordinator)).toMatchObject([{ userIds: [camp.coordinator.id] }]);
  });

  test('joins the emergency that is started straight after it', async () => {
    const camp = await createEmergencyCamp(server);
    await uploadRollCall(camp, camp.staff);
    expect((await camp.startEmergency()).counts.safe).toBe(1);
  });

  test('cannot replace the active emergency', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    await uploadRollCall(camp, camp.staff, { previousId: board.id });
    expect((await camp.getBoard(board)).status).toBe('active');
  });
});

describe('starting during an emergency', () => {
  test('another type is refused, and stored for the coordinators to choose', async () => {
    const camp = await createEmergencyCamp(server);
    await camp.startEmergency();
    await expect(camp.startEmergency({ type: 'lockdown' })).rejects.toThrow(/409.*emergency_active/);
    expect(camp.listPushes(camp.coordinator).at(-1).body).toContain('lockdown roll call');
  });

  test.each([
    ['evacuation', 'countedAgain'],
    ['lockdown', 'switchedType'],
  ])('replacing an evacuation with a fresh %s ends it as %s and alerts again', async (type, endReason) => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    await camp.markSafe(board, camp.children);
    const start = camp.buildStart({ type, previousId: board.id });
    await camp.uploadRecords(camp.coordinator, { emergencies: [start] });

    expect(await camp.getBoard(board)).toMatchObject({ status: 'ended', endReason });
    expect(await camp.getBoard(start)).toMatchObject({ status: 'active', counts: { unaccounted: 3 } });
    expect(camp.listPushes(camp.staff).map(({ data }) => data.emergencyId)).toEqual([board.id, start.id]);
  });
});

describe('no child is safe in a later emergency through', () => {
  test('a running drill, which the real emergency ends', async () => {
    const camp = await createEmergencyCamp(server);
    const drill = await camp.startEmergency({ isDrill: true });
    await camp.markSafe(drill, camp.children);
    expect((await camp.startEmergency()).counts.safe).toBe(0);
    expect(await camp.getBoard(drill)).toMatchObject({ status: 'ended', endReason: 'realEmergency' });
  });

  test('a drill that a coordinator tries to add', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    const drill = await uploadRollCall(camp, camp.coordinator, { isDrill: true });
    const { refused } = await uploadAction(camp, 'join', drill, { targetId: board.id });
    expect(refused).toMatchObject([{ code: 'cannot_join' }]);
  });

  test('a stood-down alarm', async () => {
    const camp = await createEmergencyCamp(server);
    const alarm = await uploadRollCall(camp, camp.staff);
    await uploadAction(camp, 'file', alarm);
    const board = await camp.startEmergency();
    await uploadAction(camp, 'join', alarm, { targetId: board.id });
    expect((await camp.getBoard(board)).counts.safe).toBe(0);
  });

  test('an alarm whose stand-down is uploaded together with the later start', async () => {
    const camp = await createEmergencyCamp(server);
    const alarm = await uploadRollCall(camp, camp.staff, { startedAt: camp.getInstant(-1) });
    const standDown = camp.buildAction('file', alarm, { at: camp.getInstant(-0.5) });
    const start = camp.buildStart();
    await camp.uploadRecords(camp.coordinator, { emergencies: [start], emergencyActions: [standDown] });
    expect((await camp.getBoard(start)).counts.safe).toBe(0);
  });

  test('late marks for an ended emergency', async () => {
    const camp = await createEmergencyCamp(server);
    const firstBoard = await camp.endEmergency(await camp.startEmergency(), 'False alarm');
    const secondBoard = await camp.startEmergency();
    await camp.markSafe(firstBoard, camp.children);
    expect((await camp.getBoard(secondBoard)).counts.safe).toBe(0);
  });

  test('a roll call begun during an emergency that has since ended', async () => {
    const camp = await createEmergencyCamp(server);
    const firstBoard = await camp.startEmergency();
    camp.advanceMinutes(1);
    await camp.endEmergency(firstBoard, 'False alarm');
    const secondBoard = await camp.startEmergency();
    const rollCall = await uploadRollCall(camp, camp.staff, { startedAt: camp.getInstant(-0.5) });
    expect(rollCall.joinedToId).toBe(firstBoard.id);
    expect((await camp.getBoard(secondBoard)).counts.safe).toBe(0);
  });

  test('an emergency that one phone started and ended offline before starting the next', async () => {
    const camp = await createEmergencyCamp(server);
    const firstStart = camp.buildStart({ startedAt: camp.getInstant(-2) });
    const secondStart = camp.buildStart({ startedAt: camp.getInstant(-1), previousId: firstStart.id });
    await camp.uploadRecords(camp.coordinator, {
      emergencies: [secondStart, firstStart],
      rollMarks: camp.children.map((child) => camp.buildMark(firstStart, child, firstStart.startedAt)),
      emergencyActions: [camp.buildAction('end', firstStart, { at: camp.getInstant(-1.5) })],
    });
    expect(await camp.getBoard(firstStart)).toMatchObject({ endReason: 'allClear', counts: { safe: 3 } });
    expect(await camp.getBoard(secondStart)).toMatchObject({ status: 'active', counts: { safe: 0 } });
  });
});
