import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { sessionsRoutes } from '@bunkbell/core/sessions/routes';
import { fileURLToPath } from 'node:url';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { addOpenSession, createRegistrationForm } from '../support/registration-form';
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

test('a sibling’s draft survives a restart and a closed session, then joins a waitlist', async ({ camp, openApp }) => {
  const closingSession = await addOpenSession(camp, { name: 'Early Week', startDate: camp.getDate(10) });
  const fullSession = await addOpenSession(camp, { capacity: 1 });
  await camp.parent.call(submitRegistration, createRegistrationForm(fullSession));
  const page = await openApp(camp.parent, '/register');
  await fillChildDetails(page, 'Kit');
  await advanceToReview(page, 1);

  await page.goto('/app/home');
  await getButton(page, /Finish registering Kit/).click();
  await expect(getButton(page, /Early Week/)).toBeVisible();
  await camp.coordinator.call(sessionsRoutes.updateSession, { id: closingSession.id, status: 'closed' });
  await getButton(page, /has closed for registration/).click();
  await getField(page, 'Session').selectOption(fullSession.id);
  await advanceToReview(page, 2);
  await getButton(page, 'Join the waitlist').click();

  await expect(page.getByRole('group', { name: 'Kit Okafor' })).toContainText(
    /Number 1 on the waitlist.*Nothing to pay/,
  );
  await expect(getButton(page, /Finish registering/)).toHaveCount(0);
});

test('a returning child’s medical details must be confirmed', async ({ camp, openApp }) => {
  const { childId } = await camp.parent.call(submitRegistration, createRegistrationForm(await addOpenSession(camp)));
  await addOpenSession(camp, { name: 'Autumn Week' });
  const page = await openApp(camp.parent, '/register');
  await page.getByRole('tab', { name: 'Theo' }).click();
  await expect(page).toHaveURL(new RegExp(childId));
  await advanceSteps(page, 1, 4);

  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'Check the details, then tick this')).toBeVisible();
  await page.getByRole('checkbox', { name: /up to date/ }).check();
  await advanceToReview(page, 4);
  await getButton(page, 'Submit').click();

  await expect(page.getByRole('group', { name: 'Theo Okafor' })).toContainText('Autumn Week');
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
  await getButton(page, 'Delete Theo’s details').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Open for registration' })).toBeVisible();
});
