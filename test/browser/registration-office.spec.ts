import { readFile } from 'node:fs/promises';
import { expect, getButton, getField, getVisibleText, test } from '../support/browser-test';
import { WIDE_VIEWPORT } from '../support/chromium';
import { addOpenSession } from '../support/registration-form';
import { fillChildDetails, fillContact, tickRequiredConsents } from '../support/registration-pages';

test('a coordinator accepts the registrations that a search finds, and exports them', async ({ camp, openApp }) => {
  const session = await addOpenSession(camp);
  for (const lastName of ['Díaz', 'Díaz', 'Wu']) await camp.addChild({ session, lastName, status: 'submitted' });
  const page = await openApp(camp.coordinator, '/registrations', { viewport: WIDE_VIEWPORT });
  await page.getByRole('checkbox', { name: 'Select Child Wu' }).check();
  await getButton(page, 'Select all 3').click();
  await getField(page, 'Search children or parents').fill('diaz');

  await getButton(page, 'Accept 2').click();
  await expect(page.getByRole('tab', { name: 'Submitted 1' })).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/Accepted|Submitted/g)).toEqual(['Accepted', 'Accepted']);
});

test('cancelling a registration offers its place to the waitlist', async ({ camp, openApp }) => {
  const session = await addOpenSession(camp, { capacity: 1 });
  await camp.addChild({ session, firstName: 'Ana', status: 'accepted' });
  await camp.addChild({ session, firstName: 'Milo', status: 'waitlisted' });
  const page = await openApp(camp.coordinator, '/registrations');
  await getButton(page, /^Ana/).click();
  await getButton(page, 'Cancel registration').click();
  await getButton(page, 'Yes, cancel it').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Give Milo a place').click();
  await getButton(page, 'Confirm the place').click();

  await expect(getButton(page, /^Milo/)).toContainText(/Accepted.*£300\.00/);
});

test('a late arrival’s consents wait for the parent', async ({ camp, openApp }) => {
  await addOpenSession(camp, { status: 'running' });
  const officePage = await openApp(camp.coordinator, '/registrations');
  await getButton(officePage, 'Late arrival').click();
  await getButton(officePage, /^Parent/).click();
  await getButton(officePage, /Pat Parent/).click();
  await expect(officePage.getByRole('dialog')).toHaveCount(0);
  await fillChildDetails(officePage, 'Theo', 'Okafor');
  await fillContact(officePage);
  await getButton(officePage, 'Register and accept').click();
  await expect(getVisibleText(officePage, 'Waiting for a guardian')).toHaveCount(3);

  const parentPage = await openApp(camp.parent, '/home');
  await getButton(parentPage, /^Theo Okafor/).click();
  await getButton(parentPage, 'The camp is waiting for your consents').click();
  await tickRequiredConsents(parentPage);
  await getButton(parentPage, 'Save').click();

  await expect(getVisibleText(officePage, /Given by Pat Parent/)).toHaveCount(2);
});
