import { SYNC_CHANNEL } from '@bunkbell/core/sync/events';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_SESSION_IDS } from '../../dev/demo/demo-camp';
import { DEMO_ORGANISATION_ID } from '../../dev/demo/logins';
import { startDemoServer } from '../support/demo-server';
import { MEDICAL_MARKER, plantMedicalMarker } from '../support/medical-marker';
import { extractPdfText } from '../support/pdf';
import { findResourceIds, ROUTES } from '../support/route-table';
import { connectSocket } from '../support/socket-client';

// `admin` is also a coordinator, and `staffParent` is another child's parent.
const UNAUTHORISED_LOGINS = ['staff', 'coordinator', 'admin', 'staffParent', 'newParent'];
const READ_ROUTES = ROUTES.filter(({ method }) => method === 'GET');
const CHILD_WRITE_ROUTES = ROUTES.filter(
  ({ method, references = {} }) =>
    !['GET', 'DELETE'].includes(method) &&
    Object.values(references).some((kind) => ['child', 'registration'].includes(kind)),
);
const sessionId = DEMO_SESSION_IDS.running;
const sockets = {};
let camp;
let idsByKind;
let plantedFacts;

beforeAll(async () => {
  camp = await startDemoServer();
  const [parent, medic] = [await camp.signInAs('parent'), await camp.signInAs('medic')];
  const { childId, id: registrationId } = await camp.db
    .selectFrom('registrations')
    .select(['id', 'childId'])
    .where('sessionId', '=', sessionId)
    .where('childId', 'in', camp.db.selectFrom('children').select('id').where('parentId', '=', parent.id))
    .executeTakeFirstOrThrow();
  for (const login of [...UNAUTHORISED_LOGINS, 'medic'])
    sockets[login] = await connectSocket(
      camp.server,
      await camp.signInAs(login),
      login === 'newParent' ? [] : [SYNC_CHANNEL],
    );

  const dates = { startDate: camp.getDate(-1), endDate: camp.getDate(1), at: new Date().toISOString() };
  plantedFacts = await plantMedicalMarker({ parent, medic, childId, sessionId, ...dates });
  await camp.server.runSweep('sendDoseReminders');

  idsByKind = {
    ...(await findResourceIds(camp.db, DEMO_ORGANISATION_ID, parent.id)),
    child: childId,
    registration: registrationId,
    session: sessionId,
    user: parent.id,
  };
});

afterAll(() => camp.server.close());

/** Valid input that names the marked child wherever it can. Undefined for a route that needs more than ids and times. */
function buildInput({ input, references = {} }) {
  const fields = { date: camp.getDate(0), startTime: '09:00', endTime: '17:00' };
  for (const [fieldName, kind] of Object.entries(references)) {
    // Any other optional id is a filter, which could exclude the marked child.
    if (input.shape[fieldName].isOptional() && kind !== 'session') continue;
    const id = idsByKind[kind] ?? randomUUID();
    fields[fieldName] = fieldName.endsWith('Ids') ? [id] : id;
  }
  const variants = Object.entries(input.shape).flatMap(([fieldName, schema]) =>
    schema.type === 'enum' ? schema.options.map((option) => ({ ...fields, [fieldName]: option })) : [],
  );
  return [fields, ...variants].find((candidate) => input.safeParse(candidate).success);
}

/** The paths of those `routes` whose response to `login` holds the marker. */
async function listMarkedPaths(login, routes) {
  const user = await camp.signInAs(login);
  const markedPaths = [];
  for (const route of routes.filter(buildInput)) {
    const { headers, bytes } = await user.request(route, buildInput(route));
    const text = headers['content-type'] === 'application/pdf' ? await extractPdfText(bytes) : bytes.toString();
    if (text.includes(MEDICAL_MARKER)) markedPaths.push(route.path);
  }
  return markedPaths;
}

test('every read route is called with valid input', () => {
  expect(READ_ROUTES.filter((route) => !buildInput(route)).map(({ path }) => path)).toEqual([]);
});

test('a medic finds the marker in JSON, PDF and sync responses', async () => {
  const paths = ['/children/:id/medical', '/sessions/:id/kitchen-sheet.pdf', '/sync/changes'];
  const routes = READ_ROUTES.filter(({ path }) => paths.includes(path));

  expect(await listMarkedPaths('medic', routes)).toEqual(paths);
});

test.each(UNAUTHORISED_LOGINS)('no read route or export shows medical text to %s', async (login) => {
  expect(await listMarkedPaths(login, READ_ROUTES)).toEqual([]);
});

test.each(UNAUTHORISED_LOGINS)('no write about the child answers %s with medical text', async (login) => {
  expect(await listMarkedPaths(login, CHILD_WRITE_ROUTES)).toEqual([]);
});

test('an upload by staff that repeats a medic’s record ids returns no medical text', async () => {
  const staff = await camp.signInAs('staff');
  const repeatedFacts = JSON.parse(JSON.stringify(plantedFacts).replaceAll(MEDICAL_MARKER, 'Guess'));

  expect(JSON.stringify(await staff.call(syncRoutes.uploadFacts, repeatedFacts))).not.toContain(MEDICAL_MARKER);
});

test('only a medic’s socket carries medical text', () => {
  const markedLogins = Object.keys(sockets).filter((login) =>
    JSON.stringify(sockets[login].events).includes(MEDICAL_MARKER),
  );

  expect(markedLogins).toEqual(['medic']);
});

test.each([
  ['mail', () => camp.server.inbox.mails],
  ['push', () => camp.server.push.notifications],
])('%s about medical events holds no medical text', async (_channel, listSent) => {
  await camp.server.runJobs();

  expect(JSON.stringify(listSent())).toContain('Medication alert');
  expect(JSON.stringify(listSent())).not.toContain(MEDICAL_MARKER);
});

test('the audit log and the server’s log hold no medical text', async () => {
  const auditEntries = await camp.db.selectFrom('auditEntries').selectAll().execute();

  expect(JSON.stringify([auditEntries, camp.server.logLines])).not.toContain(MEDICAL_MARKER);
});
