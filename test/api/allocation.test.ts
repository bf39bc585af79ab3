import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { useTestServer } from '../support/use-test-server';

const { setAllocation, getAllocations, moveCampers, deleteGroup } = allocationRoutes;
const server = useTestServer();
let camp;
let session;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await camp.addSession();
});

const fetchAllocations = () => camp.coordinator.call(getAllocations, { sessionId: session.id });
const allocateChild = (child, fields) =>
  camp.coordinator.request(setAllocation, { id: child.registrationId, ...fields });
const createMove = (child, source, target) => ({
  registrationId: child.registrationId,
  fromId: source?.id ?? null,
  toId: target?.id ?? null,
});
const requestRoomMoves = (moves) =>
  camp.coordinator.request(moveCampers, { sessionId: session.id, kind: 'room', moves });

async function getRoomId(child) {
  const { campers } = await fetchAllocations();
  return campers.find(({ childId }) => childId === child.id).roomId;
}

test('setting only the room keeps the group', async () => {
  const group = await camp.addGroup(session);
  const room = await camp.addRoom(session);
  const child = await camp.addChild({ session, groupId: group.id });

  expect((await allocateChild(child, { roomId: room.id })).body).toMatchObject({ groupId: group.id, roomId: room.id });
});

test('a fifth child is refused by a room of four beds', async () => {
  const room = await camp.addRoom(session, { name: 'Birch 1', beds: 4 });
  await camp.addChildren(4, { session, roomId: room.id });

  const response = await allocateChild(await camp.addChild({ session }), { roomId: room.id });

  expect(response).toMatchObject({ status: 409, body: { message: 'Birch 1 is full: all 4 beds are taken.' } });
});

test('repeating the allocation that filled a room succeeds', async () => {
  const room = await camp.addRoom(session, { beds: 1 });
  const child = await camp.addChild({ session, roomId: room.id });

  expect((await allocateChild(child, { roomId: room.id })).status).toBe(200);
});

test('exactly one of two coordinators gets the last bed', async () => {
  const room = await camp.addRoom(session, { beds: 1 });
  const coordinators = [camp.coordinator, await camp.addUser(['coordinator'])];
  const children = await camp.addChildren(2, { session });

  const responses = await Promise.all(
    coordinators.map((coordinator, index) =>
      coordinator.request(setAllocation, { id: children[index].registrationId, roomId: room.id }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('the database itself refuses to overfill a room', async () => {
  const room = await camp.addRoom(session, { beds: 1 });
  await camp.addChild({ session, roomId: room.id });

  await expect(camp.addChild({ session, roomId: room.id })).rejects.toThrow('rooms_within_capacity');
});

test.each([
  ['room', 'roomId', 'addRoom'],
  ['group', 'groupId', 'addGroup'],
])('a %s from another session is refused', async (_kind, field, factoryName) => {
  const target = await camp[factoryName](await camp.addSession());

  const response = await allocateChild(await camp.addChild({ session }), { [field]: target.id });

  expect(response).toMatchObject({ status: 409, body: { code: 'not_in_session' } });
});

test('a deleted group is refused', async () => {
  const group = await camp.addGroup(session);
  await camp.coordinator.call(deleteGroup, { id: group.id });

  expect((await allocateChild(await camp.addChild({ session }), { groupId: group.id })).status).toBe(409);
});

test('a waitlisted child cannot be given a bed', async () => {
  const room = await camp.addRoom(session);
  const child = await camp.addChild({ session, status: 'waitlisted' });

  expect((await allocateChild(child, { roomId: room.id })).body.code).toBe('no_place_held');
});

test('cancelling a registration frees its bed and group', async () => {
  const [room, group] = [await camp.addRoom(session), await camp.addGroup(session)];
  const child = await camp.addChild({ session, status: 'accepted', roomId: room.id, groupId: group.id });

  await server.db
    .updateTable('registrations')
    .set({ status: 'cancelled' })
    .where('id', '=', child.registrationId)
    .execute();

  expect(await fetchAllocations()).toMatchObject({ rooms: [{ bedsTaken: 0 }], groups: [{ childCount: 0 }] });
});

test('two children swap between full rooms', async () => {
  const [birch, rowan] = [await camp.addRoom(session, { beds: 1 }), await camp.addRoom(session, { beds: 1 })];
  const birchChild = await camp.addChild({ session, roomId: birch.id });
  const rowanChild = await camp.addChild({ session, roomId: rowan.id });

  await requestRoomMoves([createMove(birchChild, birch, rowan), createMove(rowanChild, rowan, birch)]);

  expect([await getRoomId(birchChild), await getRoomId(rowanChild)]).toEqual([rowan.id, birch.id]);
});

test('a batch that does not fit moves nobody', async () => {
  const room = await camp.addRoom(session, { name: 'Birch 1', beds: 2 });
  const children = await camp.addChildren(3, { session });

  const response = await requestRoomMoves(children.map((child) => createMove(child, null, room)));

  expect(response.body.message).toBe('Birch 1 has only 2 free beds.');
  expect((await fetchAllocations()).rooms[0].bedsTaken).toBe(0);
});

test('a repeated batch succeeds', async () => {
  const moves = [createMove(await camp.addChild({ session }), null, await camp.addRoom(session, { beds: 1 }))];
  await requestRoomMoves(moves);

  expect((await requestRoomMoves(moves)).status).toBe(200);
});

test('a move from a stale list leaves the child where another coordinator put them', async () => {
  const [birch, rowan] = [await camp.addRoom(session), await camp.addRoom(session)];
  const child = await camp.addChild({ session, roomId: birch.id });

  const response = await requestRoomMoves([createMove(child, null, rowan)]);

  expect(response.body.code).toBe('concurrent_change');
  expect(await getRoomId(child)).toBe(birch.id);
});

test('a batch that names another organisation’s child is forbidden', async () => {
  const otherCamp = await createCamp(server);
  const otherChild = await otherCamp.addChild({ session: await otherCamp.addSession() });

  expect((await requestRoomMoves([createMove(otherChild, null, await camp.addRoom(session))])).status).toBe(403);
});

test('age is the age on the session’s first day', async () => {
  session = await camp.addSession({ startDate: '2031-07-05', endDate: '2031-07-11' });
  await camp.addChild({ session, dob: '2021-07-06' });

  expect((await fetchAllocations()).campers[0].age).toBe(9);
});
