import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { addOpenSession, addSecondGuardian, createRegistrationForm, THEO } from '../support/registration-form';
import { useTestServer } from '../support/use-test-server';

const { submitRegistration, acceptRegistration, acceptRegistrations, cancelRegistration } = registrationRoutes;
const server = useTestServer();
let camp;
let session;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await addOpenSession(camp, { capacity: 2 });
});

const registerChild = (firstName) =>
  camp.parent.call(submitRegistration, createRegistrationForm(session, { child: { ...THEO, firstName } }));

async function getFamilyRegistration({ childId }) {
  return (await camp.parent.call(registrationRoutes.getChild, { id: childId })).registrations[0];
}

async function listMailsTo(user) {
  await server.runJobs();
  return server.inbox.mails.filter((mail) => mail.to === user.email);
}

test('each change of status sends one mail, however often it is repeated', async () => {
  const { id } = await registerChild('Theo');

  for (const route of [acceptRegistration, acceptRegistration, cancelRegistration, cancelRegistration]) {
    await camp.coordinator.call(route, { id });
  }

  expect((await listMailsTo(camp.parent)).map((mail) => mail.subject).sort()).toEqual([
    'Theo has a place at Explorers Week',
    'Theo’s registration for Explorers Week is cancelled',
    'We have Theo’s registration for Explorers Week',
  ]);
});

test('a second guardian is mailed the reason for a cancellation', async () => {
  const { id, childId } = await registerChild('Theo');
  const guardian = await addSecondGuardian(server, camp, childId);

  await camp.coordinator.call(cancelRegistration, { id, reason: 'The lake has frozen.' });

  expect(await listMailsTo(guardian)).toMatchObject([{ body: expect.stringContaining('The lake has frozen.') }]);
});

test('cancelling credits the charges', async () => {
  const registration = await registerChild('Theo');

  await camp.parent.call(cancelRegistration, { id: registration.id });

  expect(await getFamilyRegistration(registration)).toMatchObject({ status: 'cancelled', balanceMinor: 0 });
});

test('a second guardian cannot cancel', async () => {
  const { id, childId } = await registerChild('Theo');
  const guardian = await addSecondGuardian(server, camp, childId);

  expect((await guardian.request(cancelRegistration, { id })).status).toBe(403);
});

test('a registration cannot be cancelled after arrival', async () => {
  const { registrationId } = await camp.addChild({ session, status: 'checkedIn' });

  const response = await camp.parent.request(cancelRegistration, { id: registrationId });

  expect(response).toMatchObject({ status: 409, body: { code: 'invalid_status_move' } });
});

test('a parent cannot cancel once the session has closed', async () => {
  const { id } = await registerChild('Theo');
  await camp.coordinator.call(sessionsRoutes.updateSession, { id: session.id, status: 'closed' });

  expect((await camp.parent.request(cancelRegistration, { id })).body.code).toBe('session_closed');
});

test('a bulk accept that includes a cancelled registration names it and changes nothing', async () => {
  const theo = await registerChild('Theo');
  const zara = await registerChild('Zara');
  await camp.parent.call(cancelRegistration, { id: zara.id });

  const response = await camp.coordinator.request(acceptRegistrations, { ids: [theo.id, zara.id] });

  expect(response.body.message).toBe('Zara Okafor’s registration has been cancelled.');
  expect((await getFamilyRegistration(theo)).status).toBe('submitted');
});

describe('in a full session with two on the waitlist', () => {
  let placed;
  let first;
  let second;

  beforeEach(async () => {
    placed = await registerChild('Ana');
    await registerChild('Ben');
    first = await registerChild('Zed');
    second = await registerChild('Cai');
  });

  async function listOfferedIds() {
    const summary = await camp.coordinator.call(registrationRoutes.getRegistrationSummary, { sessionId: session.id });
    return summary.waitlistOffers.map(({ id }) => id);
  }

  test('a waitlisted registration has its position and no charges', async () => {
    expect(await getFamilyRegistration(second)).toMatchObject({ waitlistPosition: 2, balanceMinor: 0 });
  });

  test('a cancellation on the waitlist moves those behind it up', async () => {
    await camp.parent.call(cancelRegistration, { id: first.id });

    expect((await getFamilyRegistration(second)).waitlistPosition).toBe(1);
  });

  test('accepting from the waitlist is refused while no place is free', async () => {
    expect((await camp.coordinator.request(acceptRegistration, { id: first.id })).body.code).toBe('session_full');
  });

  test('a freed place is offered to the oldest waitlisted child', async () => {
    await camp.parent.call(cancelRegistration, { id: placed.id });

    expect(await listOfferedIds()).toEqual([first.id]);
  });

  test('a raised capacity offers a place to each in order', async () => {
    await camp.coordinator.call(sessionsRoutes.updateSession, { id: session.id, capacity: 10 });

    expect(await listOfferedIds()).toEqual([first.id, second.id]);
  });

  test('confirming the offer accepts and charges the registration', async () => {
    await camp.parent.call(cancelRegistration, { id: placed.id });

    await camp.coordinator.call(acceptRegistration, { id: first.id });

    expect(await getFamilyRegistration(first)).toMatchObject({ status: 'accepted', balanceMinor: 30_000 });
  });

  test('a freed place cannot go to a later child on the waitlist', async () => {
    await camp.parent.call(cancelRegistration, { id: placed.id });

    const response = await camp.coordinator.request(acceptRegistration, { id: second.id });

    expect(response.body).toMatchObject({ code: 'waitlist_order', message: expect.stringContaining('Zed Okafor') });
  });

  test('a newcomer joins the back of the waitlist although a place is free', async () => {
    await camp.parent.call(cancelRegistration, { id: placed.id });

    expect(await registerChild('Dee')).toMatchObject({ status: 'waitlisted', waitlistPosition: 3 });
  });
});
