import { createMove } from '@bunkbell/core/allocation/moves';
import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { suggestAllocations } from '@bunkbell/core/allocation/suggest';
import { getFullName } from '@bunkbell/core/registration/child';
import type { ApiCaller } from '../../server/api-caller';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';
import { DEMO_CHILDREN } from '../families';

const { createGroup, createRooms, getAllocations, moveCampers } = allocationRoutes;

const GROUP_SIZE = 10;
const GROUPS = [
  { name: 'Otters', colour: 'teal', leaderEmail: 'sam@larchlake.example' },
  { name: 'Kestrels', colour: 'blue', leaderEmail: 'callum@larchlake.example' },
  { name: 'Badgers', colour: 'purple', leaderEmail: 'lena@larchlake.example' },
  { name: 'Foxes', colour: 'orange', leaderEmail: 'megan@larchlake.example' },
];

const OPEN_SESSION_ROOMS: Record<string, string[]> = {
  'Birch 1': ['Omar Said', 'Jack Wu', 'Luca Bruno', 'Max Vogel'],
  'Birch 2': ['Ana Silva', 'Cleo Baptiste', 'Priti Shah'],
  'Rowan 1': ['Nell Archer', 'Wren Ellis', 'Rosa Díaz'],
};
const OPEN_SESSION_GROUPS = [
  ['Omar Said', 'Jack Wu', 'Luca Bruno', 'Nell Archer', 'Wren Ellis'],
  ['Ana Silva', 'Cleo Baptiste', 'Priti Shah', 'Max Vogel', 'Robin Archer'],
  ['Rosa Díaz', 'Sid Brooks'],
];

function listLodgeRooms(lodgeName: string, roomCount: number, beds: number) {
  return Array.from({ length: roomCount }, (_, index) => ({
    name: `${lodgeName} ${index + 1}`,
    building: `${lodgeName} Lodge`,
    beds,
  }));
}

async function allocateByName(
  coordinator: ApiCaller,
  kind: 'room' | 'group',
  { id, sessionId }: { id: string; sessionId: string },
  names: string[],
): Promise<void> {
  const { campers } = await coordinator.call(getAllocations, { sessionId });
  const moves = campers
    .filter((camper) => names.includes(getFullName(camper)))
    .map((camper) => createMove(kind, camper, id));
  await coordinator.call(moveCampers, { sessionId, kind, moves });
}

/** Creates one group for each list of children's names. */
async function seedGroups(camp: DemoCamp, sessionId: string, memberNames: string[][]): Promise<void> {
  const coordinator = await camp.signInAs('coordinator');
  for (const [groupIndex, { leaderEmail, ...fields }] of GROUPS.entries()) {
    const names = memberNames[groupIndex];
    if (!names) return;
    const leader = await camp.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', leaderEmail)
      .executeTakeFirstOrThrow();
    const group = await coordinator.call(createGroup, { ...fields, sessionId, leaderId: leader.id });
    await allocateByName(coordinator, 'group', group, names);
  }
}

async function seedRunningSession(camp: DemoCamp, coordinator: ApiCaller): Promise<void> {
  const sessionId = DEMO_SESSION_IDS.running;
  const names = DEMO_CHILDREN.running.map(([name]) => name);
  const memberNames = GROUPS.map((_, index) => names.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE));
  await seedGroups(camp, sessionId, memberNames);
  await coordinator.call(createRooms, {
    sessionId,
    rooms: [...listLodgeRooms('Birch', 4, 6), ...listLodgeRooms('Rowan', 4, 6)],
  });

  const allocations = await coordinator.call(getAllocations, { sessionId });
  // The last child to register is left without a room or group.
  const campers = allocations.campers.filter((camper) => getFullName(camper) !== names.at(-1));
  for (const kind of ['room', 'group'] as const) {
    const { moves } = suggestAllocations({ ...allocations, campers }, kind);
    await coordinator.call(moveCampers, { sessionId, kind, moves });
  }
}

async function seedOpenSession(camp: DemoCamp, coordinator: ApiCaller): Promise<void> {
  const sessionId = DEMO_SESSION_IDS.open;
  await seedGroups(camp, sessionId, OPEN_SESSION_GROUPS);
  const rooms = [...listLodgeRooms('Birch', 3, 4), ...listLodgeRooms('Rowan', 2, 6)];
  for (const room of (await coordinator.call(createRooms, { sessionId, rooms })).items) {
    const names = OPEN_SESSION_ROOMS[room.name];
    if (names) await allocateByName(coordinator, 'room', room, names);
  }
}

export default async function seedAllocations(camp: DemoCamp): Promise<void> {
  camp.setTime(-9, '14:00');
  const coordinator = await camp.signInAs('coordinator');
  await seedRunningSession(camp, coordinator);
  await seedOpenSession(camp, coordinator);
}
