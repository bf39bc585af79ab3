import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createEmergencyCamp } from '../support/emergency-camp';
import { extractPdfText } from '../support/pdf';
import { connectSocket } from '../support/socket-client';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();

function setRegistrationStatus(child, status) {
  return server.db.updateTable('registrations').set({ status }).where('id', '=', child.registrationId).execute();
}

function replacePushSender(implementation) {
  const spy = vi.spyOn(server.context.gateways.push, 'send').mockImplementation(implementation);
  onTestFinished(() => spy.mockRestore());
}

describe('starting', () => {
  test('acceptance check 5: a start pushes to all staff, and the board shows 0 safe and 40 unaccounted', async () => {
    const camp = await createEmergencyCamp(server, 40);
    const board = await camp.startEmergency({ musterPoint: 'Top field' });

    expect(board).toMatchObject({ status: 'active', counts: { safe: 0, unaccounted: 40, total: 40 } });
    const [push] = camp.listPushes(camp.staff);
    expect(push.userIds.sort()).toEqual([camp.staff.id, camp.coordinator.id, camp.medic.id].sort());
    expect(push.body).toContain('Muster at Top field');
    expect(push.data).toMatchObject({ channelId: 'alarm', screenPath: `/emergency/board/${board.id}` });
  });

  test('a staff socket hears of a start without subscribing', async () => {
    const camp = await createEmergencyCamp(server);
    const socket = await connectSocket(server, camp.medic);
    const board = await camp.startEmergency();
    expect(await socket.waitForEvent('emergency.started')).toMatchObject({ emergencyId: board.id });
  });

  test('a start queues mail to each staff member and to no parent', async () => {
    const camp = await createEmergencyCamp(server);
    await camp.startEmergency();
    const mails = await server.db.selectFrom('mails').select('userId').where('orgId', '=', camp.orgId).execute();
    expect(mails.map(({ userId }) => userId).sort()).toEqual(
      [camp.staff.id, camp.coordinator.id, camp.medic.id].sort(),
    );
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('gateway down'))],
    ['never answers', () => new Promise(() => {})],
  ])('a start succeeds when the push gateway %s', async (_name, send) => {
    const camp = await createEmergencyCamp(server);
    replacePushSender(send);
    expect(await camp.startEmergency()).toMatchObject({ status: 'active' });
  });

  test('every push during a lockdown is silent', async () => {
    const camp = await createEmergencyCamp(server);
    await camp.startEmergency({ type: 'lockdown' });
    await camp.uploadRecords(camp.staff, { emergencies: [camp.buildStart({ type: 'evacuation' })] });
    expect(camp.listPushes(camp.coordinator).map(({ data }) => data.channelId)).toEqual(['silent', 'silent']);
  });

  test.each(['draft', 'closed'])('staff phones download a %s session while it has an emergency', async (status) => {
    const camp = await createEmergencyCamp(server);
    const { id: sessionId } = await camp.addSession({ status });
    await camp.startEmergency({ sessionId });
    expect((await camp.staff.call(syncRoutes.startSync, {})).sessionIds).toContain(sessionId);
    expect((await camp.staff.call(syncRoutes.getChanges, { sessionId })).emergencies).toHaveLength(1);
  });

  test('a repeated start alerts once', async () => {
    const camp = await createEmergencyCamp(server);
    const id = randomUUID();
    await Promise.all([camp.startEmergency({ id }), camp.startEmergency({ id })]);
    expect(camp.listPushes(camp.staff)).toHaveLength(1);
  });

  test('a start that reuses another organisation’s id is refused', async () => {
    const [camp, otherCamp] = [await createEmergencyCamp(server), await createEmergencyCamp(server)];
    const { id } = await otherCamp.startEmergency();
    await expect(camp.startEmergency({ id })).rejects.toThrow('403');
  });

  test('uploaded records that name another organisation’s session or emergency are refused', async () => {
    const [camp, otherCamp] = [await createEmergencyCamp(server), await createEmergencyCamp(server)];
    const board = await camp.startEmergency();
    const [mark] = await camp.markSafe(board, camp.children.slice(0, 1));
    const { refused } = await camp.uploadRecords(otherCamp.coordinator, {
      emergencies: [camp.buildStart()],
      emergencyActions: [camp.buildAction('end', board, { overrideReason: 'Done' })],
      markWithdrawals: [camp.buildWithdrawal(mark)],
    });
    expect(refused.map(({ code }) => code)).toEqual(['forbidden', 'forbidden', 'forbidden']);
    expect(await camp.getBoard(board)).toMatchObject({ status: 'active', counts: { safe: 1 } });
  });
});

describe('the board', () => {
  test('acceptance check 6: a safe mark reaches another staff member’s socket', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    const socket = await connectSocket(server, camp.medic, [`emergency:${board.id}`]);
    await camp.markSafe(board, [camp.children[0]]);
    expect(await socket.waitForEvent('mark.safe')).toMatchObject({
      emergencyId: board.id,
      marks: [{ childId: camp.children[0].id }],
    });
  });

  test('a child who checks out stays on the board', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    await setRegistrationStatus(camp.children[0], 'checkedOut');
    expect((await camp.getBoard(board)).counts).toEqual({ safe: 0, unaccounted: 3, total: 3 });
  });

  test('a child who checks in and out again meanwhile is added', async () => {
    const camp = await createEmergencyCamp(server);
    const lateChild = await camp.addChild({ session: camp.session, status: 'accepted' });
    const board = await camp.startEmergency();
    await setRegistrationStatus(lateChild, 'checkedIn');
    await setRegistrationStatus(lateChild, 'checkedOut');
    expect((await camp.getBoard(board)).counts.unaccounted).toBe(4);
  });

  test('marking an expected child safe does not lower the unaccounted count', async () => {
    const camp = await createEmergencyCamp(server);
    const expectedChild = await camp.addChild({ session: camp.session, status: 'accepted' });
    const board = await camp.startEmergency();
    await camp.markSafe(board, [expectedChild]);
    expect((await camp.getBoard(board)).counts).toEqual({ safe: 0, unaccounted: 3, total: 3 });
  });
});

describe('ending', () => {
  test.each([undefined, '  '])(
    'acceptance check 7: with 2 unaccounted, the reason %j does not end it',
    async (reason) => {
      const camp = await createEmergencyCamp(server, 2);
      const board = await camp.startEmergency();
      await expect(camp.endEmergency(board, reason)).rejects.toThrow(/409.*children_unaccounted/);
      expect((await camp.getBoard(board)).status).toBe('active');
    },
  );

  test('acceptance check 7: an override reason ends it, and the children stay unaccounted', async () => {
    const camp = await createEmergencyCamp(server, 2);
    const board = await camp.endEmergency(await camp.startEmergency(), 'Both are at the hospital');
    expect(board).toMatchObject({
      status: 'ended',
      overrideReason: 'Both are at the hospital',
      counts: { unaccounted: 2 },
    });
  });

  test('an end uploaded with the last marks gives everyone the all-clear', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    const socket = await connectSocket(server, camp.staff);
    await camp.uploadRecords(camp.coordinator, {
      rollMarks: camp.children.map((child) => camp.buildMark(board, child)),
      emergencyActions: [camp.buildAction('end', board)],
    });
    await socket.waitForEvent('emergency.ended');
    expect(camp.listPushes(camp.staff).at(-1).title).toBe('All clear: Summer Week');
  });

  test('a staff member cannot end it by upload', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.startEmergency();
    const action = camp.buildAction('end', board, { overrideReason: 'Done' });
    const { refused } = await camp.uploadRecords(camp.staff, {
      emergencies: [camp.buildStart()],
      emergencyActions: [action],
    });
    expect(refused).toMatchObject([{ id: action.id, code: 'forbidden' }]);
    expect((await camp.getBoard(board)).status).toBe('active');
  });

  test('a mark that arrives after the end is kept', async () => {
    const camp = await createEmergencyCamp(server);
    const board = await camp.endEmergency(await camp.startEmergency(), 'Counted on paper');
    await camp.markSafe(board, [camp.children[0]]);
    expect((await camp.getBoard(board)).counts.safe).toBe(1);
  });
});

describe('withdrawing a mark', () => {
  async function startWithOneMark() {
    const camp = await createEmergencyCamp(server, 1);
    const board = await camp.startEmergency();
    const [mark] = await camp.markSafe(board, camp.children);
    const withdrawal = camp.buildWithdrawal(mark);
    const withdrawMark = (user) => camp.uploadRecords(user, { markWithdrawals: [withdrawal] });
    return { camp, board, withdrawMark };
  }

  test.each([
    ['staff', 0],
    ['coordinator', 0],
    ['medic', 1],
  ])('a withdrawal of the staff member’s mark by the %s leaves %i safe', async (role, safeCount) => {
    const { camp, board, withdrawMark } = await startWithOneMark();
    await withdrawMark(camp[role]);
    expect((await camp.getBoard(board)).counts.safe).toBe(safeCount);
  });

  test('another person’s mark for the same child still stands', async () => {
    const { camp, board, withdrawMark } = await startWithOneMark();
    await camp.markSafe(board, camp.children, camp.medic);
    await withdrawMark(camp.staff);
    expect((await camp.getBoard(board)).counts.safe).toBe(1);
  });

  test('an end made without knowing of a withdrawal is refused', async () => {
    const { camp, board, withdrawMark } = await startWithOneMark();
    const end = camp.buildAction('end', board);
    await withdrawMark(camp.staff);
    const { refused } = await camp.uploadRecords(camp.coordinator, { emergencyActions: [end] });
    expect(refused).toMatchObject([{ code: 'children_unaccounted' }]);
  });

  test('one that arrives after the end alarms the coordinators once', async () => {
    const { camp, board, withdrawMark } = await startWithOneMark();
    await camp.endEmergency(board);
    await withdrawMark(camp.staff);
    await withdrawMark(camp.staff);
    const alarms = camp.listPushes(camp.coordinator).filter(({ title }) => title.startsWith('A child may not be safe'));
    expect(alarms).toMatchObject([{ userIds: [camp.coordinator.id] }]);
  });

  test('it is audited', async () => {
    const { camp, board, withdrawMark } = await startWithOneMark();
    await withdrawMark(camp.staff);
    const entries = await server.db.selectFrom('auditEntries').selectAll().where('subjectId', '=', board.id).execute();
    expect(entries).toContainEqual(
      expect.objectContaining({ action: 'emergency.markWithdrawn', userId: camp.staff.id }),
    );
  });
});

describe('history', () => {
  test('the report gives the timeline and the time at which all were safe', async () => {
    const camp = await createEmergencyCamp(server, 2);
    const board = await camp.startEmergency({ isDrill: true });
    await camp.markSafe(board, [camp.children[0]]);
    camp.advanceMinutes(4);
    const [lastMark] = await camp.markSafe(board, [camp.children[1]]);
    camp.advanceMinutes(1);
    await camp.markSafe(board, camp.children, camp.medic);
    await camp.endEmergency(board);

    const report = await camp.staff.call(emergencyRoutes.getEmergencyReport, { id: board.id });
    expect(report.allSafeAt).toBe(lastMark.at);
    expect(report.timeline.map(({ text }) => text)).toEqual([
      'Cora Coordinator started the evacuation drill',
      'Sam Staff marked the first child safe',
      'Every child was safe',
      'Cora Coordinator gave the all-clear',
    ]);
  });

  test('the report PDF names the override and the child who was never found', async () => {
    const camp = await createEmergencyCamp(server, 0);
    await camp.addChild({ session: camp.session, firstName: 'Łucja', lastName: 'Nowak' });
    const { id } = await camp.endEmergency(await camp.startEmergency(), 'Taken to hospital');
    const text = await extractPdfText((await camp.staff.request(emergencyRoutes.getEmergencyReportPdf, { id })).bytes);
    expect(text).toMatch(/Taken to hospital.*Łucja Nowak\s+Unaccounted/s);
  });
});

test.each([
  ['group', /Otters \(1\).*Ada.*No group \(1\).*Ben.*Expected, not checked in \(1\).*Cy/s],
  ['room', /Birch 1 \(1\).*Ben.*No room \(1\).*Ada.*Expected, not checked in \(1\).*Cy/s],
])('the muster sheet by %s lists every child, allocated or not', async (arrangeBy, expectedText) => {
  const { session, ...camp } = await createEmergencyCamp(server, 0);
  await camp.addChild({ session, firstName: 'Ada', groupId: (await camp.addGroup(session)).id });
  await camp.addChild({ session, firstName: 'Ben', roomId: (await camp.addRoom(session)).id });
  await camp.addChild({ session, firstName: 'Cy', status: 'accepted' });
  const response = await camp.staff.request(emergencyRoutes.getMusterSheet, { id: session.id, arrangeBy });
  expect(await extractPdfText(response.bytes)).toMatch(expectedText);
});
