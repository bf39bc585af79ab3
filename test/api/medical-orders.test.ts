import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createMedicalCamp } from '../support/medical-camp';
import { useTestServer } from '../support/use-test-server';

const server = useTestServer();
let camp;

beforeEach(async () => {
  camp = await createMedicalCamp(server);
});

const listDueInstants = async (date) => (await camp.listDoses(date)).map(({ dueAt }) => dueAt);
const changeOrder = ({ id }, fields) =>
  camp.medic.call(medicalRoutes.changeOrder, { ...camp.orderFields, id, ...fields });

test('08:00 daily in London follows the clock change', async () => {
  await camp.addOrder({ startDate: '2027-03-27' });

  expect(await listDueInstants('2027-03-27')).toEqual(['2027-03-27T08:00:00.000Z']);
  expect(await listDueInstants('2027-03-28')).toEqual(['2027-03-28T07:00:00.000Z']);
});

test.each(['2027-03-28', '2027-10-31'])('01:30 daily in London gives one dose on %s', async (date) => {
  await camp.addOrder({ times: ['01:30'], startDate: '2027-03-01', endDate: '2027-11-30' });

  expect(await listDueInstants(date)).toHaveLength(1);
});

test('a PRN order has no due times', async () => {
  await camp.addOrder({ prn: true });

  expect(await listDueInstants()).toEqual([]);
});

test('a repeated create makes one order', async () => {
  const id = randomUUID();
  await Promise.all([camp.addOrder({ id }), camp.addOrder({ id })]);

  expect(await camp.listDoses()).toHaveLength(1);
});

test('an order that skips past doses starts with the one that is due', async () => {
  camp.setTime('13:10');
  await camp.addOrder({ times: ['08:00', '13:00'], skipsPastDoses: true });

  expect(await listDueInstants()).toEqual([camp.getInstant('13:00')]);
});

test('moving a given 08:00 dose to 09:00 makes no second dose today, and starts tomorrow', async () => {
  const order = await camp.addOrder();
  camp.setTime('08:20');
  await camp.uploadDose(order);
  await changeOrder(order, { times: ['09:00'] });

  expect(await camp.listDoses()).toMatchObject([
    { dueAt: camp.getInstant('08:00'), state: 'given', orderId: order.id },
  ]);
  expect(await listDueInstants('2027-07-11')).toEqual([camp.getInstant('09:00', '2027-07-11')]);
});

test('a second change on one day still keeps that day’s times', async () => {
  const movedOrder = await changeOrder(await camp.addOrder(), { times: ['09:00'] });
  await changeOrder(movedOrder, { times: ['09:00'], dose: '5 mg' });

  expect(await listDueInstants()).toEqual([camp.getInstant('08:00')]);
});

test('new times start today when the medic says so', async () => {
  await changeOrder(await camp.addOrder(), { times: ['09:00'], timesStartToday: true });

  expect(await listDueInstants()).toEqual([camp.getInstant('09:00')]);
});

test('a changed dose applies to the dose that is due, and past doses keep their order', async () => {
  const times = ['08:00', '13:00'];
  const order = await camp.addOrder({ times });
  camp.setTime('13:10');
  const replacement = await changeOrder(order, { times, dose: '5 mg' });

  expect((await camp.listDoses()).map(({ orderId }) => orderId)).toEqual([order.id, replacement.id]);
});

test('a repeated change returns the first replacement', async () => {
  const order = await camp.addOrder();
  const fields = { replacementId: randomUUID(), dose: '5 mg' };

  expect(await changeOrder(order, fields)).toEqual(await changeOrder(order, fields));
});

test.each(['changeOrder', 'stopOrder'])('%s refuses an order that was already replaced', async (routeName) => {
  const order = await camp.addOrder();
  await changeOrder(order, { dose: '5 mg' });

  const { body } = await camp.medic.request(medicalRoutes[routeName], {
    ...camp.orderFields,
    id: order.id,
    reason: 'Rash',
  });

  expect(body.code).toBe('order_ended');
});

test('stopping an order removes the dose that is due and keeps past ones', async () => {
  const order = await camp.addOrder({ times: ['08:00', '13:00', '18:00'] });
  camp.setTime('13:10');
  await camp.medic.call(medicalRoutes.stopOrder, { id: order.id, reason: 'Rash' });

  expect(await listDueInstants()).toEqual([camp.getInstant('08:00')]);
});

test('no dose is missed before a child arrives or after they leave', async () => {
  const child = await camp.addChild({ session: camp.session, status: 'accepted' });
  await camp.addOrder({ childId: child.id, times: ['08:00', '13:00', '18:00'] });
  camp.setTime('10:00');
  await camp.staff.call(arrivalsRoutes.checkIn, { id: child.registrationId });
  camp.setTime('16:00');
  await camp.coordinator.call(arrivalsRoutes.checkOut, {
    id: child.registrationId,
    collectorName: 'Gran',
    reason: 'Agreed',
  });

  expect(await listDueInstants()).toEqual([camp.getInstant('13:00')]);
});

test('the roster carries each dose time as an instant', async () => {
  await camp.addOrder({ endDate: '2027-07-11' });

  const [order] = (await camp.pullChanges()).roster.medical.orders;

  expect(order.dueInstants).toEqual(['2027-07-10T07:00:00.000Z', '2027-07-11T07:00:00.000Z']);
});
