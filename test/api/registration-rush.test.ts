import { billingRoutes } from '@bunkbell/core/billing/routes';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { countBy, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createApiCaller } from '../../dev/server/api-caller';
import { createCamp } from '../support/camp';
import { addManyUsers } from '../support/large-camp';
import { addOpenSession, addSecondGuardian, createRegistrationForm, THEO } from '../support/registration-form';
import { submitInOneBatch } from '../support/registration-batch';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';

const { submitRegistration, listChildren, getRegistration } = registrationRoutes;
const server = useTestServer();
let camp;
let session;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await addOpenSession(camp);
});

const submitForm = (fields) => camp.parent.call(submitRegistration, createRegistrationForm(session, fields));
const getChildren = async (parent = camp.parent) => (await parent.call(listChildren, {})).items;

async function submitConcurrently(parentCount, { http } = server) {
  const parents = await addManyUsers(server.db, camp.orgId, ['parent'], parentCount);
  const form = createRegistrationForm(session);
  return Promise.all(parents.map(({ token }) => createApiCaller(http, token).call(submitRegistration, form)));
}

test('two parents who submit at once for the last place get one place and one waitlist entry', async () => {
  await camp.addChildren(9, { session, status: 'submitted' });

  const registrations = await submitConcurrently(2);

  expect(countBy(registrations, ({ status }) => status)).toEqual({ submitted: 1, waitlisted: 1 });
});

test('200 concurrent submits for 50 places give 50 submitted and 150 waitlisted', async () => {
  session = await addOpenSession(camp, { capacity: 50 });

  const registrations = await submitConcurrently(200);

  expect(countBy(registrations, ({ status }) => status)).toEqual({ submitted: 50, waitlisted: 150 });
  expect(
    await camp.coordinator.call(registrationRoutes.getRegistrationSummary, { sessionId: session.id }),
  ).toMatchObject({
    statusCounts: [
      { status: 'submitted', count: 50 },
      { status: 'waitlisted', count: 150 },
    ],
    owedMinor: 50 * 30_000,
  });
});

test.each([
  ['with an id', randomUUID()],
  ['without an id', undefined],
])('the same form sent five times at once %s makes one child, one registration and one fee', async (_, id) => {
  const registrations = await Promise.all(range(5).map(() => submitForm({ id })));

  expect(new Set(registrations.map((registration) => registration.id)).size).toBe(1);
  expect(await getChildren()).toMatchObject([{ registrations: [{ balanceMinor: 30_000 }] }]);
});

test('of two siblings submitted at once, exactly one gets the sibling discount', async () => {
  session = await addOpenSession(camp, { siblingDiscountPercent: 10 });

  await Promise.all([submitForm(), submitForm({ child: { ...THEO, firstName: 'Zara' } })]);

  const balances = (await getChildren()).map((child) => child.registrations[0].balanceMinor);
  expect(balances.sort()).toEqual([27_000, 30_000]);
});

test('a rush spread over two servers sells each place once', async () => {
  const secondServer = await startTestServer({ databaseName: server.databaseName });
  onTestFinished(secondServer.close);

  const registrations = await Promise.all([submitConcurrently(30), submitConcurrently(30, secondServer)]);

  expect(countBy(registrations.flat(), ({ status }) => status)).toEqual({ submitted: 10, waitlisted: 50 });
});

test('each response in a rush equals the stored registration, waitlist position included', async () => {
  const registrations = await submitConcurrently(30);

  const storedRegistrations = await Promise.all(
    registrations.map(({ id }) => camp.admin.call(getRegistration, { id })),
  );
  expect(registrations).toEqual(storedRegistrations);
});

test('one new child submitted for two sessions at once is created once', async () => {
  const secondSession = await addOpenSession(camp);

  await Promise.all([submitForm(), submitForm({ sessionId: secondSession.id })]);

  expect(await getChildren()).toMatchObject([{ registrations: [{ status: 'submitted' }, { status: 'submitted' }] }]);
});

describe('forms that share a transaction', () => {
  let otherParent;

  beforeEach(async () => {
    otherParent = await camp.addUser(['parent']);
  });

  const createRequest = (parent, fields) => ({ parent, form: createRegistrationForm(session, fields) });
  const createReturningRequest = (parent, { id: childId }, fields) =>
    createRequest(parent, { childId, child: undefined, ...fields });

  test('each child belongs to the parent who submitted them', async () => {
    await submitInOneBatch(server, [
      createRequest(camp.parent),
      createRequest(otherParent, { child: { ...THEO, firstName: 'Zara' } }),
    ]);

    expect(await getChildren(camp.parent)).toMatchObject([{ firstName: 'Theo' }]);
    expect(await getChildren(otherParent)).toMatchObject([{ firstName: 'Zara' }]);
  });

  test('each returning child gets their own medical answers', async () => {
    const children = [await camp.addChild(), await camp.addChild({ parent: otherParent })];

    await submitInOneBatch(server, [
      createReturningRequest(camp.parent, children[0], { medical: { allergies: ['Peanuts'] } }),
      createReturningRequest(otherParent, children[1], { medical: { allergies: ['Latex'] } }),
    ]);

    const profiles = await Promise.all(
      children.map(({ id }) => camp.medic.call(medicalRoutes.getMedicalProfile, { id })),
    );
    expect(profiles).toMatchObject([{ allergies: ['Peanuts'] }, { allergies: ['Latex'] }]);
  });

  test.each([
    ['statusChanges', 'childId', 'userId'],
    ['medicalChanges', 'childId', 'byUserId'],
    ['auditEntries', 'subjectId', 'userId'],
    ['mails', 'childId', 'userId'],
  ])('the second form’s row in %s names its own parent', async (table, childColumn, userColumn) => {
    const child = await camp.addChild({ parent: otherParent });

    await submitInOneBatch(server, [
      createRequest(camp.parent),
      createReturningRequest(otherParent, child, { medical: { allergies: ['Latex'] } }),
    ]);

    const rows = await server.db.selectFrom(table).select(userColumn).where(childColumn, '=', child.id).execute();
    expect(rows).toEqual([{ [userColumn]: otherParent.id }]);
  });

  test('a refused form leaves the last place to the next one', async () => {
    session = await addOpenSession(camp, { capacity: 1 });

    const outcomes = await submitInOneBatch(server, [
      createRequest(camp.parent, { listPriceMinor: 1 }),
      createRequest(otherParent),
    ]);

    expect(outcomes).toMatchObject([{ code: 'price_changed' }, { status: 'submitted' }]);
  });

  test('a medical conflict refuses only its own form', async () => {
    const child = await camp.addChild();

    const outcomes = await submitInOneBatch(server, [
      createReturningRequest(camp.parent, child, { medical: { allergies: ['Latex'], updatedAt: null } }),
      createRequest(otherParent),
    ]);

    expect(outcomes).toMatchObject([{ code: 'medical_conflict' }, { status: 'submitted' }]);
    expect(await getChildren(camp.parent)).toMatchObject([{ registrations: [] }]);
  });

  test('of two guardians who register one child, the second is told so', async () => {
    const child = await camp.addChild();
    const guardian = await addSecondGuardian(server, camp, child.id);

    const outcomes = await submitInOneBatch(server, [
      createReturningRequest(camp.parent, child, { id: randomUUID() }),
      createReturningRequest(guardian, child, { id: randomUUID() }),
    ]);

    expect(outcomes).toMatchObject([{ status: 'submitted' }, { code: 'already_registered' }]);
  });

  test('of two siblings submitted by different guardians, the second gets the discount', async () => {
    session = await addOpenSession(camp, { siblingDiscountPercent: 10 });
    const children = [await camp.addChild(), await camp.addChild()];
    const guardian = await addSecondGuardian(server, camp, children[1].id);

    const registrations = await submitInOneBatch(server, [
      createReturningRequest(camp.parent, children[0]),
      createReturningRequest(guardian, children[1]),
    ]);

    const balances = await Promise.all(
      registrations.map(({ id }) => camp.admin.call(billingRoutes.getBalance, { id })),
    );
    expect(balances).toMatchObject([{ balanceMinor: 30_000 }, { balanceMinor: 27_000 }]);
  });
});
