import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { createOuting, updateOuting, createShift, deleteShift, getDaySchedule, copyScheduleDay } = scheduleRoutes;
// London's clocks go forward on the night after SATURDAY.
const SATURDAY = '2027-03-27';
const SUNDAY = '2027-03-28';
const server = useTestServer();
let camp, session, outingFields, shiftFields;

const addOuting = (fields) => camp.coordinator.call(createOuting, { ...outingFields, ...fields });
const addShift = (fields) => camp.coordinator.call(createShift, { ...shiftFields, ...fields });
const getSchedule = (date = SATURDAY) => camp.coordinator.call(getDaySchedule, { id: session.id, date });
const copySaturday = (fields) =>
  camp.coordinator.request(copyScheduleDay, { id: session.id, fromDate: SATURDAY, toDates: [SUNDAY], ...fields });

beforeEach(async () => {
  camp = await createCamp(server);
  session = await camp.addSession({ startDate: '2027-03-26', endDate: '2027-03-30' });
  const period = { sessionId: session.id, date: SATURDAY, startTime: '10:00', endTime: '12:00' };
  const group = await camp.addGroup(session);
  outingFields = { ...period, groupId: group.id, title: 'Canoeing', place: 'Boathouse', leaderId: camp.staff.id };
  shiftFields = { ...period, userId: camp.staff.id, role: 'Kitchen' };
});

test('an outing takes plain instants', async () => {
  const period = { startAt: '2027-03-27T10:00:00.000Z', endAt: '2027-03-27T11:00:00.000Z' };

  expect(await addOuting({ ...period, date: undefined, startTime: undefined, endTime: undefined })).toMatchObject(
    period,
  );
});

test('wall-clock times are read in the organisation’s time zone', async () => {
  await server.db
    .updateTable('organisations')
    .set({ timezone: 'America/Chicago' })
    .where('id', '=', camp.orgId)
    .execute();

  expect((await addShift()).startAt).toBe('2027-03-27T15:00:00.000Z');
});

test('a night shift across a clock change ends at the next morning’s wall-clock time', async () => {
  const shift = await addShift({ startTime: '22:00', endTime: '07:00' });

  expect(shift).toMatchObject({ startAt: '2027-03-27T22:00:00.000Z', endAt: '2027-03-28T06:00:00.000Z' });
});

test('a night shift is listed on the day that it ends too', async () => {
  const { id } = await addShift({ startTime: '22:00', endTime: '07:00' });

  expect((await getSchedule(SUNDAY)).shifts).toMatchObject([{ id }]);
});

test('a repeated create returns the first outing', async () => {
  const id = randomUUID();
  const firstOuting = await addOuting({ id });

  expect(await addOuting({ id, title: 'Other' })).toEqual(firstOuting);
});

test('an update without times keeps the stored ones', async () => {
  const outing = await addOuting();

  expect(await camp.coordinator.call(updateOuting, { id: outing.id, place: 'Jetty' })).toEqual({
    ...outing,
    place: 'Jetty',
  });
});

test('an end before the stored start names the field', async () => {
  const { id } = await addOuting();

  const response = await camp.coordinator.request(updateOuting, { id, endAt: '2027-03-27T09:00:00Z' });

  expect(response).toMatchObject({ status: 400, body: { fields: { endAt: 'The end must be after the start.' } } });
});

test('a deleted shift leaves the schedule', async () => {
  await camp.coordinator.call(deleteShift, { id: (await addShift()).id });

  expect((await getSchedule()).shifts).toEqual([]);
});

test('a parent cannot be given a shift', async () => {
  const response = await camp.coordinator.request(createShift, { ...shiftFields, userId: camp.parent.id });

  expect(response).toMatchObject({ status: 400, body: { fields: { userId: 'Choose a member of staff.' } } });
});

test('another organisation’s staff member cannot lead an outing', async () => {
  const leaderId = (await createCamp(server)).staff.id;

  expect((await camp.coordinator.request(createOuting, { ...outingFields, leaderId })).status).toBe(403);
});

test('an outing refuses a group of another session', async () => {
  const { id: groupId } = await camp.addGroup(await camp.addSession());

  expect((await camp.coordinator.request(createOuting, { ...outingFields, groupId })).body.code).toBe(
    'group_not_in_session',
  );
});

test.each([
  ['the same group at an overlapping time clashes', { startTime: '11:00' }, false, ['Otters']],
  ['the same group straight afterwards does not clash', { startTime: '12:00', endTime: '13:00' }, false, []],
  ['the same leader at another place clashes', { place: 'Top field' }, true, ['Sam Staff']],
  ['the same leader with a second group at the same place does not clash', {}, true, []],
])('an outing of %s', async (_name, fields, hasOtherGroup, expectedNames) => {
  await addOuting();
  const groupId = hasOtherGroup ? (await camp.addGroup(session, { name: 'Foxes' })).id : outingFields.groupId;

  const { clashes } = await camp.coordinator.call(scheduleRoutes.listClashes, { ...outingFields, ...fields, groupId });

  expect(clashes.map((clash) => clash.subjectName)).toEqual(expectedNames);
});

test('a shift clashes with the same person’s shift in another session', async () => {
  await addShift();
  await addShift({ sessionId: (await camp.addSession()).id, role: 'Lifeguard' });

  expect((await getSchedule()).shifts).toMatchObject([{ role: 'Kitchen', clashes: [{ title: 'Lifeguard' }] }]);
});

test('a copied day keeps its wall-clock times across a clock change', async () => {
  await addOuting();

  await copySaturday();

  expect((await getSchedule(SUNDAY)).outings).toMatchObject([
    { title: 'Canoeing', startAt: '2027-03-28T09:00:00.000Z' },
  ]);
});

test('two copies of one day at once create each shift once', async () => {
  await addShift();

  await Promise.all([copySaturday(), copySaturday()]);

  expect((await getSchedule(SUNDAY)).shifts).toHaveLength(1);
});

test('a copy leaves out the night shift that began the day before', async () => {
  await addShift({ date: '2027-03-26', startTime: '22:00', endTime: '07:00' });

  expect((await copySaturday()).body).toEqual({ outingCount: 0, shiftCount: 0 });
});

test('a copy to a day outside the session is refused', async () => {
  expect((await copySaturday({ toDates: ['2027-03-31'] })).status).toBe(400);
});

test('roll call times are stored sorted and without repeats', async () => {
  const times = ['21:00', '08:00', '21:00'];

  const { rollCallTimes } = await camp.coordinator.call(scheduleRoutes.setRollCallTimes, { id: session.id, times });

  expect(rollCallTimes).toEqual(['08:00', '21:00']);
});
