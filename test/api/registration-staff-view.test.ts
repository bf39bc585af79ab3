import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { getVisibleChild, listVisibleChildren } = registrationRoutes;
const server = useTestServer();
let camp;
let session;
let child;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await camp.addSession({ startDate: '2027-07-10', endDate: '2027-07-16' });
  child = await camp.addChild({ session, dob: '2016-07-11', medical: { allergies: ['Peanuts'] } });
});

test('staff see a child’s age and allergy flag', async () => {
  const { stay } = await camp.staff.call(getVisibleChild, { id: child.id });

  expect(stay).toMatchObject({ sessionId: session.id, age: 10, hasAllergy: true });
});

test('staff see no date of birth, balance or medical text', async () => {
  const { items } = await camp.staff.call(listVisibleChildren, {});

  expect(items).toHaveLength(1);
  expect(JSON.stringify(items)).not.toMatch(/2016-07-11|balanceMinor|isMedicalComplete|Peanuts/);
});

test.each([
  ['waitlisted', 'open'],
  ['cancelled', 'running'],
  ['checkedOut', 'closed'],
])('staff cannot read a child who is %s in a session that is %s', async (status, sessionStatus) => {
  const { id } = await camp.addChild({ status, session: await camp.addSession({ status: sessionStatus }) });

  expect((await camp.staff.request(getVisibleChild, { id })).status).toBe(403);
});

test('a parent lists no other family’s child', async () => {
  const otherParent = await camp.addUser(['parent']);

  expect((await otherParent.call(listVisibleChildren, {})).items).toEqual([]);
});

test('a coordinator lists no other organisation’s child', async () => {
  const otherCamp = await createCamp(server);

  expect((await otherCamp.coordinator.call(listVisibleChildren, {})).items).toEqual([]);
});

test('a parent on the staff sees only their own child in full', async () => {
  const staffParent = await camp.addUser(['staff', 'parent']);
  await camp.addChild({ parent: staffParent });

  const { items } = await staffParent.call(listVisibleChildren, {});

  expect(items.map(({ registrations }) => registrations)).toEqual([undefined, []]);
});
