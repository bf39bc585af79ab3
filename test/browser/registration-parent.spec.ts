import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { fileURLToPath } from 'node:url';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { addOpenSession, createRegistrationForm, GRANDMOTHER } from '../support/registration-form';
import { advanceSteps, advanceToReview, fillChildDetails, fillContact } from '../support/registration-pages';

const PHOTO_PATH = fileURLToPath(new URL('../../app/src/assets/logo.png', import.meta.url));
const { submitRegistration, listChildren } = registrationRoutes;

test('acceptance check 1: a new parent registers a child, whose card shows Submitted', async ({ camp, openApp }) => {
  await addOpenSession(camp);
  const page = await openApp(camp.parent, '/home');
  await getButton(page, 'Register a child').click();
  await fillChildDetails(page, 'Theo', 'Okafor');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a photo/).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await advanceSteps(page, 1, 3);
  await fillContact(page);
  await advanceToReview(page, 3);

  await getButton(page, 'Submit').click();

  const card = page.getByRole('group', { name: 'Theo Okafor' });
  await expect(card).toContainText(/Explorers Week.*Submitted.*£300\.00 to pay.*Add medical details/);
  await expect(card.locator('img')).toBeVisible();
});

test('a sibling’s draft survives a restart, and is cleared once it is submitted', async ({ camp, openApp }) => {
  await camp.parent.call(submitRegistration, createRegistrationForm(await addOpenSession(camp, { capacity: 1 })));
  const page = await openApp(camp.parent, '/register');
  await fillChildDetails(page, 'Kit');
  await advanceToReview(page, 1);

  await page.goto('/app/home');
  await getButton(page, /Finish registering Kit/).click();
  await getButton(page, 'Join the waitlist').click();

  await expect(page.getByRole('group', { name: 'Kit Okafor' })).toContainText(
    /Number 1 on the waitlist.*Nothing to pay/,
  );
  await expect(getButton(page, /Finish registering/)).toHaveCount(0);
});

test('a session that closes while the form is open refuses it and keeps the typing', async ({ camp, openApp }) => {
  const session = await addOpenSession(camp);
  const page = await openApp(await camp.addUser(['parent'], { phone: '07700 900102' }), '/register');
  await fillChildDetails(page, 'Kit', 'Okafor');
  await advanceToReview(page, 1);
  await page.route('**/registrations', async (route) => {
    await camp.coordinator.call(sessionsRoutes.updateSession, { id: session.id, status: 'closed' });
    await route.continue();
  });

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, /The session you chose has closed/)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getField(page, 'First name')).toHaveValue('Kit');
});

test('a returning child’s form keeps an allergy that a medic adds meanwhile', async ({ camp, openApp }) => {
  const { id } = await camp.addChild({
    firstName: 'Theo',
    session: await camp.addSession(),
    emergencyContacts: JSON.stringify([GRANDMOTHER]),
  });
  await addOpenSession(camp);
  const page = await openApp(camp.parent, '/register');
  await page.getByRole('tab', { name: 'Theo' }).click();
  await expect(getField(page, 'First name')).toHaveValue('Theo');
  await advanceSteps(page, 1, 4);
  await page.getByRole('checkbox', { name: /up to date/ }).check();
  await advanceToReview(page, 4);
  await camp.medic.call(medicalRoutes.updateMedicalProfile, { id, allergies: ['Peanuts'] });

  await getButton(page, 'Submit').click();
  await page.getByRole('checkbox', { name: /up to date/, checked: false }).click();
  await advanceSteps(page, 5, 6);
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('group', { name: /^Theo/ })).toContainText('Explorers Week');
  expect((await camp.parent.call(medicalRoutes.getMedicalProfile, { id })).allergies).toEqual(['Peanuts']);
});

test('a birth date saved in Los Angeles and then in Auckland does not change', async ({ camp, openApp }) => {
  const { id } = await camp.addChild({ dob: '2016-03-01' });

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const page = await openApp(camp.parent, `/child/${id}`, { timezoneId });
    await getButton(page, 'Edit details').click();
    await getField(page, 'Last name').fill(timezoneId);
    await getButton(page, 'Save').click();
    await expect(page.getByRole('heading', { name: timezoneId })).toBeVisible();
    await expect(getVisibleText(page, 'Born 1 March 2016')).toBeVisible();
  }

  expect((await camp.parent.call(listChildren, {})).items).toMatchObject([{ dob: '2016-03-01' }]);
});

test('a child with a place can be deleted only after cancelling it', async ({ camp, openApp }) => {
  const { id } = await camp.addChild({ firstName: 'Theo', status: 'accepted', session: await addOpenSession(camp) });
  const page = await openApp(camp.parent, `/child/${id}`);
  await expect(getVisibleText(page, /Cancel that registration first/)).toBeVisible();

  await getButton(page, 'Cancel Explorers Week').click();
  await getButton(page, 'Yes, cancel it').click();
  // The button moves and becomes enabled in one frame, and a click within that frame is not a press.
  await expect(async () => {
    await getButton(page, 'Delete Theo’s details').click();
    await expect(getButton(page, 'Delete')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Open for registration' })).toBeVisible();
});
