import { ALL_ROLES } from '@bunkbell/core/accounts/roles';
import { getPathParameterNames, hasRequestBody } from '@bunkbell/core/common/route';
import { assertReferencesDeclared } from '@bunkbell/server/platform/access/authorise';
import { mapValues, pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_SESSION_IDS } from '../../dev/demo/demo-camp';
import { addDemoUser } from '../../dev/demo/add-user';
import { DEMO_ORGANISATION_ID } from '../../dev/demo/logins';
import { createCamp } from '../support/camp';
import { startDemoServer } from '../support/demo-server';
import { buildReferenceFields, findResourceIds, findRoute, ROUTES } from '../support/route-table';

const PROTECTED_ROUTES = ROUTES.filter((route) => route.access !== 'public');
let demo;
let demoIds;
let otherCamp;

beforeAll(async () => {
  demo = await startDemoServer();
  demoIds = await findResourceIds(demo.db, DEMO_ORGANISATION_ID);
  otherCamp = await createCamp(demo.server);
});
afterAll(() => demo?.server.close());

/** Sends input that no write accepts, so that an admitted caller gets 400 and nothing changes. */
async function getAdmissionStatus(route, user) {
  const response = await demo.server.http.inject({
    method: route.method,
    url: route.path.replaceAll(':', ''),
    headers: user ? { authorization: `Bearer ${user.token}` } : {},
    payload: hasRequestBody(route) ? [] : undefined,
  });
  return response.statusCode;
}

/** Tries each reference of each route alone with an id from `foreignIds`, and lists those that were not refused. */
async function listUnrefusedReferences(routes, user, foreignIds, ownIds = {}) {
  const unrefusedReferences = [];
  for (const route of routes) {
    const foreignFields = buildReferenceFields(route, foreignIds);
    const pathFields = pick({ ...foreignFields, ...buildReferenceFields(route, ownIds) }, getPathParameterNames(route));
    for (const [name, value] of Object.entries(foreignFields)) {
      const file = route.upload && { fileName: 'file.txt', bytes: Buffer.from('text') };
      const { status } = await user.request(route, { ...pathFields, [name]: value }, file);
      if (status !== 403) unrefusedReferences.push(`${route.name} ${name}: ${status}`);
    }
  }
  return unrefusedReferences;
}

test('only signing in, account links and the health check are public', () => {
  const publicPaths = ROUTES.filter((route) => route.access === 'public').map((route) => route.path);

  expect(publicPaths.sort()).toEqual([
    '/auth/accept-invite',
    '/auth/check-link',
    '/auth/forgot-password',
    '/auth/login',
    '/auth/reset-password',
    '/health',
  ]);
});

test('a signed-out caller gets 401 from every other route', async () => {
  for (const route of PROTECTED_ROUTES) expect(await getAdmissionStatus(route), route.name).toBe(401);
});

test.each(ALL_ROLES)('the %s role gets 403 from exactly the routes that do not list it', async (role) => {
  for (const route of PROTECTED_ROUTES) {
    const expectedStatuses = route.access.includes(role) ? [200, 400] : [403];
    expect(expectedStatuses, route.name).toContain(await getAdmissionStatus(route, otherCamp[role]));
  }
});

test('the demo camp has a record of every resource kind to try', () => {
  expect(Object.keys(demoIds).filter((kind) => !demoIds[kind])).toEqual([]);
});

test('a user of another organisation gets 403 for every reference, whatever their roles', async () => {
  const outsider = await otherCamp.addUser([...ALL_ROLES]);
  const session = await otherCamp.addSession();
  await Promise.all([
    otherCamp.addChild({ session, parent: outsider }),
    otherCamp.addGroup(session),
    otherCamp.addRoom(session),
  ]);
  const ownIds = await findResourceIds(demo.db, otherCamp.orgId);

  expect(await listUnrefusedReferences(PROTECTED_ROUTES, outsider, demoIds, ownIds)).toEqual([]);
});

test('a parent gets 403 for every record of another family', async () => {
  const parent = await addDemoUser(demo, {
    name: 'Other Parent',
    email: 'other@example.org',
    phone: '07700 900999',
    roles: ['parent'],
  });
  const coordinator = await demo.signInAs('coordinator');
  const attachment = await coordinator.call(
    findRoute('POST /attachments'),
    {},
    { fileName: 'note.txt', bytes: Buffer.from('text') },
  );
  const audience = { kind: 'family', id: (await demo.signInAs('parent')).id };
  const message = await coordinator.call(findRoute('POST /messages'), {
    audience,
    subject: 'Private',
    body: 'Text',
    attachmentIds: [attachment.id],
  });
  const privateIds = { ...demoIds, session: DEMO_SESSION_IDS.draft, message: message.id, attachment: attachment.id };
  const parentRoutes = PROTECTED_ROUTES.filter((route) => route.access.includes('parent'));

  expect(await listUnrefusedReferences(parentRoutes, parent, privateIds)).toEqual([]);
});

test('an id that does not exist gets the same 403', async () => {
  const user = await otherCamp.addUser([...ALL_ROLES]);

  expect(
    await listUnrefusedReferences(
      PROTECTED_ROUTES,
      user,
      mapValues(demoIds, () => randomUUID()),
    ),
  ).toEqual([]);
});

test('a route that takes an id without declaring its resource kind fails start-up', () => {
  const route = { ...findRoute('GET /children/:id'), references: {} };

  expect(() => assertReferencesDeclared(route, {})).toThrow('references.id must name a resource kind');
});
