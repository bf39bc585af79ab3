import { foldSearchText } from '@bunkbell/core/common/search';
import { generateToken, hashToken } from '@bunkbell/server/platform/access/tokens';
import { chunk, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createCamp } from './camp';

const FIRST_NAMES =
  'Aiko Ben Chloé Dev Elsa Finn Hana Isla Jack Łucja Maya Noor Omar Rosa Theo Zara Νίκος Даша 小明'.split(' ');
const LAST_NAMES =
  'Aziz Bruno Carter Cohen Díaz Grant Lind Martin Nowak O’Neill Patel Rossi Said Silva Tanaka Vogel Wu'.split(' ');
const GROUP_SIZE = 20;
const ROOM_SIZE = 8;
const INSERT_CHUNK_SIZE = 1000;

async function insertRows(db, table, rows) {
  for (const rowChunk of chunk(rows, INSERT_CHUNK_SIZE)) await db.insertInto(table).values(rowChunk).execute();
  return rows;
}

function getPersonName(index) {
  return {
    firstName: FIRST_NAMES[index % FIRST_NAMES.length],
    lastName: `${LAST_NAMES[index % LAST_NAMES.length]} ${index}`,
  };
}

/** Inserts `count` signed-in users at once, and resolves to `{ id, token }` for each. */
export async function addManyUsers(db, orgId, roles, count) {
  const users = range(count).map((index) => {
    const id = randomUUID();
    const name = Object.values(getPersonName(index + 7)).join(' ');
    return {
      id,
      orgId,
      roles,
      name,
      searchName: foldSearchText(name),
      email: `${id}@example.org`,
      passwordHash: 'unusable',
    };
  });
  await insertRows(db, 'users', users);
  const signedInUsers = users.map(({ id }) => ({ id, token: generateToken() }));
  await insertRows(
    db,
    'signIns',
    signedInUsers.map(({ id, token }) => ({ userId: id, tokenHash: hashToken(token), lastUsedAt: new Date() })),
  );
  return signedInUsers;
}

async function fillSession(db, { orgId, id: sessionId }, childCount) {
  const parents = await addManyUsers(db, orgId, ['parent'], childCount);
  const createUnits = (unitSize, buildFields) =>
    range(Math.ceil(childCount / unitSize)).map((index) => ({
      id: randomUUID(),
      orgId,
      sessionId,
      ...buildFields(index + 1),
    }));
  const groups = await insertRows(
    db,
    'groups',
    createUnits(GROUP_SIZE, (number) => ({ name: `Group ${number}`, colour: '#0E8F7E' })),
  );
  const rooms = await insertRows(
    db,
    'rooms',
    createUnits(ROOM_SIZE, (number) => ({ name: `Room ${number}`, beds: ROOM_SIZE })),
  );

  const children = parents.map((parent, index) => ({
    id: randomUUID(),
    orgId,
    parentId: parent.id,
    ...getPersonName(index),
    searchName: foldSearchText(Object.values(getPersonName(index)).join(' ')),
    dob: `${new Date().getFullYear() - 9 - (index % 4)}-0${1 + (index % 9)}-15`,
    gender: Math.floor(index / ROOM_SIZE) % 2 ? 'male' : 'female',
    emergencyContacts: JSON.stringify([{ name: 'Ruth Bell', relationship: 'Grandmother', phone: '07700 900123' }]),
  }));
  await insertRows(db, 'children', children);
  await insertRows(
    db,
    'guardians',
    children.map(({ id, parentId }) => ({ childId: id, userId: parentId })),
  );
  await insertRows(
    db,
    'medicalProfiles',
    children.map(({ id }, index) => ({
      orgId,
      childId: id,
      allergies: index % 6 ? [] : ['Peanuts'],
      conditions: 'None',
      dietary: 'None',
      gpDetails: 'Dr Lee',
    })),
  );

  const registrations = children.map((child, index) => ({
    id: randomUUID(),
    orgId,
    sessionId,
    childId: child.id,
    status: 'checkedIn',
    groupId: groups[Math.floor(index / GROUP_SIZE)].id,
    roomId: rooms[Math.floor(index / ROOM_SIZE)].id,
  }));
  await insertRows(db, 'registrations', registrations);
  await insertRows(
    db,
    'lineItems',
    registrations.flatMap(({ id }) => [
      { orgId, registrationId: id, kind: 'fee', label: 'Deposit', amountMinor: 10_000 },
      { orgId, registrationId: id, kind: 'fee', label: 'Session fee', amountMinor: 20_000 },
    ]),
  );
  return { parents, groups, rooms, children, registrations };
}

/**
 * A camp with `childCount` children in each of `sessionCount` sessions, each child with a parent of their own.
 * `camp.session` is running, with everyone checked in. The other sessions are closed.
 */
export async function createLargeCamp(server, { childCount, sessionCount = 1 }) {
  const { db, pool } = server.context;
  const camp = await createCamp(server);
  for (const weeksAgo of range(1, sessionCount)) {
    const dates = { startDate: camp.getDate(-7 * weeksAgo - 1), endDate: camp.getDate(-7 * weeksAgo + 5) };
    const pastSession = await camp.addSession({
      name: `Week ${weeksAgo}`,
      capacity: childCount,
      status: 'closed',
      ...dates,
    });
    await fillSession(db, pastSession, childCount);
    await db
      .updateTable('registrations')
      .set({ status: 'checkedOut' })
      .where('sessionId', '=', pastSession.id)
      .execute();
  }
  const session = await camp.addSession({ capacity: childCount + 100, feeMinor: 30_000, depositMinor: 10_000 });
  const sessionRows = await fillSession(db, session, childCount);
  await pool.query('vacuum analyze');
  return { ...camp, session, ...sessionRows };
}
