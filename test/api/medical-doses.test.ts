import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { createMedicalCamp } from '../support/medical-camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;
let order;

beforeEach(async () => {
  camp = await createMedicalCamp(server);
  order = await camp.addOrder();
  camp.setTime('10:00');
});

async function runRemindersAt(...times) {
  for (const time of times) {
    camp.setTime(time);
    await server.runSweep('sendDoseReminders');
  }
}

test('acceptance check 10: an unrecorded 08:00 dose is due at 08:59 and missed at 09:01', async () => {
  const states = [];
  for (const time of ['07:59', '08:59', '09:01']) {
    camp.setTime(time);
    states.push((await camp.listDoses())[0].state);
  }

  expect(states).toEqual(['upcoming', 'due', 'missed']);
});

test('a dose given offline at 08:05 and synced at 10:00 shows Given at 08:05', async () => {
  await camp.uploadDose(order);

  expect(await camp.listDoses()).toMatchObject([{ state: 'given', givenAt: camp.getInstant('08:05') }]);
});

test('a 23:30 dose given at 00:10 belongs to the day before', async () => {
  const lateOrder = await camp.addOrder({ times: ['23:30'] });
  camp.setTime('00:10', '2027-07-11');
  await camp.uploadDose(lateOrder, { dueAt: camp.getInstant('23:30'), at: camp.getInstant('00:10', '2027-07-11') });

  expect((await camp.listDoses('2027-07-10')).at(-1)).toMatchObject({ orderId: lateOrder.id, state: 'given' });
  expect((await camp.listDoses('2027-07-11')).at(-1)).toMatchObject({ orderId: lateOrder.id, state: 'upcoming' });
});

test('two medics’ simultaneous records of one dose are both kept, and raise one alert', async () => {
  const otherMedic = await camp.addUser(['medic']);
  await Promise.all([camp.uploadDose(order), camp.uploadDose(order, {}, otherMedic)]);

  expect(await camp.listDoses()).toMatchObject([{ state: 'given', alert: 'doubleDose', records: [{}, {}] }]);
  expect(await camp.listMailSubjects(otherMedic)).toEqual(['Medication alert']);
});

test('a later outcome wins without hiding a given dose', async () => {
  await camp.uploadDose(order, { outcome: 'refused', at: camp.getInstant('08:30') });

  const { doseRecords } = await camp.uploadDose(order);

  expect(doseRecords).toMatchObject([{ outcome: 'refused' }]);
  expect(await camp.listDoses()).toMatchObject([
    { state: 'refused', givenAt: camp.getInstant('08:05'), alert: 'givenOverridden' },
  ]);
});

test('PRN doses that turn out at sync to be too close raise an alert', async () => {
  const prnOrder = await camp.addOrder({ prn: true, minIntervalHours: 4 });
  await camp.uploadDose(prnOrder, { dueAt: null, at: camp.getInstant('09:30') });
  await camp.uploadDose(prnOrder, { dueAt: null, at: camp.getInstant('08:30') });

  expect(await camp.listMailSubjects(camp.medic)).toEqual(['Medication alert']);
});

test('a visit and a PRN dose that are each posted three times are stored once', async () => {
  const prnOrder = await camp.addOrder({ prn: true, times: [] });
  const at = camp.getInstant('09:00');
  const facts = {
    doseRecords: [{ id: randomUUID(), orderId: prnOrder.id, outcome: 'given', at }],
    clinicVisits: [{ id: randomUUID(), childId: camp.child.id, complaint: 'Headache', treatment: 'Water', at }],
  };
  const responses = await Promise.all([1, 2, 3].map(() => camp.uploadFacts(facts)));

  expect(responses).toMatchObject([facts, facts, facts]);
  expect(await camp.pullChanges()).toMatchObject(facts);
});

test('the author is the signed-in medic, whatever the record claims', async () => {
  const { doseRecords } = await camp.uploadDose(order, { byUserId: camp.staff.id, byUserName: 'Sam Staff' });

  expect(doseRecords).toMatchObject([{ byUserId: camp.medic.id, byUserName: 'Mo Medic' }]);
});

test('staff and another organisation’s medic cannot record a dose', async () => {
  await camp.uploadDose(order, {}, camp.staff);
  await camp.uploadDose(order, {}, (await createCamp(server)).medic);

  expect((await camp.pullChanges()).doseRecords).toEqual([]);
});

test('a visit for an unknown child is refused and holds up no other', async () => {
  const visit = { complaint: 'Headache', treatment: 'Water', at: camp.getInstant('09:00') };
  const clinicVisits = [randomUUID(), camp.child.id].map((childId) => ({ ...visit, id: randomUUID(), childId }));

  expect(await camp.uploadFacts({ clinicVisits })).toMatchObject({
    refused: [{ id: clinicVisits[0].id }],
    clinicVisits: [clinicVisits[1]],
  });
});

test('a child’s next session carries the doses given in this one', async () => {
  await camp.uploadDose(order);
  const { id: sessionId } = await camp.addSession({ startDate: camp.getDate() });
  await server.db
    .insertInto('registrations')
    .values({ orgId: camp.orgId, sessionId, childId: camp.child.id, status: 'accepted' })
    .execute();

  const { roster } = await camp.medic.call(syncRoutes.getChanges, { sessionId });

  expect(roster.medical.earlierDoseRecords).toMatchObject([{ orderId: order.id, outcome: 'given' }]);
});

test('deleting a child deletes their orders, doses and reminders', async () => {
  await runRemindersAt('10:00');
  await camp.uploadDose(order);

  await server.db.deleteFrom('children').where('id', '=', camp.child.id).execute();

  for (const table of ['medicationOrders', 'doseRecords', 'doseReminders']) {
    expect(await server.db.selectFrom(table).selectAll().where('childId', '=', camp.child.id).execute()).toEqual([]);
  }
});

test('medics are reminded once before a dose is missed, and told once when it is', async () => {
  await runRemindersAt('08:10', '08:31', '08:45', '09:01', '09:02');

  expect(await camp.listMailSubjects(camp.medic)).toEqual(['1 dose will soon be missed', '1 dose missed']);
});

test('a recorded dose causes no reminder', async () => {
  await camp.uploadDose(order, { outcome: 'refused' });
  await runRemindersAt('10:01');

  expect(await camp.listMailSubjects(camp.medic)).toEqual([]);
});
