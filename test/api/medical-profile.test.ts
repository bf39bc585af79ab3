import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { beforeEach, expect, test } from 'vitest';
import { createMedicalCamp } from '../support/medical-camp';
import { useTestServer } from '../support/use-test-server';

const {
  getMedicalProfile,
  updateMedicalProfile,
  markChangeSeen,
  listMedicationReviews,
  declineMedication,
  createOrder,
} = medicalRoutes;
const answers = { allergies: ['Peanuts'], conditions: 'Asthma', dietary: 'None', gpDetails: 'Dr Lee' };
const medication = { drug: 'Melatonin', dose: '2 mg', instructions: 'At bedtime' };
const server = useTestServer();
let camp;
let id;

beforeEach(async () => {
  camp = await createMedicalCamp(server);
  id = camp.child.id;
});

async function requestMedication() {
  const profile = await camp.saveProfile({ medications: [medication] });
  return { requestId: profile.medications[0].id, sessionId: camp.session.id };
}

test('allergies, conditions, diet and GP make a first profile complete', async () => {
  const child = await camp.addChild({ medical: null });
  await camp.saveProfile({ ...answers, id: child.id });

  expect(await camp.medic.call(getMedicalProfile, { id: child.id })).toMatchObject({ ...answers, isComplete: true });
});

test.each([
  { allergies: null },
  { allergies: [' '] },
  { conditions: ' ' },
  { medications: null },
  { dietary: '' },
  { gpDetails: null },
])('the blank answer %j leaves the profile incomplete', async (blankAnswer) => {
  expect(await camp.saveProfile({ ...answers, ...blankAnswer })).toMatchObject({ isComplete: false });
});

test.each(['None', ' none. ', 'N/A', 'No known allergies'])('the allergy %j raises no flag', async (allergy) => {
  await camp.saveProfile({ allergies: [allergy] });

  expect((await camp.pullChanges(camp.staff)).roster.children[0].hasAllergy).toBe(false);
});

test('an allergy that starts like "None" is kept', async () => {
  const profile = await camp.saveProfile({ allergies: ['None', 'None except kiwi', 'No nuts'] });

  expect(profile.allergies).toEqual(['None except kiwi', 'No nuts']);
});

test('each save stamps a later updatedAt', async () => {
  const firstSave = await camp.saveProfile(answers);

  expect((await camp.saveProfile(answers)).updatedAt > firstSave.updatedAt).toBe(true);
});

test('the later of two concurrent edits is told what changed', async () => {
  const { updatedAt } = await camp.parent.call(getMedicalProfile, { id });
  await camp.saveProfile({ allergies: ['Peanuts', 'Latex'], updatedAt }, camp.medic);

  const response = await camp.parent.request(updateMedicalProfile, { ...answers, id, updatedAt });

  expect(response).toMatchObject({ status: 409, body: { code: 'medical_conflict' } });
  expect(response.body.fields).toEqual({ allergies: 'Now: Peanuts, Latex' });
});

test('one of two simultaneous edits is refused', async () => {
  const { updatedAt } = await camp.parent.call(getMedicalProfile, { id });
  const responses = await Promise.all([
    camp.parent.request(updateMedicalProfile, { id, updatedAt, allergies: ['Peanuts', 'Eggs'] }),
    camp.medic.request(updateMedicalProfile, { id, updatedAt, allergies: ['Peanuts', 'Latex'] }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a guardian’s save without a version cannot drop an allergy that a medic added', async () => {
  await camp.saveProfile({ allergies: ['Peanuts', 'Latex'] }, camp.medic);

  expect(await camp.parent.request(updateMedicalProfile, { ...answers, id })).toMatchObject({ status: 409 });
});

test('a medic’s save without a version cannot drop an allergy from an edit that no medic has seen', async () => {
  await camp.saveProfile({ allergies: ['Peanuts', 'Latex'] });

  expect(await camp.medic.request(updateMedicalProfile, { ...answers, id })).toMatchObject({ status: 409 });
});

test('a repeated save is one change and no conflict', async () => {
  const { updatedAt } = await camp.parent.call(getMedicalProfile, { id });
  await camp.saveProfile({ ...answers, updatedAt });
  await camp.saveProfile({ ...answers, updatedAt });

  expect((await camp.pullChanges()).roster.medical.changes).toHaveLength(1);
});

test('a parent’s edit during a session notifies medics', async () => {
  await camp.saveProfile(answers);

  expect(await camp.listMailSubjects(camp.medic)).toEqual(['Medical details changed']);
});

test('a parent’s edit before the session notifies nobody', async () => {
  const session = await camp.addSession({ status: 'open', startDate: camp.getDate(3) });
  const child = await camp.addChild({ session, status: 'accepted' });
  await camp.saveProfile({ ...answers, id: child.id });

  expect(await camp.listMailSubjects(camp.medic)).toEqual([]);
});

test('a parent’s edit stays listed, with the earlier answer, until a medic has seen it', async () => {
  await camp.saveProfile(answers);
  const [change] = (await camp.pullChanges()).roster.medical.changes;
  expect(change).toMatchObject({ isUnseen: true, before: { conditions: 'None' }, after: { conditions: 'Asthma' } });

  await camp.medic.call(markChangeSeen, { id: change.id });

  expect((await camp.pullChanges()).roster.medical.changes).toMatchObject([{ isUnseen: false }]);
});

test('a parent’s medication is no order', async () => {
  await requestMedication();

  expect((await camp.pullChanges()).roster.medical.orders).toEqual([]);
});

test('a parent sees that their medication was confirmed', async () => {
  const request = await requestMedication();
  await camp.addOrder(request);

  expect((await camp.parent.call(listMedicationReviews, { id })).items).toEqual([
    { requestId: request.requestId, declineReason: null, isStopped: false },
  ]);
});

test('a request cannot be confirmed as two orders', async () => {
  const request = await requestMedication();
  await camp.addOrder(request);

  const { body } = await camp.medic.request(createOrder, { ...camp.orderFields, ...request, childId: id });

  expect(body.code).toBe('request_confirmed');
});

test('a request whose dose the parent has since edited cannot be confirmed', async () => {
  const request = await requestMedication();
  await camp.saveProfile({ medications: [{ ...medication, dose: '1 mg' }] });

  const { body } = await camp.medic.request(createOrder, { ...camp.orderFields, ...request, childId: id });

  expect(body.code).toBe('request_changed');
});

test('a repeated decline mails the parent once', async () => {
  const input = { ...(await requestMedication()), id, reason: 'Not in its box' };
  await camp.medic.call(declineMedication, input);
  await camp.medic.call(declineMedication, input);

  expect(await camp.listMailSubjects(camp.parent)).toEqual(['The camp medic has left you a note']);
});

test('a parent sees that their medication was stopped', async () => {
  const order = await camp.addOrder(await requestMedication());
  await camp.medic.call(medicalRoutes.stopOrder, { id: order.id, reason: 'Rash' });

  expect((await camp.parent.call(listMedicationReviews, { id })).items).toMatchObject([{ isStopped: true }]);
});

test('a medic’s edit of their own child notifies the other medics', async () => {
  const parent = await camp.addUser(['medic', 'parent']);
  const child = await camp.addChild({ session: camp.session, parent });
  await camp.saveProfile({ ...answers, id: child.id }, parent);

  expect(await camp.listMailSubjects(camp.medic)).toEqual(['Medical details changed']);
});
