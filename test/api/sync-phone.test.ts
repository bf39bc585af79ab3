import { syncRoutes } from '@bunkbell/core/sync/routes';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { createDeviceDatabase } from '../../app/src/storage/device-database';
import { createMedicalCamp } from '../support/medical-camp';
import { createSimulatedPhone } from '../support/simulated-phone';
import { createRollCallCamp } from '../support/sync-records';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

describe('a staff phone', () => {
  let camp, phone, rollCallId, childId;
  beforeEach(async () => {
    camp = await createRollCallCamp(server, 1);
    phone = await createSimulatedPhone(server, camp.staff);
    rollCallId = camp.rollCall.id;
    childId = camp.children[0].id;
  });

  const listServerMarks = async () => (await camp.pullChanges()).rollMarks;
  const deleteChild = (id) => server.db.deleteFrom('children').where('id', '=', id).execute();

  test('a mark is kept with synced=false across a restart, until the server has it', async () => {
    await phone.markChild(rollCallId, childId, 'present');
    await createDeviceDatabase(phone.driver);
    await phone.restartApp();
    expect(phone.listMarks(rollCallId)).toMatchObject([{ state: 'present', synced: false }]);

    await phone.uploadOutbox();

    expect(phone.listMarks(rollCallId)).toMatchObject([{ state: 'present', synced: true }]);
  });

  test('of 10 marks, one for a deleted child is kept with its error, and the rest and later ones sync', async () => {
    const children = await camp.addChildren(10, { session: camp.session });
    for (const child of children) await phone.markChild(rollCallId, child.id, 'present');
    await deleteChild(children[2].id);

    await phone.catchUp();
    expect(await listServerMarks()).toHaveLength(9);
    await phone.restartApp();
    await phone.markChild(rollCallId, childId, 'present');
    await phone.catchUp();

    expect(await listServerMarks()).toHaveLength(10);
    expect(phone.state.outbox).toMatchObject([
      { fact: { childId: children[2].id }, refusal: { message: 'This child is no longer in the session.' } },
    ]);
  });

  test('a child marked again while the first mark is uploading has the second mark sent too', async () => {
    await phone.markChild(rollCallId, childId, 'present');
    phone.interceptRequest = async (send) => {
      phone.interceptRequest = (sendNext) => sendNext();
      await phone.markChild(rollCallId, childId, 'excused');
      return send();
    };

    await phone.uploadOutbox();

    expect(await listServerMarks()).toMatchObject([{ state: 'present' }, { state: 'excused' }]);
  });

  test.each([
    ['before its last sync', () => phone.catchUp()],
    ['after its last sync', () => undefined],
  ])('a later Absent beats Present from a phone that went a day fast %s', async (_description, syncWithWrongClock) => {
    const otherPhone = await createSimulatedPhone(server, camp.medic);
    phone.clockErrorMs = DAY_MS;
    await syncWithWrongClock();
    await phone.markChild(rollCallId, childId, 'present');
    server.clock.advanceTime(5 * MINUTE_MS);
    await otherPhone.markChild(rollCallId, childId, 'absent');
    await otherPhone.catchUp();
    server.clock.advanceTime(5 * MINUTE_MS);

    await phone.catchUp();

    expect(phone.getShownMark(rollCallId, childId).state).toBe('absent');
  });

  test('a mark stamped by a fast clock gets its true time, even if the phone corrects its clock before uploading', async () => {
    const trueTimeMs = server.clock.now().getTime();
    phone.clockErrorMs = DAY_MS;
    await phone.markChild(rollCallId, childId, 'present');
    server.clock.advanceTime(10 * MINUTE_MS);
    await phone.camp.saveSettings({ clockOffsetMs: -DAY_MS });

    await phone.catchUp();

    expect(Math.abs(Date.parse(phone.getShownMark(rollCallId, childId).at) - trueTimeMs)).toBeLessThan(MINUTE_MS);
  });

  test('a new mark from a slow clock still replaces the mark that the phone shows', async () => {
    await camp.uploadRecords({ rollMarks: [camp.buildMark({ state: 'absent' })] });
    await phone.catchUp();
    phone.clockErrorMs = -DAY_MS;

    await phone.markChild(rollCallId, childId, 'present');
    await phone.catchUp();

    expect(phone.getShownMark(rollCallId, childId)).toMatchObject({ state: 'present', synced: true });
  });

  test('an outbox of more than 1,000 records is sent in several uploads', async () => {
    const rollMarks = range(1001).map(() => ({ ...phone.createFactFields(), rollCallId, childId, state: 'present' }));
    await phone.recordFacts({ rollMarks });

    await phone.uploadOutbox();

    expect(await listServerMarks()).toHaveLength(1001);
  });

  test('other phones’ marks still arrive while uploads fail', async () => {
    await phone.markChild(rollCallId, childId, 'present');
    await camp.uploadRecords({ rollMarks: [camp.buildMark({ state: 'excused' })] });
    phone.interceptRequest = (send, route) =>
      route === syncRoutes.uploadFacts ? Promise.reject(new Error('Dropped')) : send();

    await expect(phone.catchUp()).rejects.toThrow('Dropped');

    expect(phone.listMarks(rollCallId)).toMatchObject([{ state: 'excused' }, { state: 'present', synced: false }]);
  });

  test('a mark that cannot be written to the database is rejected and not shown', async () => {
    await phone.driver.execAsync('pragma query_only = on');
    await expect(phone.markChild(rollCallId, childId, 'present')).rejects.toThrow('readonly');
    expect(phone.listMarks(rollCallId)).toEqual([]);
  });

  test('a deleted child’s details and marks are removed from the phone', async () => {
    await phone.markChild(rollCallId, childId, 'present');
    await phone.catchUp();
    await deleteChild(childId);

    await phone.catchUp();

    expect(await phone.readDownloads()).not.toContain(childId);
  });

  test('a closed session is removed from the phone', async () => {
    await server.db.updateTable('sessions').set({ status: 'closed' }).where('id', '=', camp.session.id).execute();
    await phone.catchUp();
    expect(await phone.readDownloads()).toBe('[]');
  });

  test('an older revision of a roll call that arrives late does not reopen it', async () => {
    const { rollCalls: openRollCalls } = await camp.pullChanges();
    const closedAt = camp.getInstant(-1);
    await camp.uploadRecords({ rollCalls: [{ ...camp.rollCall, closedAt }] });
    await phone.catchUp();

    await phone.receiveFacts({ rollCalls: openRollCalls });

    expect(phone.state.facts.rollCalls).toMatchObject([{ closedAt }]);
  });
});

describe('a medic’s phone', () => {
  let camp, phone;
  beforeEach(async () => {
    camp = await createMedicalCamp(server);
    phone = await createSimulatedPhone(server, camp.medic);
  });

  const buildVisit = (complaint) => ({
    ...phone.createFactFields(),
    childId: camp.child.id,
    complaint,
    treatment: complaint,
  });

  test('3 unsent doses are hidden from the next user, and upload later under the medic’s name', async () => {
    const order = await camp.addOrder({ prn: true, times: [] });
    const doseFields = { childId: camp.child.id, orderId: order.id, outcome: 'given' };
    await phone.recordFacts({ doseRecords: range(3).map(() => ({ ...phone.createFactFields(), ...doseFields })) });

    await phone.restartApp(camp.staff);
    expect(await phone.readDownloads()).toBe('[]');
    await phone.catchUp();
    expect(phone.state).toMatchObject({ outbox: [], facts: { doseRecords: [] } });
    await phone.restartApp(camp.medic);
    await phone.catchUp();

    expect((await camp.pullChanges()).doseRecords).toMatchObject(range(3).map(() => ({ byUserId: camp.medic.id })));
  });

  test('losing the medic role removes all medical text at the next pull', async () => {
    await phone.recordFacts({ clinicVisits: [buildVisit('Headache')] });
    await phone.catchUp();
    expect(await phone.readDownloads()).toMatch(/Headache.*Peanuts/);
    await server.db
      .updateTable('users')
      .set({ roles: ['staff'] })
      .where('id', '=', camp.medic.id)
      .execute();

    await phone.catchUp();

    expect(await phone.readDownloads()).not.toMatch(/Headache|Peanuts/);
  });

  test('an outbox over the request size limit is sent in several uploads', async () => {
    await phone.recordFacts({ clinicVisits: range(50).map(() => buildVisit('头'.repeat(4000))) });
    await phone.uploadOutbox();
    expect((await camp.pullChanges()).clinicVisits).toHaveLength(50);
  });
});
