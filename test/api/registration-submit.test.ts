import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { DEFAULT_CONSENTS } from '@bunkbell/core/sessions/schemas';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createCamp } from '../support/camp';
import { addOpenSession, createRegistrationForm, GRANDMOTHER, THEO } from '../support/registration-form';
import { useTestServer } from '../support/use-test-server';

const { submitRegistration, listChildren, cancelRegistration, setConsents } = registrationRoutes;
const server = useTestServer();
let camp;
let session;

beforeEach(async () => {
  camp = await createCamp(server);
  session = await addOpenSession(camp);
});

const submitForm = (fields) => camp.parent.call(submitRegistration, createRegistrationForm(session, fields));
const requestSubmit = (fields) => camp.parent.request(submitRegistration, createRegistrationForm(session, fields));
const getChildren = async () => (await camp.parent.call(listChildren, {})).items;

test('a submit saves the child, the contacts, the medical details and the fee', async () => {
  await submitForm({ collectors: [GRANDMOTHER] });

  expect(await getChildren()).toMatchObject([
    {
      ...THEO,
      emergencyContacts: [GRANDMOTHER],
      collectors: [GRANDMOTHER],
      isMedicalComplete: true,
      registrations: [{ status: 'submitted', balanceMinor: 30_000, session: { name: 'Explorers Week' } }],
    },
  ]);
});

test('medical details can be left for later', async () => {
  await submitForm({ medical: undefined });

  expect(await getChildren()).toMatchObject([{ isMedicalComplete: false, registrations: [{ status: 'submitted' }] }]);
});

test('a repeat that arrives after the session has closed gets the first result', async () => {
  const registration = await submitForm({ id: randomUUID() });
  await camp.coordinator.call(sessionsRoutes.updateSession, { id: session.id, status: 'closed' });

  expect(await submitForm({ id: registration.id })).toEqual(registration);
});

test('a different form for a child who is already registered is refused', async () => {
  await submitForm({ id: randomUUID() });

  const response = await requestSubmit({ id: randomUUID(), child: { ...THEO, firstName: 'THÉO' } });

  expect(response).toMatchObject({ status: 409, body: { code: 'already_registered' } });
});

test('a child can be registered again after a cancellation', async () => {
  const { id, childId } = await submitForm();
  await camp.parent.call(cancelRegistration, { id });

  await submitForm({ childId, child: undefined });

  expect(await getChildren()).toMatchObject([{ registrations: [{ status: 'cancelled' }, { status: 'submitted' }] }]);
});

test('a returning child keeps the collectors and medical details that the form leaves out', async () => {
  const { childId } = await submitForm({ collectors: [GRANDMOTHER], medical: { allergies: ['Peanuts'] } });
  session = await addOpenSession(camp);

  await submitForm({ childId, child: undefined, medical: undefined });

  expect(await getChildren()).toMatchObject([{ collectors: [GRANDMOTHER] }]);
  expect((await camp.parent.call(medicalRoutes.getMedicalProfile, { id: childId })).allergies).toEqual(['Peanuts']);
});

test.each(['running', 'closed'])('a %s session refuses the form with the reason, and saves nothing', async (status) => {
  await camp.coordinator.call(sessionsRoutes.updateSession, { id: session.id, status });

  const response = await requestSubmit();

  expect(response).toMatchObject({ status: 409, body: { message: expect.stringContaining('has closed') } });
  expect(await getChildren()).toEqual([]);
});

test('a draft session is forbidden', async () => {
  session = await addOpenSession(camp, { status: 'draft' });

  expect((await requestSubmit()).status).toBe(403);
});

test('another organisation’s session is forbidden', async () => {
  session = await addOpenSession(await createCamp(server));

  expect((await requestSubmit()).status).toBe(403);
});

test('a form that showed a price which has since changed is refused', async () => {
  expect((await requestSubmit({ listPriceMinor: 25_000 })).body.code).toBe('price_changed');
});

test('a date of birth in the future is refused by its field', async () => {
  const response = await requestSubmit({ child: { ...THEO, dob: camp.getDate(2) } });

  expect(response.body.fields).toEqual({ 'child.dob': 'This date is in the future' });
});

test('an id that belongs to another family’s registration is forbidden', async () => {
  const { registrationId } = await camp.addChild({ session, parent: await camp.addUser(['parent']) });

  expect((await requestSubmit({ id: registrationId })).status).toBe(403);
});

test('each consent is stored with its wording, its author and the time', async () => {
  server.clock.setTime('2031-02-03T10:00:00Z');

  const { consents } = await submitForm({ consents: { activities: true, treatment: true } });

  const signature = { byUserId: camp.parent.id, at: expect.stringMatching(/^2031-02-03T10:00/) };
  expect(consents).toEqual(
    DEFAULT_CONSENTS.map((consent) => ({ ...consent, ...signature, granted: consent.required })),
  );
});

test('a required consent that is not ticked is refused by its field', async () => {
  const response = await requestSubmit({ consents: { activities: true, treatment: false } });

  expect(response).toMatchObject({ status: 400, body: { fields: { 'consents.treatment': expect.any(String) } } });
});

test('a consent ticked under wording that has since changed is refused', async () => {
  const consentTexts = Object.fromEntries(DEFAULT_CONSENTS.map(({ key, text }) => [key, text]));

  const response = await requestSubmit({ consentTexts: { ...consentTexts, photos: 'Earlier wording' } });

  expect(response).toMatchObject({ status: 409, body: { code: 'consents_changed' } });
});

test('withdrawing one consent leaves the records of the others as they were', async () => {
  const { id, consents: firstRecords } = await submitForm();
  server.clock.advanceTime(60_000);

  const { consents } = await camp.parent.call(setConsents, { id, consents: { activities: true, treatment: true } });

  expect(consents).toMatchObject([firstRecords[0], firstRecords[1], { key: 'photos', granted: false }]);
});
