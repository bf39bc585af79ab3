import { recordListRoutes } from '@bunkbell/core/sync/list-routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMedicalCamp } from '../support/medical-camp';
import { findRoute } from '../support/route-table';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;
beforeEach(async () => {
  camp = await createMedicalCamp(server);
});

const listRecords = (routeName, fields) =>
  camp.medic.call(recordListRoutes[routeName], { sessionId: camp.session.id, ...fields });
const createPeriod = () => ({ sessionId: camp.session.id, date: camp.getDate(), startTime: '10:00', endTime: '12:00' });

async function uploadRecord(kind, fields) {
  const record = { id: randomUUID(), childId: camp.child.id, at: camp.getInstant('06:30'), ...fields };
  return (await camp.uploadFacts({ [kind]: [record] }))[kind][0];
}

async function addRollCall() {
  const group = await camp.addGroup(camp.session);
  return uploadRecord('rollCalls', { groupId: group.id, startedAt: camp.getInstant('06:00') });
}

async function addOuting() {
  const group = await camp.addGroup(camp.session);
  const outing = { ...createPeriod(), groupId: group.id, title: 'Canoeing', place: 'Lake' };
  return camp.coordinator.call(findRoute('POST /outings'), outing);
}

const RECORD_FACTORIES = {
  listRollCalls: addRollCall,
  listRollMarks: async () => uploadRecord('rollMarks', { rollCallId: (await addRollCall()).id, state: 'present' }),
  listDoseRecords: async () => (await camp.uploadDose(await camp.addOrder())).doseRecords[0],
  listClinicVisits: () => uploadRecord('clinicVisits', { complaint: 'Headache', treatment: 'Rest' }),
  listMedicationOrders: () => camp.addOrder(),
  listBands: () => camp.staff.call(findRoute('POST /bands'), { id: '04A1B2C3', childId: camp.child.id, locked: true }),
  listOutings: addOuting,
  listRosterShifts: () =>
    camp.coordinator.call(findRoute('POST /roster-shifts'), {
      ...createPeriod(),
      userId: camp.staff.id,
      role: 'Kitchen',
    }),
};

describe.each(Object.entries(RECORD_FACTORIES))('%s', (routeName, addRecord) => {
  test('lists a record as it was stored', async () => {
    const record = await addRecord();

    expect(await listRecords(routeName)).toEqual({ items: [record], nextCursor: null });
  });

  test('leaves out the records of another session', async () => {
    await addRecord();
    const otherSession = await camp.addSession();

    expect((await listRecords(routeName, { sessionId: otherSession.id })).items).toEqual([]);
  });
});

test.each(['listDoseRecords', 'listClinicVisits', 'listMedicationOrders'])('%s is audited', async (routeName) => {
  await RECORD_FACTORIES[routeName]();

  await listRecords(routeName);

  const entries = await server.db
    .selectFrom('auditEntries')
    .selectAll()
    .where('subjectId', '=', camp.session.id)
    .execute();
  expect(entries).toMatchObject([{ action: 'session.medicalEntriesDownloaded', userId: camp.medic.id }]);
});

test('a second page continues where the first ended', async () => {
  await camp.addOrder();
  const secondOrder = await camp.addOrder({ drug: 'Melatonin' });

  const { nextCursor } = await listRecords('listMedicationOrders', { limit: 1 });

  expect((await listRecords('listMedicationOrders', { cursor: nextCursor })).items).toEqual([secondOrder]);
});

test('staff cannot list the marks of a closed session', async () => {
  const session = await camp.addSession({ status: 'closed' });

  expect((await camp.staff.request(recordListRoutes.listRollMarks, { sessionId: session.id })).status).toBe(403);
});
