import { hasStoredText } from '../support/browser-storage';
import { expect, getButton, getVisibleText, test } from '../support/browser-test';
import { addOtters, getMarkToggle, getOttersTile, goOffline, markChildren } from '../support/roll-call-page';

const INSTALLED_APP = { serviceWorkers: 'allow' };

test('acceptance check 4: 10 marks made offline show on a second device within 10 seconds of reconnecting', async ({
  camp,
  openApp,
}) => {
  const { children } = await addOtters(camp, 10);
  const page = await openApp(camp.staff, '/today', INSTALLED_APP);
  const secondPage = await openApp(camp.coordinator, '/today');
  await goOffline(page);

  await getOttersTile(page).click();
  await markChildren(page, children);
  await expect(getVisibleText(page, 'No signal. 10 marks are saved on this phone.')).toBeVisible();
  await expect(getOttersTile(secondPage)).toContainText('0 of 10Start roll call');
  await page.context().setOffline(false);

  await expect(getOttersTile(secondPage)).toContainText('10 of 10', { timeout: 10_000 });
});

test('marks made before and after an offline reload all reach a second device', async ({ camp, openApp }) => {
  const { children } = await addOtters(camp, 4);
  const page = await openApp(camp.staff, '/today', INSTALLED_APP);
  await goOffline(page);
  await getOttersTile(page).click();
  await markChildren(page, children.slice(0, 2));

  await page.reload();
  await markChildren(page, children.slice(2), 'Excused');
  await page.context().setOffline(false);

  const secondPage = await openApp(camp.medic, '/today');
  await expect(getOttersTile(secondPage)).toContainText('2 present · 2 excused');
});

test('a refused mark is listed with its reason until its author deletes it', async ({ camp, openApp, server }) => {
  const { children } = await addOtters(camp, 2);
  const page = await openApp(camp.staff, '/today', INSTALLED_APP);
  await goOffline(page);
  await getOttersTile(page).click();
  await markChildren(page, children);
  await server.db.deleteFrom('children').where('id', '=', children[0].id).execute();
  await page.context().setOffline(false);

  await getButton(page, /1 record was refused/).click();
  await expect(getVisibleText(page, 'This child is no longer in the session.')).toBeVisible();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
});

test('signing out with an unsent mark warns first, then erases the downloads and keeps the mark', async ({
  camp,
  openApp,
}) => {
  const { children } = await addOtters(camp, 1);
  const page = await openApp(camp.staff, '/today', INSTALLED_APP);
  await goOffline(page);
  await getOttersTile(page).click();
  await markChildren(page, children, 'Excused');
  expect(await hasStoredText(page, children[0].lastName)).toBe(true);

  await page.goto('/app/account');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();

  await expect.poll(() => hasStoredText(page, children[0].lastName)).toBe(false);
  expect(await hasStoredText(page, '"state":"excused"')).toBe(true);
});

test('a second tab can take over from the first, with its marks', async ({ camp, openApp }) => {
  const { children } = await addOtters(camp, 1);
  const firstTab = await openApp(camp.staff, '/today');
  await getOttersTile(firstTab).click();
  await markChildren(firstTab, children);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());

  await getButton(secondTab, /Use this tab instead/).click();

  await expect(getMarkToggle(secondTab, children[0], 'Present')).toBeChecked();
  await expect(getButton(firstTab, /Use this tab instead/)).toBeVisible();
});

test('a 401 at start-up erases the downloads', async ({ camp, openApp, server }) => {
  const { children } = await addOtters(camp, 1);
  const page = await openApp(camp.staff, '/today');
  await getOttersTile(page).waitFor();
  await page.goto('/health');
  await server.db.deleteFrom('signIns').where('userId', '=', camp.staff.id).execute();

  await page.goto('/app/today');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => hasStoredText(page, children[0].lastName)).toBe(false);
});
