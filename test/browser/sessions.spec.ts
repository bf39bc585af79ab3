import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { WIDE_VIEWPORT } from '../support/chromium';

test('the browser’s Back returns to the previous sidebar screen', async ({ camp, openApp }) => {
  const page = await openApp(camp.admin, '/account', { viewport: WIDE_VIEWPORT });
  for (const name of ['Sessions', 'People']) {
    await getButton(page.getByRole('navigation'), name).click();
    await page.getByRole('heading', { name }).waitFor();
  }

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Sessions' })).toBeVisible();
});

test('a coordinator creates a session and opens it for registration', async ({ camp, openApp }) => {
  const page = await openApp(camp.coordinator, '/sessions/new');
  await getField(page, 'Name').fill('Spring Camp');
  await getField(page, 'First day').fill('2031-04-07');
  await getField(page, 'Last day').fill('2031-04-12');
  await getField(page, 'Places').fill('30');
  await getButton(page, 'Create session').click();

  await getButton(page, 'Open registration').click();
  await getButton(page, 'Open it for free').click();

  await expect(getVisibleText(page, 'Families can register and pay.')).toBeVisible();
});

test('leaving a form with unsaved changes asks first, and keeps the text on request', async ({ camp, openApp }) => {
  const page = await openApp(camp.coordinator, '/sessions/new');
  await getField(page, 'Name').fill('Spring Camp');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Spring Camp');
});

test('the session list shows an edit after going back to it', async ({ camp, openApp }) => {
  await camp.addSession({ name: 'Old name' });
  const page = await openApp(camp.coordinator, '/sessions');
  await getButton(page, /Old name/).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Name').fill('New name');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'New name' })).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /New name/)).toBeVisible();
});
