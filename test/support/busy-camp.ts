import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createApiCaller } from '../../dev/server/api-caller';
import { buildReferenceFields, findResourceIds, findRoute, ROUTES } from './route-table';

const CONCURRENT_CALL_COUNT = 10;

async function callForEach(items, call) {
  for (const itemChunk of chunk(items, CONCURRENT_CALL_COUNT)) await Promise.all(itemChunk.map(call));
}

/** Adds payments, medication, a roll call, a drill and a message to a camp from `createLargeCamp`, in proportion to its size. */
export async function addCampActivity(server, camp) {
  const sessionId = camp.session.id;
  const at = new Date().toISOString();
  const bytes = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const photo = { fileName: 'photo.png', bytes };
  await createApiCaller(server.http, camp.parents[0].token).call(
    findRoute('PUT /children/:id/photo'),
    { id: camp.children[0].id },
    photo,
  );

  await callForEach(
    camp.registrations.filter((_, index) => index % 2 === 0),
    ({ id }) =>
      camp.admin.call(findRoute('POST /manual-payments'), { registrationId: id, method: 'cash', amountMinor: 10000 }),
  );
  const orderFields = {
    drug: 'Cetirizine',
    dose: '10 mg',
    times: ['08:00', '20:00'],
    startDate: camp.getDate(0),
    endDate: camp.getDate(5),
    prn: false,
  };
  await callForEach(
    camp.children.filter((_, index) => index % 5 === 0),
    ({ id }) => camp.medic.call(findRoute('POST /medication-orders'), { ...orderFields, childId: id }),
  );
  const outingFields = {
    sessionId,
    title: 'Canoeing',
    place: 'Lake',
    date: camp.getDate(0),
    startTime: '10:00',
    endTime: '12:00',
  };
  await callForEach(camp.groups, ({ id }) =>
    camp.coordinator.call(findRoute('POST /outings'), { ...outingFields, groupId: id }),
  );

  const buildMarks = (rollCallId, state) =>
    camp.children.map(({ id }) => ({ id: randomUUID(), rollCallId, childId: id, state, at, deviceId: 'phone' }));
  const uploadRecords = (records) => camp.staff.call(findRoute('POST /sync/marks'), records);
  const rollCall = { id: randomUUID(), groupId: camp.groups[0].id, kind: 'routine', startedAt: at, closedAt: at };
  await uploadRecords({ rollCalls: [rollCall] });
  await uploadRecords({ rollMarks: buildMarks(rollCall.id, 'present') });
  const drill = await camp.coordinator.call(findRoute('POST /emergencies'), {
    sessionId,
    type: 'evacuation',
    isDrill: true,
  });
  await uploadRecords({ rollMarks: buildMarks(drill.rollCallId, 'safe') });
  await camp.coordinator.call(findRoute('POST /emergencies/:id/end'), { id: drill.id });

  const attachment = await camp.coordinator.call(findRoute('POST /attachments'), {}, photo);
  const message = {
    audience: { kind: 'session', id: sessionId },
    subject: 'Kit list',
    body: 'Bring a torch.',
    attachmentIds: [attachment.id],
  };
  await camp.coordinator.call(findRoute('POST /messages'), message);
}

/** `{ route, user, input }` for every GET route, as a team member and as a parent wherever each may call it. */
export async function listReadRequests(server, camp) {
  const [parent] = camp.parents;
  const idsByKind = {
    ...(await findResourceIds(server.db, camp.orgId, parent.id)),
    session: camp.session.id,
    group: camp.groups[0].id,
  };
  const extraInputs = {
    'GET /message-audience': { kind: 'all' },
    'GET /allocations/pdf': { kind: 'room' },
    'GET /schedule/clashes': { startTime: '09:00', endTime: '11:00' },
  };
  return ROUTES.filter(({ method, access }) => method === 'GET' && access !== 'public').flatMap((route) => {
    const teamRole = ['medic', 'admin', 'coordinator'].find((role) => route.access.includes(role));
    const users = [teamRole && camp[teamRole], route.access.includes('parent') && parent].filter(Boolean);
    const input = { date: camp.getDate(0), ...buildReferenceFields(route, idsByKind), ...extraInputs[route.name] };
    return users.map((user) => ({ route, user, input }));
  });
}
